import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { usePagedItems } from '@/hooks/usePagedItems';
import { PAGE_LIST_PADDING } from '../ui/Page';

interface HealthListProps<Item> {
  header?: ReactElement;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

/** A long list of rows that scrolls together with its header. */
export function HealthList<Item>({ header, items, getKey, renderRow }: HealthListProps<Item>): ReactNode {
  const { pagedItems, loadNextPage } = usePagedItems(items);
  return (
    <FlashList
      data={pagedItems}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={header}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...PAGE_LIST_PADDING, paddingTop: SPACING.sm },
  row: { paddingTop: SPACING.sm },
});
