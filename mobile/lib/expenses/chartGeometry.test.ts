import { expect, test } from 'vitest';
import { calculateAxisMaximum, findNearestBarIndex, findSliceIndex } from './chartGeometry';

test.each([
  [0.5, 3],
  [30, 30],
  [118, 120],
  [260, 300],
])('an axis of three sections for %d ends at %d', (maxValue, expected) => {
  expect(calculateAxisMaximum(maxValue, 3)).toBe(expected);
});

test('a tap on an empty column selects the nearest bar', () => {
  expect(findNearestBarIndex([5, 0, 0, 7], 10, 25, 44)).toBe(3);
});

test('a tap far from every bar selects none', () => {
  expect(findNearestBarIndex([5, 0, 0, 0], 30, 100, 44)).toBe(-1);
});

test.each([
  [10, -10, 0],
  [10, 10, 1],
  [-10, 10, 2],
])('the offset (%i, %i) is in slice %i', (offsetX, offsetY, expected) => {
  expect(findSliceIndex([1, 1, 2], offsetX, offsetY)).toBe(expected);
});
