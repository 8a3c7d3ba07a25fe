import type { LedgerEntry } from '@pawmanac/core/expenses/ledger';
import { getFirstDate, getPeriodUnit, type Period } from '@pawmanac/core/expenses/periods';
import { sumByCurrency } from '@pawmanac/core/expenses/totals';
import { formatCalendarDate } from '../format';
import { formatNumberField } from '../forms/numberField';
import { formatMoney } from '../money';

/** One total for each currency, as in "£12.00 + €3.50". Empty if there are no `entries`. */
export function formatTotals(entries: readonly LedgerEntry[]): string {
  return sumByCurrency(entries)
    .map(({ key, hundredths }) => formatMoney(hundredths, key))
    .join(' + ');
}

export function formatPeriod(period: Period): string {
  const unit = getPeriodUnit(period);
  if (unit === 'year') return period;
  return formatCalendarDate(getFirstDate(period), unit === 'month' ? 'monthAndYear' : 'date');
}

/** A stored decimal `amount` as the text of a number field. */
export function formatAmountField(amount: string | undefined): string {
  return amount === undefined ? '' : formatNumberField(Number(amount)).replace(/[.,]\d$/, '$&0');
}
