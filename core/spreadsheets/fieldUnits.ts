import { MICRONUTRIENT_UNITS } from '../kitchen/nutrients';
import type { UnitPreferences } from '../units/preferences';
import { findKilogramsPerUnit, findUnit, isKnownUnit } from './cells/units';
import { GRAM_FIELDS, LENGTH_FIELDS, NUMBER_FIELDS, TARGET_FIELDS, type ColumnField } from './fields';

const SPELLINGS = {
  kcal: ['kcal', '千卡'],
  g: ['g', '克', '%'],
  mg: ['mg', '毫克'],
  ug: ['µg', 'ug', 'mcg', '微克'],
  iu: ['IU'],
  percent: ['%'],
  hours: ['h', 'hr', 'hrs', 'hour', 'hours', '小时'],
  days: ['d', 'day', 'days', '天'],
};

type FixedUnits = Partial<Record<ColumnField, keyof typeof SPELLINGS>>;

/** Per 100 g. */
const NUTRIENT_UNITS: FixedUnits = {
  kcalPer100g: 'kcal',
  proteinPer100g: 'g',
  fatPer100g: 'g',
  carbPer100g: 'g',
  ...MICRONUTRIENT_UNITS,
};

/** The fields whose numbers are never converted from another unit. */
const FIXED_UNITS: FixedUnits = {
  ...NUTRIENT_UNITS,
  ...Object.fromEntries(TARGET_FIELDS.map((field) => [field, 'percent'])),
  bonePercent: 'percent',
  minGapHours: 'hours',
  useWithinDays: 'days',
  remindDaysBefore: 'days',
  servings: 'days',
};

const PER_100_GRAMS = /(\/|per|每)\s*100\s*(g|克)$/i;

/** True if `text` is empty or spells the one unit that `field` is stored in. */
export function isFixedUnit(field: ColumnField, text: string): boolean {
  const unit = FIXED_UNITS[field];
  const spelling = NUTRIENT_UNITS[field] ? text.replace(PER_100_GRAMS, '') : text;
  return spelling === '' || (unit !== undefined && findUnit(spelling, SPELLINGS[unit]) !== undefined);
}

/** Splits `€/kg` or `per lb` into its units. */
export function splitPriceUnits(text: string): string[] {
  return text.split(/[\s/每]|\bper\b/i).filter(Boolean);
}

/** False for a header qualifier that may change the scale of `field`, as in `Amount (cents)`. */
export function acceptsQualifier(field: ColumnField, qualifier: string): boolean {
  if (!qualifier || field === 'value' || field === 'quantity' || !NUMBER_FIELDS.includes(field)) return true;
  if (field === 'price') return splitPriceUnits(qualifier).every(isKnownUnit);
  if (GRAM_FIELDS.includes(field)) return findKilogramsPerUnit(qualifier) !== undefined;
  return FIXED_UNITS[field] ? isFixedUnit(field, qualifier) : isKnownUnit(qualifier);
}

/** The unit that an export puts after the column name of `field`. */
export function findExportUnit(field: ColumnField, units: UnitPreferences): string | undefined {
  if (field === 'weight') return units.weightUnit;
  if (LENGTH_FIELDS.includes(field)) return units.lengthUnit;
  if (GRAM_FIELDS.includes(field)) return 'g';
  if (FIXED_UNITS[field] === 'percent') return '%';
  const nutrientUnit = NUTRIENT_UNITS[field];
  return nutrientUnit && `${SPELLINGS[nutrientUnit][0]}/100 g`;
}
