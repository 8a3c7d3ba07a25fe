import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { compareStrings } from '@pawmanac/core/collections';
import { getRowKey } from '@pawmanac/core/sync/protocol';
import fc from 'fast-check';
import { openDB } from 'idb';
import { describe, expect, test } from 'vitest';
import { AFTER_ALL_MONTHS } from '@/services/storage/contract';
import { openStorage } from '@/services/storage/openStorage.web';

const SPACE = randomUUID();
const OTHER_SPACE = randomUUID();

function buildRow(id: string, text: string, month = '2026-01', space = SPACE) {
  const data = { at: `${month}-15T12:00:00.000Z`, text };
  return { space, id, type: 'record', version: 1, data, stamps: { '*': 1 } };
}

const getKey = ({ space, id }) => getRowKey(space, id);
const sortByKey = (rows) => [...rows].sort((left, right) => compareStrings(getKey(left), getKey(right)));

async function readRawContent(userId: string) {
  return inspect(await (await openDB(`diary-${userId}`)).getAll('rows'), { maxArrayLength: null });
}

async function readHistory(storage, beforeMonth = AFTER_ALL_MONTHS) {
  const stored = await storage.readMonthBefore(beforeMonth);
  return stored ? [...stored.rows, ...(await readHistory(storage, stored.month))] : [];
}

/** A store whose rows are too many to stay among the additions. */
async function openMergedStorage() {
  const userId = randomUUID();
  const storage = await openStorage(userId);
  const row = buildRow('first', 'Original');
  const otherRows = Array.from({ length: 150 }, (_, index) => buildRow(String(index), 'Other'));
  await storage.commit({ rows: [row, ...otherRows] });
  return { userId, storage, row };
}

test('any sequence of additions, edits, moves and removals reads back the latest rows', async () => {
  const rowArbitrary = fc
    .tuple(
      fc.nat(150),
      fc.string(),
      fc.constantFrom('2026-01', '2026-02'),
      fc.constantFrom(SPACE, OTHER_SPACE),
    )
    .map(([id, text, month, space]) => buildRow(String(id), text, month, space));
  const pageArbitrary = fc.record({
    rows: fc.uniqueArray(rowArbitrary, { selector: getKey, maxLength: 250, size: 'max' }),
    removedSpaces: fc.constantFrom([], [], [], [OTHER_SPACE]),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(pageArbitrary, { maxLength: 6 }), async (pages) => {
      const storage = await openStorage(randomUUID());
      const expectedByKey = new Map();
      for (const { rows, removedSpaces } of pages) {
        const replacedRows = rows.flatMap((row) => expectedByKey.get(getKey(row)) ?? []);
        await storage.commit({ rows, removedSpaces, replacedRows });
        for (const [key, { space }] of expectedByKey)
          if (removedSpaces.includes(space)) expectedByKey.delete(key);
        for (const row of rows) expectedByKey.set(getKey(row), row);
      }
      expect(sortByKey(await readHistory(storage))).toEqual(sortByKey(expectedByKey.values()));
    }),
    { numRuns: 40 },
  );
});

test('rows added one at a time are all read back after the additions have filled up', async () => {
  const storage = await openStorage(randomUUID());
  const rows = Array.from({ length: 120 }, (_, index) =>
    buildRow(String(index), 'Added', '2026-01', index % 2 ? SPACE : OTHER_SPACE),
  );

  for (const row of rows) await storage.commit({ rows: [row] });

  expect(sortByKey(await readHistory(storage))).toEqual(sortByKey(rows));
});

test('removing a space erases its rows among the additions', async () => {
  const storage = await openStorage(randomUUID());
  const keptRow = buildRow('kept', 'Kept');
  await storage.commit({ rows: [keptRow, buildRow('removed', 'Removed', '2026-01', OTHER_SPACE)] });

  await storage.commit({ removedSpaces: [OTHER_SPACE] });

  expect(await readHistory(storage)).toEqual([keptRow]);
});

test('a row that is added twice is read once, in its later form', async () => {
  const { storage, row } = await openMergedStorage();
  const laterRow = buildRow(row.id, 'Later');

  await storage.commit({ rows: [laterRow] });

  expect((await readHistory(storage)).filter(({ id }) => id === row.id)).toEqual([laterRow]);
});

test('the content of a replaced row leaves the database', async () => {
  const { userId, storage, row } = await openMergedStorage();

  await storage.commit({ rows: [buildRow(row.id, 'Edited')], replacedRows: [row] });

  const content = await readRawContent(userId);
  expect(content).toContain('Edited');
  expect(content).not.toContain('Original');
});

describe('a store of format version 2', () => {
  const mergedRow = buildRow('merged', 'Merged');
  const addedRow = buildRow('added', 'Original');
  const rowWithoutBucket = buildRow('alone', 'Alone', '2026-01', OTHER_SPACE);

  async function openUpgradedStorage() {
    const userId = randomUUID();
    const toBucket = (...rows) => new Map(rows.map((row) => [row.id, JSON.stringify(row)]));
    const database = await openDB(`diary-${userId}`, 2, {
      upgrade(created) {
        for (const name of ['rows', 'queue', 'uploads', 'values']) created.createObjectStore(name);
      },
    });
    await database.put('rows', toBucket(mergedRow, buildRow('added', 'Stale')), ['2026-01', SPACE]);
    await database.put('rows', toBucket(addedRow), ['2026-01', SPACE, 'additions']);
    await database.put('rows', toBucket(rowWithoutBucket), ['2026-01', OTHER_SPACE, 'additions']);
    database.close();
    return { userId, storage: await openStorage(userId) };
  }

  test('keeps the rows of its buckets and their additions', async () => {
    const { storage } = await openUpgradedStorage();

    expect(sortByKey(await readHistory(storage))).toEqual(sortByKey([mergedRow, addedRow, rowWithoutBucket]));
  });

  test('erases an addition that is replaced after the upgrade', async () => {
    const { userId, storage } = await openUpgradedStorage();

    await storage.commit({ rows: [buildRow('added', 'Edited')], replacedRows: [addedRow] });

    expect(await readRawContent(userId)).not.toContain('Original');
  });
});

test('deleting 1,200 queue entries leaves the remaining one', async () => {
  const storage = await openStorage(randomUUID());
  const ids = Array.from({ length: 1201 }, (_, index) => String(index));
  await storage.commit({ putEntries: ids.map((id) => ({ mutation: { id } })) });

  await storage.commit({ deleteEntryIds: ids.slice(1) });

  expect((await storage.readStartupData()).queue).toEqual([{ mutation: { id: '0' } }]);
});

test.each([
  { deleteEntryIds: ['a', 'b'], expectedIds: [] },
  { deleteEntryIds: ['a'], expectedIds: ['b'] },
  { deleteEntryIds: ['a', 'unknown'], expectedIds: ['b'] },
])('deleting queue entries $deleteEntryIds leaves $expectedIds', async ({ deleteEntryIds, expectedIds }) => {
  const storage = await openStorage(randomUUID());
  await storage.commit({ putEntries: ['a', 'b'].map((id) => ({ mutation: { id } })) });

  await storage.commit({ deleteEntryIds });

  const { queue } = await storage.readStartupData();
  expect(queue.map(({ mutation }) => mutation.id)).toEqual(expectedIds);
});
