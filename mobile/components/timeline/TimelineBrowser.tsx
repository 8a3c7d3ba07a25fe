import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useRecordTypes } from '@/hooks/records/useRecordTypes';
import { useSearchIndexing } from '@/hooks/timeline/useSearchIndexing';
import { useOverlays } from '@/hooks/useOverlays';
import { isCareKind } from '@/lib/timeline/entries';
import { HistoryBanner } from '../sync/HistoryBanner';
import { SearchInput } from '../ui/Input';
import { Column, Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { EmptyTimeline } from './EmptyTimeline';
import { MonthCalendar } from './MonthCalendar';
import { TimelineActions } from './TimelineActions';
import { TimelineList } from './TimelineList';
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
  const [query, setQuery] = useState('');
  const [typeId, setTypeId] = useState<string>();
  // Undefined while the timeline shows instead of the calendar.
  const [calendarDate, setCalendarDate] = useState<string>();

  const addRecord = useCallback(
    () => openSheet('record', { petId, typeId: isCareKind(typeId) ? undefined : typeId, date: calendarDate }),
    [openSheet, petId, typeId, calendarDate],
  );
  const isFiltered = query.trim() !== '' || typeId !== undefined;

  function clearFilters(): void {
    setQuery('');
    setTypeId(undefined);
  }

  const header = (
    <>
      {petFilter}
      <TypeFilter types={types} typeId={typeId} onChange={setTypeId} />
      {(isFiltered || calendarDate !== undefined) && <HistoryBanner />}
      {calendarDate !== undefined && (
        <MonthCalendar
          selectedDate={calendarDate}
          petId={petId}
          typeId={typeId}
          query={query}
          onSelect={setCalendarDate}
        />
      )}
    </>
  );

  return (
    <>
      <Row style={styles.toolbar}>
        <Column isFlexible>
          <SearchInput label={t('records.search')} value={query} onChange={setQuery} />
        </Column>
        <TimelineActions isCalendarShown={calendarDate !== undefined} onSelectDate={setCalendarDate} />
      </Row>
      <TimelineList
        view={{ petId, typeId, query, calendarDate }}
        types={types}
        header={header}
        emptyNotice={
          <EmptyTimeline
            isDay={calendarDate !== undefined}
            onClearFilters={isFiltered ? clearFilters : undefined}
            onAdd={addRecord}
          />
        }
      />
      <RoundButton variant="floating" icon="add" label={t('records.add')} onPress={addRecord} />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: ROW_GAP, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.md },
});
