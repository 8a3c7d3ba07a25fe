import type { Entity } from '@pawmanac/core/entities/entity';
import { assessWeight } from '@pawmanac/core/health/breedWeights';
import { findLatestWeighing } from '@pawmanac/core/health/measurements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBreedRange } from '@/hooks/health/useBreedRange';
import { useEntities } from '@/hooks/useEntities';
import { useUnits } from '@/hooks/useUnits';
import { joinDetails } from '@/lib/format';
import { formatReferenceWeight } from '@/lib/health/breedDisplay';
import { formatBreed } from '@/lib/pets/breeds';
import { SPECIES_ICONS } from '@/lib/pets/display';
import { RangeCard } from '../RangeCard';

export function BreedRangeCard({ pet }: { pet: Entity<'pet'> }): ReactNode {
  const { t } = useTranslation();
  const { weightUnit } = useUnits();
  const { reference, adultRangeKg } = useBreedRange(pet);
  const weighing = findLatestWeighing(useEntities('measurement', pet.id));
  if (!reference) return null;
  const assessment = weighing && adultRangeKg && assessWeight(weighing, pet.birthDate, adultRangeKg);
  return (
    <RangeCard
      icon={SPECIES_ICONS[pet.species]}
      label={joinDetails([
        formatBreed(reference.breed),
        reference.sex !== 'any' && t(`pets.sexes.${reference.sex}`),
      ])}
      range={t('breedWeights.adultRangeValue', { range: formatReferenceWeight(reference, weightUnit) })}
      notes={[assessment && t(`breedWeights.assessments.${assessment}`), reference.note]}
    />
  );
}
