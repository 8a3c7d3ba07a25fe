import type { CatalogName } from '@pawmanac/core/catalogs/schemas';
import type { CatalogSource } from '../source';
import { petCatalogSources } from './pets';

export const CATALOG_SOURCES: Record<CatalogName, CatalogSource> = {
  ...petCatalogSources,
};
