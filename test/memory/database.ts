import { createSerialExecutor } from '@pawmanac/core/async';
import type { Database, Stores } from '@pawmanac/server/db/stores';
import { createAuthStore, createRateLimitStore } from './authStores';
import { createCatalogStore } from './catalogStore';
import { createMediaStore } from './mediaStore';
import { createRowStore, createSpaceStore } from './syncStores';
import { Tables } from './tables';

/** Transactions run one at a time and roll back by restoring a copy of the tables. */
export function createMemoryDatabase(): Database {
  const tables = new Tables();
  const runSerially = createSerialExecutor();
  const stores = {
    auth: createAuthStore(tables),
    catalogs: createCatalogStore(tables),
    media: createMediaStore(tables),
    rateLimits: createRateLimitStore(tables),
    rows: createRowStore(tables),
    spaces: createSpaceStore(tables),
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
