import { z } from 'zod';
import { labelField } from '../entities/fields';
import { MICRONUTRIENTS } from './nutrients';
import { FOOD_GROUPS, KITCHEN_LIMITS } from './options';

/** 100 g in micrograms, the smallest unit. */
const MAX_MICRONUTRIENT_VALUE = 1e8;

export const percentField = z.number().min(0).max(100);
const micronutrientField = z.number().min(0).max(MAX_MICRONUTRIENT_VALUE);

/** The fields that an ingredient copies from a reference food. A null or absent figure is unknown, not zero. */
export const compositionShape = {
  group: z.enum(FOOD_GROUPS).default('other'),
  /** The `key` of the taboo that this food is, whatever it is named. */
  tabooKey: labelField.nullable().default(null),
  kcalPer100g: z.number().min(0).max(KITCHEN_LIMITS.kcalPer100g).nullable().default(null),
  proteinPer100g: percentField.nullable().default(null),
  fatPer100g: percentField.nullable().default(null),
  carbPer100g: percentField.nullable().default(null),
  nutrients: z.partialRecord(z.enum(MICRONUTRIENTS), micronutrientField).default({}),
  /** The percentage of the weight that is bone. */
  bonePercent: percentField.nullable().default(null),
  /** True if the figures were measured per 100 g of the boneless part only. */
  isMeasuredBoneless: z.boolean().default(false),
};

export type Composition = z.output<z.ZodObject<typeof compositionShape>>;
