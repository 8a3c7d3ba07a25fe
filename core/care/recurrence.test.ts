import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildReminder, formatUtc, parseUtc } from '../../test/support/care';
import { DAY_MS, HOUR_MS } from '../limits';
import { findNextOccurrence, findPreviousOccurrence } from './occurrences';
import { listDueTimes } from './recurrence';
import { getReminderSchedule } from './tasks';
import { toZonedDate, toZonedTime } from './zonedTime';

const NEW_YORK = 'America/New_York';

function buildSchedule(fields) {
  const defaults = { timeZone: 'UTC', times: ['08:00'], repeat: 'daily', interval: 1, endDate: null };
  return { ...defaults, pastSchedules: [], ...fields };
}

function listUtcTimes(fields, end: string) {
  return listDueTimes(buildSchedule(fields), { start: 0, end: parseUtc(`${end} 00:00`) }).map(formatUtc);
}

test('a daily time stays 08:00 across a clock change', () => {
  expect(listUtcTimes({ timeZone: NEW_YORK, startDate: '2027-03-13' }, '2027-03-15')).toEqual([
    '2027-03-13 13:00',
    '2027-03-14 12:00',
  ]);
});

test.each([
  ['skipped', '2027-03-14', '02:30', '2027-03-14 07:30'],
  ['repeated', '2027-11-07', '01:30', '2027-11-07 05:30'],
])('a %s wall time occurs once', (_name, date, time, expected) => {
  expect(
    listUtcTimes({ timeZone: NEW_YORK, startDate: date, endDate: date, times: [time] }, '2028-01-01'),
  ).toEqual([expected]);
});

test('a reminder that starts at a skipped time keeps that time afterwards', () => {
  const reminder = buildReminder('2027-03-14 07:30', { timeZone: NEW_YORK, wallTime: '02:30' });
  expect(getReminderSchedule(reminder).times).toEqual(['02:30']);
});

test('19:00 in New York is 16:00 in Los Angeles', () => {
  const schedule = buildSchedule({ timeZone: NEW_YORK, startDate: '2027-01-08', times: ['19:00'] });
  expect(toZonedTime(findNextOccurrence(schedule, 0).dueAt, 'America/Los_Angeles')).toBe('16:00');
});

test('monthly from 31 January keeps to month ends', () => {
  expect(listUtcTimes({ startDate: '2027-01-31', repeat: 'monthly' }, '2027-05-01')).toEqual([
    '2027-01-31 08:00',
    '2027-02-28 08:00',
    '2027-03-31 08:00',
    '2027-04-30 08:00',
  ]);
});

test('yearly from 29 February returns to it in a leap year', () => {
  expect(listUtcTimes({ startDate: '2028-02-29', repeat: 'yearly', interval: 2 }, '2033-01-01')).toEqual([
    '2028-02-29 08:00',
    '2030-02-28 08:00',
    '2032-02-29 08:00',
  ]);
});

test('an hourly schedule counts elapsed time through its end date', () => {
  const fields = {
    timeZone: NEW_YORK,
    startDate: '2027-03-13',
    endDate: '2027-03-14',
    repeat: 'hourly',
    interval: 12,
  };
  expect(listUtcTimes(fields, '2027-04-01')).toEqual([
    '2027-03-13 13:00',
    '2027-03-14 01:00',
    '2027-03-14 13:00',
    '2027-03-15 01:00',
  ]);
});

describe('properties', () => {
  const timeZones = fc.constantFrom(
    'UTC',
    NEW_YORK,
    'America/Santiago',
    'Europe/London',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  );
  const instants = fc
    .integer({ min: 0, max: 10 * 365 * 96 })
    .map((index) => Date.UTC(2020, 0) + (index * HOUR_MS) / 4);
  const starts = fc.record({
    timeZone: timeZones,
    startDate: instants.map((instant) => formatUtc(instant).slice(0, 10)),
    times: instants.map((instant) => [formatUtc(instant).slice(11)]),
  });
  const schedules = fc
    .tuple(
      starts,
      fc.constantFrom('hourly', 'daily', 'weekly', 'monthly', 'yearly'),
      fc.integer({ min: 1, max: 30 }),
    )
    .map(([start, repeat, interval]) => buildSchedule({ ...start, repeat, interval }));
  const listFirstDays = (schedule, dayCount: number) =>
    listDueTimes(schedule, { start: 0, end: Date.parse(schedule.startDate) + dayCount * DAY_MS });

  test('wall times agree with @date-fns/tz', () => {
    fc.assert(
      fc.property(instants, timeZones, (instant, timeZone) => {
        const expected = format(new TZDate(instant, timeZone), 'yyyy-MM-dd HH:mm');
        expect(`${toZonedDate(instant, timeZone)} ${toZonedTime(instant, timeZone)}`).toBe(expected);
      }),
    );
  });

  test('a daily schedule never skips or repeats a day', () => {
    fc.assert(
      fc.property(starts, (start) => {
        const dueTimes = listFirstDays(buildSchedule(start), 366);
        const gaps = dueTimes.slice(1).map((dueAt, index) => dueAt - dueTimes[index]);
        expect(gaps.filter((gap) => Math.abs(gap - DAY_MS) > HOUR_MS)).toEqual([]);
      }),
    );
  });

  test('a daily schedule leaves its wall time at most once a year', () => {
    fc.assert(
      fc.property(starts, (start) => {
        const wallTimes = listFirstDays(buildSchedule(start), 350).map((dueAt) =>
          toZonedTime(dueAt, start.timeZone),
        );
        expect(wallTimes.filter((time) => time !== start.times[0]).length).toBeLessThanOrEqual(1);
      }),
    );
  });

  test('monthly dates agree with date-fns', () => {
    fc.assert(
      fc.property(
        timeZones,
        fc.integer({ min: 27, max: 31 }),
        fc.integer({ min: 1, max: 13 }),
        (timeZone, day, interval) => {
          const schedule = buildSchedule({
            timeZone,
            startDate: `2027-01-${day}`,
            repeat: 'monthly',
            interval,
          });
          const dates = listFirstDays(schedule, 1500).map((dueAt) => toZonedDate(dueAt, timeZone));
          expect(dates).toEqual(
            dates.map((_, index) =>
              format(addMonths(new Date(2027, 0, day, 12), index * interval), 'yyyy-MM-dd'),
            ),
          );
        },
      ),
    );
  });

  test('a range holds what counting from the start finds in it', () => {
    fc.assert(
      fc.property(schedules, fc.integer({ min: 0, max: 800 }), (schedule, dayCount) => {
        const end = Date.parse(schedule.startDate) + dayCount * DAY_MS;
        const start = end - 40 * DAY_MS;
        expect(listDueTimes(schedule, { start, end })).toEqual(
          listFirstDays(schedule, dayCount).filter((dueAt) => dueAt >= start),
        );
      }),
    );
  });

  test('no occurrence lies between the previous and the next', () => {
    fc.assert(
      fc.property(schedules, instants, (schedule, instant) => {
        const start = (findPreviousOccurrence(schedule, instant)?.dueAt ?? 0) + 1;
        expect(listDueTimes(schedule, { start, end: findNextOccurrence(schedule, instant).dueAt })).toEqual(
          [],
        );
      }),
    );
  });
});
