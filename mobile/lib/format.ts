import { addCalendarDays, toLocalDate } from '@pawmanac/core/dates/calendarDate';
import { MINUTE_MS } from '@pawmanac/core/limits';
import { LANGUAGE_TAGS } from '@pawmanac/core/settings/languages';
import { getCalendars, getLocales } from 'expo-localization';
import { getLanguage, i18n } from './i18n';

/** Follows the phone's 24-hour switch. A browser reports none, so its region decides. */
function getDeviceHourCycle(): Intl.DateTimeFormatOptions['hourCycle'] {
  const [{ uses24hourClock }] = getCalendars();
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? 'h23' : 'h12';
}

const TIME_STYLE = { hour: 'numeric', minute: '2-digit', hourCycle: getDeviceHourCycle() } as const;

const DATE_STYLES = {
  time: TIME_STYLE,
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dateTime: { year: 'numeric', month: 'short', day: 'numeric', ...TIME_STYLE },
  dayAndMonth: { month: 'short', day: 'numeric' },
  weekdayAndDate: { weekday: 'short', month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
  month: { month: 'short' },
  monthAndYear: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const [deviceLocale] = getLocales();

// Constructing a formatter costs far more than using one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();
const numberFormatters = new Map<string, Intl.NumberFormat>();

/** The app's language with the device's regional conventions. */
export function getFormatLocale(): string {
  const tag = LANGUAGE_TAGS[getLanguage()];
  return deviceLocale.regionCode ? `${tag}-${deviceLocale.regionCode}` : tag;
}

function getDateFormatter(style: DateStyle): Intl.DateTimeFormat {
  const key = `${i18n.language}/${style}`;
  const formatter =
    dateFormatters.get(key) ??
    new Intl.DateTimeFormat(getFormatLocale(), { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormatters.set(key, formatter);
  return formatter;
}

/** Builds the date formatters before an interaction needs them. */
export function prepareDateFormatters(): void {
  for (const style of Object.keys(DATE_STYLES)) getDateFormatter(style as DateStyle);
}

export function formatInstant(instant: Date | number | string, style: DateStyle): string {
  // A cached formatter would keep the time zone it was made in, so the local offset is applied here.
  const date = new Date(instant);
  return getDateFormatter(style).format(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
}

export function formatCalendarDate(calendarDate: string, style: DateStyle = 'date'): string {
  return formatInstant(toLocalDate(calendarDate, '12:00'), style);
}

/** "Today", "Yesterday" or "Tomorrow", else the date, with its year if that is not this year. */
export function formatRelativeDay(calendarDate: string, today: string): string {
  if (calendarDate === today) return i18n.t('labels.today');
  if (calendarDate === addCalendarDays(today, -1)) return i18n.t('labels.yesterday');
  if (calendarDate === addCalendarDays(today, 1)) return i18n.t('labels.tomorrow');
  return formatCalendarDate(
    calendarDate,
    calendarDate.slice(0, 4) === today.slice(0, 4) ? 'weekdayAndDate' : 'date',
  );
}

export function formatNumber(value: number, maximumFractionDigits = 2): string {
  const key = `${i18n.language}/${maximumFractionDigits}`;
  const formatter =
    numberFormatters.get(key) ?? new Intl.NumberFormat(getFormatLocale(), { maximumFractionDigits });
  numberFormatters.set(key, formatter);
  return formatter.format(value);
}

export function formatQuantity(
  { value, unit }: { value: number; unit: string },
  maximumFractionDigits?: number,
): string {
  return `${formatNumber(value, maximumFractionDigits)} ${unit}`.trim();
}

/** Joins the non-empty parts of a caption. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
