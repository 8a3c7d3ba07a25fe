import type { Member } from '@pawmanac/core/accounts/user';
import { asc, eq, sql } from 'drizzle-orm';
import { matchesAny, type Connection } from '../db/connection';
import { users } from '../db/schema/auth';
import { members, spaceCommits, spaces } from '../db/schema/sync';

export type Space = typeof spaces.$inferSelect;
export type Membership = typeof members.$inferSelect;

export interface SpaceStore {
  /** Returns false if `id` was ever used. */
  insertSpace(id: string): Promise<boolean>;
  listSpaces(ids: readonly string[]): Promise<Space[]>;
  /** Locks in id order, until the transaction ends. */
  lockSpaces(ids: readonly string[]): Promise<Space[]>;
  /** Stores each space's new version and tag, and adds the tag to its commit history. */
  saveCommits(commits: readonly Pick<Space, 'id' | 'version' | 'tag'>[]): Promise<void>;
  /** The ids of the spaces whose commit history holds the given tag. */
  listIdsWithCommit(commits: readonly Pick<Space, 'id' | 'tag'>[]): Promise<string[]>;
  /** The user's current and former memberships. */
  listMemberships(userId: string): Promise<Membership[]>;
  /** Current and former members, in joining order. */
  listMembers(spaceIds: readonly string[]): Promise<Member[]>;
  putMember(membership: Membership): Promise<void>;
}

export function createSpaceStore(connection: Connection): SpaceStore {
  return {
    async insertSpace(id) {
      const inserted = await connection.insert(spaces).values({ id }).onConflictDoNothing().returning();
      return inserted.length > 0;
    },
    listSpaces: (ids) =>
      connection.select().from(spaces).where(matchesAny(spaces.id, ids)).orderBy(asc(spaces.id)),
    lockSpaces: (ids) =>
      connection
        .select()
        .from(spaces)
        .where(matchesAny(spaces.id, ids))
        .orderBy(asc(spaces.id))
        .for('no key update'),
    async saveCommits(commits) {
      await connection.execute(sql`
        with updated as (
          update ${spaces} set version = incoming.version, tag = incoming.tag
          from jsonb_to_recordset(${JSON.stringify(commits)}) as incoming(id uuid, version integer, tag bigint)
          where ${spaces.id} = incoming.id and ${matchesAny(
            spaces.id,
            commits.map(({ id }) => id),
          )}
          returning incoming.id, incoming.tag
        )
        insert into ${spaceCommits} (space, tag) select id, tag from updated on conflict do nothing`);
    },
    async listIdsWithCommit(commits) {
      const incoming = sql`jsonb_to_recordset(${JSON.stringify(commits)}) as incoming(id uuid, tag bigint)`;
      const rows = await connection
        .select({ id: spaceCommits.space })
        .from(spaceCommits)
        .where(sql`(${spaceCommits.space}, ${spaceCommits.tag}) in (select id, tag from ${incoming})`);
      return rows.map(({ id }) => id);
    },
    listMemberships: (userId) => connection.select().from(members).where(eq(members.userId, userId)),
    async listMembers(spaceIds) {
      const rows = await connection
        .select({ member: members, displayName: users.displayName })
        .from(members)
        .innerJoin(users, eq(users.id, members.userId))
        .where(matchesAny(members.space, spaceIds))
        .orderBy(asc(members.joinedAt), asc(members.space));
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
