import type { Entity } from '../entities/entity';
import { DAY_MS } from '../limits';
import type { Completion } from './completions';
import { listGivenDoses } from './doses';
import { findNextOccurrence, listOccurrences } from './occurrences';
import { toZonedDate } from './zonedTime';

type Medicine = Entity<'medicine'>;

const LOW_SUPPLY_PERIOD_MS = 7 * DAY_MS;
const LOW_AS_NEEDED_DOSE_COUNT = 3;

export interface Supply {
  remainingDoseCount: number;
  /** True if the supply does not cover the next seven days, or the next dose. */
  isLow: boolean;
}

export function isCourseFinished({ endDate, timeZone }: Medicine, now: number): boolean {
  return endDate !== null && endDate < toZonedDate(now, timeZone);
}

function countNeededDoses(medicine: Medicine, now: number): number {
  if (isCourseFinished(medicine, now)) return 0;
  if (medicine.times.length === 0) return LOW_AS_NEEDED_DOSE_COUNT;
  if (!findNextOccurrence(medicine, now)) return 0;
  return Math.max(1, listOccurrences(medicine, { start: now, end: now + LOW_SUPPLY_PERIOD_MS }).length);
}

/** The latest count less the doses given since, so that doses logged on two devices both count. */
export function calculateSupply(
  medicine: Medicine,
  completions: readonly Completion[],
  now: number,
): Supply | undefined {
  const { supply, supplyCountedAt } = medicine;
  if (supply === null) return undefined;
  const usedCount = listGivenDoses(medicine, completions).filter(
    ({ at }) => at >= (supplyCountedAt ?? ''),
  ).length;
  const remainingDoseCount = Math.max(0, supply - usedCount);
  return { remainingDoseCount, isLow: remainingDoseCount < countNeededDoses(medicine, now) };
}
