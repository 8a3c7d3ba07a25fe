import type { CatalogName } from '@pawmanac/core/catalogs/schemas';
import type { CatalogSource } from '../source';
import { careCatalogSources } from './care';
import { communityCatalogSources } from './community';
import { drugCatalogSources } from './drugs';
import { healthCatalogSources } from './health';
import { kitchenCatalogSources } from './kitchen';
import { petCatalogSources } from './pets';

export const CATALOG_SOURCES: Record<CatalogName, CatalogSource> = {
  ...petCatalogSources,
  ...careCatalogSources,
  ...healthCatalogSources,
  ...drugCatalogSources,
  ...kitchenCatalogSources,
  ...communityCatalogSources,
};
