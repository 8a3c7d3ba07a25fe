import type { Completion } from '@pawmanac/core/care/completions';
import { findPossibleDoubleIds } from '@pawmanac/core/care/doses';
import { calculateSupply, type Supply } from '@pawmanac/core/care/supply';
import type { Entity } from '@pawmanac/core/entities/entity';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { selectEntities } from '@/redux/selectors/entities';
import { useCurrentMinute } from '../useClock';
import { useEntities } from '../useEntities';
import { useStoreSelector } from '../useSession';

/** Shared by every row that shows a dose of the same medicine. */
const findCachedDoubleIds = weakMapMemoize(findPossibleDoubleIds);

export function useIsPossibleDouble(completion: Completion | undefined): boolean {
  return useStoreSelector((state) => {
    if (!completion) return false;
    const { id, space, taskId } = completion;
    const medicine = selectEntities(state, 'medicine', space).find((candidate) => candidate.id === taskId);
    return (
      medicine !== undefined &&
      findCachedDoubleIds(medicine, selectEntities(state, 'completion', space)).has(id)
    );
  });
}

/** Undefined if the supply is not tracked. */
export function useSupply(medicine: Entity<'medicine'> | undefined): Supply | undefined {
  const now = useCurrentMinute();
  const completions = useEntities('completion', medicine?.space);
  return useMemo(() => medicine && calculateSupply(medicine, completions, now), [medicine, completions, now]);
}
