import { createSerialExecutor } from '@pawmanac/core/async';
import { planAlerts, type ItemAlertLog } from '@pawmanac/core/care/alerts';
import { isJsonEqual } from '@pawmanac/core/collections';
import { composeAlertMessage } from '@/lib/care/alertMessage';
import { getDeviceTimeZone } from '@/lib/care/deviceTimeZone';
import { alertService } from '@/services/alerts/alertService';
import { loadCredentials } from '@/services/credentials';
import { selectCareState, selectIsCareLoaded } from '../selectors/care';
import { selectIsShared } from '../selectors/sharing';
import type { SyncParts } from '../sync/parts';

const ITEM_ALERT_LOG_KEY = 'itemAlertLog';

const runSerially = createSerialExecutor();

/** Makes the device's pending alerts match the diary. */
export function rescheduleAlerts({ store, storage, getTime }: SyncParts): Promise<void> {
  return runSerially(async () => {
    if (!selectIsCareLoaded(store.getState())) return;
    if (!(await alertService.canDeliver())) return alertService.replaceAlerts([]);

    const previousLog = (await storage.readValue<ItemAlertLog>(ITEM_ALERT_LOG_KEY)) ?? {};
    const state = store.getState();
    const now = getTime();
    const isSharedPet = (petId: string): boolean => selectIsShared(state, petId);
    const { alerts, immediateEntries, itemAlertLog } = planAlerts(
      selectCareState(state, getDeviceTimeZone()),
      now,
      previousLog,
    );

    await alertService.replaceAlerts(alerts.map((alert) => composeAlertMessage(alert, isSharedPet)));
    if (!isJsonEqual(itemAlertLog, previousLog)) await storage.writeValue(ITEM_ALERT_LOG_KEY, itemAlertLog);
    if (immediateEntries.length === 0) return;
    const immediateAlert = { fireAt: now, entries: immediateEntries, isLastScheduled: false };
    await alertService.presentAlert(composeAlertMessage(immediateAlert, isSharedPet));
  });
}

/** The app's views also unmount when Android destroys the activity, which must keep the alerts. */
export function clearAlertsIfSignedOut(): Promise<void> {
  return runSerially(async () => {
    if (!(await loadCredentials())) await alertService.clearAlerts();
  });
}
