import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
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
  const monthCount = differenceInMonths(end, start);
  if (monthCount < 1) return { unit: 'days', days: Math.max(0, differenceInCalendarDays(end, start)) };
  return { unit: 'months', years: Math.floor(monthCount / 12), months: monthCount % 12 };
}
