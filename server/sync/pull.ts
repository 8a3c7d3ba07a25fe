import type { EventEmitter } from 'node:events';
import type { PullReply } from '@pawmanac/core/sync/protocol';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';
import { compareCursor } from './compareCursor';
import { decodeCursor, encodeCursor, type Cursor } from './cursor';

interface PullRequest {
  tokenHash: string;
  since: string;
  limit: number;
}

/** A reply whose rows are already serialized. */
export type Page = Omit<PullReply, 'rows' | 'serverTime'> & { rowFragments: string[] };

type WaitOutcome = 'changed' | 'timedOut' | 'disconnected';

/** Reads the token again with the rows: it can end, and the user can change, while a pull waits. */
async function readPage(stores: Stores, { tokenHash, since, limit }: PullRequest): Promise<Page> {
  const {
    snapshot: { user, members, rootRows, rowsJson, rowCount, lastVersionBySpace },
    cursor: previous,
    signingKey,
    memberSpaces,
    ...spaceLists
  } = await compareCursor(stores, tokenHash, since, limit);
  const skippedIds = [...spaceLists.diverged, ...spaceLists.suspended];

  // A skipped space keeps its entry, which is the device's proof of what it held.
  const next: Cursor = new Map([...previous].filter(([spaceId]) => skippedIds.includes(spaceId)));
  const rowFragments = rowCount > 0 ? [rowsJson] : [];
  let more = false;
  for (const space of memberSpaces.filter(({ id }) => !skippedIds.includes(id))) {
    const lastSentVersion = lastVersionBySpace[space.id] ?? previous.get(space.id)?.version ?? 0;
    const version = rowCount < limit ? space.version : lastSentVersion;
    // A pet edited recently has a high version, so it is sent ahead of its history.
    const rootRow = rootRows.find((row) => row.space === space.id && row.version > version);
    if (rootRow) rowFragments.push(JSON.stringify(rootRow));
    more ||= version < space.version;
    next.set(space.id, { version, tag: space.tag, isOwner: space.isOwner });
  }
  return { rowFragments, cursor: encodeCursor(next, signingKey), more, ...spaceLists, user, members };
}

/**
 * Reads the next page. If nothing changed, waits up to `waitMs` without holding a database connection.
 * Returns undefined if `response` closes during the wait.
 */
export async function pullPage(
  { database: { stores }, changes }: ServerContext,
  request: PullRequest,
  waitMs: number,
  response: EventEmitter,
): Promise<Page | undefined> {
  if (waitMs === 0) return readPage(stores, request);

  let endWait: (outcome: WaitOutcome) => void = () => undefined;
  const waitEnded = new Promise<WaitOutcome>((resolve) => (endWait = resolve));
  // Subscribing before the first read leaves no gap in which a commit could be missed.
  const unsubscribe = changes.subscribe([...decodeCursor(request.since).keys()], () => endWait('changed'));
  const timer = setTimeout(() => endWait('timedOut'), waitMs);
  response.once('close', () => endWait('disconnected'));
  try {
    const page = await readPage(stores, request);
    if (page.cursor !== request.since || page.diverged.length > 0) return page;
    const outcome = await waitEnded;
    if (outcome === 'disconnected') return undefined;
    // `page` has no rows and keeps the cursor, so the next pull finds a change whose notification was lost.
    return outcome === 'timedOut' ? page : await readPage(stores, request);
  } finally {
    unsubscribe();
    clearTimeout(timer);
  }
}
