import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { LIST_DRAW_DISTANCE } from '@/constants/tokens';
import { estimateRowCount } from '@/lib/estimateRowCount';

/** Longer than the pause between keystrokes in fast typing. */
const OTHER_ITEMS_DELAY_MS = 150;
/** The next rows may be shorter than the current ones, and rendering too few costs a second pass. */
const HEIGHT_MARGIN_FACTOR = 1.15;

interface ListProps<Item> extends Pick<
  FlashListProps<Item>,
  'drawDistance' | 'onScroll' | 'onCommitLayoutEffect'
> {
  ref: RefObject<FlashListRef<Item> | null>;
  items: readonly Item[];
}

function estimateVisibleCount<Item>(list: FlashListRef<Item> | null, heightFactor = 1): number | undefined {
  if (!list?.getLayout(0)) return undefined;
  const height = list.getWindowSize().height - list.getFirstItemOffset();
  return estimateRowCount(height * heightFactor, (index) => list.getLayout(index)?.height);
}

/**
 * Props for a list of `items`. When `contentKey` changes while the list is at its top, the list gets
 * the items that fill the screen at once, and the others after a delay.
 */
export function useVisibleItemsFirst<Item>(items: readonly Item[], contentKey: string): ListProps<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const [completedKey, setCompletedKey] = useState(contentKey);
  const [visibleCount, setVisibleCount] = useState(Infinity);

  useEffect(() => {
    const timer = setTimeout(() => {
      setCompletedKey(contentKey);
      const nextCount = estimateVisibleCount(listRef.current, HEIGHT_MARGIN_FACTOR);
      if (nextCount) setVisibleCount(nextCount);
    }, OTHER_ITEMS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  const isTruncated = isAtTop && contentKey !== completedKey && items.length > visibleCount;
  return {
    ref: listRef,
    items: useMemo(
      () => (isTruncated ? items.slice(0, visibleCount) : items),
      [isTruncated, items, visibleCount],
    ),
    // At the top, FlashList adds the unused distance above the screen to that below it.
    drawDistance: isAtTop ? LIST_DRAW_DISTANCE / 2 : LIST_DRAW_DISTANCE,
    onScroll: ({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0),
    onCommitLayoutEffect() {
      const requiredCount = isTruncated ? estimateVisibleCount(listRef.current) : undefined;
      if (requiredCount && requiredCount > visibleCount) setVisibleCount(requiredCount);
    },
  };
}
