import { and, asc, eq, exists, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import { matchesAny, type Connection } from '../db/connection';
import { users } from '../db/schema/auth';
import { members, spaceCommits, spaces } from '../db/schema/sync';

const spaceIds = sql.placeholder('spaceIds');
const userId = sql.placeholder('userId');
const incomingCommits = sql`jsonb_to_recordset(${sql.placeholder('commitsJson')})
  as incoming(id uuid, version integer, tag bigint)`;

/** The statements of every push and pull. Building one costs Node more than running it. */
export function prepareSpaceStatements(connection: Connection) {
  const selectSpaces = () =>
    connection.select().from(spaces).where(matchesAny(spaces.id, spaceIds)).orderBy(asc(spaces.id));
  const updatedSpaces = connection.$with('updated_spaces').as(
    connection
      .update(spaces)
      .set({ version: sql`incoming.version`, tag: sql`incoming.tag` })
      .from(incomingCommits)
      // The planner assumes 100 incoming rows; `spaceIds` keeps it on the primary key.
      .where(and(eq(spaces.id, sql`incoming.id`), matchesAny(spaces.id, spaceIds)))
      .returning({ space: spaces.id, tag: spaces.tag }),
  );
  const matchingCommits = connection
    .select({ tag: spaceCommits.tag })
    .from(spaceCommits)
    .where(
      and(
        eq(spaceCommits.space, spaces.id),
        eq(
          spaceCommits.tag,
          sql`(${sql.placeholder('tagBySpaceJson')}::jsonb ->> ${spaces.id}::text)::bigint`,
        ),
      ),
    );

  return {
    listSpaces: selectSpaces().prepare('list_spaces'),
    lockSpaces: selectSpaces().for('no key update').prepare('lock_spaces'),
    lockMemberSpaces: connection
      .select(getTableColumns(spaces))
      .from(members)
      .innerJoin(spaces, eq(spaces.id, members.space))
      .where(
        and(
          eq(members.userId, userId),
          isNull(members.leftAt),
          or(sql`${spaceIds}::uuid[] is null`, matchesAny(members.space, spaceIds)),
        ),
      )
      .orderBy(asc(spaces.id))
      .for('no key update', { of: spaces })
      .prepare('lock_member_spaces'),
    listUserSpaces: connection
      .select({
        ...getTableColumns(spaces),
        role: members.role,
        leftAt: members.leftAt,
        isTagKnown: exists(matchingCommits).mapWith(Boolean),
      })
      .from(members)
      .innerJoin(spaces, eq(spaces.id, members.space))
      .where(eq(members.userId, userId))
      .orderBy(asc(spaces.id))
      .prepare('list_user_spaces'),
    saveCommits: connection
      .with(updatedSpaces)
      .insert(spaceCommits)
      .select(sql`select * from ${updatedSpaces}`)
      .onConflictDoNothing()
      .prepare('save_commits'),
    listMemberships: connection
      .select()
      .from(members)
      .where(eq(members.userId, userId))
      .prepare('list_memberships'),
    listMembers: connection
      .select({ member: members, displayName: users.displayName })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(matchesAny(members.space, spaceIds))
      .orderBy(asc(members.joinedAt), asc(members.space))
      .prepare('list_members'),
  };
}
