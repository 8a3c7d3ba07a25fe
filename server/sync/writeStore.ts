import type { Role } from '@pawmanac/core/accounts/user';
import type { SyncRow } from '@pawmanac/core/sync/protocol';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { getOnlyRow, UNNAMED_STATEMENT, type Connection } from '../db/connection';
import { acceptedMutations, members, spaceCommits, spaces, syncRows } from '../db/schema/sync';
import type { Space } from '../spaces/store';

export type RowAddress = Pick<SyncRow, 'space' | 'id'>;

export interface WriteSnapshot {
  /** The user's role in each space that they belong to now. */
  roleBySpace: Record<string, Role>;
  /** Deleted rows included. */
  rows: SyncRow[];
  /** The mutation ids that the user has already had accepted. */
  acceptedIds: string[];
}

export interface CommitContent {
  rows: readonly SyncRow[];
  now: Date;
  accepted?: { userId: string; mutationIds: readonly string[] };
}

export interface WriteStore {
  readSnapshot(
    userId: string,
    addresses: readonly RowAddress[],
    mutationIds: readonly string[],
  ): Promise<WriteSnapshot>;
  /** Stores `content` and each space's new version and tag, and adds the tag to its commit history. */
  saveCommits(
    commits: readonly Pick<Space, 'id' | 'version' | 'tag'>[],
    content?: CommitContent,
  ): Promise<void>;
}

/** A plan that was cached while a table was nearly empty scans it once for each lookup. */
const MAX_LOOKUPS_WITH_CACHED_PLAN = 10;

const userId = sql.placeholder('userId');
const incomingMutationIds = sql`json_array_elements_text(${sql.placeholder('mutationIdsJson')}) as mutation_id`;

/** Each subquery is one primary key probe. Given a join and stale statistics, the planner would scan whole spaces. */
function buildSnapshotQuery(connection: Connection) {
  return connection
    .select({
      roleBySpace: sql<Record<string, Role>>`coalesce(json_object_agg(space, role), '{}')`,
      rows: sql<SyncRow[]>`to_json(array(
        select row_to_json(match)
        from json_to_recordset(${sql.placeholder('addressesJson')}) as address(space uuid, id uuid)
        cross join lateral (
          select space, id, type, version, data, stamps from ${syncRows}
          where space = address.space and id = address.id
          limit 1
        ) as match))`,
      acceptedIds: sql<string[]>`to_json(array(
        select mutation_id from ${incomingMutationIds}
        where (select true from ${acceptedMutations} where user_id = ${userId} and id = mutation_id)))`,
    })
    .from(members)
    .where(and(eq(members.userId, userId), isNull(members.leftAt)));
}

function buildCommitQuery(connection: Connection) {
  const upsertRows = connection
    .insert(syncRows)
    .select(
      sql`select space, id, type, version, data, stamps,
        case when data @> '{"deleted": true}' and not data @> '{"purged": true}'
          then ${sql.placeholder('now')}::timestamptz end
      from jsonb_to_recordset(${sql.placeholder('rowsJson')})
        as incoming(space uuid, id uuid, type text, version integer, data jsonb, stamps jsonb)`,
    )
    .onConflictDoUpdate({
      target: [syncRows.space, syncRows.id],
      set: {
        version: sql`excluded.version`,
        data: sql`excluded.data`,
        stamps: sql`excluded.stamps`,
        deletedAt: sql`case when excluded.deleted_at is not null
          then coalesce(${syncRows.deletedAt}, excluded.deleted_at) end`,
      },
    });
  const insertAcceptedIds = connection
    .insert(acceptedMutations)
    .select(sql`select ${userId}, mutation_id from ${incomingMutationIds}`);
  const incomingCommits = sql`json_to_recordset(${sql.placeholder('commitsJson')})
    as incoming(id uuid, version integer, tag bigint)`;
  const updatedSpaces = connection.$with('updated_spaces').as(
    connection
      .update(spaces)
      .set({ version: sql`incoming.version`, tag: sql`incoming.tag` })
      .from(incomingCommits)
      // The planner assumes 100 incoming rows; the array keeps it on the primary key.
      .where(sql`${spaces.id} = incoming.id and ${spaces.id} = any(array(select id from ${incomingCommits}))`)
      .returning({ space: spaces.id, tag: spaces.tag }),
  );
  return connection
    .with(
      connection.$with('upserted_rows').as(upsertRows),
      connection.$with('accepted_ids').as(insertAcceptedIds),
      updatedSpaces,
    )
    .insert(spaceCommits)
    .select(sql`select * from ${updatedSpaces}`)
    .onConflictDoNothing();
}

export function createWriteStore(connection: Connection): WriteStore {
  const smallSnapshotStatement = buildSnapshotQuery(connection).prepare('read_write_snapshot');
  const largeSnapshotStatement = buildSnapshotQuery(connection).prepare(UNNAMED_STATEMENT);
  const commitStatement = buildCommitQuery(connection).prepare('save_commits');
  return {
    async readSnapshot(userId, addresses, mutationIds) {
      const isSmall = addresses.length + mutationIds.length <= MAX_LOOKUPS_WITH_CACHED_PLAN;
      const statement = isSmall ? smallSnapshotStatement : largeSnapshotStatement;
      return getOnlyRow(
        await statement.execute({
          userId,
          addressesJson: JSON.stringify(addresses),
          mutationIdsJson: JSON.stringify(mutationIds),
        }),
      );
    },
    async saveCommits(commits, content) {
      await commitStatement.execute({
        commitsJson: JSON.stringify(commits),
        rowsJson: JSON.stringify(content?.rows ?? []),
        now: content?.now,
        userId: content?.accepted?.userId,
        mutationIdsJson: JSON.stringify(content?.accepted?.mutationIds ?? []),
      });
    },
  };
}
