import { buildImportWrites } from '@pawmanac/core/archive/importWrites';
import { deriveImportedMediaKey } from '@pawmanac/core/archive/remap';
import { listUnique } from '@pawmanac/core/collections';
import { listMediaKeys } from '@pawmanac/core/entities/entity';
import type { SyncRow } from '@pawmanac/core/sync/protocol';
import { AFTER_ALL_MONTHS, type DeviceStorage } from '@/services/storage/contract';
import type { SyncParts } from './parts';
import { Replica } from './replica';
import { enqueueWrites } from './writeQueue';

/** What the device holds of an account that a restored server no longer has. */
export interface PreviousDiary extends Pick<SyncParts, 'storage' | 'mediaFiles'> {
  userId: string;
}

/** Includes unsent and refused writes; the new account's server decides about them anew. */
async function readAllRows(storage: DeviceStorage, userId: string): Promise<SyncRow[]> {
  const replica = new Replica(userId);
  const { rows, queue } = await storage.readStartupData();
  replica.applyChange({ rows, putEntries: queue.map((entry) => ({ ...entry, error: undefined })) });
  let stored = await storage.readMonthBefore(AFTER_ALL_MONTHS);
  while (stored) {
    replica.applyChange({ rows: stored.rows });
    stored = await storage.readMonthBefore(stored.month);
  }
  return replica.listVisibleRows();
}

/** Queues a copy of `previous` with the files that the device holds. Ids are derived, so a repeat adds nothing. */
export async function copyPreviousDiary(parts: SyncParts, previous: PreviousDiary): Promise<void> {
  const userId = parts.store.getState().account.user.id;
  const rows = await readAllRows(previous.storage, previous.userId);
  const localUriByKey = new Map<string, string>();
  for (const key of listUnique(rows.filter(({ data }) => !data.deleted).flatMap(listMediaKeys))) {
    if (await previous.mediaFiles.keepCachedFile(key))
      localUriByKey.set(key, await previous.mediaFiles.resolveUri(key, 'full'));
  }
  const writes = buildImportWrites(
    { userId: previous.userId, rows, mediaKeys: [...localUriByKey.keys()] },
    userId,
  );
  await enqueueWrites(parts, writes, {
    attachments: [...localUriByKey].map(([key, localUri]) => ({
      key: deriveImportedMediaKey(userId, key),
      localUri,
    })),
  });
}
