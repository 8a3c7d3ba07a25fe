import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useRecordTypes } from '@/hooks/records/useRecordTypes';
import { useTimelineEntries } from '@/hooks/timeline/useTimelineEntries';
import type { TimelineFilter } from '@/lib/timeline/filterTimeline';
import { CalendarDay } from './CalendarDay';

export interface CalendarView extends Pick<TimelineFilter, 'petId' | 'typeId' | 'query'> {
  selectedDate: string;
}

interface MonthGridProps extends CalendarView {
  firstDay: number;
  onSelect: (date: string) => void;
}

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library's header is replaced by ours, which is translated and has labelled buttons. */
function EmptyHeader(): null {
  return null;
}

/** The days of one month, with a dot on each that has entries. `selectedDate` must stay within that month. */
export const MonthGrid = memo(function MonthGrid({
  selectedDate,
  firstDay,
  onSelect,
  ...filter
}: MonthGridProps): ReactNode {
  const entries = useTimelineEntries(
    { ...filter, month: selectedDate.slice(0, 7), limit: Infinity },
    useRecordTypes(),
  );
  const dottedDates = new Set(entries.map(({ at }) => toCalendarDate(at)));
  const markedDates = Object.fromEntries(
    [...dottedDates, selectedDate].map((date) => [
      date,
      { marked: dottedDates.has(date), selected: date === selectedDate },
    ]),
  );
  return (
    <Calendar
      current={selectedDate}
      firstDay={firstDay}
      hideExtraDays
      markedDates={markedDates}
      customHeader={EmptyHeader}
      dayComponent={CalendarDay}
      onDayPress={({ dateString }) => onSelect(dateString)}
      theme={CALENDAR_THEME}
      style={styles.grid}
    />
  );
});

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
