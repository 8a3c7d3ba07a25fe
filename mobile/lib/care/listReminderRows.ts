import { isDue, type Agenda } from '@pawmanac/core/care/agenda';
import type { DueEntry } from '@pawmanac/core/care/careState';
import type { Task } from '@pawmanac/core/care/tasks';

type SectionName = 'overdue' | 'today' | 'upcoming' | 'paused' | 'finished';

export interface ReminderRow {
  key: string;
  section: SectionName;
  isFirstInSection: boolean;
  task: Task;
  /** Absent for a paused or finished task. */
  entry?: DueEntry;
}

/** The rows of the Reminders screen, for one pet or for all. */
export function listReminderRows(agenda: Agenda, petId: string | undefined, now: number): ReminderRow[] {
  const isOverdue = (entry: DueEntry): boolean => entry.task.type !== 'item' && isDue(entry, now);
  const toEntryRow = (entry: DueEntry) => ({ key: entry.key, task: entry.task, entry });
  const toTaskRow = (task: Task) => ({ key: task.id, task });

  function buildSection(
    section: SectionName,
    rows: Pick<ReminderRow, 'key' | 'task' | 'entry'>[],
  ): ReminderRow[] {
    return rows
      .filter(({ task }) => petId === undefined || task.space === petId)
      .map((row, index) => ({ ...row, section, isFirstInSection: index === 0 }));
  }

  return [
    ...buildSection('overdue', agenda.current.filter(isOverdue).map(toEntryRow)),
    ...buildSection('today', agenda.current.filter((entry) => !isOverdue(entry)).map(toEntryRow)),
    ...buildSection('upcoming', agenda.upcoming.map(toEntryRow)),
    ...buildSection('paused', agenda.paused.map(toTaskRow)),
    ...buildSection('finished', agenda.finished.map(toTaskRow)),
  ];
}
