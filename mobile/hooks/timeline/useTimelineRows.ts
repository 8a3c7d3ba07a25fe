import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { compareNewestFirst } from '@pawmanac/core/entities/history';
import { useDeferredValue, useState } from 'react';
import type { RecordTypes } from '@/lib/records/recordTypes';
import type { TimelineEntry } from '@/lib/timeline/entries';
import type { TimelineFilter } from '@/lib/timeline/filterTimeline';
import { useTimelineEntries } from './useTimelineEntries';

const PAGE_SIZE = 50;
/** About as many as fit on a phone. After a change of filter or month, the others follow in a deferred render. */
const FIRST_ROW_COUNTS = { timeline: 6, calendar: 2 };

export interface TimelineView extends Pick<TimelineFilter, 'petId' | 'typeId' | 'query'> {
  /** Undefined while the timeline shows instead of the calendar. */
  calendarDate: string | undefined;
}

interface TimelineRows {
  rows: readonly TimelineEntry[];
  loadNextPage: () => void;
}

export function useTimelineRows({ calendarDate, ...filter }: TimelineView, types: RecordTypes): TimelineRows {
  const [pageCount, setPageCount] = useState(1);
  const month = calendarDate?.slice(0, 7);
  const limit = month ? Infinity : pageCount * PAGE_SIZE;
  const entries = useTimelineEntries({ ...filter, month, limit }, types);
  const allRows = calendarDate
    ? entries.filter(({ at }) => toCalendarDate(at) === calendarDate).sort(compareNewestFirst)
    : entries;

  const viewKey = JSON.stringify([filter, month]);
  const isViewSettled = useDeferredValue(viewKey) === viewKey;
  const rows = isViewSettled ? allRows : allRows.slice(0, FIRST_ROW_COUNTS[month ? 'calendar' : 'timeline']);
  return {
    rows,
    loadNextPage() {
      if (rows.length === limit) setPageCount(pageCount + 1);
    },
  };
}
