import type { CSSProperties, ReactNode } from 'react';
import { useIsTabSelected } from '@/hooks/useIsTabSelected';

const ACTIVE_STYLE: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  contain: 'strict',
  // The navigator toggles this inherited property, which would restyle every element of the tab.
  pointerEvents: 'auto',
};
const INACTIVE_STYLE: CSSProperties = { ...ACTIVE_STYLE, contentVisibility: 'hidden' };

/** An inactive tab stays in the DOM and keeps its layout, but is neither painted nor focusable. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <div style={useIsTabSelected() ? ACTIVE_STYLE : INACTIVE_STYLE}>{children}</div>;
}
