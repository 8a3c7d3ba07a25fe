import { groupBy } from '@pawmanac/core/collections';
import { listMediaKeys } from '@pawmanac/core/entities/entity';
import type { PullReply } from '@pawmanac/core/sync/protocol';
import { packPushes } from '@pawmanac/core/sync/queue';
import { fetchPage, sendMutations, waitForPage } from '@/services/api/sync';
import type { SyncParts } from './parts';

/** A long queue drains over several rounds, so that progress shows and survives an interruption. */
const MAX_GROUPS_PER_ROUND = 5000;

async function savePage(
  { diary, mediaFiles, getTime }: SyncParts,
  page: PullReply,
  confirmedIds: string[],
): Promise<void> {
  const { rows, removed, cursor, user, members, more, serverTime } = page;
  const receivedAt = getTime();
  if (removed.length > 0)
    await mediaFiles.deleteCachedFiles(diary.replica.listServerRows(removed).flatMap(listMediaKeys));
  await diary.commitChange(() => ({
    rows,
    removedSpaces: removed,
    deleteEntryIds: confirmedIds,
    checkpoint: {
      cursor,
      user,
      members,
      clockOffsetMs: serverTime - receivedAt,
      lastSyncedAt: more ? (diary.checkpoint?.lastSyncedAt ?? null) : receivedAt,
    },
  }));
}

/** Saves `firstPage` and all that follow it. `confirmedIds` leave the queue with the last page. */
async function savePages(parts: SyncParts, firstPage: PullReply, confirmedIds: string[] = []): Promise<void> {
  let page = firstPage;
  // The next page downloads while this one is stored.
  while (page.more)
    [page] = await Promise.all([fetchPage(parts.api, page.cursor), savePage(parts, page, [])]);
  await savePage(parts, page, confirmedIds);
}

function getCursor({ diary }: SyncParts): string {
  return diary.checkpoint?.cursor ?? '';
}

/** Returns the ids of the accepted mutations. */
async function pushPending({ api, diary }: SyncParts): Promise<string[]> {
  const groups = [...groupBy(diary.replica.pending, (entry) => entry.mutation.group ?? entry).values()].slice(
    0,
    MAX_GROUPS_PER_ROUND,
  );
  const entryById = new Map(groups.flat().map((entry) => [entry.mutation.id, entry]));
  const acceptedIds: string[] = [];
  for (const mutations of packPushes(groups.map((entries) => entries.map(({ mutation }) => mutation)))) {
    const results = await sendMutations(api, mutations);
    acceptedIds.push(...results.filter(({ ok }) => ok).map(({ id }) => id));
    const refusedEntries = results.flatMap(({ id, error }) => {
      const entry = entryById.get(id);
      return entry && error ? [{ ...entry, error }] : [];
    });
    if (refusedEntries.length === 0) continue;
    // Later pushes can hold dependents of these entries; the next round leaves them out.
    await diary.commitChange(() => ({ putEntries: refusedEntries }));
    break;
  }
  return acceptedIds;
}

/** Pull, push, pull. An entry leaves the queue only once its row has come back. */
export async function runSyncRound(parts: SyncParts): Promise<void> {
  await savePages(parts, await fetchPage(parts.api, getCursor(parts)));
  const acceptedIds = await pushPending(parts);
  if (acceptedIds.length > 0)
    await savePages(parts, await fetchPage(parts.api, getCursor(parts)), acceptedIds);
}

/** Holds a pull open until the server has a change, the wait ends, or `signal` aborts. */
export async function waitForChanges(parts: SyncParts, signal: AbortSignal): Promise<void> {
  const page = await waitForPage(parts.api, getCursor(parts), signal).catch((error: unknown) => {
    if (!signal.aborted) throw error;
  });
  if (page) await savePages(parts, page);
}
