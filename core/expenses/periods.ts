import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { addCalendarDays, toCalendarDate, toLocalDate } from '../dates/calendarDate';

export const PERIOD_UNITS = ['year', 'month', 'day'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`: the prefix shared by every date in the period. */
export type Period = string;

const PREFIX_LENGTHS: Record<PeriodUnit, number> = { year: 4, month: 7, day: 10 };
const MONTHS_PER_YEAR = 12;
const DAYS_PER_WEEK = 7;

export function toPeriod(date: string, unit: PeriodUnit): Period {
  return date.slice(0, PREFIX_LENGTHS[unit]);
}

export function getPeriodUnit(period: Period): PeriodUnit {
  if (period.length === PREFIX_LENGTHS.year) return 'year';
  return period.length === PREFIX_LENGTHS.month ? 'month' : 'day';
}

export function getFirstDate(period: Period): string {
  return toPeriod(`${period}-01-01`, 'day');
}

export function shiftPeriod(period: Period, offset: number): Period {
  const unit = getPeriodUnit(period);
  if (unit === 'day') return addCalendarDays(period, offset);
  const monthOffset = unit === 'year' ? offset * MONTHS_PER_YEAR : offset;
  return toPeriod(toCalendarDate(addMonths(toLocalDate(getFirstDate(period)), monthOffset)), unit);
}

/** The period of `unit` at `today` if `period` contains it, else at the start of `period`. */
export function changePeriodUnit(period: Period, unit: PeriodUnit, today: string): Period {
  return toPeriod(today.startsWith(period) ? today : getFirstDate(period), unit);
}

function listConsecutivePeriods(first: Period, count: number): Period[] {
  return Array.from({ length: count }, (_, index) => shiftPeriod(first, index));
}

/** The months of a year, the days of a month, or the week that ends on a day. */
export function listChartPeriods(period: Period): Period[] {
  const firstDate = getFirstDate(period);
  switch (getPeriodUnit(period)) {
    case 'year':
      return listConsecutivePeriods(toPeriod(firstDate, 'month'), MONTHS_PER_YEAR);
    case 'month':
      return listConsecutivePeriods(firstDate, getDaysInMonth(toLocalDate(firstDate)));
    case 'day':
      return listConsecutivePeriods(shiftPeriod(period, 1 - DAYS_PER_WEEK), DAYS_PER_WEEK);
  }
}
