import { sumValues } from '../numbers/arithmetic';
import type { FoodGroup } from './options';
import { sumGrams } from './recipes';
import type { ComposedLine } from './totals';

export const RAW_PARTS = ['meat', 'bone', 'liver', 'organs'] as const;
export const RICE_PARTS = ['meat', 'grain', 'vegetables', 'other'] as const;

export type RawPart = (typeof RAW_PARTS)[number];
type RicePart = (typeof RICE_PARTS)[number];

/** The rule of thumb among raw feeders, in percent; not a nutrient standard. */
export const DEFAULT_RAW_TARGETS: Record<RawPart, number> = { meat: 80, bone: 10, liver: 5, organs: 5 };

/** What the boneless part of each animal food counts as. Raw feeders count heart and gizzard as meat. */
const RAW_PART_BY_GROUP: Partial<Record<FoodGroup, RawPart>> = {
  muscle: 'meat',
  'organ-muscular': 'meat',
  'meaty-bone': 'meat',
  gristle: 'meat',
  fish: 'meat',
  shellfish: 'meat',
  'organ-liver': 'liver',
  'organ-other': 'organs',
};

interface RawShares<Line> {
  /** Of the animal foods' weight. Meat and bone are lower bounds while there are `unsplitLines`. */
  percents: Record<RawPart, number>;
  /** Meaty bones whose bone share is not set. */
  unsplitLines: Line[];
  /** The weight of everything that is not meat, bone or organ. */
  excludedGrams: number;
}

function toPercent(grams: number, totalGrams: number): number {
  return totalGrams > 0 ? (grams / totalGrams) * 100 : 0;
}

function isUnsplit({ ingredient }: ComposedLine): boolean {
  return ingredient.group === 'meaty-bone' && ingredient.bonePercent === null;
}

function getRawPartGrams({ grams, ingredient }: ComposedLine, part: RawPart): number {
  const boneGrams = (grams * (ingredient.bonePercent ?? 0)) / 100;
  if (part === 'bone') return boneGrams;
  return RAW_PART_BY_GROUP[ingredient.group] === part ? grams - boneGrams : 0;
}

export function calculateRawShares<Line extends ComposedLine>(lines: readonly Line[]): RawShares<Line> {
  const animalLines = lines.filter(({ ingredient }) => RAW_PART_BY_GROUP[ingredient.group]);
  const splitLines = animalLines.filter((line) => !isUnsplit(line));
  const getPercent = (part: RawPart): number =>
    toPercent(sumValues(splitLines.map((line) => getRawPartGrams(line, part))), sumGrams(animalLines));
  return {
    percents: {
      meat: getPercent('meat'),
      bone: getPercent('bone'),
      liver: getPercent('liver'),
      organs: getPercent('organs'),
    },
    unsplitLines: animalLines.filter(isUnsplit),
    excludedGrams: sumGrams(lines.filter((line) => !animalLines.includes(line))),
  };
}

function getRicePart(group: FoodGroup): RicePart {
  if (RAW_PART_BY_GROUP[group]) return 'meat';
  if (group === 'grain') return 'grain';
  return group === 'vegetable' ? 'vegetables' : 'other';
}

/** Percentages of the whole recipe's weight. */
export function calculateRiceShares(lines: readonly ComposedLine[]): Record<RicePart, number> {
  const getPercent = (part: RicePart): number =>
    toPercent(
      sumGrams(lines.filter(({ ingredient }) => getRicePart(ingredient.group) === part)),
      sumGrams(lines),
    );
  return {
    meat: getPercent('meat'),
    grain: getPercent('grain'),
    vegetables: getPercent('vegetables'),
    other: getPercent('other'),
  };
}
