import { listUnique } from '../collections';
import { toUtcDate } from '../dates/calendarDate';
import { DAY_MS, HOUR_MS } from '../limits';
import type { Repeat } from './options';
import { resolveWallTime, toZonedDate } from './zonedTime';

export interface Schedule {
  timeZone: string;
  startDate: string;
  /** Wall times in `timeZone`. An hourly schedule counts elapsed time from the first one. */
  times: string[];
  repeat: Repeat;
  interval: number;
  /** The last date that can have an occurrence. */
  endDate: string | null;
}

/** Epoch milliseconds, with `start` included and `end` excluded. Both are finite. */
export interface TimeRange {
  start: number;
  end: number;
}

/** The longest that one repeat unit can be, clock changes aside. */
const MAX_UNIT_MS: Record<Repeat, number> = {
  none: 0,
  hourly: HOUR_MS,
  daily: DAY_MS,
  weekly: 7 * DAY_MS,
  monthly: 31 * DAY_MS,
  yearly: 366 * DAY_MS,
};

/** Exceeds the distance between a date's UTC midnight and any instant of that date in any time zone. */
export const ZONE_MARGIN_MS = 2 * DAY_MS;

export function isInRange(instant: number, { start, end }: TimeRange): boolean {
  return instant >= start && instant < end;
}

/** An upper bound on the time between two consecutive occurrences. */
export function getMaxPeriodMs({ repeat, interval }: Schedule): number {
  return MAX_UNIT_MS[repeat] * interval + ZONE_MARGIN_MS;
}

/** In UTC, because the device's own time zone must not affect a schedule. */
function addMonthsClamped(date: string, monthCount: number): string {
  const start = new Date(date);
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + monthCount;
  return toUtcDate(Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

/** The date `unitCount` days, weeks, months or years after `date`; a short month ends on its last day. */
export function addRepeatUnits(date: string, repeat: Repeat, unitCount: number): string {
  if (repeat === 'monthly') return addMonthsClamped(date, unitCount);
  if (repeat === 'yearly') return addMonthsClamped(date, 12 * unitCount);
  return toUtcDate(Date.parse(date) + unitCount * MAX_UNIT_MS[repeat]);
}

function listHourlyDueTimes(schedule: Schedule, firstTime: string, range: TimeRange): number[] {
  const { startDate, endDate, interval, timeZone } = schedule;
  const firstDueAt = resolveWallTime(startDate, firstTime, timeZone);
  const stepMs = interval * HOUR_MS;
  const firstIndex = Math.max(0, Math.ceil((range.start - firstDueAt) / stepMs));
  const dueTimes: number[] = [];
  for (let dueAt = firstDueAt + firstIndex * stepMs; dueAt < range.end; dueAt += stepMs) {
    if (endDate && toZonedDate(dueAt, timeZone) > endDate) break;
    dueTimes.push(dueAt);
  }
  return dueTimes;
}

/** The dates that can have an occurrence in `range`. Each is counted from the start, so month ends never drift. */
function listCandidateDates({ startDate, endDate, repeat, interval }: Schedule, range: TimeRange): string[] {
  if (repeat === 'none') return [startDate];
  const elapsedMs = range.start - ZONE_MARGIN_MS - Date.parse(startDate);
  const firstIndex = Math.max(0, Math.floor(elapsedMs / (MAX_UNIT_MS[repeat] * interval)));
  const dates: string[] = [];
  for (let index = firstIndex; ; index++) {
    const date = addRepeatUnits(startDate, repeat, index * interval);
    if (Date.parse(date) > range.end + DAY_MS || (endDate && date > endDate)) return dates;
    dates.push(date);
  }
}

/** The schedule's instants in `range`, ascending. The cost depends on `range`, not on the schedule's age. */
export function listDueTimes(schedule: Schedule, range: TimeRange): number[] {
  const [firstTime] = schedule.times;
  if (firstTime === undefined || range.start >= range.end) return [];
  if (schedule.repeat === 'hourly') return listHourlyDueTimes(schedule, firstTime, range);
  const dueTimes = listCandidateDates(schedule, range).flatMap((date) =>
    schedule.times.map((time) => resolveWallTime(date, time, schedule.timeZone)),
  );
  return listUnique(dueTimes)
    .filter((dueAt) => isInRange(dueAt, range))
    .sort((left, right) => left - right);
}
