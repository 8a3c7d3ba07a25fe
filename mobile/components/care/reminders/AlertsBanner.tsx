import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertPermission, useRequestAlertPermission } from '@/hooks/care/useAlertPermission';
import { alertService } from '@/services/alerts/alertService';
import { Banner } from '../../ui/Banner';

/** Says why alerts may not arrive, and offers the way to fix it. */
export function AlertsBanner(): ReactNode {
  const { t } = useTranslation();
  const permission = useAlertPermission();
  const requestPermission = useRequestAlertPermission();
  const { canAlertWhenClosed, openSettings } = alertService;
  if (permission === undefined) return null;

  if (permission !== 'granted') {
    const settingsAction = openSettings && {
      label: t('alerts.settings'),
      onPress: () => void openSettings(),
    };
    return (
      <Banner
        tone="warning"
        message={t(canAlertWhenClosed ? 'alerts.off' : 'alerts.offInBrowser')}
        action={
          permission === 'denied' ? settingsAction : { label: t('alerts.turnOn'), onPress: requestPermission }
        }
      />
    );
  }
  return !canAlertWhenClosed && <Banner message={t('alerts.browser')} />;
}

/** Shown wherever the setting exists, because expo-notifications cannot read its value. */
export function ExactAlarmsBanner(): ReactNode {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = alertService;
  return (
    openExactAlarmSettings && (
      <Banner
        message={t('alerts.exactAlarms')}
        action={{ label: t('alerts.settings'), onPress: () => void openExactAlarmSettings() }}
      />
    )
  );
}
