import type { Completion } from '@pawmanac/core/care/completions';
import { getReminderDate } from '@pawmanac/core/care/items';
import { DEFAULT_REMINDER_TIME } from '@pawmanac/core/care/tasks';
import { toEntity, type Entity } from '@pawmanac/core/entities/entity';
import type { EntityData } from '@pawmanac/core/entities/schemas';
import { AppError } from '@pawmanac/core/errors';
import { HOUR_MS } from '@pawmanac/core/limits';
import type { SyncRow } from '@pawmanac/core/sync/protocol';

const MIN_UTC_OFFSET_MS = -12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Each device alerts at `wallTime` in its own time zone, which the server does not know, so `fireAt` uses UTC. */
export function toItemReminder(row: SyncRow): EntityData<'reminder'> | undefined {
  const item = toEntity<'item'>(row);
  const reminderDate = getReminderDate(item);
  if (!reminderDate) return undefined;
  return {
    title: item.name,
    fireAt: `${reminderDate}T${DEFAULT_REMINDER_TIME}:00.000Z`,
    wallTime: DEFAULT_REMINDER_TIME,
    timeZone: 'UTC',
    repeat: 'none',
    interval: 1,
    endDate: null,
    pastSchedules: [],
    itemId: item.id,
    recordId: null,
  };
}

/** True if a device in any time zone completed the reminder on its current date. */
export function isItemReminderDone(
  reminder: Entity<'reminder'>,
  completions: readonly Completion[],
): boolean {
  return completions.some(({ taskId, dueAt }) => {
    if (taskId !== reminder.itemId || dueAt === null) return false;
    const utcOffsetMs = Date.parse(reminder.fireAt) - Date.parse(dueAt);
    return utcOffsetMs >= MIN_UTC_OFFSET_MS && utcOffsetMs <= MAX_UTC_OFFSET_MS;
  });
}

export function assertNotItemReminder(row: SyncRow | undefined): void {
  if (row?.type === 'item')
    throw new AppError('forbidden', `id: an item's reminder is read-only; change /items/${row.id} instead`);
}
