import type { Attachment } from '@pawmanac/core/media/keys';
import { createStamp } from '@pawmanac/core/sync/merge';
import type { Write } from '@pawmanac/core/sync/protocol';
import type { QueueEntry, Refusal } from '@pawmanac/core/sync/queue';
import { createUpload } from '@/services/storage/contract';
import type { SyncParts } from './parts';

export interface WriteOptions {
  /** The server accepts all of the writes or none. They must fit in one push. */
  isAtomic?: boolean;
  attachments?: readonly Attachment[];
}

function createEntries(
  { diary, createId, getTime }: SyncParts,
  writes: readonly Write[],
  group: string | undefined,
): QueueEntry[] {
  const { replica, checkpoint } = diary;
  const serverTimeEstimate = getTime() + (checkpoint?.clockOffsetMs ?? 0);
  const lastSequences = [replica.pending, ...replica.refusals.map(({ entries }) => entries)].map(
    (entries) => entries.at(-1)?.sequence ?? 0,
  );
  const firstSequence = lastSequences.reduce((left, right) => Math.max(left, right)) + 1;
  return writes.map((write, index) => {
    const row = replica.findRow(write.space, write.row);
    const at = createStamp(row, write.set, serverTimeEstimate);
    return {
      mutation: { ...write, id: createId(), at, group },
      sequence: firstSequence + index,
      isCreate: !row,
    };
  });
}

/** Resolves once the writes and their files are on disk and visible. Never waits for the network. */
export async function enqueueWrites(
  parts: SyncParts,
  writes: readonly Write[],
  { isAtomic = false, attachments = [] }: WriteOptions = {},
): Promise<void> {
  const nonEmptyWrites = writes.filter(({ set }) => Object.keys(set).length > 0);
  if (nonEmptyWrites.length === 0) return;
  for (const { key, localUri } of attachments) if (localUri) await parts.mediaFiles.keepFile(key, localUri);
  await parts.diary.commitChange(() => ({
    putEntries: createEntries(parts, nonEmptyWrites, isAtomic ? parts.createId() : undefined),
    putUploads: attachments.filter(({ localUri }) => localUri).map(({ key }) => createUpload(key)),
  }));
}

export async function retryRefusal({ diary }: SyncParts, { entries }: Refusal): Promise<void> {
  // The server deletes an upload that no row has referred to for 30 days.
  await diary.updateCheckpoint({ needsMediaCheck: true });
  await diary.commitChange(() => ({ putEntries: entries.map((entry) => ({ ...entry, error: undefined })) }));
}

export function discardRefusal({ diary }: SyncParts, { entries }: Refusal): Promise<void> {
  return diary.commitChange(() => ({ deleteEntryIds: entries.map(({ mutation }) => mutation.id) }));
}
