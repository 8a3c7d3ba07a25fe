import type { LedgerEntry } from '@pawmanac/core/expenses/ledger';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDayItems, type DayItem } from '@/hooks/expenses/useDayItems';
import { useToday } from '@/hooks/useClock';
import { PAGE_LIST_PADDING } from '../ui/Page';
import { ExpenseListItem } from './ExpenseListItem';

interface ExpenseListProps {
  entries: readonly LedgerEntry[];
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  header: ReactElement;
  emptyNotice: ReactElement;
}

export function ExpenseList({ entries, scrollResetKey, header, emptyNotice }: ExpenseListProps): ReactNode {
  const today = useToday();
  const list = useRef<FlashListRef<DayItem>>(null);
  const { items, loadNextPage } = useDayItems(entries);

  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <ExpenseListItem item={item} today={today} />}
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
