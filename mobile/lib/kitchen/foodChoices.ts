import type { CatalogItem } from '@pawmanac/core/catalogs/schemas';
import type { Entity } from '@pawmanac/core/entities/entity';
import { createIngredientFromFood, type Ingredient } from '@pawmanac/core/kitchen/ingredients';
import { normalizeText } from '@pawmanac/core/text/search';
import { formatNumber, joinDetails } from '../format';
import { i18n } from '../i18n';
import { chooseCatalogText } from './display';

/** An ingredient that the user has, or the fields of one that is not saved yet. */
export type IngredientChoice = Entity<'ingredient'> | Ingredient;

interface FoodChoice {
  id: string;
  ingredient: IngredientChoice;
  normalizedText: string;
}

export function isSavedIngredient(ingredient: IngredientChoice): ingredient is Entity<'ingredient'> {
  return 'id' in ingredient;
}

/** The user's ingredients, then the reference foods that are not among them. */
export function listFoodChoices(
  ingredients: readonly Entity<'ingredient'>[],
  foods: readonly CatalogItem<'foods'>[],
): FoodChoice[] {
  const namesByFoodKey = new Map(foods.map(({ key, name, nameZh }) => [key, `${name}\n${nameZh}`]));
  const ownedFoodKeys = new Set(ingredients.map(({ foodKey }) => foodKey));
  return [
    ...ingredients.map((ingredient) => ({
      id: ingredient.id,
      ingredient,
      normalizedText: normalizeText(
        `${ingredient.name}\n${namesByFoodKey.get(ingredient.foodKey ?? '') ?? ''}`,
      ),
    })),
    ...foods
      .filter(({ key }) => !ownedFoodKeys.has(key))
      .map((food) => ({
        id: food.key,
        ingredient: createIngredientFromFood(food, chooseCatalogText(food.name, food.nameZh)),
        normalizedText: normalizeText(namesByFoodKey.get(food.key) ?? ''),
      })),
  ];
}

/** Says whether a reference cut's figures include bone. */
function describeBone({ group, foodKey, bonePercent, isMeasuredBoneless }: Ingredient): string | undefined {
  if (isMeasuredBoneless && bonePercent !== null)
    return i18n.t('kitchen.foods.unmeasuredBone', { percent: formatNumber(bonePercent) });
  if (!foodKey || isMeasuredBoneless) return undefined;
  if (group === 'muscle') return i18n.t('kitchen.foods.boneless');
  return group === 'meaty-bone' ? i18n.t('kitchen.foods.measuredBone') : undefined;
}

export function describeFood(ingredient: IngredientChoice): string {
  const { kcalPer100g, isMeasuredBoneless } = ingredient;
  const hasWholeEnergy = kcalPer100g !== null && !isMeasuredBoneless;
  return joinDetails([
    isSavedIngredient(ingredient) && i18n.t('kitchen.foods.inPantry'),
    describeBone(ingredient),
    hasWholeEnergy && i18n.t('kitchen.foods.energy', { kcal: formatNumber(kcalPer100g, 0) }),
  ]);
}
