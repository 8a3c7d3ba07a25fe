import type { TimelineEntry } from '@/lib/timeline/entries';
import { useOverlays } from '../useOverlays';

/** A record opens its details. A meal or a dose opens its form, but only if `canChange`. */
export function useOpenEntry(entry: TimelineEntry, canChange: boolean): (() => void) | undefined {
  const { openSheet } = useOverlays();
  if (entry.type === 'record')
    return () => openSheet('recordDetail', { petId: entry.space, recordId: entry.id });
  if (!canChange) return undefined;
  if (entry.type === 'feedLog') return () => openSheet('feedLog', { feedLog: entry });
  return () => openSheet('completion', { completion: entry });
}
