import { groupBy } from '@pawmanac/core/collections';
import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { compareNewestFirst } from '@pawmanac/core/entities/history';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useRecordTypes } from '@/hooks/records/useRecordTypes';
import { useTimelineEntries } from '@/hooks/timeline/useTimelineEntries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useOverlays } from '@/hooks/useOverlays';
import { isCareKind } from '@/lib/timeline/entries';
import { HistoryBanner } from '../sync/HistoryBanner';
import { SearchInput } from '../ui/Input';
import { Column, Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { EmptyTimeline } from './EmptyTimeline';
import { MonthCalendar } from './MonthCalendar';
import { SearchIndexer } from './SearchIndexer';
import { TimelineList } from './TimelineList';
import { TypeFilter } from './TypeFilter';

const PAGE_SIZE = 50;
/** As many as fit on a phone. After a change of month, the day's other rows follow in a deferred render. */
const ROWS_BELOW_CALENDAR = 3;

/** Search, filters, and the timeline or calendar of one pet, or of all pets. */
export function TimelineBrowser({
  petId,
  petFilter,
}: {
  petId: string | undefined;
  petFilter?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet } = useOverlays();
  const today = useToday();
  const types = useRecordTypes();
  const [query, setQuery] = useState('');
  const [typeId, setTypeId] = useState<string>();
  // Undefined while the timeline shows instead of the calendar.
  const [calendarDate, setCalendarDate] = useState<string>();
  const [pageCount, setPageCount] = useState(1);

  const month = calendarDate?.slice(0, 7);
  // The calendar needs a whole month for its dots.
  const limit = month ? Infinity : pageCount * PAGE_SIZE;
  const entries = useTimelineEntries({ petId, typeId, month, query, limit }, types);
  const entriesByDay = useMemo(
    () => (month ? groupBy(entries, ({ at }) => toCalendarDate(at)) : undefined),
    [entries, month],
  );
  const addRecord = (): void =>
    openSheet('record', { petId, typeId: isCareKind(typeId) ? undefined : typeId, date: calendarDate });
  const isFiltered = query.trim() !== '' || typeId !== undefined;
  const dayRowCount = useDeferredValue(month) === month ? Infinity : ROWS_BELOW_CALENDAR;
  const visibleEntries = calendarDate
    ? [...(entriesByDay?.get(calendarDate) ?? [])].sort(compareNewestFirst).slice(0, dayRowCount)
    : entries;

  function clearFilters(): void {
    setQuery('');
    setTypeId(undefined);
  }

  function loadNextPage(): void {
    if (entries.length === limit) setPageCount(pageCount + 1);
  }

  const header = (
    <Column gap={0}>
      {petFilter}
      <TypeFilter types={types} typeId={typeId} onChange={setTypeId} />
      {(isFiltered || calendarDate !== undefined) && <HistoryBanner />}
      {calendarDate !== undefined && (
        <MonthCalendar
          selectedDate={calendarDate}
          dottedDates={[...(entriesByDay?.keys() ?? [])]}
          onSelect={setCalendarDate}
        />
      )}
    </Column>
  );

  return (
    <>
      <Row style={styles.toolbar}>
        <Column isFlexible>
          <SearchInput label={t('records.search')} value={query} onChange={setQuery} />
        </Column>
        <RoundButton
          icon={calendarDate ? 'list' : 'calendar-outline'}
          label={t(calendarDate ? 'records.showTimeline' : 'records.showCalendar')}
          onPress={() => setCalendarDate(calendarDate ? undefined : today)}
        />
        <RoundButton
          icon="pricetags-outline"
          label={t('recordTypes.manage')}
          onPress={() => navigation.navigate('RecordTypes')}
        />
      </Row>
      <TimelineList
        entries={visibleEntries}
        types={types}
        showsPetName={petId === undefined}
        scrollResetKey={`${query}/${calendarDate === undefined}`}
        onEndReached={loadNextPage}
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
      <SearchIndexer types={types} />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: ROW_GAP, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.md },
});
