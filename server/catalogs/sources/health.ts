import type { CatalogSource } from '../source';

export const healthCatalogSources = {} satisfies Record<string, CatalogSource>;
