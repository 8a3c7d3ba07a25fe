import { toCalendarDate, toWallTime } from '@pawmanac/core/dates/calendarDate';
import { defineInput, type RuleViolation } from '@pawmanac/core/entities/definition';
import type { Entity } from '@pawmanac/core/entities/entity';
import { idField } from '@pawmanac/core/entities/fields';
import { checkDateNotFuture, checkWeightPlausible } from '@pawmanac/core/health/measurementRules';
import { healthDefinitions } from '@pawmanac/core/health/schemas';
import { SPECIES } from '@pawmanac/core/pets/options';
import type { WeightUnit } from '@pawmanac/core/units/convert';
import { z } from 'zod';
import { parseWeightKg } from './measurementForm';

export interface LitterFormValues {
  date: string;
  time: string;
  weightUnit: WeightUnit;
  /** Text in `weightUnit`, by pet id. */
  weights: Record<string, string>;
}

const { date, time, weightKg } = healthDefinitions.measurement.schema.shape;

function checkHasWeight(weights: Record<string, number | null>): RuleViolation[] {
  if (Object.values(weights).some(Boolean)) return [];
  const [firstPetId] = Object.keys(weights);
  return [
    { field: `weights.${firstPetId}`, message: 'one weight must be set', translationKey: 'litter.noWeight' },
  ];
}

export const litterFormDefinition = defineInput({
  schema: z.object({
    date,
    time,
    weights: z.record(idField, weightKg),
    speciesByPetId: z.record(idField, z.enum(SPECIES)),
  }),
  checkRules: ({ weights = {}, speciesByPetId = {}, ...fields }, context) => [
    ...checkHasWeight(weights),
    ...Object.entries(speciesByPetId).flatMap(([petId, species]) =>
      checkWeightPlausible(`weights.${petId}`, weights[petId], species),
    ),
    ...checkDateNotFuture(fields.date, context),
  ],
});

export function createLitterFormValues(
  pets: readonly Entity<'pet'>[],
  weightUnit: WeightUnit,
): LitterFormValues {
  return {
    date: toCalendarDate(Date.now()),
    time: toWallTime(Date.now()),
    weightUnit,
    weights: Object.fromEntries(pets.map(({ id }) => [id, ''])),
  };
}

export function toLitterInput(
  values: LitterFormValues,
  pets: readonly Entity<'pet'>[],
): z.input<typeof litterFormDefinition.schema> {
  return {
    date: values.date,
    time: values.time || null,
    weights: Object.fromEntries(
      pets.map(({ id }) => [id, parseWeightKg(values.weights[id] ?? '', values.weightUnit)]),
    ),
    speciesByPetId: Object.fromEntries(pets.map(({ id, species }) => [id, species])),
  };
}
