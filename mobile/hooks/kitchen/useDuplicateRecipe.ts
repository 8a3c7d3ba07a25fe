import type { Entity } from '@pawmanac/core/entities/entity';
import { kitchenDefinitions } from '@pawmanac/core/kitchen/schemas';
import { LIMITS } from '@pawmanac/core/limits';
import { buildCreate } from '@pawmanac/core/sync/writes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../useAppNavigation';
import { useOverlays } from '../useOverlays';
import { useWrites } from '../useWrites';

/** Returns a function that copies `recipe` and opens the copy in its place. */
export function useDuplicateRecipe(recipe: Entity<'recipe'>): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const { createId, trySaveWrites } = useWrites();
  // Fixed in advance, so that a double tap makes one copy.
  const [copyId] = useState(createId);
  return async function duplicateRecipe() {
    const name = t('kitchen.recipes.copyName', { name: recipe.name }).slice(0, LIMITS.nameLength);
    const copy = kitchenDefinitions.recipe.schema.parse({ ...recipe, name });
    if (!(await trySaveWrites([buildCreate({ type: 'recipe', space: recipe.space, id: copyId }, copy)])))
      return;
    navigation.navigate('KitchenRecipe', { recipeId: copyId });
    showToast({ message: t('kitchen.recipes.duplicated') });
  };
}
