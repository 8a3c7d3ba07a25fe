import type { Entity } from '@pawmanac/core/entities/entity';
import type { EntityType } from '@pawmanac/core/entities/registry';
import { selectEntities, selectPets } from '@/redux/selectors/entities';
import { useStoreSelector } from './useSession';

/** Live entities, newest first, of one space or of all visible spaces. */
export function useEntities<Type extends EntityType>(type: Type, spaceId?: string): readonly Entity<Type>[] {
  return useStoreSelector((state) => selectEntities(state, type, spaceId));
}

/** Pets in the user's own order. */
export function usePets(): readonly Entity<'pet'>[] {
  return useStoreSelector(selectPets);
}
