import { expect, test } from 'vitest';
import { calculateAge } from './age';

test.each([
  ['2026-12-20', { unit: 'days', days: 19 }],
  ['2026-12-08', { unit: 'months', years: 0, months: 1 }],
  ['2026-01-09', { unit: 'months', years: 0, months: 11 }],
  ['2023-10-08', { unit: 'months', years: 3, months: 3 }],
])('a pet born on %s is %j on 2027-01-08', (birthDate, expected) => {
  expect(calculateAge({ birthDate, deathDate: null }, '2027-01-08')).toEqual(expected);
});

test.each([
  ['2027-01-31', '2027-02-28', 1],
  ['2027-01-31', '2027-04-29', 2],
  ['2027-01-31', '2027-04-30', 3],
  ['2023-12-30', '2024-02-28', 1],
  ['2023-12-30', '2024-02-29', 2],
])('from %s to %s is %i months', (birthDate, today, months) => {
  expect(calculateAge({ birthDate, deathDate: null }, today)).toEqual({ unit: 'months', years: 0, months });
});

test('age stops at the death date', () => {
  expect(calculateAge({ birthDate: '2010-03-01', deathDate: '2020-05-01' }, '2027-01-08')).toEqual({
    unit: 'months',
    years: 10,
    months: 2,
  });
});
