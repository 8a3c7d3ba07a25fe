import { toCalendarDate, toLocalDate } from '@pawmanac/core/dates/calendarDate';
import { addMonths } from 'date-fns/addMonths';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import { SPACING } from '@/constants/tokens';
import { formatInstant } from '@/lib/format';
import { getLanguage } from '@/lib/i18n';
import { getFirstWeekday } from '@/lib/timeline/firstWeekday';
import { Card } from '../ui/Card';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

interface MonthCalendarProps {
  selectedDate: string;
  dottedDates: readonly string[];
  onSelect: (date: string) => void;
}

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** `Calendar` announces each new month to screen readers with these names. */
function localizeMonthNames(): void {
  const language = getLanguage();
  const monthNames = Array.from({ length: 12 }, (_, monthIndex) =>
    formatInstant(new Date(2023, monthIndex), 'month'),
  );
  LocaleConfig.locales[language] = { ...LocaleConfig.locales[''], monthNames };
  LocaleConfig.defaultLocale = language;
}

export function MonthCalendar({ selectedDate, dottedDates, onSelect }: MonthCalendarProps): ReactNode {
  const [firstDay] = useState(getFirstWeekday);
  useEffect(localizeMonthNames, []);
  const markedDates = Object.fromEntries(
    [...dottedDates, selectedDate].map((date) => [
      date,
      { marked: dottedDates.includes(date), selected: date === selectedDate },
    ]),
  );

  /** `Calendar` holds the shown month in its own state. Changing both in one event renders the grid once. */
  function stepMonth(monthCount: number, showMonth: () => void): void {
    showMonth();
    onSelect(toCalendarDate(addMonths(toLocalDate(selectedDate, '12:00'), monthCount)));
  }

  return (
    <Card style={styles.card}>
      <Calendar
        current={selectedDate}
        firstDay={firstDay}
        hideExtraDays
        markedDates={markedDates}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => onSelect(dateString)}
        onPressArrowLeft={(showMonth) => stepMonth(-1, showMonth)}
        onPressArrowRight={(showMonth) => stepMonth(1, showMonth)}
        theme={CALENDAR_THEME}
        style={styles.grid}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.xs, padding: SPACING.sm },
  grid: { gap: SPACING.xs, paddingLeft: 0, paddingRight: 0 },
});
