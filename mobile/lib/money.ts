import { getLocales } from 'expo-localization';
import { getFormatLocale } from './format';

/** Browsers report a region but no currency. */
const REGIONS_BY_CURRENCY: Record<string, string> = {
  AED: 'AE',
  ARS: 'AR',
  AUD: 'AU',
  BDT: 'BD',
  BRL: 'BR',
  CAD: 'CA',
  CHF: 'CH LI',
  CLP: 'CL',
  CNY: 'CN',
  COP: 'CO',
  CZK: 'CZ',
  DKK: 'DK',
  EGP: 'EG',
  EUR: 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM',
  GBP: 'GB',
  HKD: 'HK',
  HUF: 'HU',
  IDR: 'ID',
  ILS: 'IL',
  INR: 'IN',
  ISK: 'IS',
  JPY: 'JP',
  KES: 'KE',
  KRW: 'KR',
  MOP: 'MO',
  MXN: 'MX',
  MYR: 'MY',
  NGN: 'NG',
  NOK: 'NO',
  NZD: 'NZ',
  PEN: 'PE',
  PHP: 'PH',
  PKR: 'PK',
  PLN: 'PL',
  RON: 'RO',
  RSD: 'RS',
  RUB: 'RU',
  SAR: 'SA',
  SEK: 'SE',
  SGD: 'SG',
  THB: 'TH',
  TRY: 'TR',
  TWD: 'TW',
  UAH: 'UA',
  USD: 'US',
  VND: 'VN',
  ZAR: 'ZA',
};

export const COMMON_CURRENCIES = Object.keys(REGIONS_BY_CURRENCY);

const [{ currencyCode, regionCode }] = getLocales();

export const DEVICE_CURRENCY =
  currencyCode ??
  COMMON_CURRENCIES.find((currency) => regionCode && REGIONS_BY_CURRENCY[currency]?.includes(regionCode)) ??
  'USD';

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
