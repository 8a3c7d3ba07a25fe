import { z } from 'zod';
import { labelField, nameField, textField } from '../entities/fields';
import { SPECIES } from './options';

const weightField = z.number().positive().max(1000).nullable().default(null);

export const petCatalogSchemas = {
  'weight-refs': z
    .object({
      species: z.enum(SPECIES),
      breed: nameField,
      variety: labelField.default(''),
      sex: z.enum(['any', 'female', 'male']).default('any'),
      minKg: weightField,
      maxKg: weightField,
      typicalKg: weightField,
      note: textField.default(''),
      source: textField.default(''),
    })
    .refine(({ minKg, maxKg }) => minKg === null || maxKg === null || minKg <= maxKg, {
      path: ['maxKg'],
      message: 'must not be less than minKg',
    }),
};
