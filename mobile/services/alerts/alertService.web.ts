import { SECOND_MS } from '@pawmanac/core/limits';
import type { AlertMessage } from '@/lib/care/alertMessage';
import type { AlertListener, AlertPermission, AlertService } from './contract';

/** Polling follows the wall clock, whereas a long timeout stops while the computer sleeps. */
const POLL_INTERVAL_MS = SECOND_MS;

let pendingAlerts: readonly AlertMessage[] = [];
let activeListener: AlertListener | undefined;

function readPermission(): AlertPermission {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function showAlert(alert: AlertMessage): void {
  activeListener?.onShow(alert);
  if (readPermission() !== 'granted') return;
  try {
    new Notification(alert.title, { body: alert.body, tag: alert.id }).addEventListener('click', () => {
      window.focus();
      activeListener?.onOpen(alert.occurrences);
    });
  } catch {
    // Chrome on Android forbids the constructor; the listener has already shown the alert in the page.
  }
}

function showDueAlerts(): void {
  const dueAlerts = pendingAlerts.filter(({ fireAt }) => fireAt <= Date.now());
  pendingAlerts = pendingAlerts.filter((alert) => !dueAlerts.includes(alert));
  dueAlerts.forEach(showAlert);
}

export const alertService: AlertService = {
  canAlertWhenClosed: false,
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() === 'undetermined') await Notification.requestPermission();
  },
  canDeliver: async () => true,
  async replaceAlerts(alerts) {
    const pendingIds = new Set(pendingAlerts.map(({ id }) => id));
    pendingAlerts = alerts.filter(({ id, fireAt }) => fireAt > Date.now() || pendingIds.has(id));
  },
  presentAlert: async (alert) => showAlert(alert),
  async clearAlerts() {
    pendingAlerts = [];
  },
  subscribe(listener) {
    activeListener = listener;
    const timer = setInterval(showDueAlerts, POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      activeListener = undefined;
    };
  },
};
