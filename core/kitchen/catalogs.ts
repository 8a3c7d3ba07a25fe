export const kitchenCatalogSchemas = {};
