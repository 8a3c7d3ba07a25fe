import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCalendarDays, toCalendarDate, toInstant, toLocalDate } from './calendarDate';

test('a calendar date keeps its month west of UTC', () => {
  expect(toLocalDate('2027-03-01').getMonth()).toBe(2);
});

test('adding days matches UTC arithmetic across clock changes', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), (dayCount) => {
      expect(addCalendarDays('2027-03-01', dayCount)).toBe(
        new Date(Date.UTC(2027, 2, 1 + dayCount)).toISOString().slice(0, 10),
      );
    }),
  );
});

test('an unchanged date and time keep the previous instant', () => {
  const previous = '2027-11-07T09:30:42.000Z';
  expect(toInstant(toCalendarDate(previous), '01:30', previous)).toBe(previous);
});
