import type { Ingredient } from '../../kitchen/ingredients';
import { GRAMS_PER_UNIT } from '../../kitchen/prices';
import { priceField } from '../../kitchen/schemas';
import { convertWeight } from '../../units/convert';
import { findKilogramsPerUnit } from '../cells/units';
import { splitPriceUnits } from '../fieldUnits';
import type { ImportOptions } from '../model';
import { readCurrency } from './readCurrency';
import { RowError } from './rowError';
import type { RowReader } from './rowReader';

/** The weight that a price is for comes from the cell, the header, the unit column or `units`, in that order. */
export function readPrice(
  row: RowReader,
  { currency, units }: ImportOptions,
): Pick<Ingredient, 'pricePerKg' | 'currency'> {
  const price = row.readQuantity('price');
  if (!price) return { pricePerKg: null, currency: null };
  const cellUnits = splitPriceUnits(price.unit);
  const headerUnits = splitPriceUnits(row.getHeaderUnit('price'));
  const weightUnit = [...cellUnits, ...headerUnits].find(findKilogramsPerUnit) ?? row.getCell('unit');
  const kilograms = weightUnit
    ? findKilogramsPerUnit(weightUnit)
    : convertWeight(GRAMS_PER_UNIT[units.priceUnit], 'g', 'kg');
  if (!kilograms) throw new RowError('unknownUnit', 'price', weightUnit);
  const toSign = (parts: string[]): string => parts.filter((part) => !findKilogramsPerUnit(part)).join('/');
  return {
    pricePerKg: row.validateValue('price', priceField, price.value / kilograms),
    currency: readCurrency(row, { cellSign: toSign(cellUnits), headerSign: toSign(headerUnits) }, currency),
  };
}
