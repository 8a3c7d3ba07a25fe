import type { OccurrenceRef } from '@pawmanac/core/care/agenda';
import { HOUR_MS } from '@pawmanac/core/limits';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { AlertMessage } from '@/lib/care/alertMessage';
import { setLatestSession } from '@/redux/alerts/refreshInBackground';
import { clearAlertsIfSignedOut, rescheduleAlerts } from '@/redux/alerts/rescheduleAlerts';
import { alertService } from '@/services/alerts/alertService';
import { backgroundTask } from '@/services/backgroundTask/backgroundTask';
import { useCurrentMinute } from '../useClock';
import { useOverlays } from '../useOverlays';
import { useSession, useStoreSelector } from '../useSession';
import { useCareState } from './useAgenda';

/** Opens the reminder of a tapped alert, and shows a browser's alerts in the page. */
export function useAlertListener(): void {
  const { t } = useTranslation();
  const { openSheet, closeAllSheets, showToast } = useOverlays();

  function openOccurrences(occurrences: OccurrenceRef[]): void {
    closeAllSheets();
    openSheet('occurrence', { occurrences });
  }

  const onOpen = useEffectEvent(openOccurrences);
  const onShow = useEffectEvent(({ title, body, occurrences }: AlertMessage) =>
    showToast({
      icon: 'notifications',
      message: occurrences.length === 1 ? `${title}\n${body}` : title,
      action: { label: t('alerts.open'), onPress: () => openOccurrences(occurrences) },
    }),
  );
  useEffect(() => alertService.subscribe({ onOpen, onShow }), []);
}

/** Keeps the device's alerts in step with the diary until the user signs out. */
export function useAlertScheduling(): void {
  const { t, i18n } = useTranslation();
  const session = useSession();
  const { showToast } = useOverlays();
  const careState = useCareState();
  const isLeader = useStoreSelector((state) => state.sync.isLeader);
  const members = useStoreSelector((state) => state.account.members);
  const currentHour = Math.floor(useCurrentMinute() / HOUR_MS);

  const updateAlerts = useEffectEvent(() => {
    if (isLeader)
      rescheduleAlerts(session).catch(() => showToast({ message: t('alerts.failed'), isError: true }));
  });

  useEffect(() => updateAlerts(), [careState, members, isLeader, currentHour, i18n.language]);

  useEffect(() => {
    // The permission can change in the system's settings while the app is in the background.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') updateAlerts();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    setLatestSession(session);
    // Where the phone refuses background work, the last pending alert asks the user to open the app.
    backgroundTask.register().catch(() => undefined);
    return () => void clearAlertsIfSignedOut();
  }, [session]);
}
