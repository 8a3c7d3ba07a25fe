import { useAlertListener, useAlertScheduling } from '@/hooks/care/useAlertScheduling';

export function AlertScheduler(): null {
  useAlertListener();
  useAlertScheduling();
  return null;
}
