import { useMemo } from 'react';
import type { RecordTypeOption } from '@/lib/records/recordTypes';
import { useRecordTypes } from '../records/useRecordTypes';
import { useEntities } from '../useEntities';

/** The numeric record types: first those that the pet has readings of, then the others on offer. */
export function useVitalTypes(petId: string): RecordTypeOption[] {
  const { options } = useRecordTypes();
  const records = useEntities('record', petId);
  return useMemo(() => {
    const usedTypeIds = new Set(records.filter(({ value }) => value !== null).map(({ typeId }) => typeId));
    return [
      ...options.filter(({ id }) => usedTypeIds.has(id)),
      ...options.filter(({ id, hasValue, isArchived }) => hasValue && !isArchived && !usedTypeIds.has(id)),
    ];
  }, [options, records]);
}
