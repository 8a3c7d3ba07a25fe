import type { Composition } from './composition';
import { MICRONUTRIENT_UNITS, type Micronutrient, type NutrientField } from './nutrients';
import { sumGrams } from './recipes';

export interface ComposedLine {
  grams: number;
  ingredient: Composition;
}

export interface NutrientTotal {
  /** The sum of the known figures: a lower bound while `unknownGrams` is above zero. */
  amount: number;
  /** The weight of food that has a figure. */
  knownGrams: number;
  /** The weight of food that has none. */
  unknownGrams: number;
}

function isMicronutrient(field: NutrientField): field is Micronutrient {
  return field in MICRONUTRIENT_UNITS;
}

function getFigure(ingredient: Composition, field: NutrientField): number | null {
  return isMicronutrient(field) ? (ingredient.nutrients[field] ?? null) : ingredient[field];
}

/** The weight that the ingredient's figures do not describe: its bone, or all of it if the share is unknown. */
export function getUnmeasuredGrams({ grams, ingredient }: ComposedLine): number {
  return ingredient.isMeasuredBoneless ? grams * ((ingredient.bonePercent ?? 100) / 100) : 0;
}

export function sumNutrient(lines: readonly ComposedLine[], field: NutrientField): NutrientTotal {
  const total = { amount: 0, knownGrams: 0, unknownGrams: 0 };
  for (const line of lines) {
    const figure = getFigure(line.ingredient, field);
    const knownGrams = figure === null ? 0 : line.grams - getUnmeasuredGrams(line);
    total.amount += (knownGrams * (figure ?? 0)) / 100;
    total.knownGrams += knownGrams;
    total.unknownGrams += line.grams - knownGrams;
  }
  return total;
}

/** The known energy over the whole weight. Undefined if no line has any. */
export function calculateKcalPer100g(lines: readonly ComposedLine[]): number | undefined {
  const { amount } = sumNutrient(lines, 'kcalPer100g');
  return amount > 0 ? (amount / sumGrams(lines)) * 100 : undefined;
}

/** The lines whose figure for `field` is unknown for all or part of their weight. */
export function listLinesLacking<Line extends ComposedLine>(
  lines: readonly Line[],
  field: NutrientField,
): Line[] {
  return lines.filter((line) => sumNutrient([line], field).unknownGrams > 0);
}
