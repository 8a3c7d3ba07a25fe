import { compareStrings } from '../collections';
import { toUtcDate } from '../dates/calendarDate';
import { HOUR_MS } from '../limits';

const WESTERNMOST_OFFSET_MS = -12 * HOUR_MS;

/**
 * The coupons that are valid on `deviceDate`, soonest to end first. A `deviceDate` that has
 * ended in every time zone at `now` does not bring an expired coupon back.
 */
export function listCurrentCoupons<Coupon extends { validTo: string }>(
  coupons: readonly Coupon[],
  now: number,
  deviceDate = toUtcDate(now),
): Coupon[] {
  const earliestDate = toUtcDate(now + WESTERNMOST_OFFSET_MS);
  return coupons
    .filter(({ validTo }) => validTo >= deviceDate && validTo >= earliestDate)
    .sort((left, right) => compareStrings(left.validTo, right.validTo));
}
