import { findLatestWeightKg } from '@pawmanac/core/health/measurements';
import { useMemo } from 'react';
import { useEntities } from '../useEntities';

/** Undefined without `petId` or without any weight. */
export function useLatestWeightKg(petId: string | undefined): number | undefined {
  const measurements = useEntities('measurement', petId);
  return useMemo(() => (petId ? findLatestWeightKg(measurements) : undefined), [petId, measurements]);
}
