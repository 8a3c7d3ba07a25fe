import type { z } from 'zod';
import { careCatalogSchemas } from '../care/catalogs';
import { communityCatalogSchemas } from '../community/catalogs';
import { drugCatalogSchemas } from '../drugs/catalogs';
import { healthCatalogSchemas } from '../health/catalogs';
import { kitchenCatalogSchemas } from '../kitchen/catalogs';
import { petCatalogSchemas } from '../pets/catalogs';

/** Reference tables, keyed by their path in the API. */
export const CATALOG_SCHEMAS = {
  ...petCatalogSchemas,
  ...careCatalogSchemas,
  ...healthCatalogSchemas,
  ...drugCatalogSchemas,
  ...kitchenCatalogSchemas,
  ...communityCatalogSchemas,
};

export type CatalogName = keyof typeof CATALOG_SCHEMAS;
export type CatalogData<Name extends CatalogName> = z.output<(typeof CATALOG_SCHEMAS)[Name]>;
export type CatalogItem<Name extends CatalogName> = CatalogData<Name> & { id: string };

export const CATALOG_NAMES = Object.keys(CATALOG_SCHEMAS) as CatalogName[];
