import { MINUTE_MS, SECOND_MS } from '../limits';

export const COUNT_DURATIONS_MS = { respiratoryRate: 30 * SECOND_MS, heartRate: 15 * SECOND_MS };
export type CountedVital = keyof typeof COUNT_DURATIONS_MS;

const MIN_DURATION_MS = 10 * SECOND_MS;
const MIN_TAP_COUNT = 3;
/** A longer gap between two taps means that the count was abandoned. */
const TAP_TIMEOUT_MS = 12 * SECOND_MS;

export function isCountedVital(typeKey: string | undefined): typeKey is CountedVital {
  return typeKey !== undefined && Object.hasOwn(COUNT_DURATIONS_MS, typeKey);
}

/** From the first tap to the last. */
export function getCountDurationMs(tapTimes: readonly number[]): number {
  return (tapTimes.at(-1) ?? 0) - (tapTimes[0] ?? 0);
}

function isCountComplete(tapTimes: readonly number[], vital: CountedVital): boolean {
  return getCountDurationMs(tapTimes) >= COUNT_DURATIONS_MS[vital];
}

/** A complete count ignores further taps; an abandoned one starts again. */
export function addTap(tapTimes: readonly number[], time: number, vital: CountedVital): readonly number[] {
  if (isCountComplete(tapTimes, vital)) return tapTimes;
  return time - (tapTimes.at(-1) ?? time) > TAP_TIMEOUT_MS ? [time] : [...tapTimes, time];
}

/** Counts the intervals between taps. Undefined while the count is too short to be reliable. */
export function calculateRatePerMinute(tapTimes: readonly number[]): number | undefined {
  const durationMs = getCountDurationMs(tapTimes);
  if (tapTimes.length < MIN_TAP_COUNT || durationMs < MIN_DURATION_MS) return undefined;
  return Math.round(((tapTimes.length - 1) * MINUTE_MS) / durationMs);
}
