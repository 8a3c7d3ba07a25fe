import { addCalendarDays, toInstant } from '../dates/calendarDate';
import type { Entity } from '../entities/entity';
import { sliceByTime } from '../entities/history';
import { sumValues } from '../numbers/arithmetic';

/** The grams fed on a local calendar date. `feedLogs` is newest first. */
export function sumGramsOnDate(feedLogs: readonly Entity<'feedLog'>[], date: string): number {
  const meals = sliceByTime(feedLogs, toInstant(date, '00:00'), toInstant(addCalendarDays(date, 1), '00:00'));
  return sumValues(meals.map(({ grams }) => grams));
}
