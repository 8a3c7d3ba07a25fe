import { listUnique } from '@pawmanac/core/collections';
import { listMediaKeys } from '@pawmanac/core/entities/entity';
import { isUploadedBy } from '@pawmanac/core/media/keys';
import type { HealRequest, PullReply } from '@pawmanac/core/sync/protocol';
import { packPushes } from '@pawmanac/core/sync/queue';
import { fetchMissingMediaKeys, fetchResetCursor, sendHealRequest } from '@/services/api/sync';
import { createUpload } from '@/services/storage/contract';
import type { SyncParts } from './parts';

function listRemovals({ diary }: SyncParts, space: string): HealRequest['removals'] {
  return (diary.checkpoint?.members ?? []).flatMap(({ petId, userId, leftAt }) =>
    petId === space && leftAt ? [{ userId, leftAt }] : [],
  );
}

async function resendSpace(parts: SyncParts, space: string): Promise<void> {
  const { api, diary } = parts;
  const since = diary.getCursor();
  const rows = diary.replica.listServerRows([space]);
  const rootRows = rows.filter(({ id }) => id === space);
  await sendHealRequest(api, { since, space, rows: rootRows, removals: listRemovals(parts, space) });
  for (const batch of packPushes(rows.filter(({ id }) => id !== space).map((row) => [row])))
    await sendHealRequest(api, { since, space, rows: batch, removals: [] });
}

async function resetSpace({ api, diary }: SyncParts, space: string): Promise<void> {
  const cursor = await fetchResetCursor(api, diary.getCursor(), space);
  await diary.updateCheckpoint({ cursor, needsMediaCheck: true });
}

/**
 * Sends a restored server the spaces that `page` lists as diverged. The cursor changes only after a
 * space has been sent whole, so an interrupted run starts over. Returns whether the cursor changed.
 */
export async function healSpaces(
  parts: SyncParts,
  { diverged, suspended, user }: PullReply,
): Promise<boolean> {
  const { diary } = parts;
  if (diverged.length > 0) await diary.loadHistory();
  // The private space goes last, because its expenses project into the pets' spaces.
  const orderedIds = [...diverged].sort(
    (left, right) => Number(left === user.id) - Number(right === user.id),
  );
  for (const space of orderedIds) {
    await resendSpace(parts, space);
    await resetSpace(parts, space);
  }
  const discardedIds = suspended.filter((space) => !diary.replica.findServerRow({ space, id: space }));
  for (const space of discardedIds) await resetSpace(parts, space);
  return diverged.length > 0 || discardedIds.length > 0;
}

/** Queues an upload for each of the user's own files that the server lacks and this device still holds. */
export async function requeueLostMedia({ api, diary, mediaFiles, store }: SyncParts): Promise<void> {
  await diary.loadHistory();
  const { user, members } = store.getState().account;
  const rows = diary.replica.listServerRows(listUnique([user.id, ...members.map(({ petId }) => petId)]));
  const ownKeys = listUnique([...rows.flatMap(listMediaKeys), ...diary.uploads.map(({ key }) => key)]).filter(
    (key) => isUploadedBy(key, user.id),
  );
  for (const keys of packPushes(ownKeys.map((key) => [key]))) {
    const heldKeys: string[] = [];
    for (const key of await fetchMissingMediaKeys(api, keys)) {
      if (await mediaFiles.keepCachedFile(key)) heldKeys.push(key);
    }
    await diary.commitChange(() => ({ putUploads: heldKeys.map(createUpload) }));
  }
  await diary.updateCheckpoint({ needsMediaCheck: false });
}

/** Wipes a suspended pet from the device. The next pull takes it out of the cursor. */
export async function discardSuspendedSpace({ diary, mediaFiles }: SyncParts, space: string): Promise<void> {
  await diary.loadHistory();
  await mediaFiles.deleteCachedFiles(diary.replica.listServerRows([space]).flatMap(listMediaKeys));
  await diary.commitChange(() => ({ removedSpaces: [space] }));
}
