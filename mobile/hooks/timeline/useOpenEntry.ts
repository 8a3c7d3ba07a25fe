import type { TimelineEntry } from '@/lib/timeline/entries';
import { useCanChange } from '../useMembers';
import { useOverlays } from '../useOverlays';

/** A record opens its details. A meal or a dose opens its form, or nothing if the user may not change it. */
export function useOpenEntry(entry: TimelineEntry): (() => void) | undefined {
  const { openSheet } = useOverlays();
  const canChange = useCanChange(entry);
  if (entry.type === 'record')
    return () => openSheet('recordDetail', { petId: entry.space, recordId: entry.id });
  if (!canChange) return undefined;
  if (entry.type === 'feedLog') return () => openSheet('feedLog', { feedLog: entry });
  return () => openSheet('completion', { completion: entry });
}
