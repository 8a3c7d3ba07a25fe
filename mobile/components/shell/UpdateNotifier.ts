import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/useOverlays';
import { appUpdates } from '@/services/appUpdates/appUpdates';

export function UpdateNotifier(): null {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  useEffect(
    () =>
      appUpdates.subscribeToUpdates((onPress) =>
        showToast({ message: t('update.ready'), action: { label: t('update.reload'), onPress } }),
      ),
    [showToast, t],
  );
  return null;
}
