import type { Entity } from '@pawmanac/core/entities/entity';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/lib/errors';
import { discardSuspendedSpace } from '@/redux/sync/heal';
import { usePets } from '../useEntities';
import { useOverlays } from '../useOverlays';
import { useSession, useStoreSelector } from '../useSession';

interface SuspendedPet {
  id: string;
  name: string;
  remove: () => void;
}

/** The pets that the user joined after the backup from which the server was restored. */
export function useSuspendedPets(): SuspendedPet[] {
  const { t } = useTranslation();
  const session = useSession();
  const { requestConfirmation, showToast } = useOverlays();
  const suspendedPetIds = useStoreSelector((state) => state.sync.suspendedPetIds);
  const showError = (error: unknown): void => showToast({ message: describeError(error), isError: true });

  async function confirmAndRemove({ id, name }: Entity<'pet'>): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'delete',
      title: t('recovery.suspendedPet.removeTitle', { name }),
      message: t('recovery.suspendedPet.removeMessage'),
      confirmLabel: t('recovery.suspendedPet.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await discardSuspendedSpace(session, id);
  }

  return usePets()
    .filter(({ id }) => suspendedPetIds.includes(id))
    .map((pet) => ({
      id: pet.id,
      name: pet.name,
      remove: () => void confirmAndRemove(pet).catch(showError),
    }));
}
