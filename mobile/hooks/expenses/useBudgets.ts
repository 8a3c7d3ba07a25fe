import type { Entity } from '@pawmanac/core/entities/entity';
import { useEntities } from '../useEntities';

/**
 * The budget rows of one pet, or the overall ones if `petId` is undefined. Two offline devices can each
 * create one; the first row, which is the newest, applies.
 */
export function useBudgets(petId: string | undefined): Entity<'budget'>[] {
  return useEntities('budget').filter((budget) => budget.petId === (petId ?? null));
}
