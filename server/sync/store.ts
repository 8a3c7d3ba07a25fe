import { listUnique } from '@pawmanac/core/collections';
import type { SyncRow } from '@pawmanac/core/sync/protocol';
import { and, asc, eq, sql } from 'drizzle-orm';
import { matchesAny, UNNAMED_STATEMENT, type Connection } from '../db/connection';
import { media } from '../db/schema/media';
import { acceptedMutations, syncRows } from '../db/schema/sync';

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
  putRows(rows: readonly SyncRow[], now: Date): Promise<void>;
  /** The subset of `keys` for which no file is stored. */
  listMissingMediaKeys(keys: readonly string[]): Promise<string[]>;
  /** Returns the `mutationIds` that were not stored before. */
  insertAcceptedIds(userId: string, mutationIds: readonly string[]): Promise<string[]>;
  deleteAcceptedIds(userId: string, mutationIds: readonly string[]): Promise<void>;
}

const { space, id, type, version, data, stamps } = syncRows;

function selectRows(connection: Connection) {
  return connection.select({ space, id, type, version, data, stamps }).from(syncRows);
}

/** The statements of every push. Building one costs Node more than running it. */
function prepareStatements(connection: Connection) {
  // The limit forces one primary key probe for each pair. With stale statistics the planner would scan whole spaces.
  const match = selectRows(connection)
    .where(and(eq(space, sql`space_id`), eq(id, sql`row_id`)))
    .limit(1)
    .as('match');

  return {
    findRows: connection
      .select({ row: sql<SyncRow>`row_to_json(match)` })
      .from(
        sql`unnest(${sql.placeholder('spaceIds')}::uuid[]) as space_id
          cross join unnest(${sql.placeholder('ids')}::uuid[]) as row_id`,
      )
      .crossJoinLateral(match)
      .prepare(UNNAMED_STATEMENT),
    putRows: connection
      .insert(syncRows)
      .select(
        sql`select space, id, type, version, data, stamps,
          case when data @> '{"deleted": true}' and not data @> '{"purged": true}'
            then ${sql.placeholder('now')}::timestamptz end
        from jsonb_to_recordset(${sql.placeholder('rowsJson')})
          as incoming(space uuid, id uuid, type text, version integer, data jsonb, stamps jsonb)`,
      )
      .onConflictDoUpdate({
        target: [space, id],
        set: {
          version: sql`excluded.version`,
          data: sql`excluded.data`,
          stamps: sql`excluded.stamps`,
          deletedAt: sql`case when excluded.deleted_at is not null
            then coalesce(${syncRows.deletedAt}, excluded.deleted_at) end`,
        },
      })
      .prepare('put_rows'),
    insertAcceptedIds: connection
      .insert(acceptedMutations)
      .select(sql`select ${sql.placeholder('userId')}, unnest(${sql.placeholder('mutationIds')}::text[])`)
      .onConflictDoNothing()
      .returning({ id: acceptedMutations.id })
      .prepare('insert_accepted_ids'),
  };
}

export function createRowStore(connection: Connection): RowStore {
  const statements = prepareStatements(connection);
  return {
    async findRows(spaceIds, ids) {
      const matches = await statements.findRows.execute({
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
