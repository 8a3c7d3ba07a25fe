import { createSerialExecutor } from '@pawmanac/core/async';
import type { Database, Stores } from '@pawmanac/server/db/stores';
import { createAccountStore } from './accountStore';
import { createAuthStore, createRateLimitStore } from './authStores';
import { createCatalogStore } from './catalogStore';
import { createCommunityStore } from './communityStore';
import { createDrugStore } from './drugStore';
import { createMediaStore } from './mediaStore';
import { createPullStore } from './pullStore';
import { createSharingStore } from './sharingStore';
import { createRowStore, createSpaceStore, createWriteStore } from './syncStores';
import { Tables } from './tables';

/** Transactions run one at a time and roll back by restoring a copy of the tables. */
export function createMemoryDatabase(): Database {
  const tables = new Tables();
  const runSerially = createSerialExecutor();
  // The back office has no in-memory store; it is tested on PostgreSQL.
  const stores = {
    auth: createAuthStore(tables),
    catalogs: createCatalogStore(tables),
    media: createMediaStore(tables),
    pulls: createPullStore(tables, runSerially),
    rateLimits: createRateLimitStore(tables),
    rows: createRowStore(tables),
    spaces: createSpaceStore(tables),
    writes: createWriteStore(tables),
    sharing: createSharingStore(tables),
    drugs: createDrugStore(tables),
    community: createCommunityStore(tables),
    account: createAccountStore(tables),
  } as Stores;

  return {
    stores,
    readSnapshot: (run) => runSerially(() => run(stores)),
    transaction: (run) =>
      runSerially(async () => {
        const rollBack = tables.createSavepoint();
        try {
          return await run(stores);
        } catch (error) {
          rollBack();
          throw error;
        }
      }),
  };
}
