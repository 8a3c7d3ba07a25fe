import { listUnique } from '@pawmanac/core/collections';
import type { SyncRow } from '@pawmanac/core/sync/protocol';
import { and, asc, eq, sql } from 'drizzle-orm';
import { matchesAny, UNNAMED_STATEMENT, type Connection } from '../db/connection';
import { media } from '../db/schema/media';
import { syncRows } from '../db/schema/sync';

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
  /** The subset of `keys` for which no file is stored. */
  listMissingMediaKeys(keys: readonly string[]): Promise<string[]>;
}

const { space, id, type, version, data, stamps } = syncRows;

function selectRows(connection: Connection) {
  return connection.select({ space, id, type, version, data, stamps }).from(syncRows);
}

export function createRowStore(connection: Connection): RowStore {
  // The limit forces one primary key probe for each pair. With stale statistics the planner would scan whole spaces.
  const match = selectRows(connection)
    .where(and(eq(space, sql`space_id`), eq(id, sql`row_id`)))
    .limit(1)
    .as('match');
  const findRowsStatement = connection
    .select({ row: sql<SyncRow>`row_to_json(match)` })
    .from(
      sql`unnest(${sql.placeholder('spaceIds')}::uuid[]) as space_id
        cross join unnest(${sql.placeholder('ids')}::uuid[]) as row_id`,
    )
    .crossJoinLateral(match)
    .prepare(UNNAMED_STATEMENT);
  return {
    async findRows(spaceIds, ids) {
      const matches = await findRowsStatement.execute({
        spaceIds: listUnique(spaceIds),
        ids: listUnique(ids),
      });
      return matches.map(({ row }) => row);
    },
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
    async listMissingMediaKeys(keys) {
      const files = await connection
        .select({ key: media.key })
        .from(media)
        .where(matchesAny(media.key, keys));
      const storedKeys = new Set(files.map(({ key }) => key));
      return keys.filter((key) => !storedKeys.has(key));
    },
  };
}
