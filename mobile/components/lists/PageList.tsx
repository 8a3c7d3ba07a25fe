import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { LIST_DRAW_DISTANCE, SPACING } from '@/constants/tokens';
import { usePagedItems } from '@/hooks/usePagedItems';
import { Column } from '../ui/Layout';
import { PAGE_LIST_PADDING } from '../ui/Page';
import { ListCell } from './ListCell';
import { RecycledRow } from './RecycledRow';

type ForwardedPropName =
  | 'drawDistance'
  | 'keyboardDismissMode'
  | 'maxItemsInRecyclePool'
  | 'onEndReached'
  | 'onLayout'
  | 'onScroll'
  | 'refreshControl';

export interface PageListProps<Item> extends Pick<FlashListProps<Item>, ForwardedPropName> {
  /** Must not change in a transition: FlashList updates its layout while rendering, which React could interrupt. */
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  emptyNotice?: ReactElement;
  /** A caller that loads its own pages passes `Infinity` and `onEndReached`. */
  pageSize?: number;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
  paddingTop?: number;
  rowGap?: number;
  /** The space below `header`; defaults to `rowGap`. */
  headerGap?: number;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** A page's long list: recycled rows that scroll together with `header` and `footer`. */
export function PageList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  emptyNotice,
  pageSize,
  scrollResetKey,
  paddingTop = PAGE_LIST_PADDING.paddingTop,
  rowGap = SPACING.sm,
  headerGap,
  ref,
  ...listProps
}: PageListProps<Item>): ReactNode {
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  const { pagedItems, loadNextPage } = usePagedItems(items, pageSize);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [listRef, scrollResetKey]);

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => {
      const row = renderRow(item, index);
      return (
        <RecycledRow itemKey={getKey(item)}>
          {rowGap > 0 ? <View style={{ paddingBottom: rowGap }}>{row}</View> : row}
        </RecycledRow>
      );
    },
    [getKey, renderRow, rowGap],
  );

  return (
    <FlashList
      ref={listRef}
      data={pagedItems}
      keyExtractor={getKey}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        header ? (
          <Column gap={SPACING.sm} style={{ paddingBottom: headerGap ?? rowGap }}>
            {header}
          </Column>
        ) : undefined
      }
      ListFooterComponent={footer ? <View>{footer}</View> : undefined}
      ListEmptyComponent={emptyNotice}
      onEndReached={loadNextPage}
      drawDistance={LIST_DRAW_DISTANCE}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...PAGE_LIST_PADDING, paddingTop }}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      tabIndex={0}
      {...listProps}
    />
  );
}
