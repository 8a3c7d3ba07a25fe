import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { usePagedItems } from '@/hooks/usePagedItems';
import { Column } from '../ui/Layout';
import { PAGE_LIST_PADDING } from '../ui/Page';

interface RowListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header: ReactNode;
  footer?: ReactElement;
  emptyNotice: ReactElement;
}

/** A page's long list of spaced rows under a scrolling header. */
export function RowList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  emptyNotice,
}: RowListProps<Item>): ReactNode {
  const { pagedItems, loadNextPage } = usePagedItems(items);
  return (
    <FlashList
      data={pagedItems}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.spaced}>{renderRow(item)}</View>}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column gap={SPACING.sm} style={styles.spaced}>
          {header}
        </Column>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={emptyNotice}
      contentContainerStyle={PAGE_LIST_PADDING}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACING.sm } });
