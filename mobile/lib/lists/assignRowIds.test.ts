import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignRowIds } from './assignRowIds';

const PREVIOUS_IDS = new Map([
  ['walk', 0],
  ['meal', 1],
]);

test('items that replace others reuse their rows', () => {
  expect(Object.fromEntries(assignRowIds(PREVIOUS_IDS, ['nap', 'dose']))).toEqual({ nap: 0, dose: 1 });
});

test('an inserted item gets a new row, and the others keep theirs', () => {
  const rowIds = assignRowIds(PREVIOUS_IDS, ['nap', 'walk', 'meal']);

  expect(Object.fromEntries(rowIds)).toEqual({ nap: 2, walk: 0, meal: 1 });
});

test('no two items share a row after any sequence of changes', () => {
  const itemKeyLists = fc.array(fc.shuffledSubarray([...'abcdefgh']));
  fc.assert(
    fc.property(itemKeyLists, (lists) => {
      const rowIds = lists.reduce((previousIds, itemKeys) => assignRowIds(previousIds, itemKeys), new Map());
      expect(new Set(rowIds.values()).size).toBe(rowIds.size);
    }),
  );
});
