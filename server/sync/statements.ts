import { and, asc, count, eq, gt, sql } from 'drizzle-orm';
import { matchesAny, UNNAMED_STATEMENT, type Connection } from '../db/connection';
import { acceptedMutations, syncRows } from '../db/schema/sync';

const { space, id, type, version, data, stamps } = syncRows;

export function selectRows(connection: Connection) {
  return connection.select({ space, id, type, version, data, stamps }).from(syncRows);
}

/** The statements of every push and pull. Building one costs Node more than running it. */
export function prepareRowStatements(connection: Connection) {
  const page = selectRows(connection)
    .where(and(eq(space, sql.placeholder('spaceId')), gt(version, sql.placeholder('afterVersion'))))
    .orderBy(asc(version))
    .limit(sql.placeholder('limit'))
    .as('page');

  return {
    findRows: selectRows(connection)
      .where(and(matchesAny(space, sql.placeholder('spaceIds')), matchesAny(id, sql.placeholder('ids'))))
      .prepare(UNNAMED_STATEMENT),
    readPage: connection
      .select({
        json: sql<string>`coalesce(string_agg(row_to_json(page)::text, ','), '')`,
        rowCount: count(),
        lastVersion: sql<number>`coalesce(max(${page.version}), 0)`,
      })
      .from(page)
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
