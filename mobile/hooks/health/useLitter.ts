import { groupBy } from '@pawmanac/core/collections';
import type { Entity } from '@pawmanac/core/entities/entity';
import { calculateDailyGainKg } from '@pawmanac/core/health/dailyGain';
import { findLatestWeighing, type Weighing } from '@pawmanac/core/health/measurements';
import { useMemo } from 'react';
import { useEntities, usePets } from '../useEntities';

export interface LitterMember {
  pet: Entity<'pet'>;
  measurements: readonly Entity<'measurement'>[];
  latestWeighing: Weighing | undefined;
  dailyGainKg: number | undefined;
}

/** The living pets, in the user's order, with their weights. */
export function useLitter(): LitterMember[] {
  const pets = usePets();
  const allMeasurements = useEntities('measurement');
  return useMemo(() => {
    const measurementsByPetId = groupBy(allMeasurements, ({ space }) => space);
    return pets
      .filter(({ status }) => status !== 'deceased')
      .map((pet) => {
        const measurements = measurementsByPetId.get(pet.id) ?? [];
        const latestWeighing = findLatestWeighing(measurements);
        const dailyGainKg = latestWeighing && calculateDailyGainKg(latestWeighing, measurements);
        return { pet, measurements, latestWeighing, dailyGainKg };
      });
  }, [pets, allMeasurements]);
}
