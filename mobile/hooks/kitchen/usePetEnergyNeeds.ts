import type { Entity } from '@pawmanac/core/entities/entity';
import { findLatestWeightKg } from '@pawmanac/core/health/measurements';
import {
  calculateEnergyNeed,
  getFeedingProfile,
  type EnergyNeedResult,
} from '@pawmanac/core/kitchen/feeding';
import { useMemo } from 'react';
import { useToday } from '../useClock';
import { useEntities, usePets } from '../useEntities';

export interface PetEnergyNeed {
  pet: Entity<'pet'>;
  result: EnergyNeedResult;
}

/** The daily energy of each living cat and dog, from its details and its latest weight. */
export function usePetEnergyNeeds(): PetEnergyNeed[] {
  const today = useToday();
  const pets = usePets();
  const measurements = useEntities('measurement');
  return useMemo(
    () =>
      pets
        .filter(({ status, species }) => status !== 'deceased' && species !== 'other')
        .map((pet) => {
          const weightKg = findLatestWeightKg(measurements.filter(({ space }) => space === pet.id));
          return { pet, result: calculateEnergyNeed(getFeedingProfile(pet, today), weightKg) };
        }),
    [pets, measurements, today],
  );
}
