import { useCallback, type ReactNode } from 'react';
import { useTimelineItems, type TimelineView } from '@/hooks/timeline/useTimelineItems';
import { useToday } from '@/hooks/useClock';
import { useVisibleItemsFirst } from '@/hooks/useVisibleItemsFirst';
import { formatRelativeDay } from '@/lib/format';
import type { RecordTypes } from '@/lib/records/recordTypes';
import { getItemKey, type TimelineItem } from '@/lib/timeline/timelineItems';
import { PageList, type PageListProps } from '../lists/PageList';
import { EntryRow } from './EntryRow';

interface TimelineListProps extends Pick<PageListProps<TimelineItem>, 'header' | 'emptyNotice'> {
  view: TimelineView;
  types: RecordTypes;
}

export function TimelineList({ view, types, ...listProps }: TimelineListProps): ReactNode {
  const today = useToday();
  const { items, loadNextPage } = useTimelineItems(view, types);
  const contentKey = JSON.stringify([view, items[0]?.key]);
  const itemProps = useVisibleItemsFirst(items, contentKey);

  const showsPetName = view.petId === undefined;
  const renderRow = useCallback(
    ({ entry, date, isFirstOfDay }: TimelineItem) => (
      <EntryRow
        entry={entry}
        heading={isFirstOfDay ? formatRelativeDay(date, today) : undefined}
        types={types}
        showsPetName={showsPetName}
      />
    ),
    [types, showsPetName, today],
  );

  return (
    <PageList
      {...listProps}
      {...itemProps}
      onEndReached={itemProps.items === items ? loadNextPage : undefined}
      scrollResetKey={`${view.query}/${view.calendarDate === undefined}`}
      getKey={getItemKey}
      renderRow={renderRow}
      pageSize={Infinity}
      paddingTop={0}
      rowGap={0}
    />
  );
}
