import type { LedgerEntry } from './ledger';

export interface Subtotal {
  key: string;
  hundredths: number;
}

function addToSum(sums: Map<string, number>, key: string, hundredths: number): void {
  sums.set(key, (sums.get(key) ?? 0) + hundredths);
}

function toSubtotals(sums: ReadonlyMap<string, number>): Subtotal[] {
  return [...sums]
    .map(([key, hundredths]) => ({ key, hundredths }))
    .sort((left, right) => right.hundredths - left.hundredths);
}

/** Largest first. Unless the key is the currency, `entries` must share one currency. */
export function sumByKey(
  entries: readonly LedgerEntry[],
  getKey: (entry: LedgerEntry) => string,
): Subtotal[] {
  const sums = new Map<string, number>();
  for (const entry of entries) addToSum(sums, getKey(entry), entry.hundredths);
  return toSubtotals(sums);
}

export function sumByCurrency(entries: readonly LedgerEntry[]): Subtotal[] {
  return sumByKey(entries, ({ currency }) => currency);
}

/** Largest first. `entries` must share one currency. */
export function sumByPet(entries: readonly LedgerEntry[]): Subtotal[] {
  const sums = new Map<string, number>();
  for (const { portions } of entries) {
    for (const { petId, hundredths } of portions) addToSum(sums, petId, hundredths);
  }
  return toSubtotals(sums);
}
