export const healthCatalogSchemas = {};
