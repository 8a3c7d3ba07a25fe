import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { toLocalDate } from '../dates/calendarDate';

export type Age = { unit: 'days'; days: number } | { unit: 'months'; years: number; months: number };

/** Age at `today`, or at `deathDate` for a deceased pet. Undefined without a birth date. */
export function calculateAge(
  pet: { birthDate: string | null; deathDate: string | null },
  today: string,
): Age | undefined {
  if (!pet.birthDate) return undefined;
  const start = toLocalDate(pet.birthDate, '12:00');
  const end = toLocalDate(pet.deathDate ?? today, '12:00');
  // date-fns's differenceInMonths is off by one for some dates at the end of a month.
  const calendarMonthCount = differenceInCalendarMonths(end, start);
  const monthCount = addMonths(start, calendarMonthCount) > end ? calendarMonthCount - 1 : calendarMonthCount;
  if (monthCount < 1) return { unit: 'days', days: Math.max(0, differenceInCalendarDays(end, start)) };
  return { unit: 'months', years: Math.floor(monthCount / 12), months: monthCount % 12 };
}
