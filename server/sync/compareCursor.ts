import { AppError } from '@pawmanac/core/errors';
import type { PullReply } from '@pawmanac/core/sync/protocol';
import type { Stores } from '../db/stores';
import type { Space } from '../spaces/store';
import { decodeCursor, isCursorSigned, type Cursor } from './cursor';

interface CursorComparison extends Pick<PullReply, 'removed' | 'diverged' | 'suspended'> {
  cursor: Cursor;
  signingKey: string;
  /** The spaces that the user belongs to now, in id order. */
  memberSpaces: (Space & { isOwner: boolean })[];
}

/**
 * Compares the cursor `since` with the user's spaces. A signed cursor names only states that this
 * database once had, so an unknown commit or membership proves that it was restored from a backup.
 */
export async function compareCursor(
  stores: Stores,
  userId: string,
  since: string,
): Promise<CursorComparison> {
  const cursor = decodeCursor(since);
  const tagBySpace = Object.fromEntries([...cursor].map(([id, { tag }]) => [id, tag]));
  const userSpaces = await stores.spaces.listUserSpaces(userId, tagBySpace);
  const userSpaceById = new Map(userSpaces.map((space) => [space.id, space]));
  const memberSpaces = userSpaces
    .filter(({ leftAt }) => !leftAt)
    .map((space) => ({ ...space, isOwner: space.role === 'owner' }));

  const signingKey = memberSpaces.find(({ id }) => id === userId)?.signingKey;
  if (!signingKey) throw new AppError('account_deleted', 'Authorization: the account was deleted');
  if (since !== '' && !isCursorSigned(since, signingKey))
    throw new AppError('invalid', 'since: the cursor was not issued to this user');

  const unknownTagIds = memberSpaces
    .filter(({ id, tag, isTagKnown }) => cursor.has(id) && tagBySpace[id] !== tag && !isTagKnown)
    .map(({ id }) => id);
  const nonMemberIds = [...cursor.keys()].filter((id) => !userSpaceById.has(id));
  const existingSpaces = nonMemberIds.length > 0 ? await stores.spaces.listSpaces(nonMemberIds) : [];
  const missingOwnedIds = nonMemberIds.filter(
    (id) => cursor.get(id)?.isOwner && !existingSpaces.some((space) => space.id === id),
  );
  return {
    cursor,
    signingKey,
    memberSpaces,
    removed: [...cursor.keys()].filter((id) => userSpaceById.get(id)?.leftAt),
    diverged: [...unknownTagIds, ...missingOwnedIds],
    suspended: nonMemberIds.filter((id) => !missingOwnedIds.includes(id)),
  };
}
