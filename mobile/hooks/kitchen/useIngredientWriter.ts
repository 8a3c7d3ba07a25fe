import type { Ingredient } from '@pawmanac/core/kitchen/ingredients';
import type { Write } from '@pawmanac/core/sync/protocol';
import { buildCreate, buildEdit } from '@pawmanac/core/sync/writes';
import { isSavedIngredient, type IngredientChoice } from '@/lib/kitchen/foodChoices';
import { useStoreSelector } from '../useSession';
import { useWrites } from '../useWrites';
import { usePricePreferences } from './usePricePreferences';

interface IngredientWriter {
  /** Names the ingredient and the price unit, since a draft holds its price as typed. */
  draftKey: string;
  /** Edits the ingredient, or creates it if it is not saved yet. */
  buildIngredientWrite: (changes: Partial<Ingredient>) => Write;
}

export function useIngredientWriter(ingredient: IngredientChoice): IngredientWriter {
  const { createId } = useWrites();
  const { priceUnit } = usePricePreferences();
  const userId = useStoreSelector((state) => state.account.user.id);
  if (isSavedIngredient(ingredient)) {
    return {
      draftKey: `${ingredient.id}/${priceUnit}`,
      buildIngredientWrite: (changes) => buildEdit(ingredient, changes),
    };
  }
  return {
    draftKey: `${ingredient.foodKey ?? ingredient.name}/${priceUnit}`,
    buildIngredientWrite: (changes) =>
      buildCreate({ type: 'ingredient', space: userId, id: createId() }, { ...ingredient, ...changes }),
  };
}
