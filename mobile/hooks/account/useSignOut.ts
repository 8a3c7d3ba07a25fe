import { useTranslation } from 'react-i18next';
import { selectSyncSummary } from '@/redux/selectors/sync';
import { useOverlays } from '../useOverlays';
import { useSession } from '../useSession';

/** Signs out, asking first if that would delete writes that only this device has. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const session = useSession();
  const { requestConfirmation } = useOverlays();
  return async () => {
    const { waitingCount, notSavedCount } = selectSyncSummary(session.store.getState());
    const count = waitingCount + notSavedCount;
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        icon: 'logout',
        title: t('profile.signOutTitle'),
        message: t('profile.signOutMessage', { count }),
        confirmLabel: t('profile.signOut'),
        isDestructive: true,
      }));
    if (isConfirmed) await session.signOut();
  };
}
