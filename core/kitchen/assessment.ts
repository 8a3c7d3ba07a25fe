import type { CatalogData } from '../catalogs/schemas';
import { dropFloatError, sumValues } from '../numbers/arithmetic';
import { getUnmeasuredGrams, sumNutrient, type ComposedLine, type NutrientTotal } from './totals';

export type NutrientTarget = Pick<
  CatalogData<'nutrient-profiles'>,
  'nutrient' | 'unit' | 'min' | 'max' | 'fields' | 'factor'
>;

/** The true value lies between `lower` and `upper`; they are equal when every figure is known. */
export interface NutrientRange {
  lower: number;
  /** Infinity if an ingredient lacks the figure. */
  upper: number;
  /** The value from the known figures alone. */
  estimate: number;
}

export type NutrientStatus = 'low' | 'within' | 'high' | 'unknown';

export interface NutrientResult {
  target: NutrientTarget;
  /** Undefined if no ingredient has the figure. */
  range: NutrientRange | undefined;
  /** `unknown` unless the whole of `range` is low, within or high. */
  status: NutrientStatus;
}

export interface Assessment {
  /** Calcium over phosphorus. Its target has no bounds if the profile sets none. */
  ratio: NutrientResult;
  isRatioInverted: boolean;
  /** Per 1,000 kcal, in the profile's order. */
  nutrients: NutrientResult[];
  hasEnergy: boolean;
  hasUnmeasuredBone: boolean;
}

/** The energy of pure fat, and so the most that food without an energy figure can add. */
const MAX_KCAL_PER_GRAM = 9.02;

const UNBOUNDED_RATIO: NutrientTarget = {
  nutrient: 'ca_p_ratio',
  unit: 'ratio',
  min: null,
  max: null,
  fields: ['calcium', 'phosphorus'],
  factor: 1,
};

function getStatus(range: NutrientRange | undefined, target: NutrientTarget): NutrientStatus {
  if (!range) return 'unknown';
  const lower = dropFloatError(range.lower);
  const upper = dropFloatError(range.upper);
  const min = target.min ?? 0;
  const max = target.max ?? Infinity;
  if (upper < min) return 'low';
  if (lower > max) return 'high';
  return lower >= min && upper <= max ? 'within' : 'unknown';
}

function calculateDensity(
  lines: readonly ComposedLine[],
  { fields, factor }: NutrientTarget,
  energy: NutrientTotal,
): NutrientRange | undefined {
  const totals = fields.map((field) => sumNutrient(lines, field));
  if (energy.amount === 0 || totals.every(({ knownGrams }) => knownGrams === 0)) return undefined;
  const amount = sumValues(totals.map((total) => total.amount)) * factor;
  const estimate = (amount * 1000) / energy.amount;
  return {
    estimate,
    lower: (amount * 1000) / (energy.amount + energy.unknownGrams * MAX_KCAL_PER_GRAM),
    upper: totals.some(({ unknownGrams }) => unknownGrams > 0) ? Infinity : estimate,
  };
}

function calculateRatio(lines: readonly ComposedLine[]): NutrientRange | undefined {
  const calcium = sumNutrient(lines, 'calcium');
  const phosphorus = sumNutrient(lines, 'phosphorus');
  const areBothIncomplete = calcium.unknownGrams > 0 && phosphorus.unknownGrams > 0;
  if (calcium.knownGrams === 0 || phosphorus.amount === 0 || areBothIncomplete) return undefined;
  const estimate = calcium.amount / phosphorus.amount;
  return {
    estimate,
    lower: phosphorus.unknownGrams > 0 ? 0 : estimate,
    upper: calcium.unknownGrams > 0 ? Infinity : estimate,
  };
}

function toResult(target: NutrientTarget, range: NutrientRange | undefined): NutrientResult {
  return { target, range, status: getStatus(range, target) };
}

/** Compares `lines` with `profile`, the targets of one species and life stage. */
export function assessNutrition(
  lines: readonly ComposedLine[],
  profile: readonly NutrientTarget[],
): Assessment {
  const energy = sumNutrient(lines, 'kcalPer100g');
  const ratioRange = calculateRatio(lines);
  return {
    ratio: toResult(profile.find(({ unit }) => unit === 'ratio') ?? UNBOUNDED_RATIO, ratioRange),
    isRatioInverted: ratioRange !== undefined && dropFloatError(ratioRange.upper) < 1,
    nutrients: profile
      .filter(({ unit }) => unit !== 'ratio')
      .map((target) => toResult(target, calculateDensity(lines, target, energy))),
    hasEnergy: energy.amount > 0,
    hasUnmeasuredBone: lines.some((line) => getUnmeasuredGrams(line) > 0),
  };
}
