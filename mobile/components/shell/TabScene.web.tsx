import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

const SCENE_STYLE = { display: 'contents' };

/** An inactive tab stays in the DOM behind the active one; `inert` removes it from the tab order. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <div inert={!isFocused} style={SCENE_STYLE}>
      {children}
    </div>
  );
}
