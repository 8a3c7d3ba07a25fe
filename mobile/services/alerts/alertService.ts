import type { OccurrenceRef } from '@pawmanac/core/care/agenda';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { AlertMessage } from '@/lib/care/alertMessage';
import { i18n } from '@/lib/i18n';
import type { AlertService } from './contract';

const CHANNEL_ID = 'reminders';
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';
const ANDROID_12_API_LEVEL = 31;
const HAS_EXACT_ALARM_SETTING = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

/**
 * The JSON of each alert that this process has scheduled. Android drops alarms on a force stop but
 * still lists them, so every process schedules each alert once.
 */
const scheduledJsonById = new Map<string, string>();

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 prompts for permission only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toContent({ title, body, occurrences }: AlertMessage): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { occurrences } };
}

/** Replaces a pending notification with the same identifier. */
async function scheduleAlert(alert: AlertMessage, isPending: boolean): Promise<void> {
  const json = JSON.stringify(alert);
  if (alert.fireAt <= Date.now() || (isPending && scheduledJsonById.get(alert.id) === json)) return;
  await Notifications.scheduleNotificationAsync({
    identifier: alert.id,
    content: toContent(alert),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: alert.fireAt,
      channelId: CHANNEL_ID,
    },
  });
  scheduledJsonById.set(alert.id, json);
}

export const alertService: AlertService = {
  canAlertWhenClosed: true,
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  openExactAlarmSettings: HAS_EXACT_ALARM_SETTING
    ? () => Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION)
    : undefined,
  canDeliver: async () => (await Notifications.getPermissionsAsync()).granted,
  async replaceAlerts(alerts) {
    const pendingIds = (await Notifications.getAllScheduledNotificationsAsync()).map(
      ({ identifier }) => identifier,
    );
    const obsoleteIds = pendingIds.filter((id) => !alerts.some((alert) => alert.id === id));
    // Cancelling first keeps the pending count within the iOS limit.
    for (const id of obsoleteIds) await Notifications.cancelScheduledNotificationAsync(id);
    if (alerts.length > 0) await createChannel();
    for (const alert of alerts) await scheduleAlert(alert, pendingIds.includes(alert.id));
  },
  async presentAlert(alert) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content: toContent(alert),
      trigger: { channelId: CHANNEL_ID },
    });
  },
  async clearAlerts() {
    scheduledJsonById.clear();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  subscribe({ onOpen }) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      onOpen((notification.request.content.data?.occurrences ?? []) as OccurrenceRef[]);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
