import { isFeedingWeight } from '@pawmanac/core/kitchen/feeding';
import { energyFormDefinitions } from '@pawmanac/core/kitchen/forms';
import { KITCHEN_LIMITS } from '@pawmanac/core/kitchen/options';
import { convertWeight, type WeightUnit } from '@pawmanac/core/units/convert';
import { formatNumber, formatQuantity } from '../format';
import { parseNumberField } from '../forms/numberField';
import { validateInput } from '../forms/validation';
import { i18n } from '../i18n';

export const ENERGY_BASES = ['per100g', 'perKg', 'recipe'] as const;

export type EnergyBasis = (typeof ENERGY_BASES)[number];

/** Both members are undefined while the field is empty. */
interface FieldReading {
  value?: number;
  error?: string;
}

function describeWeightRange(unit: WeightUnit): string {
  // Rounded inward, so that both quoted limits are accepted.
  const min = Math.ceil(convertWeight(KITCHEN_LIMITS.minPetKg, 'kg', unit) * 100) / 100;
  const max = Math.floor(convertWeight(KITCHEN_LIMITS.maxPetKg, 'kg', unit));
  return i18n.t('kitchen.calculator.weightRange', {
    min: formatNumber(min),
    max: formatQuantity({ value: max, unit }),
  });
}

/** `value` is in kilograms. */
export function readWeightField(text: string, unit: WeightUnit): FieldReading {
  const weight = parseNumberField(text);
  if (weight === null) return {};
  const weightKg = convertWeight(weight, unit, 'kg');
  return isFeedingWeight(weightKg) ? { value: weightKg } : { error: describeWeightRange(unit) };
}

/** `value` is in kcal per 100 g. */
export function readEnergyField(text: string, basis: Exclude<EnergyBasis, 'recipe'>): FieldReading {
  const kcal = parseNumberField(text);
  if (kcal === null) return {};
  const result = validateInput(energyFormDefinitions[basis], { kcalPer100g: kcal });
  return result.ok ? { value: result.data.kcalPer100g } : { error: result.problems[0]?.message };
}
