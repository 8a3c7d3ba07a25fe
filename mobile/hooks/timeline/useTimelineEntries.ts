import type { Entity } from '@pawmanac/core/entities/entity';
import { cacheNormalizedText, searchItems } from '@pawmanac/core/text/search';
import { useDeferredValue, useMemo } from 'react';
import { formatRecordValue } from '@/lib/records/display';
import type { RecordTypes } from '../records/useRecordTypes';
import { useEntities } from '../useEntities';

export interface TimelineFilter {
  petId: string | undefined;
  typeId: string | undefined;
  query: string;
}

/** Newest first; with a query, word-start matches lead. */
export function useTimelineEntries(
  { petId, typeId, query }: TimelineFilter,
  { getType }: RecordTypes,
): readonly Entity<'record'>[] {
  const records = useEntities('record', petId);
  const deferredQuery = useDeferredValue(query);
  const getSearchText = useMemo(
    () =>
      cacheNormalizedText((record: Entity<'record'>) => {
        const type = getType(record.typeId);
        const value = record.excretion ? formatRecordValue(record, type) : record.value;
        return [type.name, record.text, value, ...Object.values(record.documentNames ?? {})].join(' ');
      }),
    [getType],
  );
  return useMemo(
    () =>
      searchItems(
        typeId ? records.filter((record) => record.typeId === typeId) : records,
        deferredQuery,
        getSearchText,
      ),
    [records, typeId, deferredQuery, getSearchText],
  );
}
