import type { ResolvedLine } from '@pawmanac/core/kitchen/recipes';
import { calculateKcalPer100g } from '@pawmanac/core/kitchen/totals';
import { useMemo, useState } from 'react';
import { readEnergyField, type EnergyBasis } from '@/lib/kitchen/calculatorForm';
import { useEntities } from '../useEntities';
import { useIngredientLookup } from './useIngredients';

interface RecipeEnergy {
  id: string;
  name: string;
  lines: ResolvedLine[];
  kcalPer100g: number;
}

interface EnergyInputs {
  basis: EnergyBasis;
  energyText: string;
  recipeId?: string;
}

export interface FoodEnergy {
  inputs: EnergyInputs;
  changeInputs: (changes: Partial<EnergyInputs>) => void;
  /** The recipes that have any energy. */
  recipes: RecipeEnergy[];
  recipe: RecipeEnergy | undefined;
  kcalPer100g: number | undefined;
  error: string | undefined;
}

export function useFoodEnergy(): FoodEnergy {
  const allRecipes = useEntities('recipe');
  const getIngredient = useIngredientLookup();
  const [inputs, setInputs] = useState<EnergyInputs>({ basis: 'per100g', energyText: '' });
  const recipes = useMemo(
    () =>
      allRecipes.flatMap(({ id, name, lines: recipeLines }) => {
        const lines = recipeLines.map((line) => ({ ...line, ingredient: getIngredient(line.ingredientId) }));
        const kcalPer100g = calculateKcalPer100g(lines);
        return kcalPer100g === undefined ? [] : [{ id, name, lines, kcalPer100g }];
      }),
    [allRecipes, getIngredient],
  );
  const recipe = recipes.find(({ id }) => id === inputs.recipeId) ?? recipes[0];
  const reading = inputs.basis === 'recipe' ? undefined : readEnergyField(inputs.energyText, inputs.basis);
  return {
    inputs,
    changeInputs: (changes) => setInputs((current) => ({ ...current, ...changes })),
    recipes,
    recipe,
    kcalPer100g: reading ? reading.value : recipe?.kcalPer100g,
    error: reading?.error,
  };
}
