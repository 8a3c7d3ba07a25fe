import { careDefinitions } from '@pawmanac/core/care/schemas';
import { toCalendarDate, toWallTime } from '@pawmanac/core/dates/calendarDate';
import { defineInput } from '@pawmanac/core/entities/definition';
import type { Entity } from '@pawmanac/core/entities/entity';
import { idField } from '@pawmanac/core/entities/fields';
import { z } from 'zod';
import { formatNumberField } from '../forms/numberField';
import { checkPastTime, pastTimeDefinition } from './pastTimeForm';

interface FeedLogFormValues {
  petIds: string[];
  food: string;
  grams: string;
  date: string;
  time: string;
}

export const feedLogFormDefinition = defineInput({
  schema: careDefinitions.feedLog.schema
    .omit({ at: true })
    .extend({ ...pastTimeDefinition.schema.shape, petIds: z.array(idField).min(1) }),
  checkRules: checkPastTime,
});

/** `meal` supplies the food and the amount. Without `at` the time is now. */
export function createFeedLogFormValues(
  petId: string | undefined,
  meal: Entity<'feedLog'> | undefined,
  at: string | number = Date.now(),
): FeedLogFormValues {
  return {
    petIds: petId ? [petId] : [],
    food: meal?.food ?? '',
    grams: formatNumberField(meal?.grams),
    date: toCalendarDate(at),
    time: toWallTime(at),
  };
}
