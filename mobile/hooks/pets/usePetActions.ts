import { canOwnAnotherPet } from '@pawmanac/core/pets/tier';
import { buildCreate } from '@pawmanac/core/sync/writes';
import { selectIsPremium, selectRole } from '@/redux/selectors/account';
import { selectPets } from '@/redux/selectors/entities';
import { selectIsOffline } from '@/redux/selectors/sync';
import { useAppNavigation } from '../useAppNavigation';
import { useOverlays } from '../useOverlays';
import { useStoreSelector } from '../useSession';
import { useWrites } from '../useWrites';

export function useCanAddPet(): boolean {
  return useStoreSelector((state) => {
    const ownedPets = selectPets(state).filter(({ id }) => selectRole(state, id) === 'owner');
    return canOwnAnotherPet({ isPremium: selectIsPremium(state) }, ownedPets.length);
  });
}

/** Opens the pet form, or the paywall at the free tier's limit. */
export function useAddPet(): () => void {
  const canAddPet = useCanAddPet();
  const navigation = useAppNavigation();
  const { openSheet } = useOverlays();
  return () => (canAddPet ? openSheet('pet', {}) : navigation.navigate('Paywall'));
}

/** Writes every index, so that of two orders made on different devices one wins whole. */
export function useSavePetOrder(): (pets: readonly { id: string }[]) => void {
  const userId = useStoreSelector((state) => state.account.user.id);
  const { trySaveWrites } = useWrites();
  return (pets) =>
    void trySaveWrites(
      pets.map(({ id }, sortIndex) => buildCreate({ type: 'petOrder', space: userId, id }, { sortIndex })),
      { isAtomic: true },
    );
}

/** True during a device's first sync, when having no pets does not yet mean that there are none. */
export function useArePetsLoading(): boolean {
  return useStoreSelector((state) => state.sync.lastSyncedAt === null && !selectIsOffline(state));
}
