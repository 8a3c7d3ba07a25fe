import type { Entity } from '@pawmanac/core/entities/entity';
import { usePets } from '../useEntities';

/** The pets that a new meal, reminder or medicine can be for. */
export function useLivingPets(): Entity<'pet'>[] {
  return usePets().filter(({ status }) => status !== 'deceased');
}
