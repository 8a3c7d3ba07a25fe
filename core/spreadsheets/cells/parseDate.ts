import { isExists } from 'date-fns/isExists';
import { addCalendarDays, toCalendarDate } from '../../dates/calendarDate';
import { normalizeText } from '../../text/search';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The calendar date that a cell means under each order; undefined where that order gives no valid date. */
export type DateReadings = Record<DateOrder, string | undefined>;

export interface ParsedTime {
  /** `HH:mm`. */
  wallTime: string;
  /** `Z` or `±HH:mm`, if the cell states one. */
  utcOffset: string | undefined;
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
/** Groups: Chinese half of the day, hours, minutes, `a` or `p`, UTC offset. */
const TIME_PATTERN =
  /t?(上午|下午)?\s*(\d+):(\d\d)(?::\d\d(?:\.\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|[+-]\d\d:?\d\d)?$/;
const BARE_HOUR = /^(\d\d?)\s*([ap]\.?m\.?)$/;
const WEEKDAYS_AND_FILLER_WORDS = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\b(?:of|at)\b|(?:星期|周)./g;
const ORDINAL_NUMBER = /(\d)(?:st|nd|rd|th)\b/g;
const DATE_SEPARATORS = /[\s.,/\-–'()年月日号]+/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
/** An unformatted spreadsheet date from 1982 to 2064, in days since `SPREADSHEET_EPOCH`. */
const SERIAL_DATE = /^[3-5]\d{4}$/;
const SPREADSHEET_EPOCH = '1899-12-30';
/** Two-digit years from this one on are in the 1900s, as in POSIX. */
const CENTURY_PIVOT = 69;

/** No date is longer, and the bound limits the patterns' backtracking. */
const MAX_CELL_LENGTH = 64;

function normalizeCell(cell: string): string {
  return cell.length > MAX_CELL_LENGTH ? '' : normalizeText(cell);
}

function parseYear(text: string): number {
  if (/^\d\d$/.test(text)) return Number(text) + (Number(text) < CENTURY_PIVOT ? 2000 : 1900);
  return /^(19|2\d)\d\d$/.test(text) ? Number(text) : NaN;
}

function buildDate(yearText: string, month: string | number, day: string): string | undefined {
  const parts = [parseYear(yearText), Number(month) - 1, Number(day)] as const;
  return isExists(...parts) ? toCalendarDate(new Date(...parts)) : undefined;
}

function createUnambiguousReadings(date: string | undefined): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

/** 1 to 12 for an English month name or its abbreviation, else 0. */
function findMonthNumber(word: string): number {
  return MONTH_NAMES.findIndex((name) => word.length >= 3 && name.startsWith(word)) + 1;
}

/** Reads the date in `cell`, ignoring a weekday and a trailing time. */
export function parseDate(cell: string): DateReadings {
  const text = normalizeCell(cell)
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAYS_AND_FILLER_WORDS, '')
    .replace(ORDINAL_NUMBER, '$1')
    .trim();
  if (SERIAL_DATE.test(text))
    return createUnambiguousReadings(addCalendarDays(SPREADSHEET_EPOCH, Number(text)));

  const parts = text.replace(COMPACT_DATE, '$1-$2-$3').split(DATE_SEPARATORS).filter(Boolean);
  if (parts.length !== 3) return createUnambiguousReadings(undefined);
  const monthName = parts.find(findMonthNumber);
  const [first = '', second = '', third = ''] = parts.filter((part) => part !== monthName);
  const startsWithYear = first.length === 4 || text.includes('年');

  if (monthName) {
    const month = findMonthNumber(monthName);
    return createUnambiguousReadings(
      startsWithYear ? buildDate(first, month, second) : buildDate(second, month, first),
    );
  }
  if (startsWithYear) return createUnambiguousReadings(buildDate(first, second, third));
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: buildDate(first, second, third),
  };
}

export function isDate(cell: string): boolean {
  return Object.values(parseDate(cell)).some(Boolean);
}

/** Reads the time at the end of `cell`, dropping its seconds. Undefined if there is no valid one. */
export function parseTime(cell: string): ParsedTime | undefined {
  const [, chineseHalf, hourText, minutes, englishHalf, offset] =
    TIME_PATTERN.exec(normalizeCell(cell)) ?? [];
  if (!hourText || Number(minutes) > 59) return undefined;
  const half = chineseHalf ?? englishHalf;
  if (Number(hourText) > (half ? 12 : 23)) return undefined;
  const afternoonHours = half === 'p' || half === '下午' ? 12 : 0;
  const hours = half ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  return {
    wallTime: `${String(hours).padStart(2, '0')}:${minutes}`,
    utcOffset: offset?.replace(/z|utc/, 'Z').replace(/(\d\d)(\d\d)/, '$1:$2'),
  };
}

/** Reads a cell that holds one time, such as `8:30` or `8 pm`, optionally after a date. */
export function parseTimeOfDay(cell: string): ParsedTime | undefined {
  const text = normalizeCell(cell).replace(BARE_HOUR, '$1:00$2');
  const hasOtherText = text.replace(TIME_PATTERN, '') !== '' && !isDate(text);
  return hasOtherText ? undefined : parseTime(text);
}
