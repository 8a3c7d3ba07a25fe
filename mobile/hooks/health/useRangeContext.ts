import type { Entity } from '@pawmanac/core/entities/entity';
import { getLifeStage } from '@pawmanac/core/health/lifeStage';
import type { RangeContext } from '@pawmanac/core/health/vitals';
import { useMemo } from 'react';
import { useCatalog } from '../useCatalog';
import { useToday } from '../useClock';
import { useEntities } from '../useEntities';
import { useLatestWeightKg } from './useLatestWeightKg';

/** Everything that decides which range applies to the pet's vitals. */
export function useRangeContext({ id, species, birthDate, deathDate }: Entity<'pet'>): RangeContext {
  const today = useToday();
  const references = useCatalog('vital-refs');
  const vetRanges = useEntities('vitalRange', id);
  const weightKg = useLatestWeightKg(id);
  const lifeStage = getLifeStage(birthDate, deathDate ?? today);
  return useMemo(
    () => ({ species, lifeStage, weightKg, references: references ?? [], vetRanges }),
    [species, lifeStage, weightKg, references, vetRanges],
  );
}
