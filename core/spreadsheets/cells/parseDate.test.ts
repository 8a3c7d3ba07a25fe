import { expect, test } from 'vitest';
import { parseDate, parseTime } from './parseDate';

test.each([
  '2026-03-01',
  '2026/3/1',
  '2026.03.01',
  '20260301',
  '2026年3月1日',
  '26年3月1日 星期日',
  '２０２６－０３－０１',
  '1 Mar 2026',
  '1-MAR-26',
  'March 1st, 2026',
  'Sunday, 1 March 2026',
  '2026-03-01T23:30:00Z',
  '2026-03-01 2:05 PM',
  '46082',
])('%j is 1 March 2026 under every order', (cell) => {
  expect(Object.values(parseDate(cell))).toEqual(['2026-03-01', '2026-03-01', '2026-03-01']);
});

test('a numeric date with a two-digit year has three readings', () => {
  expect(parseDate('01/03/26')).toEqual({
    dayFirst: '2026-03-01',
    monthFirst: '2026-01-03',
    yearFirst: '2001-03-26',
  });
});

test.each([
  '',
  'Total',
  '2026-02-30',
  '31/04/2026',
  'March 2026',
  '1/3',
  '2026',
  '1 Smarch 2026',
  '0026-03-01',
])('%j has no reading', (cell) => {
  expect(parseDate(cell)).toEqual({});
});

test.each([
  ['8:05', '08:05'],
  ['14:05:59', '14:05'],
  ['2:05 PM', '14:05'],
  ['12:10 a.m.', '00:10'],
  ['下午2:05', '14:05'],
  ['24:00', undefined],
  ['13:00 pm', undefined],
  ['114:05', undefined],
])('the time %j reads as %j', (cell, expected) => {
  expect(parseTime(cell)?.wallTime).toBe(expected);
});
