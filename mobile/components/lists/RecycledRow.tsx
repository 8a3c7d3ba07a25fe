import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface RecycledRowProps extends Pick<ViewProps, 'style' | 'children'> {
  itemKey: string;
}

/**
 * A row that has held the focus is remounted, not reused, when `itemKey` changes. A closing sheet
 * refocuses the button that opened it, and a reused button would scroll the list to another item.
 */
export function RecycledRow({ itemKey, ...viewProps }: RecycledRowProps): ReactNode {
  const [focusedItemKey, setFocusedItemKey] = useState<string>();
  const [remountCount, setRemountCount] = useState(0);
  if (focusedItemKey !== undefined && focusedItemKey !== itemKey) {
    setFocusedItemKey(undefined);
    setRemountCount(remountCount + 1);
  }
  return <View key={remountCount} {...viewProps} onFocus={() => setFocusedItemKey(itemKey)} />;
}
