import type { Member, User } from '@pawmanac/core/accounts/user';
import type { SyncRow } from '@pawmanac/core/sync/protocol';
import { eq, sql } from 'drizzle-orm';
import { toUser } from '../auth/store';
import type { Connection } from '../db/connection';
import { tokens, users } from '../db/schema/auth';
import { members, spaceCommits, spaces, syncRows } from '../db/schema/sync';
import type { Space } from '../spaces/store';
import type { Cursor } from './cursor';

export interface UserSpace extends Space {
  isOwner: boolean;
  /** False if the user has left. */
  isMember: boolean;
  /** True if the cursor has a tag for the space that its commit history lacks. */
  isTagUnknown: boolean;
}

export interface PullSnapshot {
  user: User;
  /** The spaces of the user's current and former memberships, in id order. */
  userSpaces: UserSpace[];
  /** The ids in the cursor for which no space exists. */
  missingSpaceIds: string[];
  /** The current and former members of the user's pets, in joining order. */
  members: Member[];
  /** The pet or settings row of each of the user's spaces that the cursor lacks. */
  rootRows: SyncRow[];
  /**
   * The next rows after the cursor, from the user's spaces whose tag is not unknown, as comma-separated JSON.
   * PostgreSQL serializes them, so that Node parses nothing.
   */
  rowsJson: string;
  rowCount: number;
  /** For the spaces that have rows in `rowsJson`. */
  lastVersionBySpace: Record<string, number>;
}

export interface PullStore {
  /** One statement, and so one snapshot, with at most `limit` rows in `rowsJson`. Undefined for an unknown token. */
  readSnapshot(tokenHash: string, cursor: Cursor, limit: number): Promise<PullSnapshot | undefined>;
}

const cursorBySpace = sql`${sql.placeholder('cursorJson')}::jsonb`;
const rowLimit = sql.placeholder('limit');

// A subquery with a limit is an index probe for each outer row. As a join, it could hash a whole table.
const userSpaces = sql`
  select spaces.id, spaces.version, spaces.tag, signing_key as "signingKey",
    role = 'owner' as "isOwner",
    left_at is null as "isMember",
    entry.version as "cursorVersion",
    entry.tag is not null and entry.tag <> spaces.tag
      and (select tag from ${spaceCommits} where space = spaces.id and tag = entry.tag) is null as "isTagUnknown"
  from ${members}
    cross join lateral (select * from ${spaces} where id = members.space limit 1) as spaces
    cross join lateral jsonb_to_record(${cursorBySpace} -> spaces.id::text) as entry(version bigint, tag bigint)
  where members.user_id = users.id
  order by spaces.id`;

const missingSpaceIds = sql`
  select cursor_id from jsonb_object_keys(${cursorBySpace}) as cursor_id
  where (select id from ${spaces} where id = cursor_id::uuid) is null`;

const petMembers = sql`
  select json_build_object(
    'petId', space, 'userId', user_id, 'role', role, 'joinedAt', joined_at, 'leftAt', left_at,
    'displayName', (select display_name from ${users} where id = members.user_id))
  from ${members}
  where space = any(array(select id from user_spaces where "isMember" and id <> users.id))
  order by joined_at, space`;

const rootRows = sql`
  select row_to_json(root)
  from user_spaces cross join lateral (
    select space, id, type, version, data, stamps from ${syncRows}
    where space = user_spaces.id and id = user_spaces.id
    limit 1
  ) as root
  where "isMember" and "cursorVersion" is null`;

// The outer limit stops the index scans, so each space contributes a prefix of its remaining rows.
const pageRows = sql`
  select next_rows.*
  from user_spaces cross join lateral (
    select space, id, type, version, data, stamps from ${syncRows}
    where space = user_spaces.id and version > coalesce("cursorVersion", 0)
    order by version
    limit ${rowLimit}
  ) as next_rows
  where "isMember" and not "isTagUnknown" and user_spaces.version > coalesce("cursorVersion", 0)
  limit ${rowLimit}`;

/** In JSON, PostgreSQL writes an instant with the session's offset and without trailing zeros. */
function normalizeInstants(member: Member): Member {
  return {
    ...member,
    joinedAt: new Date(member.joinedAt).toISOString(),
    leftAt: member.leftAt && new Date(member.leftAt).toISOString(),
  };
}

export function createPullStore(connection: Connection): PullStore {
  const statement = connection
    .select({
      user: users,
      lists: sql<Omit<PullSnapshot, 'user' | 'rowsJson'>>`lists`,
      rowsJson: sql<string>`rows_json`,
    })
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .crossJoinLateral(
      sql`(
        with user_spaces as (${userSpaces}),
          batches as (
            select space, count(*) as row_count, max(version) as last_version,
              string_agg(row_to_json(page)::text, ',') as json
            from (${pageRows}) as page
            group by space
          )
        select coalesce(string_agg(json, ',' order by space), '') as rows_json,
          json_build_object(
            'userSpaces', array(select row_to_json(user_spaces) from user_spaces),
            'missingSpaceIds', array(${missingSpaceIds}),
            'members', array(${petMembers}),
            'rootRows', array(${rootRows}),
            'rowCount', coalesce(sum(row_count), 0),
            'lastVersionBySpace', coalesce(json_object_agg(space, last_version), '{}')
          ) as lists
        from batches
      ) as snapshot`,
    )
    .where(eq(tokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('read_pull_snapshot');

  return {
    async readSnapshot(tokenHash, cursor, limit) {
      const cursorJson = JSON.stringify(Object.fromEntries(cursor));
      const [match] = await statement.execute({ tokenHash, cursorJson, limit });
      if (!match) return undefined;
      const { user, lists, rowsJson } = match;
      return { ...lists, user: toUser(user), members: lists.members.map(normalizeInstants), rowsJson };
    },
  };
}
