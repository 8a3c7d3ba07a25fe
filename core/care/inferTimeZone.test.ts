import { expect, test } from 'vitest';
import { inferTimeZone } from './inferTimeZone';

const KNOWN_ZONES = ['UTC', 'Etc/GMT+5', 'America/New_York', 'Europe/Berlin'];

test.each([
  ['2027-03-01T13:00:00Z', 'America/New_York'],
  ['2027-03-01T13:00:00+00:00', 'America/New_York'],
  ['2027-03-01T08:00:00-05:00', 'America/New_York'],
  ['2027-07-01T08:00+02:00', 'Europe/Berlin'],
  ['2027-07-01T08:00:00-05:00', 'Etc/GMT+5'],
])('%s from a user of New York and Berlin time is in %s', (instant, expected) => {
  expect(inferTimeZone(instant, KNOWN_ZONES)).toBe(expected);
});

test.each([
  ['2027-03-01T07:00:00Z', 'UTC'],
  ['2027-03-01T07:00:00+08:00', 'Etc/GMT-8'],
  ['2027-03-01T07:00:00+14:00', 'Etc/GMT-14'],
  ['2027-03-01T07:00:00+05:30', 'Asia/Kolkata'],
  ['2027-03-01T07:00:00+01:23', 'UTC'],
])('%s from a user without a known zone is in %s', (instant, expected) => {
  expect(inferTimeZone(instant, [])).toBe(expected);
});
