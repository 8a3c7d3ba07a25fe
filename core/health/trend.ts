import type { TimeRange } from '../care/recurrence';
import { addCalendarDays, toLocalDate } from '../dates/calendarDate';

export interface TrendPoint {
  /** The id of the measurement or record. */
  id: string;
  /** Epoch milliseconds. */
  time: number;
  value: number;
}

/** Both bounds are inclusive; a null bound is open. */
export interface ValueRange {
  low: number | null;
  high: number | null;
}

export interface TrendLine {
  /** Oldest first. */
  points: readonly TrendPoint[];
  /** Points outside it are marked. */
  range?: ValueRange;
}

export interface Trend {
  unit: string;
  /** Blood pressure has a second, diastolic line. */
  lines: readonly [TrendLine, ...TrendLine[]];
  /** Drawn for comparison only: no point is marked by it. */
  referenceBand?: ValueRange;
}

/** The point of each line that comes from the row `pointId`. */
export function listPointsById({ lines }: Trend, pointId: string): TrendPoint[] {
  return lines.flatMap(({ points }) => points.find(({ id }) => id === pointId) ?? []);
}

export type RangePosition = 'below' | 'within' | 'above';

export function classifyValue(value: number, range: ValueRange | undefined): RangePosition {
  if (value < (range?.low ?? -Infinity)) return 'below';
  return value > (range?.high ?? Infinity) ? 'above' : 'within';
}

/** Undefined if neither bound is set. */
export function createRange(low: number | null, high: number | null): ValueRange | undefined {
  return low === null && high === null ? undefined : { low, high };
}

/** A bound for which `convertBound` returns undefined becomes open. */
export function mapRange(
  range: ValueRange | undefined,
  convertBound: (bound: number) => number | undefined,
): ValueRange | undefined {
  const mapBound = (bound: number | null): number | null =>
    bound === null ? null : (convertBound(bound) ?? null);
  return range && createRange(mapBound(range.low), mapBound(range.high));
}

export interface LineSummary {
  first: TrendPoint;
  last: TrendPoint;
  lowest: TrendPoint;
  highest: TrendPoint;
  /** The last value less the first. */
  change: number;
  outsideCount: number;
}

/** Undefined for a line without points. */
export function summarizeLine({ points, range }: TrendLine): LineSummary | undefined {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return undefined;
  let lowest = first;
  let highest = first;
  let outsideCount = 0;
  for (const point of points) {
    if (point.value < lowest.value) lowest = point;
    if (point.value > highest.value) highest = point;
    if (classifyValue(point.value, range) !== 'within') outsideCount++;
  }
  return { first, last, lowest, highest, change: last.value - first.value, outsideCount };
}

export const TREND_PERIODS = ['week', 'month', 'quarter', 'year', 'all'] as const;
export type TrendPeriod = (typeof TREND_PERIODS)[number];

const PERIOD_DAY_COUNTS = { week: 7, month: 30, quarter: 90, year: 365 };

export const ALL_TIME: TimeRange = { start: Number.MIN_SAFE_INTEGER, end: Number.MAX_SAFE_INTEGER };

/** The first date of the period that ends with `today`. */
export function getPeriodStartDate(period: keyof typeof PERIOD_DAY_COUNTS, today: string): string {
  return addCalendarDays(today, 1 - PERIOD_DAY_COUNTS[period]);
}

/** Includes the future, because a carer in another time zone can already be in tomorrow. */
export function getPeriodRange(period: TrendPeriod, today: string): TimeRange {
  if (period === 'all') return ALL_TIME;
  return { start: toLocalDate(getPeriodStartDate(period, today)).getTime(), end: ALL_TIME.end };
}

/** From the start of `startDate` to the end of `endDate`, in the device's time zone. */
export function getDateRange(startDate: string, endDate: string): TimeRange {
  return { start: toLocalDate(startDate).getTime(), end: toLocalDate(addCalendarDays(endDate, 1)).getTime() };
}
