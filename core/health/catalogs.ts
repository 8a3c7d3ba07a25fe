import { z } from 'zod';
import { textField } from '../entities/fields';
import { SPECIES } from '../pets/options';

const weightField = z.number().positive().max(1000).nullable().default(null);

export const healthCatalogSchemas = {
  'vital-refs': z
    .object({
      species: z.enum(SPECIES),
      /** A built-in record type's key; `bloodPressure` is the systolic reading. */
      measure: z.enum([
        'bloodGlucose',
        'heartRate',
        'bloodOxygen',
        'temperature',
        'bloodPressure',
        'diastolicPressure',
        'respiratoryRate',
      ]),
      lifeStage: z.enum(['any', 'young', 'adult']).default('any'),
      /** The row applies to pets with `minKg <= weight < maxKg`. */
      minKg: weightField,
      maxKg: weightField,
      unit: z.enum(['mmol/L', 'mg/dL', 'bpm', '%', '°C', '°F', 'mmHg', '/min']),
      low: z.number(),
      high: z.number(),
      note: textField.default(''),
      source: textField.default(''),
    })
    .refine(({ low, high }) => low <= high, { path: ['high'], message: 'must not be less than low' }),
};
