import type { ReactNode } from 'react';

/** On iOS and Android the tab navigator detaches inactive screens itself. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
