import { expect, test } from 'vitest';
import { instantField } from './fields';

test.each([
  '2027-03-01T08:30Z',
  '2027-03-01T16:30+08:00',
  '2027-03-01T03:30:00-05:00',
  '2027-03-01T03:30:00-0500',
  '2027-03-01T09:30+01',
  '2027-03-01T08:30:00.000123Z',
])('the instant %s is stored in UTC with milliseconds', (instant) => {
  expect(instantField.parse(instant)).toBe('2027-03-01T08:30:00.000Z');
});

test.each(['2027-03-01', '2027-03-01T08:30', '2027-03-01T08Z', '2027-02-30T08:30Z', '0027-03-01T08:30Z'])(
  '%s is not an instant',
  (text) => {
    expect(instantField.safeParse(text).success).toBe(false);
  },
);
