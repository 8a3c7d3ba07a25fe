import { sumValues } from '../numbers/arithmetic';
import { calculateDailyGrams } from './feeding';
import { scaleLines, sumGrams, type RecipeLine } from './recipes';

interface BatchDemand {
  /** One entry for each pet. */
  dailyKcals: readonly number[];
  dayCount: number;
  /** The recipe's energy; must be positive. */
  kcalPer100g: number;
}

/** Scales `lines` to feed every pet for `dayCount` days. Undefined if a line would exceed the weight limit. */
export function planBatchLines<Line extends RecipeLine>(
  lines: readonly Line[],
  { dailyKcals, dayCount, kcalPer100g }: BatchDemand,
): Line[] | undefined {
  const batchGrams = calculateDailyGrams(sumValues(dailyKcals), kcalPer100g) * dayCount;
  return scaleLines(lines, batchGrams / sumGrams(lines));
}
