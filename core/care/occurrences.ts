import { isJsonEqual, listUnique } from '../collections';
import { CARE_LIMITS } from './options';
import {
  getMaxPeriodMs,
  isInRange,
  listDueTimes,
  ZONE_MARGIN_MS,
  type Schedule,
  type TimeRange,
} from './recurrence';
import { toZonedDate } from './zonedTime';

type PastSchedule = Schedule & { until: string };

/** The current schedule and those that it replaced, oldest first. */
export type VersionedSchedule = Schedule & { pastSchedules: PastSchedule[] };

export interface Occurrence {
  dueAt: number;
  /** Every instant that this occurrence has had, `dueAt` included. A completion of any of them counts. */
  aliases: number[];
}

export function findNearest(instants: readonly number[], target: number): number | undefined {
  return [...instants].sort((left, right) => Math.abs(left - target) - Math.abs(right - target))[0];
}

/** Maps each old time of one day to the new time that stands for the same occurrence. */
function pairDueTimes(oldTimes: readonly number[], newTimes: readonly number[]): Map<number, number> {
  const newTimeByOldTime = new Map<number, number>();
  const hasSameCount = oldTimes.length === newTimes.length;
  oldTimes.forEach((oldTime, index) => {
    const newTime = hasSameCount ? newTimes[index] : findNearest(newTimes, oldTime);
    if (newTime === undefined) return;
    if (hasSameCount || findNearest(oldTimes, newTime) === oldTime) newTimeByOldTime.set(oldTime, newTime);
  });
  return newTimeByOldTime;
}

function createOccurrence(dueAt: number): Occurrence {
  return { dueAt, aliases: [dueAt] };
}

/** Switches to `newTimes` at `until`. An occurrence moved within that day is neither repeated nor lost. */
function applyScheduleChange(
  occurrences: readonly Occurrence[],
  newTimes: readonly number[],
  { until, timeZone }: PastSchedule,
): Occurrence[] {
  const changedAt = Date.parse(until);
  const changeDate = toZonedDate(changedAt, timeZone);
  const isOnChangeDate = (instant: number): boolean =>
    Math.abs(instant - changedAt) < ZONE_MARGIN_MS && toZonedDate(instant, timeZone) === changeDate;
  const moves = pairDueTimes(
    occurrences.map(({ dueAt }) => dueAt).filter(isOnChangeDate),
    newTimes.filter(isOnChangeDate),
  );
  const movedTimes = new Set(moves.values());
  const retained = occurrences.flatMap(({ dueAt, aliases }) => {
    const newTime = moves.get(dueAt);
    if (newTime === undefined) return dueAt < changedAt ? [{ dueAt, aliases }] : [];
    return [{ dueAt: newTime >= changedAt ? newTime : dueAt, aliases: listUnique([...aliases, newTime]) }];
  });
  const added = newTimes.filter((dueAt) => dueAt >= changedAt && !movedTimes.has(dueAt));
  return [...retained, ...added.map(createOccurrence)].sort((left, right) => left.dueAt - right.dueAt);
}

/** The occurrences in `range`, ascending, each by the schedule that applied at its time. */
export function listOccurrences(schedule: VersionedSchedule, range: TimeRange): Occurrence[] {
  const { pastSchedules } = schedule;
  const marginMs = pastSchedules.length > 0 ? ZONE_MARGIN_MS : 0;
  let occurrences: Occurrence[] = [];
  [...pastSchedules, schedule].forEach((version, index) => {
    const replaced = pastSchedules[index - 1];
    const until = pastSchedules[index]?.until;
    const dueTimes = listDueTimes(version, {
      start: Math.max(range.start, replaced ? Date.parse(replaced.until) : range.start) - marginMs,
      end: Math.min(range.end, until ? Date.parse(until) : range.end) + marginMs,
    });
    occurrences = replaced
      ? applyScheduleChange(occurrences, dueTimes, replaced)
      : dueTimes.map(createOccurrence);
  });
  return occurrences.filter(({ dueAt }) => isInRange(dueAt, range));
}

/** The first occurrence at or after `instant`. */
export function findNextOccurrence(schedule: VersionedSchedule, instant: number): Occurrence | undefined {
  const latestStart = Math.max(instant, Date.parse(schedule.startDate));
  return listOccurrences(schedule, { start: instant, end: latestStart + getMaxPeriodMs(schedule) })[0];
}

/** The last occurrence before `instant`. */
export function findPreviousOccurrence(schedule: VersionedSchedule, instant: number): Occurrence | undefined {
  const lastDate = schedule.repeat === 'none' ? schedule.startDate : schedule.endDate;
  const earliestEnd = lastDate ? Math.min(instant, Date.parse(lastDate)) : instant;
  return listOccurrences(schedule, { start: earliestEnd - getMaxPeriodMs(schedule), end: instant }).at(-1);
}

/** The part of a reminder's or a medicine's fields that decides when it is due. */
function pickSchedule({ timeZone, startDate, times, repeat, interval, endDate }: Schedule): Schedule {
  return { timeZone, startDate, times, repeat, interval, endDate };
}

/** The `pastSchedules` to store when `current` becomes `next` at `now`. A one-off is moved, not versioned. */
export function buildPastSchedules(current: VersionedSchedule, next: Schedule, now: number): PastSchedule[] {
  if (isJsonEqual(pickSchedule(current), pickSchedule(next))) return current.pastSchedules;
  if (current.repeat === 'none' || next.repeat === 'none') return [];
  const versions = [
    ...current.pastSchedules,
    { ...pickSchedule(current), until: new Date(now).toISOString() },
  ];
  if (versions.length <= CARE_LIMITS.pastSchedules) return versions;
  // The oldest retained version now stands for all earlier time, so it must claim no occurrences.
  return versions.slice(1).map((version, index) => (index === 0 ? { ...version, times: [] } : version));
}
