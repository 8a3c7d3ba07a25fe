import type { Completion } from '../../care/completions';
import { getTaskTitle } from '../../care/tasks';
import { toCalendarDate } from '../../dates/calendarDate';
import type { EntityData } from '../../entities/schemas';
import { HOUR_MS } from '../../limits';
import type { ColumnField } from '../fields';
import type { ExportContext, ImportContext, ImportEntry } from '../model';
import { normalizeName } from '../names';
import { chooseExportZone, readInstant, toEpochMinute, writeInstant } from '../rows/instants';
import { readDose } from '../rows/readDose';
import { readPets } from '../rows/readPets';
import { RowError } from '../rows/rowError';
import type { ImportScope, RowReader } from '../rows/rowReader';
import { createTaskKey, isPendingTaskId, listTasks, TASK_TYPES, TaskLinker } from '../taskLinker';
import type { Choices } from '../vocabulary';
import type { ExportRow, ListDefinition, ListReader } from './definition';

type Answer = Omit<EntityData<'completion'>, 'taskType' | 'taskId'>;

const FIELDS: readonly ColumnField[] = [
  'date',
  'time',
  'pet',
  'title',
  'dose',
  'outcome',
  'dueAt',
  'taskType',
  'taskName',
  'timeZone',
];

/** How far ahead the clock of the device that logged a dose may have been. */
const MAX_CLOCK_SKEW_MS = HOUR_MS;

function getOutcome({ status, taskType }: Completion): Choices['outcome'] {
  return status === 'done' && taskType === 'medicine' ? 'given' : status;
}

function writeRows(completions: readonly Completion[], context: ExportContext): ExportRow[] {
  const { choiceNames } = context.vocabulary;
  const taskById = new Map(listTasks(context).map((task) => [task.id, task]));

  /** The task's present name. A deleted task gets none, so that its doses never join a namesake's. */
  function getTaskName({ space, taskType, taskId, title }: Completion): string {
    const task = taskById.get(taskId);
    if (task) return getTaskTitle(task);
    return isPendingTaskId(taskId, createTaskKey(space, taskType, title))
      ? title
      : choiceNames.taskName.deleted;
  }

  return completions.map((completion) => {
    const { at, dueAt, space, title, dose, taskType, authorId } = completion;
    const timeZone = chooseExportZone([at, dueAt ?? at], context.timeZone);
    const due = dueAt && writeInstant(dueAt, timeZone);
    return {
      ...writeInstant(at, timeZone),
      pet: context.getPetLabel(space),
      title,
      dose,
      outcome: choiceNames.outcome[getOutcome(completion)],
      dueAt: due && `${due.date} ${due.time}`,
      taskType: choiceNames.taskType[taskType],
      taskName: getTaskName(completion),
      author: context.getAuthorName(authorId),
    };
  });
}

function isTimed(row: RowReader): boolean {
  return row.readTime('date', 'time') !== undefined;
}

/** Refuses a planned or unticked dose, which would otherwise count as given. */
function readAnswer(row: RowReader, { now, timeZone }: ImportContext): Answer {
  const at = readInstant(row, 'date', timeZone);
  const isFuture = isTimed(row)
    ? Date.parse(at) > now + MAX_CLOCK_SKEW_MS
    : toCalendarDate(at) > toCalendarDate(now);
  if (isFuture)
    throw new RowError('futureDate', 'date', `${row.getCell('date')} ${row.getCell('time')}`.trim());
  const outcome = row.readChoice('outcome');
  if (!outcome && row.hasColumn('outcome')) throw new RowError('emptyCell', 'outcome', '');
  if (row.hasValue('dueAt') && !row.readTime('dueAt'))
    throw new RowError('invalidValue', 'dueAt', row.getCell('dueAt'));
  return {
    at,
    dueAt: row.hasValue('dueAt') ? readInstant(row, 'dueAt', timeZone) : null,
    status: outcome === 'skipped' ? 'skipped' : 'done',
    title: row.getCell('taskName') ? row.readText('title') : row.readName('title'),
    dose: readDose(row),
  };
}

function createReader(scope: ImportScope): ListReader<'completion'> {
  const { context } = scope;
  const linker = new TaskLinker(listTasks(context), context.timeZone);
  const untimedDoseKeys = new Set<string>();

  function readSpaces(row: RowReader): string[] {
    const taskType = row.readChoice('taskType');
    const isPrivate = taskType === 'item' || (taskType === 'reminder' && !row.getCell('pet'));
    return isPrivate ? [context.userId] : readPets(row, scope).map(({ id }) => id);
  }

  /** Two doses of one day without times would both be logged at noon, and flagged as a double dose. */
  function assertOneUntimedDosePerDay(taskKey: string, { at, title }: Answer): void {
    if (untimedDoseKeys.has(`${taskKey}/${at}`)) throw new RowError('untimedDose', 'time', title);
    untimedDoseKeys.add(`${taskKey}/${at}`);
  }

  function readEntry(row: RowReader, space: string): ImportEntry<'completion'> {
    const answer = readAnswer(row, context);
    const taskName = row.readText('taskName') || answer.title;
    const taskType =
      row.readChoice('taskType') ??
      TASK_TYPES.find((type) => linker.hasTask(createTaskKey(space, type, taskName))) ??
      'medicine';
    const taskKey = createTaskKey(space, taskType, taskName);
    if (!isTimed(row)) assertOneUntimedDosePerDay(taskKey, answer);
    const dueAt = isTimed(row) && !row.hasColumn('dueAt') ? undefined : answer.dueAt;
    const link = linker.linkAnswer(taskKey, { ...answer, dueAt });
    return { type: 'completion', space, data: { ...answer, taskType, ...link } };
  }

  return { readRow: (row) => readSpaces(row).map((space) => readEntry(row, space)) };
}

export const completionList: ListDefinition<'completion'> = {
  fields: FIELDS,
  exportFields: [...FIELDS, 'author'],
  requiredFields: [['date'], ['title']],
  distinctiveFields: ['title', 'dose', 'dueAt'],
  synonyms: { title: 'title name 名称 标题', dose: 'amount units' },
  petCardinality: 'oneOrMore',
  writeRows,
  createReader,
  listIdentifyingValues: ({ at, dueAt, title, status }, { columns }) => [
    toEpochMinute(at),
    columns.dueAt === undefined ? null : dueAt && toEpochMinute(dueAt),
    normalizeName(title),
    status,
  ],
  listTieBreakValues: ({ dose }) => [dose],
};
