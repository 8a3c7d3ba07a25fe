import type { CatalogSource } from '../source';

export const drugCatalogSources = {} satisfies Record<string, CatalogSource>;
