import { expect, test } from 'vitest';
import { DAY_MS } from '../limits';
import { compareDeletions, countDaysUntilPurge } from './retention';

test.each([
  [-0.1, 30],
  [0, 30],
  [1, 29],
  [29.5, 1],
  [45, 0],
])('%d days after a delete, %d days are left', (elapsedDays, expected) => {
  expect(countDaysUntilPurge(0, elapsedDays * DAY_MS)).toBe(expected);
});

test('pets sort before entries, and newer deletions before older ones', () => {
  const deletions = [
    { entity: { type: 'record' }, deletedAt: 2 },
    { entity: { type: 'record' }, deletedAt: 3 },
    { entity: { type: 'pet' }, deletedAt: 1 },
  ];
  expect(deletions.sort(compareDeletions).map(({ deletedAt }) => deletedAt)).toEqual([1, 3, 2]);
});
