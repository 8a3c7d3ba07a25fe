import type { Entity } from '@pawmanac/core/entities/entity';
import { shallowEqual } from 'react-redux';
import { selectRole } from '@/redux/selectors/account';
import { selectPets } from '@/redux/selectors/entities';
import { useStoreSelector } from '../useSession';

export function useOwnedPets(): Entity<'pet'>[] {
  return useStoreSelector(
    (state) => selectPets(state).filter(({ id }) => selectRole(state, id) === 'owner'),
    shallowEqual,
  );
}
