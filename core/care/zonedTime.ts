import { DAY_MS, MINUTE_MS } from '../limits';

// @date-fns/tz reads offsets through `timeZoneName: 'longOffset'`, which needs a polyfill on Hermes.
const WALL_CLOCK_FORMAT: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
};

const formatterByZone = new Map<string, Intl.DateTimeFormat>();
const offsetByZoneAndDay = new Map<string, number>();
const MAX_CACHED_OFFSETS = 20_000;

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const formatter =
    formatterByZone.get(key) ?? new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FORMAT, timeZone });
  formatterByZone.set(key, formatter);
  return formatter;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

function readOffsetMs(instant: number, timeZone: string): number {
  // An older phone can lack a zone that another carer's has, such as Europe/Kyiv. Its own zone applies then.
  if (!isTimeZone(timeZone)) return -new Date(instant).getTimezoneOffset() * MINUTE_MS;
  const digitGroups = getFormatter(timeZone).format(instant).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = digitGroups.map(Number);
  // With `hour12: false`, en-US writes midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

function getDayStartOffsetMs(epochDay: number, timeZone: string): number {
  if (offsetByZoneAndDay.size > MAX_CACHED_OFFSETS) offsetByZoneAndDay.clear();
  const key = `${timeZone}/${epochDay}`;
  const offsetMs = offsetByZoneAndDay.get(key) ?? readOffsetMs(epochDay * DAY_MS, timeZone);
  offsetByZoneAndDay.set(key, offsetMs);
  return offsetMs;
}

/** `Intl` is slow on phones, so it is asked about the exact instant only on the day of a clock change. */
function getOffsetMs(instant: number, timeZone: string): number {
  const epochDay = Math.floor(instant / DAY_MS);
  const offsetMs = getDayStartOffsetMs(epochDay, timeZone);
  return offsetMs === getDayStartOffsetMs(epochDay + 1, timeZone)
    ? offsetMs
    : readOffsetMs(instant, timeZone);
}

function toWallClock(instant: number, timeZone: string): string {
  return new Date(instant + getOffsetMs(instant, timeZone)).toISOString();
}

/** The `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function toZonedDate(instant: number, timeZone: string): string {
  return toWallClock(instant, timeZone).slice(0, 10);
}

/** The `HH:mm` wall time of `instant` in `timeZone`. */
export function toZonedTime(instant: number, timeZone: string): string {
  return toWallClock(instant, timeZone).slice(11, 16);
}

/** A repeated wall time resolves to its first instant, and a skipped one moves forward by the clock change. */
export function resolveWallTime(date: string, time: string, timeZone: string): number {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  const earlierOffsetMs = getOffsetMs(wallClock - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(wallClock + DAY_MS, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(wallClock - offsetMs, timeZone) === offsetMs,
  );
  return wallClock - (validOffsetMs ?? earlierOffsetMs);
}
