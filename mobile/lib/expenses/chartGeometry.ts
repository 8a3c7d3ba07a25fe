import { sumValues } from '@pawmanac/core/numbers/arithmetic';

const FULL_TURN = 2 * Math.PI;
const ROUND_STEP_FACTORS = [1, 2, 3, 4, 5, 6, 8];

/** The smallest round axis maximum that is at least `maxValue` and has `sectionCount` whole steps. */
export function calculateAxisMaximum(maxValue: number, sectionCount: number): number {
  const minStep = Math.max(1, maxValue / sectionCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const factor = ROUND_STEP_FACTORS.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  return factor * magnitude * sectionCount;
}

/** The index of the non-zero bar nearest to `x`, or -1 if none is within `maxDistance` of it. */
export function findNearestBarIndex(
  values: readonly number[],
  columnWidth: number,
  x: number,
  maxDistance: number,
): number {
  const distances = values.map((value, index) =>
    value > 0 ? Math.abs((index + 0.5) * columnWidth - x) : Infinity,
  );
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? distances.indexOf(minDistance) : -1;
}

/** The index of the slice at an offset from the centre of a pie that runs clockwise from the top. */
export function findSliceIndex(values: readonly number[], offsetX: number, offsetY: number): number {
  const turnFraction = ((Math.atan2(offsetX, -offsetY) + FULL_TURN) % FULL_TURN) / FULL_TURN;
  let remainder = turnFraction * sumValues(values);
  for (const [index, value] of values.entries()) {
    if (remainder < value) return index;
    remainder -= value;
  }
  return -1;
}
