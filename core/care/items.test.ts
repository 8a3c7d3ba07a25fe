import { expect, test } from 'vitest';
import { buildItem } from '../../test/support/care';
import { decrementQuantity, getExpiryDate, getItemStatus, sortItems } from './items';

test.each([
  ['2027-01-12', 'good'],
  ['2027-01-13', 'dueSoon'],
  ['2027-01-20', 'dueSoon'],
  ['2027-01-21', 'expired'],
])('on %s an item that expires on 20 January is %s', (today, expected) => {
  expect(getItemStatus(buildItem({ expiresAt: '2027-01-20' }), today)).toBe(expected);
});

test.each([
  [{ openedAt: '2027-01-01', useWithinDays: 3 }, '2027-01-04'],
  [{ openedAt: '2027-01-01', useWithinDays: 90 }, '2027-01-20'],
  [{ useWithinDays: 3 }, '2027-01-20'],
])('with %j the expiry date is %s', (fields, expected) => {
  expect(getExpiryDate(buildItem({ expiresAt: '2027-01-20', ...fields }))).toBe(expected);
});

test('undated and used-up items sort after dated ones', () => {
  const expected = [
    { expiresAt: '2027-01-02' },
    { expiresAt: '2027-02-01' },
    {},
    { expiresAt: '2027-01-01', qty: 0 },
  ].map(buildItem);
  expect(sortItems([...expected].reverse())).toEqual(expected);
});

test.each([
  [1.1, 0.1],
  [0.5, 0],
])('using one of %d leaves %d', (qty, expected) => {
  expect(decrementQuantity(qty)).toBe(expected);
});
