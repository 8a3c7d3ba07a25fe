import { useCallback, type ReactNode } from 'react';
import { useEntryContext } from '@/hooks/timeline/useEntryContext';
import { useTimelineItems, type TimelineView } from '@/hooks/timeline/useTimelineItems';
import { useToday } from '@/hooks/useClock';
import type { RecordTypes } from '@/lib/records/recordTypes';
import { getMinRowHeight } from '@/lib/timeline/rowHeight';
import { getItemKey, type TimelineItem } from '@/lib/timeline/timelineItems';
import { SplitList, type SplitListProps } from '../lists/SplitList';
import { DayHeading } from './DayHeading';
import { EntryRow } from './EntryRow';

interface TimelineListProps extends Pick<SplitListProps<TimelineItem>, 'header' | 'emptyNotice'> {
  view: TimelineView;
  types: RecordTypes;
}

export function TimelineList({ view, types, ...listProps }: TimelineListProps): ReactNode {
  const today = useToday();
  const { items, loadNextPage } = useTimelineItems(view, types);

  const showsPetName = view.petId === undefined;
  const context = useEntryContext(showsPetName);
  const renderRow = useCallback(
    ({ entry, date, isFirstOfDay }: TimelineItem) => (
      <>
        {isFirstOfDay && <DayHeading date={date} today={today} />}
        <EntryRow entry={entry} types={types} context={context} />
      </>
    ),
    [types, context, today],
  );

  return (
    <SplitList
      {...listProps}
      items={items}
      getKey={getItemKey}
      renderRow={renderRow}
      getMinRowHeight={(item) => getMinRowHeight(item, showsPetName)}
      onEndReached={loadNextPage}
      scrollResetKey={`${view.query}/${view.calendarDate === undefined}`}
    />
  );
}
