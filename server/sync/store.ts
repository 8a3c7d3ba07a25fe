import type { SyncRow } from '@pawmanac/core/sync/protocol';
import { and, asc, eq, sql } from 'drizzle-orm';
import { getOnlyRow, matchesAny, type Connection } from '../db/connection';
import { media } from '../db/schema/media';
import { acceptedMutations, syncRows } from '../db/schema/sync';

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
  listAcceptedIds(userId: string, mutationIds: readonly string[]): Promise<string[]>;
  insertAcceptedIds(userId: string, mutationIds: readonly string[]): Promise<void>;
}

const { space, id, type, version, data, stamps } = syncRows;

export function createRowStore(connection: Connection): RowStore {
  const selectRows = () => connection.select({ space, id, type, version, data, stamps }).from(syncRows);
  return {
    findRows: (spaceIds, ids) => selectRows().where(and(matchesAny(space, spaceIds), matchesAny(id, ids))),
    findRootRows: (spaceIds) =>
      selectRows().where(
        sql`(${space}, ${id}) in (select root, root from unnest(${sql.param(spaceIds)}::uuid[]) as root)`,
      ),
    listLiveRows: (query) =>
      selectRows()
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
    async readPage(spaceId, afterVersion, limit) {
      const result = await connection.execute<SerializedPage>(sql`
        select coalesce(string_agg(row_to_json(page)::text, ','), '') as json,
          count(*)::integer as "rowCount", coalesce(max(version), 0) as "lastVersion"
        from (
          select space, id, type, version, data, stamps from ${syncRows}
          where space = ${spaceId} and version > ${afterVersion} order by version limit ${limit}
        ) as page`);
      return getOnlyRow(result.rows);
    },
    async putRows(rows, now) {
      await connection.execute(sql`
        insert into ${syncRows} (space, id, type, version, data, stamps, deleted_at)
        select space, id, type, version, data, stamps,
          case when data @> '{"deleted": true}' and not data @> '{"purged": true}' then ${now}::timestamptz end
        from jsonb_to_recordset(${JSON.stringify(rows)})
          as incoming(space uuid, id uuid, type text, version integer, data jsonb, stamps jsonb)
        on conflict (space, id) do update set
          version = excluded.version, data = excluded.data, stamps = excluded.stamps,
          deleted_at = case when excluded.deleted_at is not null
            then coalesce(${syncRows.deletedAt}, excluded.deleted_at) end`);
    },
    async listMissingMediaKeys(keys) {
      const files = await connection
        .select({ key: media.key })
        .from(media)
        .where(matchesAny(media.key, keys));
      const storedKeys = new Set(files.map(({ key }) => key));
      return keys.filter((key) => !storedKeys.has(key));
    },
    async listAcceptedIds(userId, mutationIds) {
      const rows = await connection
        .select({ id: acceptedMutations.id })
        .from(acceptedMutations)
        .where(and(eq(acceptedMutations.userId, userId), matchesAny(acceptedMutations.id, mutationIds)));
      return rows.map((row) => row.id);
    },
    async insertAcceptedIds(userId, mutationIds) {
      await connection.execute(sql`
        insert into ${acceptedMutations} (user_id, id)
        select ${userId}, unnest(${sql.param(mutationIds)}::text[]) on conflict do nothing`);
    },
  };
}
