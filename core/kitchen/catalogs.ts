import { z } from 'zod';
import { labelField, nameField, textField } from '../entities/fields';
import { SPECIES } from '../pets/options';
import { compositionShape } from './composition';
import { NUTRIENT_FIELDS, PROFILE_NUTRIENTS, PROFILE_UNITS } from './nutrients';
import { DIET_SPECIES, PROFILE_LIFE_STAGES, TABOO_CONDITIONS, TABOO_SEVERITIES } from './options';

const nameListField = z.array(nameField).max(100).default([]);
const boundField = z.number().min(0).nullable().default(null);

export const kitchenCatalogSchemas = {
  taboos: z.object({
    food: nameField,
    foodZh: labelField.default(''),
    species: z.array(z.enum(SPECIES)).min(1),
    severity: z.enum(TABOO_SEVERITIES),
    appliesWhen: z.enum(TABOO_CONDITIONS).default('any'),
    reason: textField.min(1),
    reasonZh: textField.default(''),
    aliases: nameListField,
    aliasesZh: nameListField,
    /** Names of other foods that contain one of this food's names, such as 葡萄糖 for 葡萄. */
    exceptions: nameListField,
    /** What a reference food's `tabooKey` refers to; may be empty. */
    key: labelField.default(''),
    source: textField.default(''),
  }),
  foods: z.object({
    key: nameField,
    name: nameField,
    nameZh: labelField.default(''),
    ...compositionShape,
    source: textField.default(''),
  }),
  'nutrient-profiles': z.object({
    species: z.enum(DIET_SPECIES),
    lifeStage: z.enum(PROFILE_LIFE_STAGES),
    nutrient: z.enum(PROFILE_NUTRIENTS),
    /** Per 1,000 kcal, except for `ratio`. */
    unit: z.enum(PROFILE_UNITS),
    min: boundField,
    max: boundField,
    /** The ingredient figures to sum; for a ratio, the numerator and the denominator. */
    fields: z.array(z.enum(NUTRIENT_FIELDS)).min(1),
    /** Converts the unit of `fields` to `unit`. */
    factor: z.number().positive().default(1),
    source: textField.default(''),
  }),
};
