import type { CatalogItem } from '../catalogs/schemas';
import type { Entity } from '../entities/entity';
import type { EntityData } from '../entities/schemas';
import type { Write } from '../sync/protocol';
import { buildDelete, buildEdit, buildRestore } from '../sync/writes';

export type Ingredient = EntityData<'ingredient'>;

/** An ingredient of which only the name is known. */
export function createBlankIngredient(name: string): Ingredient {
  return {
    name,
    pricePerKg: null,
    currency: null,
    group: 'other',
    tabooKey: null,
    kcalPer100g: null,
    proteinPer100g: null,
    fatPer100g: null,
    carbPer100g: null,
    nutrients: {},
    bonePercent: null,
    isMeasuredBoneless: false,
    foodKey: null,
    archived: false,
  };
}

export function createIngredientFromFood(food: CatalogItem<'foods'>, name: string): Ingredient {
  return {
    ...createBlankIngredient(name),
    foodKey: food.key,
    group: food.group,
    tabooKey: food.tabooKey,
    kcalPer100g: food.kcalPer100g,
    proteinPer100g: food.proteinPer100g,
    fatPer100g: food.fatPer100g,
    carbPer100g: food.carbPer100g,
    nutrients: food.nutrients,
    bonePercent: food.bonePercent,
    isMeasuredBoneless: food.isMeasuredBoneless,
  };
}

/** Archives an ingredient that one of `recipes` uses, because a deleted row is eventually purged. */
export function buildIngredientRemoval(
  ingredient: Entity<'ingredient'>,
  recipes: readonly Pick<EntityData<'recipe'>, 'lines'>[],
): { write: Write; undoWrite: Write } {
  const isInUse = recipes.some(({ lines }) => lines.some((line) => line.ingredientId === ingredient.id));
  if (!isInUse) return { write: buildDelete(ingredient), undoWrite: buildRestore(ingredient) };
  return {
    write: buildEdit(ingredient, { archived: true }),
    undoWrite: buildEdit({ ...ingredient, archived: true }, { archived: false }),
  };
}
