import type { Ingredient } from '@pawmanac/core/kitchen/ingredients';
import { MICRONUTRIENTS, type MacroField } from '@pawmanac/core/kitchen/nutrients';
import type { FoodGroup } from '@pawmanac/core/kitchen/options';
import { formatNumberField, parseNumberField } from '../forms/numberField';
import { formatPriceField, parsePriceField, type PricePreferences } from './priceField';

export interface IngredientFormValues extends Record<MacroField, string> {
  name: string;
  group: FoodGroup;
  /** The text of the price field, which is per the user's price unit. */
  pricePerKg: string;
  stockG: string;
  bonePercent: string;
  basisG: string;
  nutrients: Record<string, string>;
}

export function hasBoneShare(group: FoodGroup, { isMeasuredBoneless }: Ingredient): boolean {
  return group === 'meaty-bone' || isMeasuredBoneless;
}

export function toIngredientFormValues(
  ingredient: Ingredient,
  stockGrams: number | undefined,
  preferences: PricePreferences,
): IngredientFormValues {
  return {
    name: ingredient.name,
    group: ingredient.group,
    pricePerKg: formatPriceField(ingredient, preferences),
    stockG: formatNumberField(stockGrams),
    bonePercent: formatNumberField(ingredient.bonePercent),
    basisG: '100',
    kcalPer100g: formatNumberField(ingredient.kcalPer100g),
    proteinPer100g: formatNumberField(ingredient.proteinPer100g),
    fatPer100g: formatNumberField(ingredient.fatPer100g),
    carbPer100g: formatNumberField(ingredient.carbPer100g),
    nutrients: Object.fromEntries(
      MICRONUTRIENTS.map((nutrient) => [nutrient, formatNumberField(ingredient.nutrients[nutrient])]),
    ),
  };
}

export function toIngredientInput(
  values: IngredientFormValues,
  ingredient: Ingredient,
  preferences: PricePreferences,
): unknown {
  return {
    name: values.name,
    group: values.group,
    pricePerKg: parsePriceField(values.pricePerKg, preferences),
    stockG: parseNumberField(values.stockG),
    bonePercent: hasBoneShare(values.group, ingredient) ? parseNumberField(values.bonePercent) : null,
    basisG: parseNumberField(values.basisG),
    kcalPer100g: parseNumberField(values.kcalPer100g),
    proteinPer100g: parseNumberField(values.proteinPer100g),
    fatPer100g: parseNumberField(values.fatPer100g),
    carbPer100g: parseNumberField(values.carbPer100g),
    nutrients: Object.fromEntries(
      Object.entries(values.nutrients)
        .map(([nutrient, text]) => [nutrient, parseNumberField(text)] as const)
        .filter(([, figure]) => figure !== null),
    ),
  };
}
