import type { Ingredient } from '@pawmanac/core/kitchen/ingredients';
import type { PriceUnit } from '@pawmanac/core/kitchen/options';
import {
  calculatePricePerKg,
  getPriceInCurrency,
  GRAMS_PER_UNIT,
  toUnitPrice,
} from '@pawmanac/core/kitchen/prices';
import { formatNumberField, parseNumberField } from '../forms/numberField';

export interface PricePreferences {
  currency: string;
  priceUnit: PriceUnit;
}

type Price = Pick<Ingredient, 'pricePerKg' | 'currency'>;

/** Empty if the price is missing or in another currency. */
export function formatPriceField(price: Price, { currency, priceUnit }: PricePreferences): string {
  const pricePerKg = getPriceInCurrency(price, currency);
  return pricePerKg === null ? '' : formatNumberField(toUnitPrice(pricePerKg, priceUnit));
}

/** Reads a price per `priceUnit` as a price per kilogram. */
export function parsePriceField(text: string, { priceUnit }: PricePreferences): number | null {
  const unitPrice = parseNumberField(text);
  return unitPrice === null ? null : calculatePricePerKg(unitPrice, GRAMS_PER_UNIT[priceUnit]);
}

/** An untouched field keeps the stored price, with its full precision and its currency. */
export function resolvePrice(
  stored: Price,
  field: { text: string; pricePerKg: string | null },
  preferences: PricePreferences,
): Price {
  return field.text === formatPriceField(stored, preferences)
    ? { pricePerKg: stored.pricePerKg, currency: stored.currency }
    : { pricePerKg: field.pricePerKg, currency: preferences.currency };
}
