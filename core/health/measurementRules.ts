import type { RuleContext, RuleViolation } from '../entities/definition';
import type { Species } from '../pets/options';
import { MEASURES, type Measure } from './measurements';

/** No animal of the species weighs more, so a larger value is a typing error. */
const MAX_WEIGHT_KG: Record<Species, number> = { cat: 30, dog: 160, other: Infinity };

export function isWeightImplausible(weightKg: number, species: Species): boolean {
  return weightKg > MAX_WEIGHT_KG[species];
}

export function checkWeightPlausible(
  field: string,
  weightKg: number | null | undefined,
  species: Species,
): RuleViolation[] {
  if (!weightKg || !isWeightImplausible(weightKg, species)) return [];
  return [
    {
      field,
      message: `must not exceed ${MAX_WEIGHT_KG[species]} kg for species ${species}`,
      translationKey: 'measurements.rules.tooHeavy',
    },
  ];
}

export function checkHasMeasure(measurement: Partial<Record<Measure, number | null>>): RuleViolation[] {
  if (MEASURES.some((measure) => measurement[measure])) return [];
  return [
    {
      field: 'weightKg',
      message: `one of ${MEASURES.join(', ')} must be set`,
      translationKey: 'measurements.rules.noMeasure',
    },
  ];
}

export function checkDateNotFuture(date: string | undefined, { today }: RuleContext): RuleViolation[] {
  if (!date || date <= today) return [];
  return [{ field: 'date', message: 'must not be in the future', translationKey: 'validation.future' }];
}
