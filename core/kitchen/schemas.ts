import { z } from 'zod';
import { defineInput } from '../entities/definition';
import { idField, instantField, labelField, nameField, ordinalField } from '../entities/fields';
import { currencyField } from '../money/fields';
import { compositionShape, percentField } from './composition';
import { DIET_SPECIES, KITCHEN_LIMITS, PROFILE_LIFE_STAGES, RECIPE_KINDS } from './options';
import { toDecimalPrice } from './prices';

const DECIMAL_STRING = /^-?\d+(\.\d+)?$/;

export const gramsField = z
  .number()
  .positive({ abort: true })
  .min(KITCHEN_LIMITS.minGrams)
  .max(KITCHEN_LIMITS.maxGrams);
export const stockField = z.number().min(0).max(KITCHEN_LIMITS.maxGrams);
export const servingsField = z.int().min(1).max(KITCHEN_LIMITS.servings);

/** Accepts a number or a decimal string, and outputs a decimal string. Null is a missing price; zero is free. */
export const priceField = z
  .preprocess(
    (input) => (typeof input === 'string' && DECIMAL_STRING.test(input) ? Number(input) : input),
    z.number().min(0).max(KITCHEN_LIMITS.pricePerKg).transform(toDecimalPrice),
  )
  .nullable()
  .default(null);

export const rawTargetsSchema = z.object({
  meat: percentField,
  bone: percentField,
  liver: percentField,
  organs: percentField,
});

const lineSchema = z.object({ ingredientId: idField, grams: gramsField });
const recipeLineSchema = lineSchema.extend({ ordinal: ordinalField });

export const kitchenDefinitions = {
  ingredient: defineInput({
    schema: z.object({
      name: nameField,
      pricePerKg: priceField,
      /** The currency of `pricePerKg`; null means the user's current one. */
      currency: currencyField.nullable().default(null),
      ...compositionShape,
      /** The `key` of the reference food that the figures were copied from. */
      foodKey: labelField.nullable().default(null),
      /** True once deleted while in use: its recipes still open, and lists do not offer it. */
      archived: z.boolean().default(false),
    }),
  }),
  recipe: defineInput({
    schema: z.object({
      name: nameField,
      kind: z.enum(RECIPE_KINDS),
      lines: z.array(recipeLineSchema).max(KITCHEN_LIMITS.recipeLines).default([]),
      /** One serving is one day. */
      servings: servingsField,
      /** Null follows `kind`. */
      species: z.enum(DIET_SPECIES).nullable().default(null),
      lifeStage: z.enum(PROFILE_LIFE_STAGES).default('adult'),
      /** Percentages; null means the default targets. */
      rawTargets: rawTargetsSchema.nullable().default(null),
      isOnShoppingList: z.boolean().default(true),
    }),
  }),
  stockMovement: defineInput({
    schema: z.object({
      ingredientId: idField,
      at: instantField,
      /** A count sets the stock to `grams`; a purchase adds `grams`. */
      kind: z.enum(['count', 'purchase']),
      grams: stockField,
    }),
  }),
  /** Copies names and prices, so that later edits leave the history as it was. */
  batch: defineInput({
    schema: z.object({
      recipeId: idField,
      name: nameField,
      at: instantField,
      servings: servingsField,
      currency: currencyField,
      lines: z
        .array(lineSchema.extend({ name: nameField, pricePerKg: priceField }))
        .max(KITCHEN_LIMITS.recipeLines),
    }),
  }),
};
