import { z } from 'zod';
import { hasAtMostTwoDecimals, MAX_AMOUNT } from './amount';

const DECIMAL_STRING = /^-?\d+(\.\d+)?$/;

/** Accepts a number or a decimal string, and outputs a decimal string with two fraction digits. */
export const amountField = z.preprocess(
  (input) => (typeof input === 'string' && DECIMAL_STRING.test(input) ? Number(input) : input),
  z
    .number()
    .min(0.01, { abort: true })
    .max(MAX_AMOUNT, { abort: true })
    .refine(hasAtMostTwoDecimals, {
      error: 'must have at most two decimal places',
      params: { translationKey: 'expenses.fields.tooManyDecimals' },
    })
    .transform((value) => value.toFixed(2)),
);

/** An ISO 4217 code. */
export const currencyField = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);
