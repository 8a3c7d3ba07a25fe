import { expect, test } from 'vitest';
import { addTap, calculateRatePerMinute } from './tapCounter';

function listTapTimes(tapCount: number, intervalMs: number) {
  return Array.from({ length: tapCount }, (_, index) => index * intervalMs);
}

test.each([
  [13, 2500, 24],
  [46, 333, 180],
  [4, 2500, undefined],
  [2, 11_000, undefined],
])('%d taps %d ms apart give a rate of %s', (tapCount, intervalMs, expected) => {
  expect(calculateRatePerMinute(listTapTimes(tapCount, intervalMs))).toBe(expected);
});

test('a tap after the count is complete changes nothing', () => {
  const tapTimes = listTapTimes(13, 2500);
  expect(addTap(tapTimes, 90_000, 'respiratoryRate')).toEqual(tapTimes);
});

test('a tap after a long pause starts a new count', () => {
  expect(addTap([0, 2500], 60_000, 'respiratoryRate')).toEqual([60_000]);
});
