import { isTimeZone, resolveWallTime, toZonedDate, toZonedTime } from '../../care/zonedTime';
import { instantField } from '../../entities/fields';
import { MINUTE_MS } from '../../limits';
import { RowError } from './rowError';
import type { RowReader } from './rowReader';

/** Noon keeps an entry without a time on its date in nearly every time zone. */
const DEFAULT_TIME = { wallTime: '12:00', utcOffset: undefined };

/** Files keep instants to the minute. */
export function toEpochMinute(instant: string): number {
  return Math.floor(Date.parse(instant) / MINUTE_MS);
}

export function writeInstant(
  instant: string,
  timeZone: string,
): { date: string; time: string; timeZone: string } {
  const epochMs = Date.parse(instant);
  return { date: toZonedDate(epochMs, timeZone), time: toZonedTime(epochMs, timeZone), timeZone };
}

/** `timeZone`, or UTC if a clock change repeats the wall time of one of `instants`, so that it would be misread. */
export function chooseExportZone(instants: readonly string[], timeZone: string): string {
  const areReadBack = instants.every((instant) => {
    const { date, time } = writeInstant(instant, timeZone);
    return resolveWallTime(date, time, timeZone) === toEpochMinute(instant) * MINUTE_MS;
  });
  return areReadBack ? timeZone : 'UTC';
}

export function readTimeZone(row: RowReader, deviceTimeZone: string): string {
  if (!row.hasValue('timeZone')) return deviceTimeZone;
  const timeZone = row.getCell('timeZone');
  if (!isTimeZone(timeZone)) throw new RowError('unknownTimeZone', 'timeZone', timeZone);
  return timeZone;
}

/** A UTC offset in the cell overrides the row's time zone. */
export function readInstant(row: RowReader, dateField: 'date' | 'dueAt', deviceTimeZone: string): string {
  const date = row.readDate(dateField);
  const { wallTime, utcOffset } =
    row.readTime(dateField, dateField === 'date' ? 'time' : undefined) ?? DEFAULT_TIME;
  const instant = utcOffset
    ? `${date}T${wallTime}:00${utcOffset}`
    : new Date(resolveWallTime(date, wallTime, readTimeZone(row, deviceTimeZone))).toISOString();
  return row.validateValue(dateField, instantField, instant);
}
