import { compareStrings } from '../collections';
import type { Entity } from '../entities/entity';
import type { EntityData } from '../entities/schemas';
import { addRepeatUnits } from './recurrence';

type Item = Entity<'item'>;

export type ItemStatus = 'good' | 'dueSoon' | 'expired' | 'usedUp';

const AFTER_ALL_DATES = '9999';

/** The last day on which the item is good: the printed date, or sooner once it is opened. */
export function getExpiryDate({
  expiresAt,
  openedAt,
  useWithinDays,
}: EntityData<'item'>): string | undefined {
  const openedExpiry =
    openedAt && useWithinDays !== null ? addRepeatUnits(openedAt, 'daily', useWithinDays) : null;
  return [expiresAt, openedExpiry].filter((date) => date !== null).sort()[0];
}

/** Undefined for an item that is undated or used up. */
export function getReminderDate(item: Item): string | undefined {
  const expiryDate = getExpiryDate(item);
  return expiryDate && item.qty > 0 ? addRepeatUnits(expiryDate, 'daily', -item.remindDaysBefore) : undefined;
}

export function getItemStatus(item: Item, today: string): ItemStatus {
  if (item.qty === 0) return 'usedUp';
  if (today > (getExpiryDate(item) ?? AFTER_ALL_DATES)) return 'expired';
  return today >= (getReminderDate(item) ?? AFTER_ALL_DATES) ? 'dueSoon' : 'good';
}

/** Soonest expiry first, then undated items, then those that are used up. */
export function sortItems(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, expiryDate: getExpiryDate(item) ?? AFTER_ALL_DATES }))
    .sort(
      (left, right) =>
        Number(left.item.qty === 0) - Number(right.item.qty === 0) ||
        compareStrings(left.expiryDate, right.expiryDate) ||
        compareStrings(left.item.name, right.item.name),
    )
    .map(({ item }) => item);
}

/** One less, stopping at zero, without the binary error of 1.1 - 1. */
export function decrementQuantity(qty: number): number {
  return Math.max(0, Number((qty - 1).toFixed(6)));
}
