import { groupBy } from '../collections';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../limits';
import {
  createDueEntry,
  getAlertTime,
  isMuted,
  isOpen,
  listActiveTasks,
  type CareState,
  type DueEntry,
  type ScheduledTask,
} from './careState';
import { getItemStatus, getReminderDate } from './items';
import { listOccurrences } from './occurrences';
import { isInRange, type TimeRange } from './recurrence';
import { toZonedDate } from './zonedTime';

/** iOS keeps this many pending notifications and drops the rest. */
export const MAX_PENDING_ALERTS = 64;

/** Android can deliver an inexact alarm this late. */
const DELIVERY_GRACE_MS = HOUR_MS;

/** Tried in turn until one holds more alerts than can be scheduled. */
const LOOKAHEAD_DAYS = [3, 12, 48, 192, 768, 3072];

export interface PlannedAlert {
  /** A whole minute, in epoch milliseconds. */
  fireAt: number;
  entries: DueEntry[];
  /** True if later alerts did not fit, so this one asks the user to open the app. */
  isLastScheduled: boolean;
}

/** The time of each item reminder that this device has scheduled or shown, by item and reminder date. */
export type ItemAlertLog = Record<string, number>;

interface AlertPlan {
  /** Ascending. Includes recently elapsed alerts, which must not be cancelled if they are still pending. */
  alerts: PlannedAlert[];
  /** Item reminders whose time had passed before this device knew of them. */
  immediateEntries: DueEntry[];
  itemAlertLog: ItemAlertLog;
}

/** The open entries whose alert time is in `range`. */
function listAlertEntries(state: CareState, { task, schedule }: ScheduledTask, range: TimeRange): DueEntry[] {
  const snoozedDueTimes = state.snoozes
    .filter(({ taskId, until }) => taskId === task.id && isInRange(Date.parse(until), range))
    .map(({ dueAt }) => Date.parse(dueAt));
  return listOccurrences(schedule, { start: Math.min(range.start, ...snoozedDueTimes), end: range.end })
    .map((occurrence) => createDueEntry(state, task, occurrence))
    .filter((entry) => isOpen(entry) && isInRange(getAlertTime(entry), range));
}

function joinByMinute(entries: readonly DueEntry[]): PlannedAlert[] {
  const entriesByMinute = groupBy(entries, (entry) => Math.ceil(getAlertTime(entry) / MINUTE_MS) * MINUTE_MS);
  return [...entriesByMinute]
    .map(([fireAt, joined]) => ({ fireAt, entries: joined, isLastScheduled: false }))
    .sort((left, right) => left.fireAt - right.fireAt);
}

function listSoonestAlerts(state: CareState, tasks: readonly ScheduledTask[], now: number): PlannedAlert[] {
  let alerts: PlannedAlert[] = [];
  for (const dayCount of LOOKAHEAD_DAYS) {
    const range = { start: now - DELIVERY_GRACE_MS, end: now + dayCount * DAY_MS };
    alerts = joinByMinute(tasks.flatMap((task) => listAlertEntries(state, task, range)));
    const maxCount = MAX_PENDING_ALERTS + alerts.filter(({ fireAt }) => fireAt <= now).length;
    if (alerts.length > maxCount)
      return alerts
        .slice(0, maxCount)
        .map((alert, index) => ({ ...alert, isLastScheduled: index === maxCount - 1 }));
  }
  return alerts;
}

function listDueSoonEntries(state: CareState, tasks: readonly ScheduledTask[], now: number): DueEntry[] {
  const today = toZonedDate(now, state.timeZone);
  return tasks
    .filter(({ task }) => task.type === 'item' && getItemStatus(task, today) === 'dueSoon')
    .flatMap((task) => listAlertEntries(state, task, { start: 0, end: now + 1 }));
}

/** Uses the date rather than the instant, so that a change of time zone does not repeat the alert. */
function getItemAlertKey({ task }: DueEntry): string | undefined {
  return task.type === 'item' ? `${task.id}/${getReminderDate(task)}` : undefined;
}

export function planAlerts(state: CareState, now: number, previousLog: ItemAlertLog): AlertPlan {
  const tasks = listActiveTasks(state).filter(
    ({ task }) => !isMuted(state.mutes, task.id) && !isMuted(state.mutes, task.space),
  );
  const alerts = listSoonestAlerts(state, tasks, now);
  const itemAlertLog = Object.fromEntries(Object.entries(previousLog).filter(([, fireAt]) => fireAt <= now));
  const deliveredKeys = new Set<string | undefined>(Object.keys(itemAlertLog));
  const immediateEntries = listDueSoonEntries(state, tasks, now).filter(
    (entry) => !deliveredKeys.has(getItemAlertKey(entry)),
  );
  for (const entry of [...immediateEntries, ...alerts.flatMap(({ entries }) => entries)]) {
    const key = getItemAlertKey(entry);
    if (key) itemAlertLog[key] = getAlertTime(entry);
  }
  return { alerts, immediateEntries, itemAlertLog };
}
