import { compareStrings, groupBy } from '../collections';
import type { EntityData } from '../entities/schemas';
import { sumValues } from '../numbers/arithmetic';
import type { RecipeLine } from './recipes';

type Movement = EntityData<'stockMovement'> & { id: string };

interface CookedBatch {
  id: string;
  at: string;
  lines: readonly RecipeLine[];
}

export type StockEvent = Movement | CookedBatch;

/** Grams by ingredient id. An absent ingredient has none. */
export type Stock = ReadonlyMap<string, number>;

export interface Requirement {
  ingredientId: string;
  requiredGrams: number;
  stockGrams: number;
  shortGrams: number;
}

const MILLIGRAMS_PER_GRAM = 1000;

/** Stock is summed in integer milligrams, so that 0.3 g less 0.1 g three times is exactly zero. */
function toMilligrams(grams: number): number {
  return Math.round(grams * MILLIGRAMS_PER_GRAM);
}

function compareOldestFirst(left: StockEvent, right: StockEvent): number {
  return compareStrings(left.at, right.at) || compareStrings(left.id, right.id);
}

/** Each ingredient's latest count plus its later purchases, less its later batches, never below zero. */
export function calculateStock(events: readonly StockEvent[]): Stock {
  const milligramsById = new Map<string, number>();
  function addGrams(ingredientId: string, grams: number): void {
    const balance = (milligramsById.get(ingredientId) ?? 0) + toMilligrams(grams);
    milligramsById.set(ingredientId, Math.max(0, balance));
  }

  for (const event of [...events].sort(compareOldestFirst)) {
    if ('lines' in event) for (const line of event.lines) addGrams(line.ingredientId, -line.grams);
    else if (event.kind === 'purchase') addGrams(event.ingredientId, event.grams);
    else milligramsById.set(event.ingredientId, toMilligrams(event.grams));
  }
  return new Map([...milligramsById].map(([id, milligrams]) => [id, milligrams / MILLIGRAMS_PER_GRAM]));
}

/** The instant for a new event: `now`, or just after the latest of `events` if another clock ran ahead. */
export function getNextEventTime(events: readonly StockEvent[], now: number): string {
  const nextTime = events.reduce((time, { at }) => Math.max(time, Date.parse(at) + 1), now);
  return new Date(nextTime).toISOString();
}

/** One entry for each ingredient of `lines`, in order of first use. */
export function listRequirements(lines: readonly RecipeLine[], stock: Stock): Requirement[] {
  return [...groupBy(lines, (line) => line.ingredientId)].map(([ingredientId, ingredientLines]) => {
    const requiredMilligrams = sumValues(ingredientLines.map(({ grams }) => toMilligrams(grams)));
    const stockGrams = stock.get(ingredientId) ?? 0;
    return {
      ingredientId,
      stockGrams,
      requiredGrams: requiredMilligrams / MILLIGRAMS_PER_GRAM,
      shortGrams: Math.max(0, requiredMilligrams - toMilligrams(stockGrams)) / MILLIGRAMS_PER_GRAM,
    };
  });
}

/** What is short for one batch of each recipe on the shopping list. */
export function listShoppingItems(
  recipes: readonly Pick<EntityData<'recipe'>, 'lines' | 'isOnShoppingList'>[],
  stock: Stock,
): Requirement[] {
  const lines = recipes.flatMap((recipe) => (recipe.isOnShoppingList ? recipe.lines : []));
  return listRequirements(lines, stock).filter(({ shortGrams }) => shortGrams > 0);
}
