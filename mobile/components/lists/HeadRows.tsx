import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { assignRowIds } from '@/lib/lists/assignRowIds';
import { ListCell } from './ListCell';
import type { PageListProps } from './PageList';
import { RecycledRow } from './RecycledRow';

/** A few rows in normal layout, which are recycled when their items are replaced. */
export function HeadRows<Item>({
  items,
  getKey,
  renderRow,
}: Pick<PageListProps<Item>, 'items' | 'getKey' | 'renderRow'>): ReactNode {
  const itemKeys = items.map(getKey);
  const [rowIds, setRowIds] = useState(() => assignRowIds(new Map(), itemKeys));
  if (!shallowEqual([...rowIds.keys()], itemKeys)) {
    setRowIds(assignRowIds(rowIds, itemKeys));
    // React discards this render and repeats it with the new state.
    return null;
  }
  return (
    <ListCell index={0}>
      {items.map((item, index) => (
        <RecycledRow key={rowIds.get(getKey(item))} itemKey={getKey(item)}>
          {renderRow(item, index)}
        </RecycledRow>
      ))}
    </ListCell>
  );
}
