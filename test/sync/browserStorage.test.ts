import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { openDB } from 'idb';
import { expect, test } from 'vitest';
import { AFTER_ALL_MONTHS } from '@/services/storage/contract';
import { openStorage } from '@/services/storage/openStorage.web';

const SPACE = randomUUID();

function buildRow(id: string, text: string, month = '2026-01') {
  const data = { at: `${month}-15T12:00:00.000Z`, text };
  return { space: SPACE, id, type: 'record', version: 1, data, stamps: { '*': 1 } };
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
  const otherRows = Array.from({ length: 50 }, (_, index) => buildRow(String(index), 'Other'));
  await storage.commit({ rows: [row, ...otherRows] });
  return { userId, storage, row };
}

test('any sequence of additions, edits and moves reads back the latest rows', async () => {
  const rowArbitrary = fc
    .tuple(fc.nat(150), fc.string(), fc.constantFrom('2026-01', '2026-02'))
    .map(([id, text, month]) => buildRow(String(id), text, month));
  const pageArbitrary = fc.uniqueArray(rowArbitrary, {
    selector: ({ id }) => id,
    maxLength: 90,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(fc.array(pageArbitrary, { maxLength: 6 }), async (pages) => {
      const storage = await openStorage(randomUUID());
      const expectedById = new Map();
      for (const rows of pages) {
        await storage.commit({ rows, replacedRows: rows.flatMap(({ id }) => expectedById.get(id) ?? []) });
        for (const row of rows) expectedById.set(row.id, row);
      }
      const sortById = (rows) => [...rows].sort((left, right) => left.id - right.id);
      expect(sortById(await readHistory(storage))).toEqual(sortById(expectedById.values()));
    }),
    { numRuns: 40 },
  );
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

  const content = inspect(await (await openDB(`diary-${userId}`)).getAll('rows'));
  expect(content).toContain('Edited');
  expect(content).not.toContain('Original');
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
