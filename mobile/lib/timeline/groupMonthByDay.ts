import { groupBy } from '@pawmanac/core/collections';
import { toCalendarDate, toLocalDate } from '@pawmanac/core/dates/calendarDate';
import { addMonths } from 'date-fns/addMonths';

/** The entries of the local month `YYYY-MM`, by local calendar date. */
export function groupMonthByDay<Entry extends { at: string }>(
  entries: readonly Entry[],
  month: string,
): Map<string, Entry[]> {
  const firstDay = toLocalDate(`${month}-01`);
  const start = firstDay.toISOString();
  const end = addMonths(firstDay, 1).toISOString();
  return groupBy(
    entries.filter(({ at }) => at >= start && at < end),
    ({ at }) => toCalendarDate(at),
  );
}
