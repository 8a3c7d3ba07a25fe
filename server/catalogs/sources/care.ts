import type { CatalogSource } from '../source';

export const careCatalogSources = {} satisfies Record<string, CatalogSource>;
