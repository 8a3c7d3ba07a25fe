import { coupons } from '../../db/schema/community';
import type { CatalogSource } from '../source';

export const communityCatalogSources = {
  coupons: { table: coupons, isKeptOnDevice: false },
} satisfies Record<string, CatalogSource>;
