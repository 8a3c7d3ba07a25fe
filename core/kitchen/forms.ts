import { z } from 'zod';
import { defineInput, type RuleViolation } from '../entities/definition';
import { dateField, idField, nameField } from '../entities/fields';
import { amountField } from '../money/fields';
import { dropFloatError, sumValues } from '../numbers/arithmetic';
import { compositionShape } from './composition';
import { MICRONUTRIENTS } from './nutrients';
import { KITCHEN_LIMITS } from './options';
import { calculatePricePerKg } from './prices';
import {
  gramsField,
  kitchenDefinitions,
  priceField,
  rawTargetsSchema,
  servingsField,
  stockField,
} from './schemas';

const figureField = z.number().min(0);

/** A label's figures, for `basisG` grams of the food. */
const labelSchema = z.object({
  basisG: gramsField,
  kcalPer100g: figureField.nullable(),
  proteinPer100g: figureField.nullable(),
  fatPer100g: figureField.nullable(),
  carbPer100g: figureField.nullable(),
  nutrients: z.partialRecord(z.enum(MICRONUTRIENTS), figureField),
});

type Label = z.output<typeof labelSchema>;

export function scaleLabelTo100g(label: Label): Omit<Label, 'basisG'> {
  const scaleFigure = (figure: number): number => dropFloatError((figure * 100) / label.basisG);
  const scaleMacro = (figure: number | null): number | null => (figure === null ? null : scaleFigure(figure));
  return {
    kcalPer100g: scaleMacro(label.kcalPer100g),
    proteinPer100g: scaleMacro(label.proteinPer100g),
    fatPer100g: scaleMacro(label.fatPer100g),
    carbPer100g: scaleMacro(label.carbPer100g),
    nutrients: Object.fromEntries(
      Object.entries(label.nutrients).map(([nutrient, figure]) => [nutrient, scaleFigure(figure)]),
    ),
  };
}

function checkLabel(label: Partial<Label>): RuleViolation[] {
  const { error } = z.object(compositionShape).safeParse(scaleLabelTo100g(labelSchema.parse(label)));
  return (error?.issues ?? []).map(({ path }) => ({
    field: path.join('.'),
    message: 'exceeds what basisG grams can contain',
    translationKey: 'kitchen.rules.figureTooLarge',
  }));
}

export const ingredientFormDefinition = defineInput({
  schema: kitchenDefinitions.ingredient.schema
    .pick({ name: true, pricePerKg: true, group: true, bonePercent: true })
    .extend({ ...labelSchema.shape, stockG: stockField.nullable() }),
  checkRules: checkLabel,
});

export const recipeFormDefinition = defineInput({
  schema: kitchenDefinitions.recipe.schema.pick({
    name: true,
    kind: true,
    servings: true,
    species: true,
    lifeStage: true,
  }),
});

export const gramsFormDefinition = defineInput({ schema: z.object({ grams: gramsField }) });
export const lineFormDefinition = defineInput({
  schema: z.object({ name: nameField, grams: gramsField, pricePerKg: priceField }),
});
export const servingsFormDefinition = defineInput({ schema: z.object({ servings: servingsField }) });

export const rawTargetsFormDefinition = defineInput({
  schema: rawTargetsSchema,
  checkRules: (targets) =>
    dropFloatError(sumValues(Object.values(targets))) === 100
      ? []
      : [{ field: 'meat', message: 'targets must sum to 100', translationKey: 'kitchen.rules.targetSum' }],
});

export const purchaseFormDefinition = defineInput({
  schema: z.object({
    grams: gramsField,
    /** The total paid; null leaves the price as it is. */
    amount: amountField.nullable(),
    addsExpense: z.boolean(),
    petIds: z.array(idField),
    date: dateField,
  }),
  checkRules({ grams = 0, amount, addsExpense, petIds = [] }) {
    const violations: RuleViolation[] = [];
    if (addsExpense && !amount)
      violations.push({
        field: 'amount',
        message: 'is required with addsExpense',
        translationKey: 'validation.required',
      });
    if (addsExpense && petIds.length === 0)
      violations.push({
        field: 'petIds',
        message: 'must not be empty with addsExpense',
        translationKey: 'validation.chooseOne',
      });
    if (amount && calculatePricePerKg(Number(amount), grams) > KITCHEN_LIMITS.pricePerKg)
      violations.push({
        field: 'amount',
        message: 'gives a pricePerKg above the limit',
        translationKey: 'kitchen.rules.priceTooHigh',
      });
    return violations;
  },
});

export type Purchase = z.output<typeof purchaseFormDefinition.schema>;

/** Takes kcal per `basisGrams` and outputs kcal per 100 g. */
function createEnergyField(basisGrams: number): z.ZodType<number, number> {
  const basisMultiple = basisGrams / 100;
  return z
    .number()
    .min(1)
    .max(KITCHEN_LIMITS.kcalPer100g * basisMultiple)
    .transform((kcal) => kcal / basisMultiple);
}

export const energyFormDefinitions = {
  per100g: defineInput({ schema: z.object({ kcalPer100g: createEnergyField(100) }) }),
  perKg: defineInput({ schema: z.object({ kcalPer100g: createEnergyField(1000) }) }),
};
