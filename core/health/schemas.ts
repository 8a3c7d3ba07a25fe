import { z } from 'zod';
import { defineInput, type RuleViolation } from '../entities/definition';
import { dateField, idField, labelField, textField } from '../entities/fields';

const measureField = z.number().positive().max(2000).nullable().default(null);
const boundField = z.number().min(-1e9).max(1e9).nullable().default(null);
/** Short enough to fit on one image. */
const cardTextField = textField.max(1000).default('');

function checkBoundOrder(highField: string, low?: number | null, high?: number | null): RuleViolation[] {
  if ((low ?? -Infinity) <= (high ?? Infinity)) return [];
  return [
    {
      field: highField,
      message: 'must not be less than the lower bound',
      translationKey: 'vitals.range.wrongOrder',
    },
  ];
}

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
  /** The vet's range for one record type. With no bound set, the species' usual range applies. */
  vitalRange: defineInput({
    schema: z.object({
      typeId: idField,
      /** The unit that the bounds were entered in. */
      unit: labelField.default(''),
      low: boundField,
      high: boundField,
      diastolicLow: boundField,
      diastolicHigh: boundField,
    }),
    checkRules: (range) => [
      ...checkBoundOrder('high', range.low, range.high),
      ...checkBoundOrder('diastolicHigh', range.diastolicLow, range.diastolicHigh),
    ],
  }),
  /** The text of a pet's lost poster and sitter sheet; one row per pet. */
  cardDetails: defineInput({
    schema: z.object({
      contact: labelField.default(''),
      lastSeen: labelField.default(''),
      description: cardTextField,
      sitterNotes: cardTextField,
    }),
  }),
};
