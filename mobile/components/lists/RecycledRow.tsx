import { createContext, Fragment, useContext, useState, type ReactNode } from 'react';

/** The number of focus events in the enclosing list cell. */
export const FocusCountContext = createContext(0);

/**
 * A row that has held the focus is remounted, not reused, when `itemKey` changes. A closing sheet
 * refocuses the button that opened it, and a reused button would scroll the list to another item.
 */
export function RecycledRow({ itemKey, children }: { itemKey: string; children: ReactNode }): ReactNode {
  const focusCount = useContext(FocusCountContext);
  const [lastRecycle, setLastRecycle] = useState({ itemKey, focusCount });
  if (lastRecycle.itemKey !== itemKey) setLastRecycle({ itemKey, focusCount });
  return <Fragment key={lastRecycle.focusCount}>{children}</Fragment>;
}
