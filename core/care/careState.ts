import type { Entity } from '../entities/entity';
import { findCompletions, type Completion, type CompletionBatches } from './completions';
import type { Occurrence, VersionedSchedule } from './occurrences';
import { getTaskSchedule, type Task } from './tasks';

/** Everything that decides what is due for one user. */
export interface CareState {
  tasks: readonly Task[];
  pets: readonly Entity<'pet'>[];
  /** By space id. Batches, and the completions in them, are newest first. */
  completions: Readonly<Record<string, CompletionBatches>>;
  snoozes: readonly Entity<'snooze'>[];
  mutes: readonly Entity<'mute'>[];
  /** The device's. */
  timeZone: string;
}

/** One occurrence of one task, with its answers. */
export interface DueEntry {
  key: string;
  task: Task;
  pet: Entity<'pet'> | undefined;
  occurrence: Occurrence;
  completions: Completion[];
  /** Epoch milliseconds; it can be in the past. */
  snoozedUntil: number | undefined;
}

export interface ScheduledTask {
  task: Task;
  schedule: VersionedSchedule;
}

export function isPaused({ pets }: Pick<CareState, 'pets'>, task: Task): boolean {
  return pets.some(({ id, status }) => id === task.space && status === 'deceased');
}

export function isMuted(mutes: CareState['mutes'], targetId: string): boolean {
  return mutes.some((mute) => mute.targetId === targetId && mute.isMuted);
}

export function isOpen({ completions }: DueEntry): boolean {
  return completions.length === 0;
}

/** The due time, or the end of the snooze if that is later. */
export function getAlertTime({ occurrence, snoozedUntil }: DueEntry): number {
  return Math.max(occurrence.dueAt, snoozedUntil ?? occurrence.dueAt);
}

export function listActiveTasks(state: CareState): ScheduledTask[] {
  return state.tasks.flatMap((task) => {
    const schedule = getTaskSchedule(task, state.timeZone);
    return schedule && !isPaused(state, task) ? [{ task, schedule }] : [];
  });
}

export function createDueEntry(state: CareState, task: Task, occurrence: Occurrence): DueEntry {
  const snooze = state.snoozes.find(
    ({ taskId, dueAt }) => taskId === task.id && occurrence.aliases.includes(Date.parse(dueAt)),
  );
  return {
    key: `${task.id}/${occurrence.dueAt}`,
    task,
    pet: state.pets.find(({ id }) => id === task.space),
    occurrence,
    completions: findCompletions(state.completions[task.space] ?? [], task.id, occurrence),
    snoozedUntil: snooze && Date.parse(snooze.until),
  };
}
