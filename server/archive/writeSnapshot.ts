import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { User } from '@pawmanac/core/accounts/user';
import type { ArchiveEntry } from '@pawmanac/core/archive/schemas';
import { listMediaKeys } from '@pawmanac/core/entities/entity';
import { ENTITY_POLICIES, ENTITY_TYPES, type EntityType } from '@pawmanac/core/entities/registry';
import { CREATION_STAMP, type SyncRow } from '@pawmanac/core/sync/protocol';
import type { Stores } from '../db/stores';
import { ACCOUNT_PATH, getPagePath } from './layout';
import { listLivePets } from './listLivePets';

const ROWS_PER_QUERY = 1000;
/** Keeps a page far below the size that an import accepts. */
const PAGE_CHARACTERS = 500_000;

interface Snapshot {
  /** Relative to the output directory. */
  filePaths: string[];
  entryCount: number;
  mediaKeys: Set<string>;
}

async function* readLiveRows(
  stores: Stores,
  type: EntityType,
  spaceIds: readonly string[],
): AsyncGenerator<SyncRow> {
  let after: SyncRow | undefined;
  do {
    const rows = await stores.rows.listLiveRows({ spaceIds, type, after, limit: ROWS_PER_QUERY });
    yield* rows;
    after = rows[ROWS_PER_QUERY - 1];
  } while (after);
}

/** A pet's copy of a private row is exported once, as the user's own, if they lack the original. */
async function* readExportedRows(
  stores: Stores,
  type: EntityType,
  userId: string,
  petIds: readonly string[],
): AsyncGenerator<SyncRow> {
  const isPrivateType = ENTITY_POLICIES[type].spaceKind === 'user';
  const copyById = new Map<string, SyncRow>();
  for await (const row of readLiveRows(stores, type, petIds)) {
    if (isPrivateType) copyById.set(row.id, { ...row, space: userId });
    else yield row;
  }
  for await (const row of readLiveRows(stores, type, [userId])) {
    copyById.delete(row.id);
    yield row;
  }
  yield* copyById.values();
}

function toArchiveEntry({ id, space, stamps, data }: SyncRow): ArchiveEntry {
  return { id, space, createdAt: new Date(stamps[CREATION_STAMP] ?? 0).toISOString(), data };
}

async function* paginateRows(rows: AsyncIterable<SyncRow>): AsyncGenerator<{ row: SyncRow; json: string }[]> {
  let page = [];
  let characterCount = 0;
  for await (const row of rows) {
    const json = JSON.stringify(toArchiveEntry(row));
    page.push({ row, json });
    characterCount += json.length;
    if (characterCount < PAGE_CHARACTERS) continue;
    yield page;
    page = [];
    characterCount = 0;
  }
  if (page.length > 0) yield page;
}

/** Writes everything that `user` can see as JSON files. Deleted rows and pets are left out. */
export async function writeSnapshot(stores: Stores, user: User, outputDirectory: string): Promise<Snapshot> {
  const snapshot: Snapshot = { filePaths: [], entryCount: 0, mediaKeys: new Set() };
  async function addFile(filePath: string, content: string): Promise<void> {
    const outputPath = path.join(outputDirectory, filePath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, content);
    snapshot.filePaths.push(filePath);
  }

  const petIds = (await listLivePets(stores, user.id)).map(({ id }) => id);
  for (const type of ENTITY_TYPES) {
    let pageNumber = 1;
    for await (const page of paginateRows(readExportedRows(stores, type, user.id, petIds))) {
      await addFile(getPagePath(type, pageNumber++), `[\n${page.map(({ json }) => json).join(',\n')}\n]\n`);
      snapshot.entryCount += page.length;
      for (const key of page.flatMap(({ row }) => listMediaKeys(row))) snapshot.mediaKeys.add(key);
    }
  }
  const members = await stores.spaces.listMembers(petIds);
  const posts = await stores.community.listPosts(user.id, {
    authorId: user.id,
    limit: Number.MAX_SAFE_INTEGER,
  });
  for (const key of posts.flatMap(({ post }) => post.mediaKeys)) snapshot.mediaKeys.add(key);
  await addFile(
    ACCOUNT_PATH,
    JSON.stringify({ user, members, posts: posts.map(({ post }) => post) }, null, 2),
  );
  return snapshot;
}
