import { groupBy } from '@pawmanac/core/collections';
import { sliceSince, type LedgerEntry } from '@pawmanac/core/expenses/ledger';
import { getRowKey } from '@pawmanac/core/sync/protocol';
import { useMemo } from 'react';
import { usePagedItems } from '../usePagedItems';

export interface DayItem {
  key: string;
  entry: LedgerEntry;
  /** Every entry of the day, set on the day's first item. */
  dayEntries: readonly LedgerEntry[] | undefined;
}

/** Pages through `entries`, which are newest first. A day's total includes its entries on later pages. */
export function useDayItems(entries: readonly LedgerEntry[]): { items: DayItem[]; loadNextPage: () => void } {
  const { pagedItems, loadNextPage } = usePagedItems(entries);
  const items = useMemo(() => {
    const oldestDate = pagedItems.at(-1)?.date ?? '';
    const entriesByDate = groupBy(sliceSince(entries, oldestDate), ({ date }) => date);
    return pagedItems.map((entry, index) => ({
      key: getRowKey(entry.source.space, entry.source.id),
      entry,
      dayEntries: entry.date === pagedItems[index - 1]?.date ? undefined : entriesByDate.get(entry.date),
    }));
  }, [entries, pagedItems]);
  return { items, loadNextPage };
}
