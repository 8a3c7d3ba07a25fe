export const communityCatalogSchemas = {};
