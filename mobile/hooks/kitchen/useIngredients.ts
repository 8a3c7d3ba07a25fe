import { compareStrings } from '@pawmanac/core/collections';
import type { Entity } from '@pawmanac/core/entities/entity';
import { createBlankIngredient } from '@pawmanac/core/kitchen/ingredients';
import type { RecipeLine, ResolvedLine } from '@pawmanac/core/kitchen/recipes';
import { cacheNormalizedText } from '@pawmanac/core/text/search';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { IngredientChoice } from '@/lib/kitchen/foodChoices';
import { selectDeletedEntities, selectEntities } from '@/redux/selectors/entities';
import type { RootState } from '@/redux/store';
import { useStoreSelector } from '../useSession';

export const getNormalizedName = cacheNormalizedText(({ name }: { name: string }) => name);

function selectLiveIngredients(state: RootState): readonly Entity<'ingredient'>[] {
  return selectEntities(state, 'ingredient');
}

const selectPantry = createSelector([selectLiveIngredients], (ingredients) =>
  ingredients
    .filter(({ archived }) => !archived)
    .sort((left, right) => compareStrings(getNormalizedName(left), getNormalizedName(right))),
);

/** Includes deleted rows, which another device may have put in a recipe; a purged row has no name. */
const selectIngredientsById = createSelector(
  [
    selectLiveIngredients,
    (state: RootState) => selectDeletedEntities(state, 'ingredient', state.account.user.id),
  ],
  (live, deleted) =>
    new Map(
      [...live, ...deleted.filter(({ name }) => name)].map((ingredient) => [ingredient.id, ingredient]),
    ),
);

/** The ingredients that are not archived, by name. */
export function usePantry(): readonly Entity<'ingredient'>[] {
  return useStoreSelector(selectPantry);
}

/** An id without a row resolves to an ingredient of which nothing is known. */
export function useIngredientLookup(): (ingredientId: string) => IngredientChoice {
  const { t } = useTranslation();
  const ingredientsById = useStoreSelector(selectIngredientsById);
  return useMemo(() => {
    const missingIngredient = createBlankIngredient(t('kitchen.ingredients.removedName'));
    return (ingredientId) => ingredientsById.get(ingredientId) ?? missingIngredient;
  }, [ingredientsById, t]);
}

export function useResolvedLines(lines: readonly RecipeLine[]): ResolvedLine[] {
  const getIngredient = useIngredientLookup();
  return useMemo(
    () => lines.map((line) => ({ ...line, ingredient: getIngredient(line.ingredientId) })),
    [lines, getIngredient],
  );
}
