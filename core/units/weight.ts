import { convertWeight, type WeightUnit } from './convert';
import type { UnitPreferences } from './preferences';

type PreferredWeightUnit = UnitPreferences['weightUnit'];

export interface DisplayWeight {
  value: number;
  unit: WeightUnit;
}

/** Grams under 1 kg, else `preferredUnit`. */
export function chooseWeightUnit(weightKg: number, preferredUnit: PreferredWeightUnit): WeightUnit {
  return weightKg < 1 ? 'g' : preferredUnit;
}

/** Weights under 1 kg show in whole grams. */
export function toDisplayWeight(weightKg: number, preferredUnit: PreferredWeightUnit): DisplayWeight {
  const unit = chooseWeightUnit(weightKg, preferredUnit);
  const value = convertWeight(weightKg, 'kg', unit);
  return { value: unit === 'g' ? Math.round(value) : value, unit };
}
