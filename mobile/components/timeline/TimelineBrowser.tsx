import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordTypes } from '@/hooks/records/useRecordTypes';
import { useSearchIndexing } from '@/hooks/timeline/useSearchIndexing';
import { useOverlays } from '@/hooks/useOverlays';
import { isCareKind } from '@/lib/timeline/entries';
import { RoundButton } from '../ui/RoundButton';
import { SearchableTimeline } from './SearchableTimeline';
import { TypeFilter } from './TypeFilter';

/** Search, filters, and the timeline or calendar of one pet, or of all pets. */
export function TimelineBrowser({
  petId,
  petFilter,
}: {
  petId: string | undefined;
  petFilter?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const types = useRecordTypes();
  useSearchIndexing(types);
  const [typeId, setTypeId] = useState<string>();
  // Undefined while the timeline shows instead of the calendar.
  const [calendarDate, setCalendarDate] = useState<string>();

  const addRecord = useCallback(
    () => openSheet('record', { petId, typeId: isCareKind(typeId) ? undefined : typeId, date: calendarDate }),
    [openSheet, petId, typeId, calendarDate],
  );

  return (
    <>
      <SearchableTimeline
        petId={petId}
        typeId={typeId}
        calendarDate={calendarDate}
        types={types}
        filters={
          <>
            {petFilter}
            <TypeFilter types={types} typeId={typeId} onChange={setTypeId} />
          </>
        }
        onSelectDate={setCalendarDate}
        onClearType={() => setTypeId(undefined)}
        onAdd={addRecord}
      />
      <RoundButton variant="floating" icon="add" label={t('records.add')} onPress={addRecord} />
    </>
  );
}
