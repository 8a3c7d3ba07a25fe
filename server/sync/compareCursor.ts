import { AppError } from '@pawmanac/core/errors';
import type { PullReply } from '@pawmanac/core/sync/protocol';
import { createTokenError } from '../auth/authenticate';
import type { Stores } from '../db/stores';
import { decodeCursor, isCursorSigned, type Cursor } from './cursor';
import type { PullSnapshot, UserSpace } from './pullStore';

interface CursorComparison extends Pick<PullReply, 'removed' | 'diverged' | 'suspended'> {
  snapshot: PullSnapshot;
  cursor: Cursor;
  signingKey: string;
  /** The spaces that the user belongs to now, in id order. */
  memberSpaces: UserSpace[];
}

/**
 * Compares the cursor `since` with the spaces of the token's user, and reads up to `rowLimit` rows after it.
 * A signed cursor names only states that this database once had, so an unknown commit or membership proves
 * that it was restored from a backup.
 */
export async function compareCursor(
  stores: Stores,
  tokenHash: string,
  since: string,
  rowLimit = 0,
): Promise<CursorComparison> {
  const cursor = decodeCursor(since);
  const snapshot = await stores.pulls.readSnapshot(tokenHash, cursor, rowLimit);
  if (!snapshot) throw await createTokenError(stores, tokenHash);
  const { user, userSpaces, missingSpaceIds } = snapshot;
  const memberSpaces = userSpaces.filter(({ isMember }) => isMember);

  const signingKey = memberSpaces.find(({ id }) => id === user.id)?.signingKey;
  if (!signingKey) throw new AppError('account_deleted', 'Authorization: the account was deleted');
  if (since !== '' && !isCursorSigned(since, signingKey))
    throw new AppError('invalid', 'since: the cursor was not issued to this user');

  const userSpaceIds = new Set(userSpaces.map(({ id }) => id));
  const unknownTagIds = memberSpaces.filter(({ isTagUnknown }) => isTagUnknown).map(({ id }) => id);
  const missingOwnedIds = missingSpaceIds.filter((id) => cursor.get(id)?.isOwner);
  return {
    snapshot,
    cursor,
    signingKey,
    memberSpaces,
    removed: userSpaces.filter(({ id, isMember }) => !isMember && cursor.has(id)).map(({ id }) => id),
    diverged: [...unknownTagIds, ...missingOwnedIds],
    suspended: [...cursor.keys()].filter((id) => !userSpaceIds.has(id) && !missingOwnedIds.includes(id)),
  };
}
