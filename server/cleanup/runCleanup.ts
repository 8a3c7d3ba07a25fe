import { ARCHIVE_LIMITS } from '@pawmanac/core/archive/limits';
import { LIMITS } from '@pawmanac/core/limits';
import { deleteUploads } from '../archive/uploads';
import type { ServerContext } from '../context';
import { deleteDueMedia } from './deleteDueMedia';
import { purgeRows, purgeSpace } from './purge';

/** Bounds how long a space stays locked against its members' writes. */
const ROWS_PER_TRANSACTION = 2000;

/** Returns false if the space had no row left to purge. */
function purgeNextBatch(
  { database, getTime }: ServerContext,
  spaceId: string,
  deletedBefore: Date,
): Promise<boolean> {
  return database.transaction(async (stores) => {
    const [space] = await stores.spaces.lockSpaces([spaceId]);
    // Read under the lock, so that a row restored a moment ago is kept.
    const rowIds = await stores.account.listDeletedRowIds(spaceId, deletedBefore, ROWS_PER_TRANSACTION);
    if (!space || rowIds.length === 0) return false;
    const rows = await stores.rows.findRows([spaceId], rowIds);
    const now = new Date(getTime());
    if (rows.some(({ type }) => type === 'pet')) await purgeSpace(stores, space, now);
    else await purgeRows(stores, space, rows, now);
    return true;
  });
}

/** Permanently deletes everything past its retention period. Several processes may run it at once. */
export async function runCleanup(context: ServerContext): Promise<void> {
  const { account, community } = context.database.stores;
  const now = context.getTime();
  const deletedBefore = new Date(now - LIMITS.deletedRetentionMs);

  for (const spaceId of await account.listSpacesWithDeletions(deletedBefore)) {
    while (await purgeNextBatch(context, spaceId, deletedBefore)) context.changes.publish([spaceId]);
  }
  await community.purgePosts(deletedBefore);

  await account.unscheduleReferencedMedia();
  await account.scheduleUnreferencedMedia(new Date(now + LIMITS.deletedRetentionMs), {});
  await deleteDueMedia(context);

  await account.deleteExpiredCredentials(new Date(now), new Date(now - LIMITS.tokenIdleLifetimeMs));
  await deleteUploads(context, { usedBefore: new Date(now - ARCHIVE_LIMITS.uploadLifetimeMs) });
}
