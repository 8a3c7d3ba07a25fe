import type { Entity } from '@pawmanac/core/entities/entity';
import { cacheNormalizedText, searchItems } from '@pawmanac/core/text/search';
import { useMemo } from 'react';
import { formatRecordValue } from '@/lib/records/display';
import { sliceByMonth } from '@/lib/timeline/sliceByMonth';
import type { RecordTypes } from '../records/useRecordTypes';
import { useEntities } from '../useEntities';

export interface TimelineFilter {
  petId: string | undefined;
  typeId: string | undefined;
  query: string;
  /** `YYYY-MM` while the calendar shows. */
  month: string | undefined;
}

/** Newest first; with a query, word-start matches lead. */
export function useTimelineEntries(
  { petId, typeId, query, month }: TimelineFilter,
  { getType }: RecordTypes,
): readonly Entity<'record'>[] {
  const records = useEntities('record', petId);
  const getSearchText = useMemo(
    () =>
      cacheNormalizedText((record: Entity<'record'>) => {
        const type = getType(record.typeId);
        const value = record.excretion ? formatRecordValue(record, type) : record.value;
        const documentNames = record.documentNames ? Object.values(record.documentNames).join(' ') : '';
        return `${type.name} ${record.text} ${value ?? ''} ${documentNames}`;
      }),
    [getType],
  );
  return useMemo(() => {
    const monthRecords = sliceByMonth(records, month);
    const candidates = typeId ? monthRecords.filter((record) => record.typeId === typeId) : monthRecords;
    return searchItems(candidates, query, getSearchText);
  }, [records, month, typeId, query, getSearchText]);
}
