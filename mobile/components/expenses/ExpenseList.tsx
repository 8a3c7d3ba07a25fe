import type { LedgerEntry } from '@pawmanac/core/expenses/ledger';
import { type ReactNode } from 'react';
import { LIST_DRAW_DISTANCE } from '@/constants/tokens';
import { useDayItems, type DayItem } from '@/hooks/expenses/useDayItems';
import { useToday } from '@/hooks/useClock';
import { useIsAtTop } from '@/hooks/useIsAtTop';
import { PageList, type PageListProps } from '../lists/PageList';
import { ExpenseListItem } from './ExpenseListItem';

interface ExpenseListProps extends Pick<PageListProps<DayItem>, 'scrollResetKey' | 'header' | 'emptyNotice'> {
  entries: readonly LedgerEntry[];
}

export function ExpenseList({ entries, ...listProps }: ExpenseListProps): ReactNode {
  const today = useToday();
  const { items, loadNextPage } = useDayItems(entries);
  const [isAtTop, handleScroll] = useIsAtTop();
  return (
    <PageList
      {...listProps}
      items={items}
      getKey={({ key }) => key}
      renderRow={(item) => <ExpenseListItem item={item} today={today} />}
      onScroll={handleScroll}
      // At the top, FlashList already renders a screenful of rows below the header.
      drawDistance={isAtTop ? 0 : LIST_DRAW_DISTANCE}
      pageSize={Infinity}
      onEndReached={loadNextPage}
      paddingTop={0}
      rowGap={0}
    />
  );
}
