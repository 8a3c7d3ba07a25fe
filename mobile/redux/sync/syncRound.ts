import { listMediaKeys } from '@pawmanac/core/entities/entity';
import type { Mutation, PullReply } from '@pawmanac/core/sync/protocol';
import { fetchPage, waitForPage } from '@/services/api/sync';
import { healSpaces, requeueLostMedia } from './heal';
import type { SyncParts } from './parts';
import { pushPending } from './pushPending';

/** Deletes the cached files of the spaces that `page` removes and of the rows that it purges. */
async function deleteErasedMedia(
  { diary, mediaFiles }: SyncParts,
  { rows, removed }: PullReply,
): Promise<void> {
  const tombstones = rows.filter(({ data }) => data.purged);
  if (removed.length === 0 && tombstones.length === 0) return;
  const { replica } = diary;
  const erasedRows = [
    ...replica.listServerRows(removed),
    ...tombstones.map((row) => replica.findServerRow(row)),
  ];
  await mediaFiles.deleteCachedFiles(erasedRows.flatMap(listMediaKeys));
}

async function savePage(parts: SyncParts, page: PullReply, accepted: Mutation[]): Promise<void> {
  const { diary, getTime } = parts;
  const { rows, removed, diverged, suspended, cursor, user, members, more, serverTime } = page;
  const receivedAt = getTime();
  if (rows.length > 0 || removed.length > 0) await diary.loadHistory();
  await deleteErasedMedia(parts, page);
  // About these spaces the device knows more than the restored server, so it keeps its members and queue.
  const unhealedIds = new Set([...diverged, ...suspended]);
  await diary.commitChange(() => ({
    rows,
    removedSpaces: removed,
    deleteEntryIds: accepted.filter(({ space }) => !unhealedIds.has(space)).map(({ id }) => id),
    checkpoint: {
      ...diary.checkpoint,
      cursor,
      user,
      members: [
        ...members.filter(({ petId }) => !unhealedIds.has(petId)),
        ...(diary.checkpoint?.members ?? []).filter(({ petId }) => unhealedIds.has(petId)),
      ],
      suspended,
      clockOffsetMs: serverTime - receivedAt,
      lastSyncedAt: more ? (diary.checkpoint?.lastSyncedAt ?? null) : receivedAt,
    },
  }));
}

/** Saves `firstPage` and all that follow it. The `accepted` mutations leave the queue with the last page. */
async function savePages(parts: SyncParts, firstPage: PullReply, accepted: Mutation[] = []): Promise<void> {
  let page = firstPage;
  // The next page downloads while this one is stored.
  while (page.more)
    [page] = await Promise.all([fetchPage(parts.api, page.cursor), savePage(parts, page, [])]);
  await savePage(parts, page, accepted);
  if (await healSpaces(parts, page)) await pullChanges(parts);
  if (parts.diary.checkpoint?.needsMediaCheck) await requeueLostMedia(parts);
}

async function pullChanges(parts: SyncParts, accepted: Mutation[] = []): Promise<void> {
  await savePages(parts, await fetchPage(parts.api, parts.diary.getCursor()), accepted);
}

/** Pull, push, pull. An entry leaves the queue only once its row has come back. */
export async function runSyncRound(parts: SyncParts): Promise<void> {
  await pullChanges(parts);
  const accepted = await pushPending(parts);
  if (accepted.length > 0) await pullChanges(parts, accepted);
}

/** Holds a pull open until the server has a change, the wait ends, or `signal` aborts. */
export async function waitForChanges(parts: SyncParts, signal: AbortSignal): Promise<void> {
  const page = await waitForPage(parts.api, parts.diary.getCursor(), signal).catch((error: unknown) => {
    if (!signal.aborted) throw error;
  });
  if (page) await savePages(parts, page);
}
