import { buildPastSchedules } from '@pawmanac/core/care/occurrences';
import type { Schedule } from '@pawmanac/core/care/recurrence';
import { careDefinitions, checkEndDate, wallTimeField } from '@pawmanac/core/care/schemas';
import { getReminderSchedule } from '@pawmanac/core/care/tasks';
import { resolveWallTime } from '@pawmanac/core/care/zonedTime';
import { toCalendarDate, toWallTime } from '@pawmanac/core/dates/calendarDate';
import { defineInput } from '@pawmanac/core/entities/definition';
import { dateField } from '@pawmanac/core/entities/fields';
import type { EntityData } from '@pawmanac/core/entities/schemas';
import { HOUR_MS } from '@pawmanac/core/limits';
import { startOfHour } from 'date-fns/startOfHour';
import type { z } from 'zod';
import { getDeviceTimeZone } from './deviceTimeZone';
import { createScheduleFormValues, toRepeatInput, type ScheduleFormValues } from './scheduleForm';

type Reminder = EntityData<'reminder'>;

interface ReminderFormValues extends ScheduleFormValues {
  title: string;
  petIds: string[];
  wallTime: string;
  recordId: string | null;
}

export const reminderFormDefinition = defineInput({
  schema: careDefinitions.reminder.schema
    .pick({ title: true, timeZone: true, repeat: true, interval: true, endDate: true, recordId: true })
    .extend({ startDate: dateField, wallTime: wallTimeField }),
  checkRules: ({ startDate, endDate }) => checkEndDate(startDate, endDate),
});

function createNextHourSchedule(): Schedule {
  const nextHour = startOfHour(Date.now() + HOUR_MS);
  return {
    timeZone: getDeviceTimeZone(),
    startDate: toCalendarDate(nextHour),
    times: [toWallTime(nextHour)],
    repeat: 'none',
    interval: 1,
    endDate: null,
  };
}

export function createReminderFormValues(
  reminder: Reminder | undefined,
  petId: string | undefined,
): ReminderFormValues {
  const schedule = reminder ? getReminderSchedule(reminder) : createNextHourSchedule();
  return {
    ...createScheduleFormValues(schedule),
    title: reminder?.title ?? '',
    petIds: petId ? [petId] : [],
    wallTime: schedule.times[0] ?? '',
    recordId: reminder?.recordId ?? null,
  };
}

export function toReminderInput(values: ReminderFormValues): object {
  return {
    ...values,
    ...(values.repeat === 'none' ? { interval: 1, endDate: null } : toRepeatInput(values)),
  };
}

export function toReminderData(
  { startDate, ...fields }: z.output<typeof reminderFormDefinition.schema>,
  existing: Reminder | undefined,
): Reminder {
  const schedule = { ...fields, startDate, times: [fields.wallTime] };
  return {
    ...fields,
    fireAt: new Date(resolveWallTime(startDate, fields.wallTime, fields.timeZone)).toISOString(),
    itemId: existing?.itemId ?? null,
    pastSchedules: existing ? buildPastSchedules(getReminderSchedule(existing), schedule, Date.now()) : [],
  };
}
