import type { CatalogItem, CatalogName } from '@pawmanac/core/catalogs/schemas';
import { asc } from 'drizzle-orm';
import { matchesAny, type Connection } from '../db/connection';
import { seededCatalogs } from '../db/schema/catalogs';
import { CATALOG_SOURCES } from './sources';

export interface CatalogStore {
  /** Returns false if the catalogue was already marked. */
  markSeeded(name: CatalogName): Promise<boolean>;
  /** Ordered by id. */
  listItems<Name extends CatalogName>(name: Name): Promise<CatalogItem<Name>[]>;
  insertItems<Name extends CatalogName>(name: Name, items: CatalogItem<Name>[]): Promise<void>;
  deleteItems(name: CatalogName, ids: readonly string[]): Promise<void>;
}

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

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
      for (let start = 0; start < items.length; start += INSERT_BATCH_SIZE)
        await connection
          .insert(CATALOG_SOURCES[name].table)
          .values(items.slice(start, start + INSERT_BATCH_SIZE));
    },
    async deleteItems(name, ids) {
      const { table } = CATALOG_SOURCES[name];
      await connection.delete(table).where(matchesAny(table.id, ids));
    },
  };
}
