import type { Entity } from '@pawmanac/core/entities/entity';
import { findBreedReference, type WeightReference } from '@pawmanac/core/health/breedWeights';
import { createRange, type ValueRange } from '@pawmanac/core/health/trend';
import { useMemo } from 'react';
import { useCatalog } from '../useCatalog';

export interface BreedRange {
  reference: WeightReference | undefined;
  /** Undefined also for a breed that has only a typical weight. */
  adultRangeKg: ValueRange | undefined;
}

export function useBreedRange(pet: Entity<'pet'>): BreedRange {
  const references = useCatalog('weight-refs');
  return useMemo(() => {
    const reference = findBreedReference(references ?? [], pet);
    return { reference, adultRangeKg: reference && createRange(reference.minKg, reference.maxKg) };
  }, [references, pet]);
}
