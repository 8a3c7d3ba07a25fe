import type { CatalogSource } from '../source';

export const kitchenCatalogSources = {} satisfies Record<string, CatalogSource>;
