import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { Entity } from '@pawmanac/core/entities/entity';
import { getRowKey } from '@pawmanac/core/sync/protocol';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RecordTypes } from '@/hooks/records/useRecordTypes';
import { useToday } from '@/hooks/useClock';
import { usePagedItems } from '@/hooks/usePagedItems';
import { formatRelativeDay } from '@/lib/format';
import { PAGE_LIST_PADDING } from '../ui/Page';
import { RecordCard } from './RecordCard';
import { TimelineRow } from './TimelineRow';

interface TimelineListProps {
  entries: readonly Entity<'record'>[];
  types: RecordTypes;
  showsPetName: boolean;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  header: ReactElement;
  emptyNotice: ReactElement;
}

interface TimelineItem {
  entry: Entity<'record'>;
  /** Set on the first entry of each day. */
  headingDate: string | undefined;
}

function addDayHeadings(entries: readonly Entity<'record'>[]): TimelineItem[] {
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

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ entry }) => getRowKey(entry.space, entry.id)}
      renderItem={({ item: { entry, headingDate } }) => {
        const type = types.getType(entry.typeId);
        return (
          <TimelineRow
            at={entry.at}
            heading={headingDate && formatRelativeDay(headingDate, today)}
            icon={type.icon}
            tone={type.tone}
          >
            <RecordCard record={entry} type={type} showsPetName={showsPetName} />
          </TimelineRow>
        );
      }}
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
