import type { FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  memo,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ReactNode,
} from 'react';
import { Dimensions, View } from 'react-native';
import { LIST_DRAW_DISTANCE } from '@/constants/tokens';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsAtTop } from '@/hooks/useIsAtTop';
import { useLayoutHeight } from '@/hooks/useLayoutHeight';
import { countVisibleRows } from '@/lib/lists/countVisibleRows';
import { HeadRows } from './HeadRows';
import { PageList, type PageListProps } from './PageList';

/** Longer than the pause between keystrokes in fast typing. */
const TAIL_DELAY_MS = 150;
/** FlashList notices a change of the head's height only at the next scroll, so its buffer must cover one. */
const SCROLLED_DRAW_DISTANCE = 2 * LIST_DRAW_DISTANCE;
/** FlashList renders its pooled rows again whenever the items change. */
const MAX_POOLED_ROWS = 2;

type ForwardedPropName = 'items' | 'getKey' | 'header' | 'emptyNotice' | 'onEndReached' | 'scrollResetKey';

export interface SplitListProps<Item> extends Pick<PageListProps<Item>, ForwardedPropName> {
  renderRow: (item: Item) => ReactNode;
  /** A value above the row's real height leaves a gap at the bottom of the screen for `TAIL_DELAY_MS`. */
  getMinRowHeight: (item: Item) => number;
}

/** Carries the head into the list's header without rendering the list. */
const HeadContext = createContext<ReactNode>(null);

function HeadOutlet(): ReactNode {
  return useContext(HeadContext);
}

const HEAD_OUTLET = <HeadOutlet />;

const MemoizedPageList = memo(PageList) as typeof PageList;

/**
 * A list in two parts. The head is `header` and the rows of the first screen, and updates at once. The tail is a
 * `PageList` of the other rows, and its updates are debounced while it is below the screen.
 */
export function SplitList<Item>({
  items,
  getKey,
  renderRow,
  getMinRowHeight,
  header,
  emptyNotice,
  onEndReached,
  scrollResetKey,
}: SplitListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [listHeight, handleListLayout] = useLayoutHeight(Dimensions.get('window').height);
  const [headHeight, handleHeadLayout] = useLayoutHeight(0);
  const [headerHeight, handleHeaderLayout] = useLayoutHeight(0);
  const [isAtTop, handleScroll] = useIsAtTop();

  const headRowCount = countVisibleRows(items, listHeight - headerHeight, getMinRowHeight);
  const currentTail = useMemo(
    () => ({ items: items.slice(headRowCount), renderRow, onEndReached }),
    [items, headRowCount, renderRow, onEndReached],
  );
  const debouncedTail = useDebouncedValue(currentTail, isAtTop ? TAIL_DELAY_MS : 0);
  const tail = isAtTop ? debouncedTail : currentTail;
  const hasStaleRows = tail !== currentTail && tail.items.length > 0;

  const scrollToTop = useEffectEvent(() => {
    if (!isAtTop) listRef.current?.scrollToTop({ animated: false });
  });
  useEffect(() => scrollToTop(), [scrollResetKey]);

  // A fixed height keeps the stale rows below the screen, and spares moving them.
  const headStyle = hasStaleRows && { height: Math.max(headHeight, listHeight) };
  const head = (
    <View onLayout={handleHeadLayout} style={headStyle}>
      <View onLayout={handleHeaderLayout}>{header}</View>
      {items.length === 0 && emptyNotice}
      <HeadRows items={items.slice(0, headRowCount)} getKey={getKey} renderRow={renderRow} />
    </View>
  );
  return (
    <HeadContext value={head}>
      <MemoizedPageList
        {...tail}
        ref={listRef}
        getKey={getKey}
        header={HEAD_OUTLET}
        onLayout={handleListLayout}
        onScroll={handleScroll}
        // However tall its header, FlashList renders a screenful of rows before it adds this distance.
        drawDistance={isAtTop ? 0 : SCROLLED_DRAW_DISTANCE}
        maxItemsInRecyclePool={MAX_POOLED_ROWS}
        pageSize={Infinity}
        paddingTop={0}
        rowGap={0}
      />
    </HeadContext>
  );
}
