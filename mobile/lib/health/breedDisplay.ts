import { groupBy } from '@pawmanac/core/collections';
import type { WeightReference } from '@pawmanac/core/health/breedWeights';
import { createRange, mapRange } from '@pawmanac/core/health/trend';
import type { Species } from '@pawmanac/core/pets/options';
import { convertWeight, type WeightUnit } from '@pawmanac/core/units/convert';
import { formatQuantity } from '../format';
import { i18n } from '../i18n';
import { formatBreed } from '../pets/breeds';
import { formatRange } from './display';

export interface BreedSummary {
  species: Species;
  breed: string;
  weight: string;
  /** The weights by sex and variety, one per line. */
  details: string;
}

export function formatReferenceWeight(
  { minKg, maxKg, typicalKg }: WeightReference,
  unit: WeightUnit,
): string {
  const convertValue = (weightKg: number): number => convertWeight(weightKg, 'kg', unit);
  // The tables hold one decimal of a kilogram, so fractions of a pound would be false precision.
  const fractionDigits = unit === 'kg' ? 1 : 0;
  const range = mapRange(createRange(minKg, maxKg), convertValue);
  if (range) return formatRange(range, unit, fractionDigits);
  if (typicalKg === null) return '';
  return i18n.t('breedWeights.typical', {
    value: formatQuantity({ value: convertValue(typicalKg), unit }, fractionDigits),
  });
}

function describeSubgroup(reference: WeightReference, unit: WeightUnit): string {
  const sex = reference.sex === 'any' ? '' : i18n.t(`pets.sexes.${reference.sex}`);
  return [formatBreed(reference.variety), sex, formatReferenceWeight(reference, unit)]
    .filter(Boolean)
    .join(' ');
}

export function listBreedSummaries(references: readonly WeightReference[], unit: WeightUnit): BreedSummary[] {
  const rowsByBreed = groupBy(references, ({ species, breed }) => `${species}/${breed}`);
  return [...rowsByBreed.values()].flatMap((rows) => {
    const [firstRow] = rows;
    if (!firstRow) return [];
    const overallRow = rows.find(({ sex, variety }) => sex === 'any' && !variety);
    return {
      species: firstRow.species,
      breed: firstRow.breed,
      weight: overallRow ? formatReferenceWeight(overallRow, unit) : '',
      details: rows
        .filter((row) => row !== overallRow)
        .map((row) => describeSubgroup(row, unit))
        .join('\n'),
    };
  });
}
