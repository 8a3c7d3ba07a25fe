import { listMediaKeys } from '@pawmanac/core/entities/entity';
import { joinPages } from '@pawmanac/core/sync/joinPages';
import type { Mutation, PullReply } from '@pawmanac/core/sync/protocol';
import { fetchPage, waitForPage } from '@/services/api/sync';
import { healSpaces, requeueLostMedia } from './heal';
import type { SyncParts } from './parts';
import { pushPending } from './pushPending';

/** Bounds how long a first sync can delay a write, which waits for the transaction in progress. */
const MAX_PAGES_PER_TRANSACTION = 4;

interface ReceivedPage extends PullReply {
  /** Device time. */
  receivedAt: number;
}

async function receivePage({ api, getTime }: SyncParts, cursor: string): Promise<ReceivedPage> {
  return { ...(await fetchPage(api, cursor)), receivedAt: getTime() };
}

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

async function savePage(parts: SyncParts, page: ReceivedPage, accepted: Mutation[]): Promise<void> {
  const { diary } = parts;
  const { rows, removed, diverged, suspended, cursor, user, members, more, serverTime, receivedAt } = page;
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

/** Returns the next pages as one, so that they share a transaction. */
async function receivePages(parts: SyncParts, cursor: string): Promise<ReceivedPage> {
  const earlierPages: ReceivedPage[] = [];
  let lastPage = await receivePage(parts, cursor);
  while (lastPage.more && earlierPages.length + 1 < MAX_PAGES_PER_TRANSACTION) {
    // A failure must not discard the pages received. The next call repeats the request, and can reject.
    const nextPage = await receivePage(parts, lastPage.cursor).catch(() => undefined);
    if (!nextPage) break;
    earlierPages.push(lastPage);
    lastPage = nextPage;
  }
  return joinPages(earlierPages, lastPage);
}

/** Saves `firstPage` and all that follow it. The `accepted` mutations leave the queue with the last page. */
async function savePages(
  parts: SyncParts,
  firstPage: ReceivedPage,
  accepted: Mutation[] = [],
): Promise<void> {
  let page = firstPage;
  // The next pages download while this one is stored.
  while (page.more) [page] = await Promise.all([receivePages(parts, page.cursor), savePage(parts, page, [])]);
  await savePage(parts, page, accepted);
  if (await healSpaces(parts, page)) await pullChanges(parts);
  if (parts.diary.checkpoint?.needsMediaCheck) await requeueLostMedia(parts);
}

async function pullChanges(parts: SyncParts, accepted: Mutation[] = []): Promise<void> {
  await savePages(parts, await receivePage(parts, parts.diary.getCursor()), accepted);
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
  if (page) await savePages(parts, { ...page, receivedAt: parts.getTime() });
}
