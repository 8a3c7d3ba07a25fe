import { buildRestoreWrites } from '@pawmanac/core/deletion/restore';
import { compareDeletions, type Deletion } from '@pawmanac/core/deletion/retention';
import { canChangeRow } from '@pawmanac/core/sync/permissions';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { RESTORABLE_TYPES, type RestorableEntity } from '@/lib/ownership/describeDeleted';
import { selectRole } from '@/redux/selectors/account';
import { selectDeletedEntities, selectPets } from '@/redux/selectors/entities';
import type { RootState } from '@/redux/store';
import { useCanAddPet } from '../pets/usePetActions';
import { useAppNavigation } from '../useAppNavigation';
import { useOverlays } from '../useOverlays';
import { useSession, useStoreSelector } from '../useSession';
import { useWrites } from '../useWrites';

function selectRestorablePets(state: RootState): RestorableEntity[] {
  return Object.keys(state.diary.buckets.pet ?? {})
    .filter((petId) => selectRole(state, petId) === 'owner')
    .flatMap((petId) => selectDeletedEntities(state, 'pet', petId));
}

/** A deleted pet's entries are not listed; they return with the pet. */
function selectRestorableEntities(state: RootState): RestorableEntity[] {
  const userId = state.account.user.id;
  const entries = [userId, ...selectPets(state).map(({ id }) => id)].flatMap((spaceId) => {
    const role = selectRole(state, spaceId);
    return RESTORABLE_TYPES.flatMap((type) => selectDeletedEntities(state, type, spaceId)).filter((entity) =>
      canChangeRow(entity, userId, role),
    );
  });
  return [...selectRestorablePets(state), ...entries];
}

export function useRecentlyDeleted(): Deletion<RestorableEntity>[] {
  const { replica } = useSession().diary;
  const entities = useStoreSelector(selectRestorableEntities, shallowEqual);
  return useMemo(
    () =>
      entities
        .map((entity) => ({
          entity,
          deletedAt: replica.findRow(entity.space, entity.id)?.stamps.deleted ?? entity.updatedAt,
        }))
        .sort(compareDeletions),
    [entities, replica],
  );
}

/** Restores the entity, or opens the paywall for a pet past the free tier's limit. */
export function useRestoreEntity(): (entity: RestorableEntity, name: string) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAddPet = useCanAddPet();
  const { showToast } = useOverlays();
  const { trySaveWrites } = useWrites();
  const deletedIngredients = useStoreSelector((state) =>
    selectDeletedEntities(state, 'ingredient', state.account.user.id),
  );
  return async (entity, name) => {
    if (entity.type === 'pet' && !canAddPet) navigation.navigate('Paywall');
    else if (await trySaveWrites(buildRestoreWrites(entity, deletedIngredients)))
      showToast({ message: t('recentlyDeleted.restored', { name }) });
  };
}
