import { addCalendarDays, toCalendarDate, toLocalDate } from '@pawmanac/core/dates/calendarDate';
import { addMonths } from 'date-fns/addMonths';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { SPACING } from '@/constants/tokens';
import { formatCalendarDate } from '@/lib/format';
import { getFirstWeekday } from '@/lib/timeline/firstWeekday';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { PeriodStepper } from '../ui/PeriodStepper';
import { Typography } from '../ui/Typography';
import { CalendarDay } from './CalendarDay';

interface MonthCalendarProps {
  selectedDate: string;
  dottedDates: readonly string[];
  onSelect: (date: string) => void;
}

const REFERENCE_SUNDAY = '2023-01-01';
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library's header is replaced by ours, which is translated and has labelled buttons. */
function EmptyHeader(): null {
  return null;
}

export function MonthCalendar({ selectedDate, dottedDates, onSelect }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const firstDay = getFirstWeekday();
  const weekdayDates = Array.from({ length: 7 }, (_, index) =>
    addCalendarDays(REFERENCE_SUNDAY, firstDay + index),
  );
  const markedDates = Object.fromEntries(
    [...dottedDates, selectedDate].map((date) => [
      date,
      { marked: dottedDates.includes(date), selected: date === selectedDate },
    ]),
  );
  const stepMonth = (monthCount: number): void =>
    onSelect(toCalendarDate(addMonths(toLocalDate(selectedDate, '12:00'), monthCount)));

  return (
    <Card style={styles.card}>
      <PeriodStepper
        previous={{ label: t('calendar.previousMonth'), onPress: () => stepMonth(-1) }}
        next={{ label: t('calendar.nextMonth'), onPress: () => stepMonth(1) }}
      >
        <Typography role="heading" variant="heading" color="heading" isCentered>
          {formatCalendarDate(selectedDate, 'monthAndYear')}
        </Typography>
      </PeriodStepper>
      <Row aria-hidden gap={0}>
        {weekdayDates.map((date) => (
          <Column key={date} isFlexible>
            <Typography variant="overline" color="muted" isCentered>
              {formatCalendarDate(date, 'weekday')}
            </Typography>
          </Column>
        ))}
      </Row>
      <Calendar
        initialDate={`${selectedDate.slice(0, 7)}-01`}
        firstDay={firstDay}
        hideExtraDays
        markedDates={markedDates}
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => onSelect(dateString)}
        theme={CALENDAR_THEME}
        style={styles.grid}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginTop: SPACING.xs, padding: SPACING.sm },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
