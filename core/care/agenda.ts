import { compareStrings, groupBy } from '../collections';
import { normalizeText } from '../text/search';
import {
  createDueEntry,
  getAlertTime,
  isOpen,
  isPaused,
  listActiveTasks,
  type CareState,
  type DueEntry,
  type ScheduledTask,
} from './careState';
import { findNextOccurrence, findPreviousOccurrence, listOccurrences, type Occurrence } from './occurrences';
import { addRepeatUnits, listDueTimes, ZONE_MARGIN_MS, type TimeRange } from './recurrence';
import { getTaskSchedule, getTaskTitle, type Task } from './tasks';
import { resolveWallTime, toZonedDate } from './zonedTime';

export interface Agenda {
  /** Today's occurrences, after those carried over from earlier days. Answering one does not move it. */
  current: DueEntry[];
  /** Each task's first occurrence after today. */
  upcoming: DueEntry[];
  paused: Task[];
  /** Reminders with nothing current or upcoming. */
  finished: Task[];
}

export interface OccurrenceRef {
  taskId: string;
  dueAt: number;
}

function getDayRange(instant: number, timeZone: string): TimeRange {
  const date = toZonedDate(instant, timeZone);
  return {
    start: resolveWallTime(date, '00:00', timeZone),
    end: resolveWallTime(addRepeatUnits(date, 'daily', 1), '00:00', timeZone),
  };
}

/** False for a reminder since moved to another day, and for a dose due before the day its course was entered. */
function isStillExpected({ task, schedule }: ScheduledTask, { dueAt }: Occurrence): boolean {
  const day = getDayRange(dueAt, schedule.timeZone);
  if (task.type === 'medicine') return task.trackedFrom === null || Date.parse(task.trackedFrom) < day.end;
  return listDueTimes(schedule, day).length > 0;
}

/**
 * The last occurrence before today. A dose is dropped once the next one is nearer, so that the next
 * one is not logged against it and then given again by another carer.
 */
function findCarriedOverOccurrence(
  { task, schedule }: ScheduledTask,
  today: TimeRange,
  now: number,
): Occurrence | undefined {
  const previous = findPreviousOccurrence(schedule, today.start);
  if (!previous || task.type !== 'medicine') return previous;
  const next = findNextOccurrence(schedule, today.start);
  return next && next.dueAt - now < now - previous.dueAt ? undefined : previous;
}

function listCurrentOccurrences(scheduled: ScheduledTask, today: TimeRange, now: number): Occurrence[] {
  const { task, schedule } = scheduled;
  const occurrences = listOccurrences(schedule, today);
  const elapsed = occurrences.filter(({ dueAt }) => dueAt <= now);
  const remaining = occurrences.slice(elapsed.length);
  // An earlier day's occurrence is carried over only until the next one comes due.
  const carriedOver = elapsed.length === 0 ? findCarriedOverOccurrence(scheduled, today, now) : undefined;
  if (carriedOver) elapsed.push(carriedOver);
  const isHourlyReminder = task.type === 'reminder' && task.repeat === 'hourly';
  return isHourlyReminder ? [...elapsed.slice(-1), ...remaining.slice(0, 1)] : [...elapsed, ...remaining];
}

function listCurrentEntries(
  state: CareState,
  scheduled: ScheduledTask,
  today: TimeRange,
  now: number,
): DueEntry[] {
  const { task, schedule } = scheduled;
  const yesterday = toZonedDate(today.start - 1, schedule.timeZone);
  if (task.type === 'medicine' && task.endDate !== null && task.endDate < yesterday) return [];
  return listCurrentOccurrences(scheduled, today, now)
    .map((occurrence) => createDueEntry(state, task, occurrence))
    .filter((entry) => {
      if (isOpen(entry)) return isStillExpected(scheduled, entry.occurrence);
      const isAnsweredToday = entry.completions.some(({ at }) => Date.parse(at) >= today.start);
      return isAnsweredToday || entry.occurrence.dueAt >= today.start;
    });
}

/** By time, then title, so that the same task of several pets is adjacent, then the user's pet order. */
function sortEntries(entries: DueEntry[], { pets }: CareState): DueEntry[] {
  const getPetIndex = ({ pet }: DueEntry): number => (pet ? pets.indexOf(pet) : pets.length);
  return entries.sort(
    (left, right) =>
      left.occurrence.dueAt - right.occurrence.dueAt ||
      compareStrings(normalizeText(getTaskTitle(left.task)), normalizeText(getTaskTitle(right.task))) ||
      getPetIndex(left) - getPetIndex(right),
  );
}

export function buildAgenda(state: CareState, now: number): Agenda {
  const today = getDayRange(now, state.timeZone);
  const activeTasks = listActiveTasks(state);
  const current = activeTasks.flatMap((scheduled) => listCurrentEntries(state, scheduled, today, now));
  const upcoming = activeTasks.flatMap(({ task, schedule }) => {
    const occurrence = findNextOccurrence(schedule, today.end);
    return occurrence ? [createDueEntry(state, task, occurrence)] : [];
  });
  const listedTasks = new Set([...current, ...upcoming].map(({ task }) => task));
  return {
    current: sortEntries(current, state),
    upcoming: sortEntries(upcoming, state),
    paused: state.tasks.filter((task) => isPaused(state, task)),
    finished: activeTasks
      .map(({ task }) => task)
      .filter((task) => task.type === 'reminder' && !listedTasks.has(task)),
  };
}

/** Open, past its time and not snoozed. */
export function isDue(entry: DueEntry, now: number): boolean {
  return isOpen(entry) && getAlertTime(entry) <= now;
}

/** Sets of open entries with the same title and time, for two or more pets. */
export function listMultiPetGroups(entries: readonly DueEntry[]): DueEntry[][] {
  const groups = groupBy(
    entries.filter((entry) => entry.pet && isOpen(entry)),
    ({ task, occurrence }) => `${task.type}/${occurrence.dueAt}/${normalizeText(getTaskTitle(task))}`,
  );
  return [...groups.values()].filter((group) => new Set(group.map(({ pet }) => pet)).size > 1);
}

/** The entry that `ref` names. If an edit has removed that occurrence, the next one, else the last. */
export function findEntry(state: CareState, { taskId, dueAt }: OccurrenceRef): DueEntry | undefined {
  const task = state.tasks.find(({ id }) => id === taskId);
  const schedule = task && getTaskSchedule(task, state.timeZone);
  if (!task || !schedule) return undefined;
  const nearby = listOccurrences(schedule, { start: dueAt - ZONE_MARGIN_MS, end: dueAt + ZONE_MARGIN_MS });
  const occurrence =
    nearby.find(({ aliases }) => aliases.includes(dueAt)) ??
    findNextOccurrence(schedule, dueAt) ??
    findPreviousOccurrence(schedule, dueAt);
  return occurrence && createDueEntry(state, task, occurrence);
}
