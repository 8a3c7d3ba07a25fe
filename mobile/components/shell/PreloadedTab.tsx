import { useDeferredValue, type ReactNode } from 'react';
import { useWasFocused } from '@/hooks/useWasFocused';

/** Renders a tab at once if the user opens it, and in an interruptible background render if it is preloaded. */
export function PreloadedTab({ children }: { children: ReactNode }): ReactNode {
  const wasFocused = useWasFocused();
  const isDeferredRender = useDeferredValue(true, false);
  return wasFocused || isDeferredRender ? children : null;
}
