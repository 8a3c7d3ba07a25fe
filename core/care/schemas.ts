import { z } from 'zod';
import { defineInput, type RuleViolation } from '../entities/definition';
import { dateField, idField, instantField, labelField, nameField, textField } from '../entities/fields';
import { INVITE_CODE_LENGTH, normalizeInviteCode, parseInviteLink } from './inviteCode';
import { CARE_LIMITS, DEFAULT_REMIND_DAYS_BEFORE, REPEATS } from './options';
import { isTimeZone, toZonedDate } from './zonedTime';

export const wallTimeField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');
const timeZoneField = z.string().max(64).refine(isTimeZone, 'must be an IANA time zone');
const intervalField = z.int().min(1).max(CARE_LIMITS.repeatInterval).default(1);
const optionalDateField = dateField.nullable().default(null);
const optionalInstantField = instantField.nullable().default(null);
const quantityField = z.number().min(0).max(1_000_000);
const dayCountField = z.int().min(0).max(3650);

const scheduleShape = {
  timeZone: timeZoneField,
  startDate: dateField,
  /** Empty for a medicine that is given as needed. */
  times: z.array(wallTimeField).max(CARE_LIMITS.timesPerDay),
  repeat: z.enum(REPEATS).default('daily'),
  interval: intervalField,
  endDate: optionalDateField,
};

/** Earlier schedules, oldest first, each with the instant at which it was replaced. */
const pastSchedulesField = z
  .array(z.object({ ...scheduleShape, until: instantField }))
  .max(CARE_LIMITS.pastSchedules)
  .default([]);

export function checkEndDate(
  startDate: string | undefined,
  endDate: string | null | undefined,
): RuleViolation[] {
  if (!startDate || !endDate || endDate >= startDate) return [];
  return [
    { field: 'endDate', message: 'must not precede the start', translationKey: 'schedule.endBeforeStart' },
  ];
}

export const joinDefinition = defineInput({
  schema: z.object({
    code: z
      .string()
      .overwrite((text) => normalizeInviteCode(parseInviteLink(text) ?? text))
      .length(INVITE_CODE_LENGTH),
  }),
});

export const careDefinitions = {
  reminder: defineInput({
    schema: z.object({
      title: nameField,
      /** The first occurrence. */
      fireAt: instantField,
      /** The chosen time of day, which differs from that of `fireAt` if a clock change skipped it. */
      wallTime: wallTimeField.nullable().default(null),
      timeZone: timeZoneField.default('UTC'),
      repeat: z.enum(REPEATS).default('none'),
      interval: intervalField,
      endDate: optionalDateField,
      pastSchedules: pastSchedulesField,
      itemId: idField.nullable().default(null),
      /** The vaccine or deworming record that this reminder follows up. */
      recordId: idField.nullable().default(null),
    }),
    checkRules: ({ fireAt, timeZone, endDate }) =>
      checkEndDate(fireAt && timeZone && toZonedDate(Date.parse(fireAt), timeZone), endDate),
  }),
  medicine: defineInput({
    schema: z.object({
      name: nameField,
      /** The vet's dose, as free text. */
      dose: labelField.default(''),
      instructions: textField.default(''),
      ...scheduleShape,
      pastSchedules: pastSchedulesField,
      /** When the course was entered. Earlier doses could not be logged, so they are never missed. */
      trackedFrom: optionalInstantField,
      minGapHours: z.number().positive().max(10_000).nullable().default(null),
      /** The number of doses in stock at `supplyCountedAt`. */
      supply: z.int().min(0).max(100_000).nullable().default(null),
      supplyCountedAt: optionalInstantField,
    }),
    checkRules: ({ startDate, endDate }) => checkEndDate(startDate, endDate),
  }),
  completion: defineInput({
    schema: z.object({
      taskType: z.enum(['reminder', 'medicine', 'item']),
      taskId: idField,
      /** The occurrence; null for a dose outside the schedule. */
      dueAt: optionalInstantField,
      status: z.enum(['done', 'skipped']).default('done'),
      /** When it was done or skipped. */
      at: instantField,
      /** The task's name and dose at the time, so that later edits never rewrite history. */
      title: labelField.default(''),
      dose: labelField.default(''),
    }),
  }),
  feedLog: defineInput({
    schema: z.object({
      at: instantField,
      food: labelField.default(''),
      grams: z.number().min(0).max(100_000),
    }),
  }),
  item: defineInput({
    schema: z.object({
      name: nameField,
      /** A built-in category's key, or the user's own text. */
      category: labelField.default('other'),
      /** Zero means used up. */
      qty: quantityField.default(1),
      unit: labelField.default(''),
      openedAt: optionalDateField,
      expiresAt: optionalDateField,
      useWithinDays: dayCountField.nullable().default(null),
      remindDaysBefore: dayCountField.default(DEFAULT_REMIND_DAYS_BEFORE),
    }),
  }),
  /** `toUserId` is null once the offer is answered or withdrawn. */
  handover: defineInput({ schema: z.object({ toUserId: idField.nullable() }) }),
  /** `targetId` is a pet, a reminder or a medicine. */
  mute: defineInput({ schema: z.object({ targetId: idField, isMuted: z.boolean() }) }),
  snooze: defineInput({ schema: z.object({ taskId: idField, dueAt: instantField, until: instantField }) }),
};
