import type { Entity } from '../entities/entity';
import type { EntityData } from '../entities/schemas';
import { getReminderDate } from './items';
import { findNextOccurrence, type Occurrence, type VersionedSchedule } from './occurrences';
import { resolveWallTime, toZonedDate, toZonedTime } from './zonedTime';

/** Anything that comes due. An item's one occurrence is its expiry reminder. */
export type Task = Entity<'reminder' | 'medicine' | 'item'>;

export const DEFAULT_REMINDER_TIME = '09:00';

export function getTaskTitle(task: Task): string {
  return task.type === 'reminder' ? task.title : task.name;
}

export function getReminderSchedule(reminder: EntityData<'reminder'>): VersionedSchedule {
  const { wallTime, timeZone, repeat, interval, endDate, pastSchedules } = reminder;
  const fireAt = Date.parse(reminder.fireAt);
  const startDate = toZonedDate(fireAt, timeZone);
  // An API client can change `fireAt` alone, which leaves `wallTime` stale.
  const isWallTimeCurrent = wallTime !== null && resolveWallTime(startDate, wallTime, timeZone) === fireAt;
  const time = isWallTimeCurrent ? wallTime : toZonedTime(fireAt, timeZone);
  return { timeZone, startDate, times: [time], repeat, interval, endDate, pastSchedules };
}

/** Undefined for an item without a reminder. Only items follow `deviceTimeZone`. */
export function getTaskSchedule(task: Task, deviceTimeZone: string): VersionedSchedule | undefined {
  if (task.type === 'medicine') return task;
  if (task.type === 'reminder') return getReminderSchedule(task);
  const startDate = getReminderDate(task);
  if (!startDate) return undefined;
  return {
    timeZone: deviceTimeZone,
    startDate,
    times: [DEFAULT_REMINDER_TIME],
    repeat: 'none',
    interval: 1,
    endDate: null,
    pastSchedules: [],
  };
}

export interface CompletionTarget {
  task: Task;
  /** Undefined for a dose outside the schedule. */
  occurrence: Occurrence | undefined;
  /** When it was done, if the user said so. */
  at?: string;
}

/** A dose logged after the next one came due is a late entry, so it is recorded at its own due time. */
function getDefaultCompletionTime({ task, occurrence }: CompletionTarget, now: number): number {
  if (task.type !== 'medicine' || !occurrence) return now;
  const nextDose = findNextOccurrence(task, occurrence.dueAt + 1);
  return nextDose && nextDose.dueAt <= now ? occurrence.dueAt : now;
}

export function buildCompletionData(
  target: CompletionTarget,
  status: EntityData<'completion'>['status'],
  now: number,
): EntityData<'completion'> {
  const { task, occurrence, at } = target;
  return {
    taskType: task.type,
    taskId: task.id,
    dueAt: occurrence ? new Date(occurrence.dueAt).toISOString() : null,
    status,
    at: at ?? new Date(getDefaultCompletionTime(target, now)).toISOString(),
    title: getTaskTitle(task),
    dose: task.type === 'medicine' ? task.dose : '',
  };
}
