import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { ReactNode } from 'react';
import { useTimelineRows, type TimelineView } from '@/hooks/timeline/useTimelineRows';
import { useToday } from '@/hooks/useClock';
import type { RecordTypes } from '@/lib/records/recordTypes';
import { getEntryKey, type TimelineEntry } from '@/lib/timeline/entries';
import { PageList, type PageListProps } from '../lists/PageList';
import { EntryRow } from './EntryRow';

interface TimelineListProps extends Pick<PageListProps<TimelineEntry>, 'header' | 'emptyNotice'> {
  view: TimelineView;
  types: RecordTypes;
}

export function TimelineList({ view, types, ...listProps }: TimelineListProps): ReactNode {
  const today = useToday();
  const { rows, loadNextPage } = useTimelineRows(view, types);

  function renderRow(entry: TimelineEntry, index: number): ReactNode {
    const date = toCalendarDate(entry.at);
    const previousEntry = rows[index - 1];
    const isFirstOfDay = !previousEntry || toCalendarDate(previousEntry.at) !== date;
    return (
      <EntryRow
        entry={entry}
        types={types}
        showsPetName={view.petId === undefined}
        isFirstOfDay={isFirstOfDay}
        today={today}
      />
    );
  }

  return (
    <PageList
      {...listProps}
      items={rows}
      onEndReached={loadNextPage}
      scrollResetKey={`${view.query}/${view.calendarDate === undefined}`}
      getKey={getEntryKey}
      renderRow={renderRow}
      pageSize={Infinity}
      paddingTop={0}
      rowGap={0}
    />
  );
}
