import { useMemo } from 'react';
import type { RecordTypes } from '@/lib/records/recordTypes';
import { isCareKind, type TimelineEntry } from '@/lib/timeline/entries';
import { filterTimeline, type TimelineFilter } from '@/lib/timeline/filterTimeline';
import { selectMonthLists } from '@/redux/selectors/entities';
import { selectTimelineLists } from '@/redux/selectors/timeline';
import { useStoreSelector } from '../useSession';

/**
 * Doses, meals and completed reminders would bury the records in the plain timeline, so they are
 * listed only in the calendar, in a search and under their own filters.
 */
export function useTimelineEntries(
  { petId, typeId, query, month, limit }: TimelineFilter,
  types: RecordTypes,
): readonly TimelineEntry[] {
  const includesCare = typeId === undefined ? month !== undefined || query.trim() !== '' : isCareKind(typeId);
  const monthLists = useStoreSelector((state) =>
    includesCare ? selectTimelineLists(state) : selectMonthLists(state, 'record'),
  );
  return useMemo(
    () => filterTimeline(monthLists, { petId, typeId, query, month, limit }, types),
    [monthLists, petId, typeId, query, month, limit, types],
  );
}
