import { useMemo, useState } from 'react';

const DEFAULT_PAGE_SIZE = 100;

/** FlashList lays out every item it is given, so a long list is handed over a page at a time. */
export function usePagedItems<Item>(
  items: readonly Item[],
  pageSize = DEFAULT_PAGE_SIZE,
): {
  pagedItems: Item[];
  loadNextPage: () => void;
} {
  const [itemCount, setItemCount] = useState(pageSize);
  const pagedItems = useMemo(() => items.slice(0, itemCount), [items, itemCount]);
  return {
    pagedItems,
    loadNextPage: () => setItemCount((count) => (count < items.length ? count + pageSize : count)),
  };
}
