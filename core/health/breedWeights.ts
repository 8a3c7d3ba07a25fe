import type { CatalogData } from '../catalogs/schemas';
import type { Entity } from '../entities/entity';
import { normalizeText } from '../text/search';
import { calculateAgeYears } from './lifeStage';
import type { Weighing } from './measurements';
import { classifyValue, type RangePosition, type ValueRange } from './trend';

export type WeightReference = CatalogData<'weight-refs'>;

/** The breed's row for the pet's sex, else its row for both sexes. */
export function findBreedReference(
  references: readonly WeightReference[],
  pet: Pick<Entity<'pet'>, 'species' | 'breed' | 'sex'>,
): WeightReference | undefined {
  const petBreed = normalizeText(pet.breed);
  const breedRows = references.filter(
    ({ species, breed, variety }) => species === pet.species && !variety && normalizeText(breed) === petBreed,
  );
  return breedRows.find(({ sex }) => sex === pet.sex) ?? breedRows.find(({ sex }) => sex === 'any');
}

export type WeightAssessment = RangePosition | 'growing' | 'ageUnknown';

/** Uses the age at the weighing. Large breeds still grow in their second year, so it is never `below` then. */
export function assessWeight(
  { date, weightKg }: Pick<Weighing, 'date' | 'weightKg'>,
  birthDate: string | null,
  adultRangeKg: ValueRange,
): WeightAssessment {
  const ageYears = calculateAgeYears(birthDate, date);
  if (ageYears === undefined) return 'ageUnknown';
  const position = classifyValue(weightKg, adultRangeKg);
  const isGrowing = ageYears < 1 || (ageYears < 2 && position === 'below');
  return isGrowing ? 'growing' : position;
}
