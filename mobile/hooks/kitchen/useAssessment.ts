import type { Entity } from '@pawmanac/core/entities/entity';
import { assessNutrition, type Assessment } from '@pawmanac/core/kitchen/assessment';
import { getRecipeSpecies, type ResolvedLine } from '@pawmanac/core/kitchen/recipes';
import { useMemo } from 'react';
import { useCatalog } from '../useCatalog';

/** Undefined while the recipe has no species or the device has no nutrient profiles. */
export function useAssessment(
  recipe: Entity<'recipe'>,
  lines: readonly ResolvedLine[],
): Assessment | undefined {
  const targets = useCatalog('nutrient-profiles');
  const species = getRecipeSpecies(recipe);
  const { lifeStage } = recipe;
  return useMemo(() => {
    const profile = targets?.filter((target) => target.species === species && target.lifeStage === lifeStage);
    return profile?.length ? assessNutrition(lines, profile) : undefined;
  }, [targets, species, lifeStage, lines]);
}
