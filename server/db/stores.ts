import { createAccountStore } from '../account/store';
import { createAdminStore } from '../admin/store';
import { createAuthStore } from '../auth/store';
import { createCatalogStore } from '../catalogs/store';
import { createCommunityStore } from '../community/store';
import { createDrugStore } from '../drugs/store';
import { createMediaStore } from '../media/store';
import { createRateLimitStore } from '../rateLimits/store';
import { createSharingStore } from '../sharing/store';
import { createSpaceStore } from '../spaces/store';
import { createPullStore } from '../sync/pullStore';
import { createRowStore } from '../sync/store';
import { createWriteStore } from '../sync/writeStore';
import type { Connection } from './connection';

export function createStores(connection: Connection) {
  return {
    auth: createAuthStore(connection),
    catalogs: createCatalogStore(connection),
    media: createMediaStore(connection),
    pulls: createPullStore(connection),
    rateLimits: createRateLimitStore(connection),
    rows: createRowStore(connection),
    spaces: createSpaceStore(connection),
    writes: createWriteStore(connection),
    sharing: createSharingStore(connection),
    drugs: createDrugStore(connection),
    community: createCommunityStore(connection),
    account: createAccountStore(connection),
    admin: createAdminStore(connection),
  };
}

export type Stores = ReturnType<typeof createStores>;

export interface Database {
  /** Each call commits on its own. Never use these inside `transaction`: that takes a second connection. */
  stores: Stores;
  transaction<Result>(run: (stores: Stores) => Promise<Result>): Promise<Result>;
  /** A read-only transaction in which every statement sees the same snapshot. */
  readSnapshot<Result>(run: (stores: Stores) => Promise<Result>): Promise<Result>;
}
