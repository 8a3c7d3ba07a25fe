import type { Entity } from '@pawmanac/core/entities/entity';
import { cacheNormalizedText, searchItems } from '@pawmanac/core/text/search';
import { useMemo } from 'react';
import { sliceByMonth } from '@/lib/timeline/sliceByMonth';
import { selectEntities } from '@/redux/selectors/entities';
import { useStoreSelector } from '../useSession';
import type { TimelineFilter } from './useTimelineEntries';

type CareEntry = Entity<'completion' | 'feedLog'>;

/** Values of the timeline's type filter, beside the ids of record types. */
export const CARE_KINDS = ['feedLog', 'medicine', 'reminder'] as const;

const NO_ENTRIES: readonly CareEntry[] = [];

const getSearchText = cacheNormalizedText((entry: CareEntry) =>
  entry.type === 'feedLog' ? entry.food : `${entry.title} ${entry.dose}`,
);

export function isCareKind(typeId: string | undefined): boolean {
  return CARE_KINDS.some((kind) => kind === typeId);
}

export function getCareKind(entry: CareEntry): (typeof CARE_KINDS)[number] {
  if (entry.type === 'feedLog') return 'feedLog';
  return entry.taskType === 'medicine' ? 'medicine' : 'reminder';
}

/**
 * Doses, meals and completed reminders. They would bury the records in the plain timeline, so they
 * are listed only in the calendar, in a search and under their own filters.
 */
export function useCareEntries({ petId, typeId, query, month }: TimelineFilter): readonly CareEntry[] {
  const isListed = typeId === undefined ? month !== undefined || query.trim() !== '' : isCareKind(typeId);
  const completions = useStoreSelector((state) =>
    isListed ? selectEntities(state, 'completion', petId) : NO_ENTRIES,
  );
  const feedLogs = useStoreSelector((state) =>
    isListed ? selectEntities(state, 'feedLog', petId) : NO_ENTRIES,
  );
  return useMemo(() => {
    const entries = sliceByMonth<CareEntry>(completions, month).concat(sliceByMonth(feedLogs, month));
    const candidates = typeId ? entries.filter((entry) => getCareKind(entry) === typeId) : entries;
    return searchItems(candidates, query, getSearchText);
  }, [completions, feedLogs, month, typeId, query]);
}
