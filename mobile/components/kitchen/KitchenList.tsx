import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { usePagedItems } from '@/hooks/usePagedItems';
import { ListCell } from '../lists/ListCell';
import { Column } from '../ui/Layout';
import { PAGE_LIST_PADDING } from '../ui/Page';

interface KitchenListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  /** Search and filters, which stay above the list. */
  controls?: ReactNode;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
  header?: ReactNode;
  footer?: ReactNode;
  emptyNotice?: ReactElement;
}

export function KitchenList<Item extends { id: string }>({
  items,
  renderRow,
  controls,
  scrollResetKey,
  header,
  footer,
  emptyNotice,
}: KitchenListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  const { pagedItems, loadNextPage } = usePagedItems(items);

  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <>
      <Column gap={SPACING.xs} style={styles.controls}>
        {controls}
      </Column>
      <FlashList
        ref={list}
        tabIndex={0}
        data={pagedItems}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        CellRendererComponent={ListCell}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : undefined}
        ListFooterComponent={footer ? <View>{footer}</View> : undefined}
        ListEmptyComponent={emptyNotice}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: ROW_GAP, paddingHorizontal: SPACING.md },
  content: { ...PAGE_LIST_PADDING, paddingTop: SPACING.xs },
  row: { paddingBottom: SPACING.sm },
});
