import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { Entity } from '@pawmanac/core/entities/entity';
import { getRowKey } from '@pawmanac/core/sync/protocol';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RecordTypes } from '@/hooks/records/useRecordTypes';
import { getCareKind } from '@/hooks/timeline/useCareEntries';
import { useToday } from '@/hooks/useClock';
import { usePagedItems } from '@/hooks/usePagedItems';
import { CARE_APPEARANCE } from '@/lib/care/display';
import { formatRelativeDay } from '@/lib/format';
import { PAGE_LIST_PADDING } from '../ui/Page';
import { CompletionCard, FeedLogCard } from './CareCards';
import { RecordCard } from './RecordCard';
import { TimelineRow } from './TimelineRow';

type TimelineEntry = Entity<'record' | 'completion' | 'feedLog'>;

interface TimelineListProps {
  entries: readonly TimelineEntry[];
  types: RecordTypes;
  showsPetName: boolean;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  header: ReactElement;
  emptyNotice: ReactElement;
}

interface TimelineItem {
  entry: TimelineEntry;
  /** Set on the first entry of each day. */
  headingDate: string | undefined;
}

function addDayHeadings(entries: readonly TimelineEntry[]): TimelineItem[] {
  const dates = entries.map(({ at }) => toCalendarDate(at));
  return entries.map((entry, index) => ({
    entry,
    headingDate: dates[index] === dates[index - 1] ? undefined : dates[index],
  }));
}

export function TimelineList({
  entries,
  types,
  showsPetName,
  scrollResetKey,
  header,
  emptyNotice,
}: TimelineListProps): ReactNode {
  const today = useToday();
  const list = useRef<FlashListRef<TimelineItem>>(null);
  const { pagedItems, loadNextPage } = usePagedItems(entries);
  const items = useMemo(() => addDayHeadings(pagedItems), [pagedItems]);

  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  function renderRow({ entry, headingDate }: TimelineItem): ReactElement {
    const { icon, tone } =
      entry.type === 'record' ? types.getType(entry.typeId) : CARE_APPEARANCE[getCareKind(entry)];
    return (
      <TimelineRow
        at={entry.at}
        heading={headingDate && formatRelativeDay(headingDate, today)}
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
  }

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ entry }) => getRowKey(entry.space, entry.id)}
      getItemType={({ entry }) => entry.type}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyNotice}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ content: { ...PAGE_LIST_PADDING, paddingTop: 0 } });
