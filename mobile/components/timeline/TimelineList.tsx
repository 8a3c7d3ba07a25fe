import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { Entity } from '@pawmanac/core/entities/entity';
import { getRowKey } from '@pawmanac/core/sync/protocol';
import { memo, type ReactNode } from 'react';
import type { RecordTypes } from '@/hooks/records/useRecordTypes';
import { getCareKind } from '@/hooks/timeline/useCareEntries';
import { useToday } from '@/hooks/useClock';
import { CARE_APPEARANCE } from '@/lib/care/display';
import { formatRelativeDay } from '@/lib/format';
import { PageList, type PageListProps } from '../lists/PageList';
import { CompletionCard, FeedLogCard } from './CareCards';
import { RecordCard } from './RecordCard';
import { TimelineRow } from './TimelineRow';

export type TimelineEntry = Entity<'record' | 'completion' | 'feedLog'>;

interface TimelineListProps extends Pick<
  PageListProps<TimelineEntry>,
  'scrollResetKey' | 'header' | 'emptyNotice'
> {
  entries: readonly TimelineEntry[];
  types: RecordTypes;
  showsPetName: boolean;
}

interface EntryRowProps extends Pick<TimelineListProps, 'types' | 'showsPetName'> {
  entry: TimelineEntry;
  isFirstOfDay: boolean;
  today: string;
}

const EntryRow = memo(function EntryRow({
  entry,
  types,
  showsPetName,
  isFirstOfDay,
  today,
}: EntryRowProps): ReactNode {
  const { icon, tone } =
    entry.type === 'record' ? types.getType(entry.typeId) : CARE_APPEARANCE[getCareKind(entry)];
  return (
    <TimelineRow
      at={entry.at}
      heading={isFirstOfDay ? formatRelativeDay(toCalendarDate(entry.at), today) : undefined}
      icon={icon}
      tone={tone}
    >
      {entry.type === 'record' && (
        <RecordCard record={entry} type={types.getType(entry.typeId)} showsPetName={showsPetName} />
      )}
      {entry.type === 'completion' && <CompletionCard completion={entry} showsPetName={showsPetName} />}
      {entry.type === 'feedLog' && <FeedLogCard feedLog={entry} showsPetName={showsPetName} />}
    </TimelineRow>
  );
});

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
      getItemType={({ type }) => type}
      renderRow={renderRow}
      paddingTop={0}
      rowGap={0}
    />
  );
}
