import type { CatalogItem, CatalogName } from '@pawmanac/core/catalogs/schemas';
import { asc } from 'drizzle-orm';
import type { Connection } from '../db/connection';
import { seededCatalogs } from '../db/schema/catalogs';
import { CATALOG_SOURCES } from './sources';

export interface CatalogStore {
  /** Returns false if the catalogue was already marked. */
  markSeeded(name: CatalogName): Promise<boolean>;
  /** Ordered by id. */
  listItems<Name extends CatalogName>(name: Name): Promise<CatalogItem<Name>[]>;
  insertItems<Name extends CatalogName>(name: Name, items: CatalogItem<Name>[]): Promise<void>;
}

export function createCatalogStore(connection: Connection): CatalogStore {
  return {
    async markSeeded(name) {
      const inserted = await connection
        .insert(seededCatalogs)
        .values({ name })
        .onConflictDoNothing()
        .returning();
      return inserted.length > 0;
    },
    async listItems<Name extends CatalogName>(name: Name) {
      const { table } = CATALOG_SOURCES[name];
      return (await connection.select().from(table).orderBy(asc(table.id))) as CatalogItem<Name>[];
    },
    async insertItems(name, items) {
      if (items.length > 0) await connection.insert(CATALOG_SOURCES[name].table).values(items);
    },
  };
}
