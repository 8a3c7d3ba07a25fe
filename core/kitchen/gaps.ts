import type { Assessment, NutrientResult, NutrientTarget } from './assessment';

type Nutrient = NutrientTarget['nutrient'];

/** In order of urgency. `possibly…` means that only the known figures are out of range. */
const GAP_KINDS = ['high', 'low', 'possiblyHigh', 'possiblyLow', 'unassessed'] as const;

export type GapKind = (typeof GAP_KINDS)[number];

const BONE_MINERALS: readonly Nutrient[] = ['calcium', 'phosphorus'];

function getGapKind(
  { status, range, target }: NutrientResult,
  hasUnmeasuredBone: boolean,
): GapKind | undefined {
  if (status === 'within') return undefined;
  if (status !== 'unknown') return status;
  if (!range) return 'unassessed';
  if (range.estimate > (target.max ?? Infinity)) return 'possiblyHigh';
  // Bone is mostly these minerals, so calling them low would invite a harmful supplement.
  if (hasUnmeasuredBone && BONE_MINERALS.includes(target.nutrient)) return 'unassessed';
  return range.estimate < (target.min ?? 0) ? 'possiblyLow' : undefined;
}

function getFractionOfMinimum({ range, target }: NutrientResult): number {
  return range && target.min ? range.estimate / target.min : 0;
}

/** Groups the nutrients that need attention, with the largest shortfall first in each group. */
export function listGaps({
  nutrients,
  hasUnmeasuredBone,
}: Assessment): { kind: GapKind; nutrients: Nutrient[] }[] {
  const sortedResults = [...nutrients].sort(
    (left, right) => getFractionOfMinimum(left) - getFractionOfMinimum(right),
  );
  return GAP_KINDS.map((kind) => ({
    kind,
    nutrients: sortedResults
      .filter((result) => getGapKind(result, hasUnmeasuredBone) === kind)
      .map(({ target }) => target.nutrient),
  })).filter((gap) => gap.nutrients.length > 0);
}
