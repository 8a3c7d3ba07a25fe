import { DEFAULT_REMINDER_TIME, getReminderSchedule } from '../../care/tasks';
import { resolveWallTime } from '../../care/zonedTime';
import type { Entity } from '../../entities/entity';
import { instantField } from '../../entities/fields';
import type { ExportContext, ImportEntry } from '../model';
import { normalizeName } from '../names';
import { readPets } from '../rows/readPets';
import type { ImportScope, RowReader } from '../rows/rowReader';
import { readRecurrence, toScheduleTime, writeRecurrence } from '../rows/schedules';
import { buildRelinkWrites } from '../taskLinker';
import type { ExportRow, ListDefinition } from './definition';

function writeRows(reminders: readonly Entity<'reminder'>[], context: ExportContext): ExportRow[] {
  return reminders.map((reminder) => {
    const schedule = getReminderSchedule(reminder);
    return {
      reminder: reminder.title,
      pet: context.getPetLabel(reminder.space),
      time: schedule.times[0],
      ...writeRecurrence(schedule, context.vocabulary),
    };
  });
}

function readWallTime(row: RowReader): string {
  const time = row.readTime('startDate', 'time');
  return time
    ? toScheduleTime(time, 'time', row.getCell('time') || row.getCell('startDate'))
    : DEFAULT_REMINDER_TIME;
}

/** One reminder for each pet that the row names, or a private one if it names none. */
function readRow(row: RowReader, scope: ImportScope): ImportEntry<'reminder'>[] {
  const petIds = readPets(row, scope).map(({ id }) => id);
  const { startDate, ...recurrence } = readRecurrence(row, scope, {
    startDate: row.readDate('startDate'),
    defaultRepeat: 'none',
  });
  const wallTime = readWallTime(row);
  const fireAt = new Date(resolveWallTime(startDate, wallTime, recurrence.timeZone)).toISOString();
  const data = {
    title: row.readName('reminder'),
    fireAt: row.validateValue('startDate', instantField, fireAt),
    wallTime,
    ...recurrence,
    itemId: null,
    recordId: null,
  };
  const spaces = petIds.length > 0 ? petIds : [scope.context.userId];
  return spaces.map((space) => ({ type: 'reminder', space, data }));
}

export const reminderList: ListDefinition<'reminder'> = {
  fields: [
    'reminder',
    'pet',
    'startDate',
    'time',
    'repeat',
    'interval',
    'endDate',
    'timeZone',
    'pastSchedules',
  ],
  requiredFields: [['reminder'], ['startDate']],
  distinctiveFields: ['reminder', 'repeat'],
  synonyms: { reminder: 'title name 标题 名称', startDate: 'date due duedate nextdue 日期' },
  petCardinality: 'zeroOrMore',
  writeRows,
  createReader: (scope) => ({
    readRow: (row) => readRow(row, scope),
    buildRelatedWrites: (newEntries) => buildRelinkWrites(newEntries, scope.context),
  }),
  listIdentifyingValues: (reminder) => [
    normalizeName(reminder.title),
    getReminderSchedule(reminder).startDate,
  ],
  listTieBreakValues: (reminder) => [getReminderSchedule(reminder).times, reminder.repeat],
};
