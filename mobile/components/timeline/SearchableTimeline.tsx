import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import type { TimelineView } from '@/hooks/timeline/useTimelineItems';
import type { RecordTypes } from '@/lib/records/recordTypes';
import { HistoryBanner } from '../sync/HistoryBanner';
import { EmptyTimeline } from './EmptyTimeline';
import { MonthCalendar } from './MonthCalendar';
import { TimelineList } from './TimelineList';
import { TimelineToolbar } from './TimelineToolbar';

interface SearchableTimelineProps extends Omit<TimelineView, 'query'> {
  types: RecordTypes;
  /** The controls above the entries. */
  filters: ReactNode;
  /** Receives undefined to show the timeline. */
  onSelectDate: (date: string | undefined) => void;
  onClearType: () => void;
  onAdd: () => void;
}

/** Holds the query, so that a keystroke renders neither the filters nor their owner. */
export function SearchableTimeline({
  petId,
  typeId,
  calendarDate,
  types,
  filters,
  onSelectDate,
  onClearType,
  onAdd,
}: SearchableTimelineProps): ReactNode {
  const searchRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const isFiltered = query.trim() !== '' || typeId !== undefined;
  const isCalendarShown = calendarDate !== undefined;

  function clearFilters(): void {
    searchRef.current?.clear();
    setQuery('');
    onClearType();
  }

  const header = (
    <>
      {filters}
      {(isFiltered || isCalendarShown) && <HistoryBanner />}
      {isCalendarShown && (
        <MonthCalendar
          selectedDate={calendarDate}
          petId={petId}
          typeId={typeId}
          query={query}
          onSelect={onSelectDate}
        />
      )}
    </>
  );

  return (
    <>
      <TimelineToolbar
        searchRef={searchRef}
        onSearch={setQuery}
        isCalendarShown={isCalendarShown}
        onSelectDate={onSelectDate}
      />
      <TimelineList
        view={{ petId, typeId, query, calendarDate }}
        types={types}
        header={header}
        emptyNotice={
          <EmptyTimeline
            isDay={isCalendarShown}
            onClearFilters={isFiltered ? clearFilters : undefined}
            onAdd={onAdd}
          />
        }
      />
    </>
  );
}
