import type { Member } from '@pawmanac/core/accounts/user';
import type { Connection } from '../db/connection';
import { members, spaces } from '../db/schema/sync';
import { prepareSpaceStatements } from './statements';

export type Space = typeof spaces.$inferSelect;
export type Membership = typeof members.$inferSelect;

type UserSpace = Space & Pick<Membership, 'role' | 'leftAt'> & { isTagKnown: boolean };

export interface SpaceStore {
  /** Returns false if `id` was ever used. */
  insertSpace(id: string): Promise<boolean>;
  listSpaces(ids: readonly string[]): Promise<Space[]>;
  /**
   * The spaces of the user's current and former memberships, in id order.
   * `isTagKnown` says whether a space's commit history holds its tag in `tagBySpace`.
   */
  listUserSpaces(userId: string, tagBySpace: Record<string, number>): Promise<UserSpace[]>;
  /** Locks in id order, until the transaction ends. */
  lockSpaces(ids: readonly string[]): Promise<Space[]>;
  /** Like `lockSpaces`, for those of `ids` that the user belongs to; without `ids`, for all of the user's spaces. */
  lockMemberSpaces(userId: string, ids?: readonly string[]): Promise<Space[]>;
  /** Stores each space's new version and tag, and adds the tag to its commit history. */
  saveCommits(commits: readonly Pick<Space, 'id' | 'version' | 'tag'>[]): Promise<void>;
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
    listUserSpaces: (userId, tagBySpace) =>
      statements.listUserSpaces.execute({ userId, tagBySpaceJson: JSON.stringify(tagBySpace) }),
    lockSpaces: (spaceIds) => statements.lockSpaces.execute({ spaceIds }),
    lockMemberSpaces: (userId, spaceIds) => statements.lockMemberSpaces.execute({ userId, spaceIds }),
    async saveCommits(commits) {
      await statements.saveCommits.execute({
        commitsJson: JSON.stringify(commits),
        spaceIds: commits.map(({ id }) => id),
      });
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
