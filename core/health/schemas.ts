import { z } from 'zod';
import { defineInput } from '../entities/definition';
import { dateField } from '../entities/fields';

const measureField = z.number().positive().max(2000).nullable().default(null);

export const healthDefinitions = {
  measurement: defineInput({
    schema: z.object({
      date: dateField,
      weightKg: measureField,
      lengthCm: measureField,
      widthCm: measureField,
      shoulderCm: measureField,
    }),
  }),
};
