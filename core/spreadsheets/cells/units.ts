import { COMMON_CURRENCIES } from '../../money/currencies';
import { convertLength, convertWeight } from '../../units/convert';

/** Each entry pairs space-separated spellings with their value. */
function mapSpellings<Value>(entries: [string, Value][]): Map<string, Value> {
  return new Map(
    entries.flatMap(([spellings, value]) => spellings.split(' ').map((spelling) => [spelling, value])),
  );
}

const KILOGRAMS_BY_UNIT = mapSpellings([
  ['kg kgs kilo kilos kilogram kilograms 公斤 千克', 1],
  ['g gram grams 克', convertWeight(1, 'g', 'kg')],
  ['lb lbs pound pounds 磅', convertWeight(1, 'lb', 'kg')],
  ['oz ounce ounces', convertWeight(1 / 16, 'lb', 'kg')],
  ['斤', 0.5],
]);

const CENTIMETERS_BY_UNIT = mapSpellings([
  ['cm 厘米', 1],
  ['mm 毫米', 0.1],
  ['m 米', 100],
  ['in inch inches " 英寸', convertLength(1, 'in', 'cm')],
]);

const CURRENCIES_BY_SIGN = mapSpellings([
  ...COMMON_CURRENCIES.map((code): [string, string[]] => [code.toLowerCase(), [code]]),
  ['$', ['USD', 'ARS', 'AUD', 'CAD', 'CLP', 'COP', 'HKD', 'MOP', 'MXN', 'NZD', 'SGD', 'TWD']],
  ['¥', ['CNY', 'JPY']],
  ['kr', ['DKK', 'ISK', 'NOK', 'SEK']],
  ['€ euro euros', ['EUR']],
  ['£', ['GBP']],
  ['us$', ['USD']],
  ['a$ au$', ['AUD']],
  ['c$ ca$', ['CAD']],
  ['nz$', ['NZD']],
  ['hk$', ['HKD']],
  ['nt$', ['TWD']],
  ['r$', ['BRL']],
  ['元 rmb cn¥ 人民币', ['CNY']],
  ['円 jp¥', ['JPY']],
  ['₹', ['INR']],
  ['₩', ['KRW']],
  ['₽', ['RUB']],
  ['zł', ['PLN']],
  ['kč', ['CZK']],
]);

function normalizeUnit(unit: string): string {
  return unit
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.°]/g, '');
}

export function findKilogramsPerUnit(unit: string): number | undefined {
  return KILOGRAMS_BY_UNIT.get(normalizeUnit(unit));
}

export function findCentimetersPerUnit(unit: string): number | undefined {
  return CENTIMETERS_BY_UNIT.get(normalizeUnit(unit));
}

/** Undefined for an unknown `sign`, and for one that several currencies share unless `defaultCurrency` is one of them. */
export function findCurrency(sign: string, defaultCurrency: string | undefined): string | undefined {
  const currencies = CURRENCIES_BY_SIGN.get(normalizeUnit(sign)) ?? [];
  return currencies.length === 1
    ? currencies[0]
    : currencies.find((currency) => currency === defaultCurrency);
}

/** The one of `units` that `text` spells, ignoring case, spaces and the degree sign. */
export function findUnit(text: string, units: readonly string[]): string | undefined {
  return units.find((unit) => normalizeUnit(unit) === normalizeUnit(text));
}

export function isKnownUnit(unit: string): boolean {
  return [KILOGRAMS_BY_UNIT, CENTIMETERS_BY_UNIT, CURRENCIES_BY_SIGN].some((units) =>
    units.has(normalizeUnit(unit)),
  );
}
