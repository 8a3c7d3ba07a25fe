import type { CatalogName } from '@pawmanac/core/catalogs/schemas';
import { and, eq, sql } from 'drizzle-orm';
import { CATALOG_SOURCES } from '../../catalogs/sources';
import type { Connection } from '../../db/connection';
import { pendingImports } from '../../db/schema/operators';

type PendingImport = typeof pendingImports.$inferSelect;

export interface TableStore {
  /** Blocks other writers of the catalogue, but not its readers, until the transaction ends. */
  lockCatalog(name: CatalogName): Promise<void>;
  insertPendingImport(pendingImport: PendingImport): Promise<void>;
  findPendingCsv(key: Omit<PendingImport, 'csv'>): Promise<string | undefined>;
  deletePendingImport(id: string): Promise<void>;
}

export function createTableStore(connection: Connection): TableStore {
  return {
    async lockCatalog(name) {
      await connection.execute(sql`lock table ${CATALOG_SOURCES[name].table} in exclusive mode`);
    },
    async insertPendingImport(pendingImport) {
      await connection.insert(pendingImports).values(pendingImport);
    },
    async findPendingCsv({ id, tokenHash, catalog }) {
      const [pendingImport] = await connection
        .select()
        .from(pendingImports)
        .where(
          and(
            eq(pendingImports.id, id),
            eq(pendingImports.tokenHash, tokenHash),
            eq(pendingImports.catalog, catalog),
          ),
        );
      return pendingImport?.csv;
    },
    async deletePendingImport(id) {
      await connection.delete(pendingImports).where(eq(pendingImports.id, id));
    },
  };
}
