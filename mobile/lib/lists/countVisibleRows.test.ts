import { expect, test } from 'vitest';
import { countVisibleRows } from './countVisibleRows';

function countRowsWithin(height: number, rowHeights: number[]) {
  return countVisibleRows(rowHeights, height, (rowHeight) => rowHeight);
}

test('counts a row that is only partly visible', () => {
  expect(countRowsWithin(250, [100, 120, 80, 100])).toBe(3);
});

test('does not count a row that starts at the bottom edge', () => {
  expect(countRowsWithin(220, [100, 120, 80])).toBe(2);
});

test('counts every row when they do not fill the height', () => {
  expect(countRowsWithin(450, [80, 120])).toBe(2);
});

test('counts no row when a header leaves no space', () => {
  expect(countRowsWithin(-40, [100, 100])).toBe(0);
});
