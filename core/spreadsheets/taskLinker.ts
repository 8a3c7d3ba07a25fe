import { findNearest, listOccurrences, type VersionedSchedule } from '../care/occurrences';
import { ZONE_MARGIN_MS } from '../care/recurrence';
import { getTaskSchedule, getTaskTitle, type Task } from '../care/tasks';
import { toZonedDate } from '../care/zonedTime';
import { groupBy } from '../collections';
import { toEntity, type Entity } from '../entities/entity';
import type { EntityData } from '../entities/schemas';
import { deriveId } from '../ids';
import { HOUR_MS } from '../limits';
import { forEachInChunks } from './chunks';
import { buildUndoableEdit } from './importWrites';
import type { NewEntry } from './lists/definition';
import type { DiarySnapshot, ImportContext, ImportWrite } from './model';
import { normalizeName } from './names';

export const TASK_TYPES = ['medicine', 'reminder', 'item'] as const;

/** Where its due time is unknown, a dose this close to an occurrence answers it. */
const OCCURRENCE_WINDOW_MS = 2 * HOUR_MS;

type Answer = Pick<EntityData<'completion'>, 'at' | 'dose'> & {
  /** Undefined if the file does not say which occurrence was answered. */
  dueAt: string | null | undefined;
};
type Link = Pick<EntityData<'completion'>, 'taskId' | 'dueAt'>;

/** Identifies the tasks of one space, type and name. */
export function createTaskKey(space: string, type: Task['type'], name: string): string {
  return `${space}/${type}/${normalizeName(name)}`;
}

/**
 * The `taskId` of a completion that is imported before its task, until the import of that task replaces it.
 * It records `isDueTimeKnown`, since a null `dueAt` otherwise means a dose outside the schedule.
 */
function derivePendingTaskId(taskKey: string, isDueTimeKnown: boolean): string {
  return deriveId('pendingTask', taskKey, Number(isDueTimeKnown));
}

export function isPendingTaskId(taskId: string, taskKey: string): boolean {
  return [true, false].some((isDueTimeKnown) => taskId === derivePendingTaskId(taskKey, isDueTimeKnown));
}

function getTaskKey(task: Task): string {
  return createTaskKey(task.space, task.type, getTaskTitle(task));
}

export function listTasks({ listEntities }: DiarySnapshot): Task[] {
  return TASK_TYPES.flatMap((type) => listEntities(type));
}

/** The due time of the occurrence of `schedule` that `answer` stands for, if any. */
function findDueTime(schedule: VersionedSchedule, { at, dueAt }: Answer): string | undefined {
  if (dueAt === null) return undefined;
  const instant = Date.parse(dueAt ?? at);
  const marginMs = dueAt ? ZONE_MARGIN_MS : OCCURRENCE_WINDOW_MS;
  const nearby = listOccurrences(schedule, { start: instant - marginMs, end: instant + marginMs });
  if (dueAt) return nearby.some(({ aliases }) => aliases.includes(instant)) ? dueAt : undefined;
  const nearest = findNearest(
    nearby.map((occurrence) => occurrence.dueAt),
    instant,
  );
  return nearest === undefined ? undefined : new Date(nearest).toISOString();
}

function isWithinCourse(schedule: VersionedSchedule, instant: number): boolean {
  return [schedule, ...schedule.pastSchedules].some(({ startDate, endDate, repeat, timeZone }) => {
    const date = toZonedDate(instant, timeZone);
    return date >= startDate && date <= (repeat === 'none' ? startDate : (endDate ?? date));
  });
}

/** Finds the task and occurrence that a completion answers. Files hold names, not ids, and tasks can share a name. */
export class TaskLinker {
  private readonly candidatesByKey: Map<string, { task: Task; schedule: VersionedSchedule | undefined }[]>;
  private readonly answeredOccurrenceKeys = new Set<string>();

  constructor(tasks: readonly Task[], deviceTimeZone: string) {
    const candidates = tasks.map((task) => ({ task, schedule: getTaskSchedule(task, deviceTimeZone) }));
    this.candidatesByKey = groupBy(candidates, ({ task }) => getTaskKey(task));
  }

  hasTask(taskKey: string): boolean {
    return this.candidatesByKey.has(taskKey);
  }

  /** Without a matching task, the link holds a pending task id. */
  linkAnswer(taskKey: string, answer: Answer): Link {
    const link = this.findBestLink(taskKey, answer) ?? {
      taskId: derivePendingTaskId(taskKey, answer.dueAt !== undefined),
      dueAt: answer.dueAt ?? null,
    };
    if (link.dueAt) this.answeredOccurrenceKeys.add(`${link.taskId}/${link.dueAt}`);
    return link;
  }

  /** A due time outside every course links to none, because its own course may be imported later. */
  private findBestLink(taskKey: string, answer: Answer): Link | undefined {
    const matches = (this.candidatesByKey.get(taskKey) ?? []).map(({ task, schedule }) => {
      const dueAt = schedule && findDueTime(schedule, answer);
      return {
        link: { taskId: task.id, dueAt: dueAt ?? answer.dueAt ?? null },
        hasOccurrence: dueAt !== undefined,
        isCurrent: !schedule || isWithinCourse(schedule, Date.parse(answer.dueAt ?? answer.at)),
        hasDose: task.type === 'medicine' && task.dose === answer.dose,
        isOpen: !this.answeredOccurrenceKeys.has(`${task.id}/${dueAt}`),
      };
    });
    const [best] = matches
      .filter(({ hasOccurrence, isCurrent }) => hasOccurrence || isCurrent || !answer.dueAt)
      .sort(
        (left, right) =>
          Number(right.hasOccurrence) - Number(left.hasOccurrence) ||
          Number(right.isCurrent) - Number(left.isCurrent) ||
          Number(right.hasDose) - Number(left.hasDose) ||
          Number(right.isOpen) - Number(left.isOpen),
      );
    return best?.link;
  }
}

/** The pending task id under which `completion` waits for a task; undefined if its task is live. */
function findPendingTaskId(completion: Entity<'completion'>, { findRow }: ImportContext): string | undefined {
  const { space, taskType, taskId, title } = completion;
  const row = findRow(space, taskId);
  if (row?.type !== taskType) return taskId;
  if (!row.data.deleted && !row.data.purged) return undefined;
  const taskName = row.data.purged ? title : getTaskTitle(toEntity<Task['type']>(row));
  return derivePendingTaskId(createTaskKey(space, taskType, taskName), true);
}

/** Attaches to new tasks the completions that were imported before them, or whose namesake was deleted. */
export async function buildRelinkWrites(
  newEntries: readonly NewEntry<Task['type']>[],
  context: ImportContext,
): Promise<ImportWrite[]> {
  const newTasks = newEntries.map(
    ({ id, entry: { type, space, data } }) => ({ ...data, type, space, id }) as Task,
  );
  const newTaskIds = new Set(newTasks.map(({ id }) => id));
  const linker = new TaskLinker(newTasks, context.timeZone);
  const targetByPendingId = new Map(
    newTasks
      .map(getTaskKey)
      .flatMap((taskKey) =>
        [true, false].map(
          (isDueTimeKnown) =>
            [derivePendingTaskId(taskKey, isDueTimeKnown), { taskKey, isDueTimeKnown }] as const,
        ),
      ),
  );
  const writes: ImportWrite[] = [];
  await forEachInChunks(context.listEntities('completion'), (completion) => {
    const target = targetByPendingId.get(findPendingTaskId(completion, context) ?? '');
    if (!target || !context.canChange(completion)) return;
    const dueAt = target.isDueTimeKnown ? completion.dueAt : undefined;
    const link = linker.linkAnswer(target.taskKey, { ...completion, dueAt });
    if (newTaskIds.has(link.taskId)) writes.push(buildUndoableEdit(completion, link));
  });
  return writes;
}
