import { wallTimeField } from '@pawmanac/core/care/schemas';
import { toLocalDate } from '@pawmanac/core/dates/calendarDate';
import { defineInput, type RuleContext, type RuleViolation } from '@pawmanac/core/entities/definition';
import { dateField } from '@pawmanac/core/entities/fields';
import { z } from 'zod';

export function checkPastTime(
  { date, time }: { date?: string; time?: string },
  { today }: RuleContext,
): RuleViolation[] {
  if (!date || toLocalDate(date, time).getTime() <= Date.now()) return [];
  return [
    {
      field: date > today ? 'date' : 'time',
      message: 'must not be in the future',
      translationKey: 'validation.future',
    },
  ];
}

/** When something was done, on the device's clock. */
export const pastTimeDefinition = defineInput({
  schema: z.object({ date: dateField, time: wallTimeField }),
  checkRules: checkPastTime,
});
