import { findRegionCurrency } from '@pawmanac/core/money/currencies';
import { getLocales } from 'expo-localization';
import { getFormatLocale } from './format';

const [{ currencyCode, regionCode }] = getLocales();

/** Browsers report a region but no currency. */
export const DEVICE_CURRENCY = currencyCode ?? findRegionCurrency(regionCode ?? '') ?? 'USD';

const TWO_FRACTION_DIGITS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };

const formatters = new Map<string, Intl.NumberFormat>();

/** A fraction is shown even in a currency that has none, so that portions visibly add up. */
export function formatMoney(hundredths: number, currency: string): string {
  const locale = getFormatLocale();
  const hasFraction = hundredths % 100 !== 0;
  const key = `${locale}/${currency}/${hasFraction}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, { style: 'currency', currency, ...(hasFraction && TWO_FRACTION_DIGITS) });
  formatters.set(key, formatter);
  return formatter.format(hundredths / 100);
}
