import type { Schedule } from '@pawmanac/core/care/recurrence';
import type { Task } from '@pawmanac/core/care/tasks';
import { toCalendarDate, toLocalDate } from '@pawmanac/core/dates/calendarDate';
import type { Tone } from '@/constants/themes';
import { formatCalendarDate, formatInstant, formatRelativeDay, joinDetails } from '../format';
import { i18n } from '../i18n';
import type { SubjectIconName } from '../icons';
import { getDeviceTimeZone } from './deviceTimeZone';

export const CARE_APPEARANCE: Record<Task['type'] | 'feedLog', { icon: SubjectIconName; tone: Tone }> = {
  reminder: { icon: 'bell-ring', tone: 'care' },
  medicine: { icon: 'pill', tone: 'medicine' },
  item: { icon: 'package-variant', tone: 'measure' },
  feedLog: { icon: 'bowl-mix', tone: 'food' },
};

/** A date without a clock change, on which a wall time can be formatted. */
const REFERENCE_DATE = '2025-01-15';

/** The time alone if `instant` is today, else with its day. */
export function formatDayAndTime(instant: number | string, today: string): string {
  const date = toCalendarDate(instant);
  const time = formatInstant(instant, 'time');
  return date === today ? time : `${formatRelativeDay(date, today)} ${time}`;
}

export function formatTimeZone(timeZone: string): string {
  // The sign in an `Etc/GMT` name is the opposite of its UTC offset's.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(timeZone) ?? [];
  if (hours) return `UTC${sign === '+' ? '−' : '+'}${hours}`;
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

/** Separate keys instead of plural forms, because Chinese has no singular form to omit the number in. */
function describeRepeat(repeat: Exclude<Schedule['repeat'], 'none'>, interval: number): string {
  return interval === 1
    ? i18n.t(`schedule.every.${repeat}`)
    : i18n.t(`schedule.everyInterval.${repeat}`, { interval });
}

export function describeSchedule({
  times,
  repeat,
  interval,
  startDate,
  endDate,
  timeZone,
}: Schedule): string {
  const end = endDate && i18n.t('schedule.until', { date: formatCalendarDate(endDate) });
  if (times.length === 0) return joinDetails([i18n.t('schedule.asNeeded'), end]);
  if (repeat === 'hourly') return joinDetails([describeRepeat(repeat, interval), end]);
  return joinDetails([
    repeat === 'none' ? formatCalendarDate(startDate) : describeRepeat(repeat, interval),
    repeat === 'weekly' && formatCalendarDate(startDate, 'weekday'),
    times.map((time) => formatInstant(toLocalDate(REFERENCE_DATE, time), 'time')).join(', '),
    timeZone !== getDeviceTimeZone() && i18n.t('schedule.zoneTime', { zone: formatTimeZone(timeZone) }),
    end,
  ]);
}
