import { z } from 'zod';
import { labelField, nameField, textField } from '../entities/fields';
import { SPECIES } from '../pets/options';

const countField = z.int().min(1).max(2000).nullable().default(null);

export const careCatalogSchemas = {
  'care-intervals': z.object({
    species: z.enum(SPECIES),
    kind: z.enum(['vaccine', 'deworming', 'check-up']),
    item: nameField,
    phase: z.enum(['first-series', 'juvenile', 'first-booster', 'adult', 'senior']),
    startAgeWeeks: countField,
    untilAgeWeeks: countField,
    intervalMin: countField,
    intervalMax: countField,
    intervalUnit: z.enum(['week', 'month']).default('month'),
    note: textField.default(''),
    source: labelField.default(''),
  }),
};
