import type { Entity } from '@pawmanac/core/entities/entity';
import { cacheNormalizedText, searchItems } from '@pawmanac/core/text/search';
import { useDeferredValue, useMemo } from 'react';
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
export function useCareEntries(
  { petId, typeId, query }: TimelineFilter,
  isCalendar: boolean,
): readonly CareEntry[] {
  const deferredQuery = useDeferredValue(query);
  const isListed = typeId === undefined ? isCalendar || deferredQuery.trim() !== '' : isCareKind(typeId);
  const completions = useStoreSelector((state) =>
    isListed ? selectEntities(state, 'completion', petId) : NO_ENTRIES,
  );
  const feedLogs = useStoreSelector((state) =>
    isListed ? selectEntities(state, 'feedLog', petId) : NO_ENTRIES,
  );
  return useMemo(() => {
    const entries = [...completions, ...feedLogs].filter(
      (entry) => typeId === undefined || getCareKind(entry) === typeId,
    );
    return searchItems(entries, deferredQuery, getSearchText);
  }, [completions, feedLogs, typeId, deferredQuery]);
}
