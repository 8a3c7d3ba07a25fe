import { randomUUID } from 'node:crypto';
import { findCompletions, type Completion } from '@pawmanac/core/care/completions';
import { inferTimeZone } from '@pawmanac/core/care/inferTimeZone';
import {
  buildPastSchedules,
  findNextOccurrence,
  findPreviousOccurrence,
  type Occurrence,
} from '@pawmanac/core/care/occurrences';
import { careDefinitions } from '@pawmanac/core/care/schemas';
import { getReminderSchedule } from '@pawmanac/core/care/tasks';
import { listUnique } from '@pawmanac/core/collections';
import { toEntity } from '@pawmanac/core/entities/entity';
import type { EntityData } from '@pawmanac/core/entities/schemas';
import { parseInput } from '@pawmanac/core/entities/validate';
import type { Write } from '@pawmanac/core/sync/protocol';
import { buildCreate, buildDelete, type EntityRef } from '@pawmanac/core/sync/writes';
import { z } from 'zod';
import type { RestMappings, RestScope } from '../mapping';
import { assertNotItemReminder, isItemReminderDone, toItemReminder } from './itemReminders';

type Reminder = EntityData<'reminder'>;

/** The occurrence that `done` refers to: the latest that has come due, else the first. */
function findCurrentOccurrence(reminder: Reminder, now: number): Occurrence | undefined {
  const schedule = getReminderSchedule(reminder);
  return findPreviousOccurrence(schedule, now) ?? findNextOccurrence(schedule, now);
}

async function listCompletions({ stores }: RestScope, spaceIds: readonly string[]): Promise<Completion[]> {
  return (await stores.rows.listLiveRows({ spaceIds, type: 'completion' })).map(toEntity<'completion'>);
}

async function buildDoneWrites(
  scope: RestScope,
  { space, id }: EntityRef,
  reminder: Reminder,
  isDone: boolean,
): Promise<Write[]> {
  const occurrence = findCurrentOccurrence(reminder, scope.now);
  if (!occurrence) return [];
  const completions = findCompletions([await listCompletions(scope, [space])], id, occurrence);
  if (!isDone) return completions.map(buildDelete);
  if (completions.length > 0) return [];
  const completion: EntityData<'completion'> = {
    taskType: 'reminder',
    taskId: id,
    dueAt: new Date(occurrence.dueAt).toISOString(),
    status: 'done',
    at: new Date(scope.now).toISOString(),
    title: reminder.title,
    dose: '',
  };
  return [buildCreate({ type: 'completion', space, id: randomUUID() }, completion)];
}

/** The zones of the schedules that the user can see: their own first, and the latest first. */
async function listKnownZones({ stores, spaceIds, user }: RestScope): Promise<string[]> {
  const rowsByType = await Promise.all(
    ['reminder', 'medicine'].map((type) => stores.rows.listLiveRows({ spaceIds, type })),
  );
  const tasks = rowsByType
    .flat()
    .map(toEntity<'reminder' | 'medicine'>)
    .sort((left, right) => right.createdAt - left.createdAt);
  const ownTasks = tasks.filter(({ authorId }) => authorId === user.id);
  return listUnique([...ownTasks, ...tasks].map(({ timeZone }) => timeZone));
}

export const careMappings: RestMappings = {
  reminder: {
    projectedType: 'item',
    convertProjectedRow: toItemReminder,
    async readFields(rows, scope) {
      const completions = await listCompletions(scope, listUnique(rows.map(({ space }) => space)));
      return rows.map((row) => {
        const reminder = toEntity<'reminder'>(row);
        if (row.type === 'item') return { done: isItemReminderDone(reminder, completions) };
        const occurrence = findCurrentOccurrence(reminder, scope.now);
        return {
          done:
            occurrence !== undefined && findCompletions([completions], reminder.id, occurrence).length > 0,
        };
      });
    },
    async splitBody({ done, ...fields }, target, scope) {
      assertNotItemReminder(target.current);
      const reminder = parseInput(careDefinitions.reminder.schema, { ...target.current?.data, ...fields });
      if (target.current) {
        const currentSchedule = getReminderSchedule(toEntity<'reminder'>(target.current));
        reminder.pastSchedules = buildPastSchedules(
          currentSchedule,
          getReminderSchedule(reminder),
          scope.now,
        );
      } else if (fields.timeZone === undefined) {
        reminder.timeZone = inferTimeZone(String(fields.fireAt), await listKnownZones(scope));
      }
      const isDone = parseInput(z.boolean().optional(), done, 'done');
      return {
        fields: { ...fields, timeZone: reminder.timeZone, pastSchedules: reminder.pastSchedules },
        writes: isDone === undefined ? [] : await buildDoneWrites(scope, target, reminder, isDone),
      };
    },
    buildDeleteWrite(row) {
      assertNotItemReminder(row);
      return buildDelete(toEntity<'reminder'>(row));
    },
  },
};
