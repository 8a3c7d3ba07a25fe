import { toLocalDate } from '@pawmanac/core/dates/calendarDate';
import type { Entity } from '@pawmanac/core/entities/entity';
import { sliceByTime } from '@pawmanac/core/entities/history';
import { addMonths } from 'date-fns/addMonths';

/** The entries of the local month `YYYY-MM`, or all of them if `month` is undefined. */
export function sliceByMonth<Entry extends Entity & { at: string }>(
  newestFirst: readonly Entry[],
  month: string | undefined,
): readonly Entry[] {
  if (month === undefined) return newestFirst;
  const firstDay = toLocalDate(`${month}-01`);
  return sliceByTime(newestFirst, firstDay.toISOString(), addMonths(firstDay, 1).toISOString());
}
