import { createHash } from 'node:crypto';
import { listMediaKeys } from '@pawmanac/core/entities/entity';
import { ENTITY_POLICIES } from '@pawmanac/core/entities/registry';
import type { TestAccount } from './account';

const ID_OR_MEDIA_KEY = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}[\w.-]*/g;

export async function exportArchive(account: TestAccount): Promise<Buffer> {
  return (await account.request('GET', '/archive')).bytes;
}

export async function uploadArchive(
  server: { url: string },
  { token }: TestAccount,
  content: Uint8Array | Blob,
) {
  const response = await fetch(`${server.url}/archive/uploads`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/zip' },
    body: content,
  });
  return { status: response.status, body: await response.json() };
}

/** Returns the import's result, or `{ error }` from whichever step was refused. */
export async function importArchive(
  server: { url: string },
  account: TestAccount,
  content: Uint8Array | Blob,
  petIds?: string[],
) {
  const { body: preview } = await uploadArchive(server, account, content);
  if (preview.error) return preview;
  const reply = await account.request('POST', '/archive/imports', { uploadId: preview.uploadId, petIds });
  return reply.body ?? JSON.parse(reply.bytes.toString().trim().split('\n').at(-1)).result;
}

export async function pullAllRows(account: TestAccount) {
  const rowByKey = new Map();
  let page = { cursor: '', more: true, rows: [] };
  while (page.more) {
    page = await account.pullPage(page.cursor);
    for (const row of page.rows) rowByKey.set(`${row.space}/${row.id}`, row);
  }
  return [...rowByKey.values()];
}

function serializeSorted(value: unknown) {
  return JSON.stringify(value, (_key, child) =>
    child && typeof child === 'object' && !Array.isArray(child)
      ? Object.fromEntries(Object.entries(child).sort())
      : child,
  );
}

/**
 * The account's live rows in a form that is equal between accounts: each id becomes the content of the
 * row that it names, and each media key the hash of its file.
 */
export async function describeDiary(account: TestAccount): Promise<string[]> {
  const userId = account.user.id;
  const rows = (await pullAllRows(account))
    .filter(
      ({ type, data }) =>
        !data.deleted && (ENTITY_POLICIES[type].writer !== 'server' || data.authorId === userId),
    )
    .map((row) => ({ ...row, data: { ...row.data, authorId: undefined, deleted: undefined } }));
  const isProjected = ({ type, space }) =>
    ENTITY_POLICIES[type].writer === 'server' ||
    (ENTITY_POLICIES[type].spaceKind === 'user' && space !== userId);

  const labels = new Map([[userId, 'user']]);
  const hashContent = (content) => createHash('sha256').update(content).digest('hex').slice(0, 16);
  for (const row of rows) {
    if (!isProjected(row) && row.type !== 'petOrder' && row.id !== userId)
      labels.set(
        row.id,
        `${row.type}:${hashContent(serializeSorted([row.stamps['*'], row.data.name, row.data.title]))}`,
      );
    for (const key of listMediaKeys(row))
      labels.set(key, `file:${hashContent((await account.request('GET', `/media/${key}`)).bytes)}`);
  }
  return rows
    .map((row) => ({
      type: row.type,
      space: row.space,
      data: row.data,
      createdAt: isProjected(row) ? undefined : row.stamps['*'],
    }))
    .map((row) => JSON.parse(JSON.stringify(row).replace(ID_OR_MEDIA_KEY, (id) => labels.get(id) ?? id)))
    .map(serializeSorted)
    .sort();
}
