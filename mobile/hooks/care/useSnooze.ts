import type { DueEntry } from '@pawmanac/core/care/careState';
import { MINUTE_MS } from '@pawmanac/core/limits';
import { buildCreate } from '@pawmanac/core/sync/writes';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '@/lib/care/display';
import { useCurrentMinute, useToday } from '../useClock';
import { useEntities } from '../useEntities';
import { useOverlays } from '../useOverlays';
import { useStoreSelector } from '../useSession';
import { useWrites } from '../useWrites';

/** Returns a function that postpones this user's alert for one occurrence. */
export function useSnooze(): (entry: DueEntry, minuteCount: number) => Promise<void> {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const today = useToday();
  const snoozes = useEntities('snooze');
  const userId = useStoreSelector((state) => state.account.user.id);
  const { createId, trySaveWrites } = useWrites();
  const { showToast } = useOverlays();

  return async ({ task, occurrence, snoozedUntil }, minuteCount) => {
    const taskSnoozes = snoozes.filter(({ taskId }) => taskId === task.id);
    // Reusing an elapsed row keeps a task that is snoozed daily at one row.
    const existing =
      taskSnoozes.find(({ dueAt }) => occurrence.aliases.includes(Date.parse(dueAt))) ??
      taskSnoozes.find(({ until }) => Date.parse(until) < now);
    const id = existing?.id ?? createId();

    function saveSnooze(until: number): Promise<boolean> {
      const data = {
        taskId: task.id,
        dueAt: new Date(occurrence.dueAt).toISOString(),
        until: new Date(until).toISOString(),
      };
      return trySaveWrites([buildCreate({ type: 'snooze', space: userId, id }, data)]);
    }

    const until = Math.max(now, occurrence.dueAt) + minuteCount * MINUTE_MS;
    if (!(await saveSnooze(until))) return;
    showToast({
      message: t('agenda.snoozedUntil', { time: formatDayAndTime(until, today) }),
      action: { label: t('actions.undo'), onPress: () => void saveSnooze(snoozedUntil ?? occurrence.dueAt) },
    });
  };
}
