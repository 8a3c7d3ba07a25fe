import type { OccurrenceRef } from '@pawmanac/core/care/agenda';
import type { AlertMessage } from '@/lib/care/alertMessage';

/** `denied` means that the system will not prompt again. */
export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface AlertListener {
  onOpen(occurrences: OccurrenceRef[]): void;
  /** Called where the app itself has to show the alert. */
  onShow(alert: AlertMessage): void;
}

export interface AlertService {
  /** False in a browser, where alerts show only while the app is open. */
  canAlertWhenClosed: boolean;
  getPermission(): Promise<AlertPermission>;
  /** Prompts if the system allows it. */
  requestPermission(): Promise<void>;
  /** Absent where the app cannot open the setting. */
  openSettings?: () => Promise<void>;
  /** Absent where alerts are always exact. */
  openExactAlarmSettings?: () => Promise<void>;
  canDeliver(): Promise<boolean>;
  /** Makes `alerts` the pending set. One whose time has passed stays if it is pending, and is never added. */
  replaceAlerts(alerts: readonly AlertMessage[]): Promise<void>;
  presentAlert(alert: AlertMessage): Promise<void>;
  /** Removes pending and displayed alerts. */
  clearAlerts(): Promise<void>;
  subscribe(listener: AlertListener): () => void;
}
