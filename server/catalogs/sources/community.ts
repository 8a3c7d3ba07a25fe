import type { CatalogSource } from '../source';

export const communityCatalogSources = {} satisfies Record<string, CatalogSource>;
