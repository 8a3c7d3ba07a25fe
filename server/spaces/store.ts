import type { Member } from '@pawmanac/core/accounts/user';
import type { Connection } from '../db/connection';
import { members, spaces } from '../db/schema/sync';
import { prepareSpaceStatements } from './statements';

export type Space = typeof spaces.$inferSelect;
export type Membership = typeof members.$inferSelect;

export interface SpaceStore {
  /** Returns false if `id` was ever used. */
  insertSpace(id: string): Promise<boolean>;
  listSpaces(ids: readonly string[]): Promise<Space[]>;
  /** The spaces of the user's current and former memberships, in id order. */
  listUserSpaces(userId: string): Promise<(Space & Pick<Membership, 'role' | 'leftAt'>)[]>;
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
  const statements = prepareSpaceStatements(connection);
  return {
    async insertSpace(id) {
      const inserted = await connection.insert(spaces).values({ id }).onConflictDoNothing().returning();
      return inserted.length > 0;
    },
    listSpaces: (spaceIds) => statements.listSpaces.execute({ spaceIds }),
    listUserSpaces: (userId) => statements.listUserSpaces.execute({ userId }),
    lockSpaces: (spaceIds) => statements.lockSpaces.execute({ spaceIds }),
    async saveCommits(commits) {
      await statements.saveCommits.execute({
        commitsJson: JSON.stringify(commits),
        spaceIds: commits.map(({ id }) => id),
      });
    },
    async listIdsWithCommit(commits) {
      const rows = await statements.listKnownCommits.execute({ commitsJson: JSON.stringify(commits) });
      return rows.map(({ space }) => space);
    },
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
