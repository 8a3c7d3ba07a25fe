import type { Member } from '@pawmanac/core/accounts/user';
import { and, asc, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import { matchesAny, type Connection } from '../db/connection';
import { users } from '../db/schema/auth';
import { members, spaces } from '../db/schema/sync';

export type Space = typeof spaces.$inferSelect;
export type Membership = typeof members.$inferSelect;

export interface SpaceStore {
  /** Returns false if `id` was ever used. */
  insertSpace(id: string): Promise<boolean>;
  listSpaces(ids: readonly string[]): Promise<Space[]>;
  /** Locks in id order, until the transaction ends. */
  lockSpaces(ids: readonly string[]): Promise<Space[]>;
  /** Like `lockSpaces`, for those of `ids` that the user belongs to; without `ids`, for all of the user's spaces. */
  lockMemberSpaces(userId: string, ids?: readonly string[]): Promise<Space[]>;
  /** The user's current and former memberships. */
  listMemberships(userId: string): Promise<Membership[]>;
  /** Current and former members, in joining order. */
  listMembers(spaceIds: readonly string[]): Promise<Member[]>;
  putMember(membership: Membership): Promise<void>;
}

const spaceIds = sql.placeholder('spaceIds');
const userId = sql.placeholder('userId');

/** The statements of every write. Building one costs Node more than running it. */
function prepareStatements(connection: Connection) {
  const selectSpaces = () =>
    connection.select().from(spaces).where(matchesAny(spaces.id, spaceIds)).orderBy(asc(spaces.id));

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

export function createSpaceStore(connection: Connection): SpaceStore {
  const statements = prepareStatements(connection);
  return {
    async insertSpace(id) {
      const inserted = await connection.insert(spaces).values({ id }).onConflictDoNothing().returning();
      return inserted.length > 0;
    },
    listSpaces: (spaceIds) => statements.listSpaces.execute({ spaceIds }),
    lockSpaces: (spaceIds) => statements.lockSpaces.execute({ spaceIds }),
    lockMemberSpaces: (userId, spaceIds) => statements.lockMemberSpaces.execute({ userId, spaceIds }),
    listMemberships: (userId) => statements.listMemberships.execute({ userId }),
    async listMembers(spaceIds) {
      const rows = await statements.listMembers.execute({ spaceIds });
      return rows.map(({ member, displayName }) => ({
        petId: member.space,
        userId: member.userId,
        displayName,
        role: member.role,
        joinedAt: member.joinedAt.toISOString(),
        leftAt: member.leftAt?.toISOString() ?? null,
      }));
    },
    async putMember(membership) {
      await connection
        .insert(members)
        .values(membership)
        .onConflictDoUpdate({ target: [members.space, members.userId], set: membership });
    },
  };
}
