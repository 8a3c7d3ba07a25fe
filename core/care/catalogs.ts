export const careCatalogSchemas = {};
