import type { OccurrenceRef } from '@pawmanac/core/care/agenda';
import type { PlannedAlert } from '@pawmanac/core/care/alerts';
import type { DueEntry } from '@pawmanac/core/care/careState';
import { getTaskTitle } from '@pawmanac/core/care/tasks';
import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { formatInstant, joinDetails } from '../format';
import { i18n } from '../i18n';
import { describeExpiry } from './itemDisplay';

export interface AlertMessage {
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
  /** What a tap on the alert opens. */
  occurrences: OccurrenceRef[];
}

export function toOccurrenceRef({ task, occurrence }: DueEntry): OccurrenceRef {
  return { taskId: task.id, dueAt: occurrence.dueAt };
}

export function describeEntry({ task, pet }: DueEntry): string {
  return joinDetails([getTaskTitle(task), pet?.name]);
}

function describeDetail({ task }: DueEntry, fireAt: number): string | undefined {
  if (task.type === 'item') return describeExpiry(task, toCalendarDate(fireAt));
  return task.type === 'medicine' ? task.dose : undefined;
}

export function composeAlertMessage(
  { fireAt, entries, isLastScheduled }: PlannedAlert,
  isSharedPet: (petId: string) => boolean,
): AlertMessage {
  const onlyEntry = entries.length === 1 ? entries[0] : undefined;
  const hasSharedMedicine = entries.some(({ task }) => task.type === 'medicine' && isSharedPet(task.space));
  const details = onlyEntry
    ? [describeDetail(onlyEntry, fireAt) || formatInstant(onlyEntry.occurrence.dueAt, 'time')]
    : entries.map((entry) => joinDetails([describeEntry(entry), describeDetail(entry, fireAt)]));
  // The instructions come first, because a collapsed notification shows only its first lines.
  const instructions = [
    hasSharedMedicine && i18n.t('alerts.checkFirst'),
    isLastScheduled && i18n.t('alerts.openToContinue'),
  ].filter(Boolean);
  return {
    id: String(fireAt),
    fireAt,
    title: onlyEntry ? describeEntry(onlyEntry) : i18n.t('alerts.joinedTitle', { count: entries.length }),
    body: [...instructions, ...details].join('\n'),
    occurrences: entries.map(toOccurrenceRef),
  };
}
