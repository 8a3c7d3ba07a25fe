import { roundToDigits, sumValues } from '../numbers/arithmetic';
import { convertWeight } from '../units/convert';
import type { PriceUnit } from './options';

export const GRAMS_PER_UNIT: Record<PriceUnit | 'g', number> = {
  g: 1,
  kg: 1000,
  lb: convertWeight(1, 'lb', 'g'),
  jin: 500,
};

/** Two to six fraction digits, so that a price entered per pound converts back unchanged. */
export function toDecimalPrice(pricePerKg: number): string {
  return pricePerKg.toFixed(6).replace(/0{1,4}$/, '');
}

export function calculatePricePerKg(price: number, grams: number): number {
  return (price * GRAMS_PER_UNIT.kg) / grams;
}

export function toUnitPrice(pricePerKg: string, unit: PriceUnit): number {
  return roundToDigits((Number(pricePerKg) * GRAMS_PER_UNIT[unit]) / GRAMS_PER_UNIT.kg, 2);
}

/** Null if the price is missing or in another currency, since currencies are never added. */
export function getPriceInCurrency(
  ingredient: { pricePerKg: string | null; currency: string | null },
  currency: string,
): string | null {
  return (ingredient.currency ?? currency) === currency ? ingredient.pricePerKg : null;
}

/** Amounts are integer hundredths, each rounded once from the exact figure. */
export interface Bill {
  /** In line order; null where the price is missing. */
  lineCosts: (number | null)[];
  /** Of the priced lines: a lower bound while `missingPriceCount` is above zero. */
  batchCost: number;
  dailyCost: number;
  missingPriceCount: number;
}

export function calculateBill(
  lines: readonly { grams: number; pricePerKg: string | null }[],
  servings: number,
): Bill {
  const exactCosts = lines.map(({ grams, pricePerKg }) =>
    pricePerKg === null ? null : (grams * Number(pricePerKg) * 100) / GRAMS_PER_UNIT.kg,
  );
  const knownCosts = exactCosts.filter((cost) => cost !== null);
  const exactTotal = sumValues(knownCosts);
  return {
    lineCosts: exactCosts.map((cost) => (cost === null ? null : roundToDigits(cost, 0))),
    batchCost: roundToDigits(exactTotal, 0),
    dailyCost: roundToDigits(exactTotal / servings, 0),
    missingPriceCount: lines.length - knownCosts.length,
  };
}
