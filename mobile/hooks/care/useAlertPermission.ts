import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { rescheduleAlerts } from '@/redux/alerts/rescheduleAlerts';
import { alertService } from '@/services/alerts/alertService';
import type { AlertPermission } from '@/services/alerts/contract';
import { useOverlays } from '../useOverlays';
import { useSession } from '../useSession';

const permissionListeners = new Set<() => void>();

/** Returns a function that prompts for the permission unless the user has already decided. */
export function useRequestAlertPermission(): () => void {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useOverlays();

  async function requestPermission(): Promise<void> {
    if ((await alertService.getPermission()) !== 'undetermined') return;
    await alertService.requestPermission();
    permissionListeners.forEach((listener) => listener());
    if (session.store.getState().sync.isLeader) await rescheduleAlerts(session);
  }

  return () =>
    void requestPermission().catch(() => showToast({ message: t('alerts.failed'), isError: true }));
}

/** Undefined until it has been read. */
export function useAlertPermission(): AlertPermission | undefined {
  const [permission, setPermission] = useState<AlertPermission>();
  useEffect(() => {
    const readPermission = (): void => void alertService.getPermission().then(setPermission);
    readPermission();
    permissionListeners.add(readPermission);
    const subscription = AppState.addEventListener('change', readPermission);
    return () => {
      permissionListeners.delete(readPermission);
      subscription.remove();
    };
  }, []);
  return permission;
}
