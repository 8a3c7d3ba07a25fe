import type { Entity } from '../entities/entity';
import type { EntityData } from '../entities/schemas';
import { roundToDigits, sumValues } from '../numbers/arithmetic';
import { indexElements } from '../sync/keyedLists';
import type { Ingredient } from './ingredients';
import { KITCHEN_LIMITS, type DietSpecies, type RecipeKind } from './options';
import { calculateBill, getPriceInCurrency, type Bill } from './prices';

export type RecipeLine = EntityData<'recipe'>['lines'][number];

export interface ResolvedLine extends RecipeLine {
  ingredient: Ingredient;
}

export const SPECIES_BY_KIND: Partial<Record<RecipeKind, DietSpecies>> = { catRice: 'cat', dogRice: 'dog' };

/** Undefined for a recipe that was created through the API without a species. */
export function getRecipeSpecies(
  recipe: Pick<EntityData<'recipe'>, 'kind' | 'species'>,
): DietSpecies | undefined {
  return recipe.species ?? SPECIES_BY_KIND[recipe.kind];
}

/** Call it before removing a line, so that the other lines of that ingredient keep their merge keys. */
export function assignLineOrdinals(lines: readonly RecipeLine[]): RecipeLine[] {
  return [...indexElements(lines, 'ingredientId').values()];
}

export function sumGrams(lines: readonly { grams: number }[]): number {
  return sumValues(lines.map(({ grams }) => grams));
}

/** Keeps about three significant digits, so that a pinch of a supplement survives scaling. */
function roundGrams(grams: number): number {
  if (grams >= 100) return roundToDigits(grams, 0);
  return Math.max(KITCHEN_LIMITS.minGrams, roundToDigits(Number(grams.toPrecision(3)), 3));
}

/** Undefined if a scaled line would exceed the weight limit. */
export function scaleLines<Line extends RecipeLine>(
  lines: readonly Line[],
  factor: number,
): Line[] | undefined {
  if (factor === 1) return [...lines];
  const scaledLines = lines.map((line) => ({ ...line, grams: roundGrams(line.grams * factor) }));
  return scaledLines.every(({ grams }) => grams <= KITCHEN_LIMITS.maxGrams) ? scaledLines : undefined;
}

function toBatchLines(lines: readonly ResolvedLine[], currency: string): EntityData<'batch'>['lines'] {
  return lines.map(({ ingredientId, grams, ingredient }) => ({
    ingredientId,
    grams,
    name: ingredient.name,
    pricePerKg: getPriceInCurrency(ingredient, currency),
  }));
}

export function calculateRecipeBill(
  lines: readonly ResolvedLine[],
  servings: number,
  currency: string,
): Bill {
  return calculateBill(toBatchLines(lines, currency), servings);
}

export function createBatch(
  { id, name, servings }: Entity<'recipe'>,
  lines: readonly ResolvedLine[],
  { at, currency }: { at: string; currency: string },
): EntityData<'batch'> {
  return { recipeId: id, name, servings, at, currency, lines: toBatchLines(lines, currency) };
}
