import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsHistoryComplete } from '@/hooks/sync/useSyncStatus';
import type { MainTabDefinition } from '@/lib/features';
import { prepareDateFormatters } from '@/lib/format';

/** Tabs mount one after another, which leaves the main thread free in between. */
const PRELOAD_INTERVAL_MS = 400;

interface TabPreloaderProps {
  tabs: readonly MainTabDefinition[];
  onPreload: (name: string) => void;
}

/** Preloads each tab, then the formatters, once the history has loaded, so that a first visit costs no more than a later one. */
export function TabPreloader({ tabs, onPreload }: TabPreloaderProps): null {
  const isHistoryComplete = useIsHistoryComplete();
  const areTabsShown = useIsFocused();
  useEffect(() => {
    if (!isHistoryComplete || !areTabsShown) return undefined;
    const timers = tabs.map(({ name }, index) =>
      setTimeout(() => onPreload(name), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    timers.push(setTimeout(prepareDateFormatters, (tabs.length + 1) * PRELOAD_INTERVAL_MS));
    return () => timers.forEach(clearTimeout);
  }, [isHistoryComplete, areTabsShown, tabs, onPreload]);
  return null;
}
