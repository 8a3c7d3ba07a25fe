import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { compareNewestFirst } from '@pawmanac/core/entities/history';
import { useMemo, useState } from 'react';
import type { RecordTypes } from '@/lib/records/recordTypes';
import { getEntryKey, type TimelineEntry } from '@/lib/timeline/entries';
import type { TimelineFilter } from '@/lib/timeline/filterTimeline';
import { useDebouncedValue } from '../useDebouncedValue';
import { useTimelineEntries } from './useTimelineEntries';

const PAGE_SIZE = 50;
/** About as many as fit on a phone. After a change of filter or month, the other rows follow after the delay. */
const FIRST_ROW_COUNTS = { timeline: 6, calendar: 2 };
const OTHER_ROWS_DELAY_MS = 60;

export interface TimelineView extends Pick<TimelineFilter, 'petId' | 'typeId' | 'query'> {
  /** Undefined while the timeline shows instead of the calendar. */
  calendarDate: string | undefined;
}

type Rows = readonly TimelineEntry[];

function replaceFirstRows(oldRows: Rows, newRows: Rows, rowCount: number): Rows {
  if (newRows.length <= rowCount) return newRows;
  const firstRows = newRows.slice(0, rowCount);
  const firstKeys = new Set(firstRows.map(getEntryKey));
  return [...firstRows, ...oldRows.slice(rowCount).filter((row) => !firstKeys.has(getEntryKey(row)))];
}

export function useTimelineRows(
  { calendarDate, ...filter }: TimelineView,
  types: RecordTypes,
): { rows: Rows; loadNextPage: () => void } {
  const [pageCount, setPageCount] = useState(1);
  const month = calendarDate?.slice(0, 7);
  const limit = month ? Infinity : pageCount * PAGE_SIZE;
  const entries = useTimelineEntries({ ...filter, month, limit }, types);
  const viewKey = JSON.stringify([filter, month]);
  const current = useMemo(() => {
    const isOnDate = ({ at }: TimelineEntry): boolean => toCalendarDate(at) === calendarDate;
    return { viewKey, rows: calendarDate ? entries.filter(isOnDate).sort(compareNewestFirst) : entries };
  }, [viewKey, entries, calendarDate]);
  const delayed = useDebouncedValue(current, OTHER_ROWS_DELAY_MS);

  const firstRowCount = FIRST_ROW_COUNTS[month ? 'calendar' : 'timeline'];
  return {
    rows:
      delayed.viewKey === viewKey
        ? current.rows
        : replaceFirstRows(delayed.rows, current.rows, firstRowCount),
    loadNextPage() {
      if (delayed.viewKey === viewKey && entries.length === limit) setPageCount(pageCount + 1);
    },
  };
}
