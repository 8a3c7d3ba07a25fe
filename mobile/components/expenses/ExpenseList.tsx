import type { LedgerEntry } from '@pawmanac/core/expenses/ledger';
import { type ReactNode } from 'react';
import { useDayItems, type DayItem } from '@/hooks/expenses/useDayItems';
import { useToday } from '@/hooks/useClock';
import { PageList, type PageListProps } from '../lists/PageList';
import { ExpenseListItem } from './ExpenseListItem';

interface ExpenseListProps extends Pick<PageListProps<DayItem>, 'scrollResetKey' | 'header' | 'emptyNotice'> {
  entries: readonly LedgerEntry[];
}

export function ExpenseList({ entries, ...listProps }: ExpenseListProps): ReactNode {
  const today = useToday();
  const { items, loadNextPage } = useDayItems(entries);
  return (
    <PageList
      {...listProps}
      items={items}
      getKey={({ key }) => key}
      renderRow={(item) => <ExpenseListItem item={item} today={today} />}
      pageSize={Infinity}
      onEndReached={loadNextPage}
      paddingTop={0}
      rowGap={0}
    />
  );
}
