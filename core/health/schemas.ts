import { z } from 'zod';
import { defineInput } from '../entities/definition';
import { dateField } from '../entities/fields';

const measureField = z.number().positive().max(2000).nullable().default(null);

export const healthDefinitions = {
  measurement: defineInput({
    schema: z.object({
      date: dateField,
      /** The `HH:mm` wall time, which orders several measurements of one date. */
      time: z.iso.time({ precision: -1 }).nullish(),
      weightKg: measureField,
      lengthCm: measureField,
      widthCm: measureField,
      shoulderCm: measureField,
    }),
  }),
};
