import { getCalendars, Weekday } from 'expo-localization';

/** 0 is Sunday. */
export function getFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY;
}
