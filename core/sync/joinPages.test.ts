import { expect, test } from 'vitest';
import { joinPages } from './joinPages';
import type { PullReply, SyncRow } from './protocol';

function buildRow(space: string, id: string, version = 1): SyncRow {
  return { space, id, type: 'record', version, data: {}, stamps: {} };
}

function buildPage(fields: Partial<PullReply>): PullReply {
  return { rows: [], removed: [], ...fields } as PullReply;
}

test('the joined page has the cursor of the last page', () => {
  const page = joinPages([buildPage({ cursor: 'first' })], buildPage({ cursor: 'second' }));
  expect(page.cursor).toBe('second');
});

test('a row in two pages is kept in its later form', () => {
  const edited = buildRow('miso', 'walk', 2);
  const page = joinPages([buildPage({ rows: [buildRow('miso', 'walk')] })], buildPage({ rows: [edited] }));
  expect(page.rows).toEqual([edited]);
});

test('rows with one id in two spaces are both kept', () => {
  const rows = [buildRow('miso', 'food'), buildRow('tofu', 'food')];
  const page = joinPages([buildPage({ rows: rows.slice(0, 1) })], buildPage({ rows: rows.slice(1) }));
  expect(page.rows).toEqual(rows);
});

test('a removal drops the earlier rows of its space', () => {
  const otherRow = buildRow('tofu', 'walk');
  const page = joinPages(
    [buildPage({ rows: [buildRow('miso', 'walk'), otherRow] })],
    buildPage({ removed: ['miso'] }),
  );
  expect(page).toMatchObject({ rows: [otherRow], removed: ['miso'] });
});

test('a space that is removed and joined again is wiped and keeps its later rows', () => {
  const rows = [buildRow('miso', 'walk')];
  const page = joinPages([buildPage({ removed: ['miso'] })], buildPage({ rows }));
  expect(page).toMatchObject({ rows, removed: ['miso'] });
});
