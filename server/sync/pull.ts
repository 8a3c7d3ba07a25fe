import type { PullReply } from '@pawmanac/core/sync/protocol';
import { createTokenError } from '../auth/authenticate';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';
import { compareCursor } from './compareCursor';
import { decodeCursor, encodeCursor, type Cursor } from './cursor';

interface PullRequest {
  userId: string;
  tokenHash: string;
  since: string;
  limit: number;
}

/** A reply whose rows are already serialized. */
export type Page = Omit<PullReply, 'rows' | 'serverTime'> & { rowFragments: string[] };

/** True if `since` holds exactly the user's spaces, each at its latest commit. Reads no rows, so it needs no snapshot. */
async function isCursorCurrent(stores: Stores, { userId, since }: PullRequest): Promise<boolean> {
  const { memberSpaces, signingKey } = await compareCursor(stores, userId, since);
  return since === encodeCursor(new Map(memberSpaces.map((space) => [space.id, space])), signingKey);
}

async function readPage(stores: Stores, { tokenHash, since, limit }: PullRequest): Promise<Page> {
  // Read under the snapshot: the token can end, and the user can change, while a pull waits.
  const user = (await stores.auth.findToken(tokenHash))?.user;
  if (!user) throw await createTokenError(stores, tokenHash);
  const {
    cursor: previous,
    signingKey,
    memberSpaces,
    ...spaceLists
  } = await compareCursor(stores, user.id, since);
  const spaceIds = memberSpaces.map(({ id }) => id);
  const skippedIds = [...spaceLists.diverged, ...spaceLists.suspended];

  // A pet edited recently has a high version, so it is sent ahead of its history.
  const newSpaceIds = spaceIds.filter((spaceId) => !previous.has(spaceId));
  const rootRows = newSpaceIds.length > 0 ? await stores.rows.findRootRows(newSpaceIds) : [];

  // A skipped space keeps its entry, which is the device's proof of what it held.
  const next: Cursor = new Map([...previous].filter(([spaceId]) => skippedIds.includes(spaceId)));
  const rowFragments: string[] = [];
  let remainingRowCount = limit;
  let more = false;
  for (const space of memberSpaces.filter(({ id }) => !skippedIds.includes(id))) {
    let version = previous.get(space.id)?.version ?? 0;
    if (version < space.version && remainingRowCount > 0) {
      const page = await stores.rows.readPage(space.id, version, remainingRowCount);
      if (page.rowCount > 0) rowFragments.push(page.json);
      version = page.rowCount < remainingRowCount ? space.version : page.lastVersion;
      remainingRowCount -= page.rowCount;
    }
    const rootRow = rootRows.find((row) => row.space === space.id && row.version > version);
    if (rootRow) rowFragments.push(JSON.stringify(rootRow));
    more ||= version < space.version;
    next.set(space.id, { version, tag: space.tag, isOwner: space.isOwner });
  }

  return {
    rowFragments,
    cursor: encodeCursor(next, signingKey),
    more,
    ...spaceLists,
    user,
    members: await stores.spaces.listMembers(spaceIds.filter((spaceId) => spaceId !== user.id)),
  };
}

/**
 * Reads the next page. If nothing changed, waits up to `waitMs` without holding a database connection.
 * Returns undefined if `signal` aborts the wait.
 */
export async function pullPage(
  { database, changes }: ServerContext,
  request: PullRequest,
  waitMs: number,
  signal: AbortSignal,
): Promise<Page | undefined> {
  const readNextPage = (): Promise<Page> => database.readSnapshot((stores) => readPage(stores, request));
  if (waitMs === 0) return readNextPage();

  let endWait: () => void = () => undefined;
  const waitEnded = new Promise<void>((resolve) => (endWait = resolve));
  // Subscribing before the first read leaves no gap in which a commit could be missed.
  const unsubscribe = changes.subscribe([...decodeCursor(request.since).keys()], endWait);
  const timer = setTimeout(endWait, waitMs);
  signal.addEventListener('abort', endWait);
  try {
    if (!(await isCursorCurrent(database.stores, request))) {
      const page = await readNextPage();
      // A cursor with a suspended space is never current, yet can have nothing to deliver.
      if (page.cursor !== request.since || page.diverged.length > 0) return page;
    }
    await waitEnded;
    return signal.aborted ? undefined : await readNextPage();
  } finally {
    unsubscribe();
    clearTimeout(timer);
  }
}
