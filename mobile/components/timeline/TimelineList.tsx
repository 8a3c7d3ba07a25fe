import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { getRowKey } from '@pawmanac/core/sync/protocol';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks/useClock';
import type { RecordTypes } from '@/lib/records/recordTypes';
import type { TimelineEntry } from '@/lib/timeline/entries';
import { PageList, type PageListProps } from '../lists/PageList';
import { EntryRow } from './EntryRow';

interface TimelineListProps extends Pick<
  PageListProps<TimelineEntry>,
  'scrollResetKey' | 'header' | 'emptyNotice' | 'onEndReached'
> {
  entries: readonly TimelineEntry[];
  types: RecordTypes;
  showsPetName: boolean;
}

export function TimelineList({ entries, types, showsPetName, ...listProps }: TimelineListProps): ReactNode {
  const today = useToday();

  function renderRow(entry: TimelineEntry, index: number): ReactNode {
    const date = toCalendarDate(entry.at);
    const previousEntry = entries[index - 1];
    const isFirstOfDay = !previousEntry || toCalendarDate(previousEntry.at) !== date;
    return (
      <EntryRow
        entry={entry}
        types={types}
        showsPetName={showsPetName}
        isFirstOfDay={isFirstOfDay}
        today={today}
      />
    );
  }

  return (
    <PageList
      {...listProps}
      items={entries}
      getKey={({ space, id }) => getRowKey(space, id)}
      renderRow={renderRow}
      pageSize={Infinity}
      paddingTop={0}
      rowGap={0}
    />
  );
}
