import type { NutrientResult, NutrientTarget } from '@pawmanac/core/kitchen/assessment';
import { formatNumber } from '../format';
import { i18n } from '../i18n';

/** Where the minimum and the maximum sit on every bar, as fractions of its width. */
const MIN_POSITION = 0.4;
const MAX_POSITION = 0.85;
/** Without a maximum, a bar reaches `MAX_POSITION` at this multiple of the minimum. */
const OPEN_RANGE_MULTIPLE = 10;

function formatFigure(value: number): string {
  if (value >= 100) return formatNumber(value, 0);
  if (value >= 10) return formatNumber(value, 1);
  return formatNumber(value, value >= 0.1 ? 2 : 3);
}

export function formatNutrientValue({ range, target }: NutrientResult): string {
  if (!range) return i18n.t('kitchen.nutrition.noFigure');
  const unit = i18n.t(`kitchen.nutrition.units.${target.unit}`);
  const lower = formatFigure(range.lower);
  if (range.upper === Infinity) return i18n.t('kitchen.atLeast', { value: `${lower} ${unit}` });
  const upper = formatFigure(range.upper);
  if (lower === upper) return `${upper} ${unit}`;
  return range.lower === 0
    ? i18n.t('kitchen.atMost', { value: `${upper} ${unit}` })
    : `${lower}–${upper} ${unit}`;
}

export function formatTarget({ min, max }: NutrientTarget): string {
  if (max !== null)
    return i18n.t('kitchen.nutrition.bounds', { min: formatFigure(min ?? 0), max: formatFigure(max) });
  if (min !== null) return i18n.t('kitchen.nutrition.minimum', { min: formatFigure(min) });
  return i18n.t('kitchen.nutrition.noTarget');
}

export function listBarMarks({ min, max }: NutrientTarget): number[] {
  if (min === null) return [];
  return max === null ? [MIN_POSITION] : [MIN_POSITION, MAX_POSITION];
}

/** Linear up to the minimum and logarithmic above it, since a maximum can be 100 times the minimum. */
export function getBarFraction({ range, target: { min, max } }: NutrientResult): number {
  if (!range || !min) return 0;
  if (range.lower <= min) return (range.lower / min) * MIN_POSITION;
  const rangeFraction =
    Math.log(range.lower / min) / Math.log(max === null ? OPEN_RANGE_MULTIPLE : max / min);
  return Math.min(1, MIN_POSITION + rangeFraction * (MAX_POSITION - MIN_POSITION));
}
