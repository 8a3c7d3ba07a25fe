import fc from 'fast-check';
import { expect, test } from 'vitest';
import { estimateRowCount } from './estimateRowCount';

function estimateFor(height: number, rowHeights: number[]) {
  return estimateRowCount(height, (index) => rowHeights[index]);
}

test('counts a row that is only partly visible', () => {
  expect(estimateFor(250, [100, 120, 80, 100])).toBe(3);
});

test('extrapolates from the average height when the rows run out', () => {
  expect(estimateFor(450, [80, 120])).toBe(5);
});

test('counts one row when a header leaves no space', () => {
  expect(estimateFor(-40, [100, 100])).toBe(1);
});

test('has no estimate without rows', () => {
  expect(estimateFor(500, [])).toBeUndefined();
});

test('exceeds the number of rows exactly when they leave a gap', () => {
  const rowHeightLists = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 });
  fc.assert(
    fc.property(fc.nat(2000), rowHeightLists, (height, rowHeights) => {
      const hasGap = rowHeights.reduce((sum, rowHeight) => sum + rowHeight) < height;
      expect(estimateFor(height, rowHeights) > rowHeights.length).toBe(hasGap);
    }),
  );
});
