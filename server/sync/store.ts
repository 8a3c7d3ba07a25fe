import type { SyncRow } from '@pawmanac/core/sync/protocol';
import { and, asc, eq, sql } from 'drizzle-orm';
import { getOnlyRow, matchesAny, type Connection } from '../db/connection';
import { media } from '../db/schema/media';
import { acceptedMutations, syncRows } from '../db/schema/sync';
import { prepareRowStatements, selectRows } from './statements';

type SerializedPage = {
  /** Comma-separated JSON rows. PostgreSQL serializes them, so that Node parses nothing. */
  json: string;
  rowCount: number;
  lastVersion: number;
};

interface RowQuery {
  spaceIds: readonly string[];
  type: string;
  after?: Pick<SyncRow, 'space' | 'id'>;
  limit?: number;
}

export interface RowStore {
  /** Every row with one of `ids` in one of `spaceIds`, deleted rows included. */
  findRows(spaceIds: readonly string[], ids: readonly string[]): Promise<SyncRow[]>;
  /** The rows whose id is their space's id: pets and settings. */
  findRootRows(spaceIds: readonly string[]): Promise<SyncRow[]>;
  /** Rows that are not deleted, ordered by space and id. */
  listLiveRows(query: RowQuery): Promise<SyncRow[]>;
  readPage(spaceId: string, afterVersion: number, limit: number): Promise<SerializedPage>;
  putRows(rows: readonly SyncRow[], now: Date): Promise<void>;
  /** The subset of `keys` for which no file is stored. */
  listMissingMediaKeys(keys: readonly string[]): Promise<string[]>;
  /** Returns the `mutationIds` that were not stored before. */
  insertAcceptedIds(userId: string, mutationIds: readonly string[]): Promise<string[]>;
  deleteAcceptedIds(userId: string, mutationIds: readonly string[]): Promise<void>;
}

const { space, id, type, data } = syncRows;

export function createRowStore(connection: Connection): RowStore {
  const statements = prepareRowStatements(connection);
  return {
    findRows: (spaceIds, ids) => statements.findRows.execute({ spaceIds, ids }),
    findRootRows: (spaceIds) =>
      selectRows(connection).where(
        sql`(${space}, ${id}) in (select root, root from unnest(${sql.param(spaceIds)}::uuid[]) as root)`,
      ),
    listLiveRows: (query) =>
      selectRows(connection)
        .where(
          and(
            matchesAny(space, query.spaceIds),
            eq(type, query.type),
            sql`not ${data} @> '{"deleted": true}'`,
            query.after && sql`(${space}, ${id}) > (${query.after.space}, ${query.after.id})`,
          ),
        )
        .orderBy(asc(space), asc(id))
        .limit(query.limit ?? Number.MAX_SAFE_INTEGER),
    readPage: async (spaceId, afterVersion, limit) =>
      getOnlyRow(await statements.readPage.execute({ spaceId, afterVersion, limit })),
    async putRows(rows, now) {
      await statements.putRows.execute({ rowsJson: JSON.stringify(rows), now });
    },
    async listMissingMediaKeys(keys) {
      const files = await connection
        .select({ key: media.key })
        .from(media)
        .where(matchesAny(media.key, keys));
      const storedKeys = new Set(files.map(({ key }) => key));
      return keys.filter((key) => !storedKeys.has(key));
    },
    async insertAcceptedIds(userId, mutationIds) {
      const rows = await statements.insertAcceptedIds.execute({ userId, mutationIds });
      return rows.map((row) => row.id);
    },
    async deleteAcceptedIds(userId, mutationIds) {
      await connection
        .delete(acceptedMutations)
        .where(and(eq(acceptedMutations.userId, userId), matchesAny(acceptedMutations.id, mutationIds)));
    },
  };
}
