import { useState } from 'react';

const COLLAPSED_ITEM_COUNT = 3;
const MAX_UNCOLLAPSED_ITEM_COUNT = 5;

/** Reduces a long list to its first items, plus those for which `isAlwaysVisible` is true, until expanded. */
export function useCollapsedItems<Item>(
  items: readonly Item[],
  isAlwaysVisible?: (item: Item) => boolean,
): { visibleItems: readonly Item[]; hiddenCount: number; expandItems: () => void } {
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedItems = items.filter(
    (item, index) => index < COLLAPSED_ITEM_COUNT || isAlwaysVisible?.(item),
  );
  // The control that expands the list takes the space of one item.
  const savesSpace = items.length > MAX_UNCOLLAPSED_ITEM_COUNT && items.length - collapsedItems.length > 1;
  const visibleItems = savesSpace && !isExpanded ? collapsedItems : items;
  return {
    visibleItems,
    hiddenCount: items.length - visibleItems.length,
    expandItems: () => setIsExpanded(true),
  };
}
