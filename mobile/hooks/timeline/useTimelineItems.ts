import { useCallback, useMemo, useState } from 'react';
import type { RecordTypes } from '@/lib/records/recordTypes';
import { listDayEntries, type TimelineFilter } from '@/lib/timeline/filterTimeline';
import { toTimelineItems, type TimelineItem } from '@/lib/timeline/timelineItems';
import { useTimelineEntries } from './useTimelineEntries';

const PAGE_SIZE = 30;

export interface TimelineView extends Pick<TimelineFilter, 'petId' | 'typeId' | 'query'> {
  /** Undefined while the timeline shows instead of the calendar. */
  calendarDate: string | undefined;
}

export function useTimelineItems(
  { calendarDate, ...filter }: TimelineView,
  types: RecordTypes,
): { items: readonly TimelineItem[]; loadNextPage: () => void } {
  const [pageCount, setPageCount] = useState(1);
  const month = calendarDate?.slice(0, 7);
  const limit = month ? Infinity : pageCount * PAGE_SIZE;
  const entries = useTimelineEntries({ ...filter, month, limit }, types);
  const items = useMemo(
    () => toTimelineItems(calendarDate ? listDayEntries(entries, calendarDate) : entries),
    [entries, calendarDate],
  );
  const isPageFull = entries.length === limit;
  const loadNextPage = useCallback(() => {
    if (isPageFull) setPageCount(pageCount + 1);
  }, [isPageFull, pageCount]);
  return { items, loadNextPage };
}
