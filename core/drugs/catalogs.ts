export const drugCatalogSchemas = {};
