import { expect, test } from 'vitest';
import { listCurrentCoupons } from './coupons';

const NOW = Date.parse('2027-03-02T03:00:00Z');
const COUPONS = ['2027-04-01', '2027-03-02', '2027-03-01', '2027-02-28'].map((validTo) => ({ validTo }));

const listLastDays = (deviceDate?: string) =>
  listCurrentCoupons(COUPONS, NOW, deviceDate).map(({ validTo }) => validTo);

test('expired coupons are hidden and the soonest to end is first', () => {
  expect(listLastDays()).toEqual(['2027-03-02', '2027-04-01']);
});

test('a coupon stays through the evening of its last day in Los Angeles', () => {
  expect(listLastDays('2027-03-01')).toContain('2027-03-01');
});

test('a wrong device date does not bring back an expired coupon', () => {
  expect(listLastDays('2020-01-01')).not.toContain('2027-02-28');
});
