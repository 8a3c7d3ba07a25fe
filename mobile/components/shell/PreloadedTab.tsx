import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { useIsHistoryComplete } from '@/hooks/sync/useSyncStatus';
import { useWasFocused } from '@/hooks/useWasFocused';

/** Tabs mount one after another, which leaves the main thread free in between. */
const PRELOAD_INTERVAL_MS = 400;

/** Mounts a tab on its first visit or, once the history has loaded, in an interruptible background render. */
export function PreloadedTab({ tabIndex, children }: { tabIndex: number; children: ReactNode }): ReactNode {
  const wasFocused = useWasFocused();
  const isHistoryComplete = useIsHistoryComplete();
  const [isPreloaded, setIsPreloaded] = useState(false);

  useEffect(() => {
    if (!isHistoryComplete) return undefined;
    const preload = (): void => startTransition(() => setIsPreloaded(true));
    const timer = setTimeout(preload, (tabIndex + 1) * PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isHistoryComplete, tabIndex]);

  return wasFocused || isPreloaded ? children : null;
}
