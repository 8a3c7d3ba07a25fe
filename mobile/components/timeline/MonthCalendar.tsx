import { addCalendarDays, toCalendarDate, toLocalDate } from '@pawmanac/core/dates/calendarDate';
import { addMonths } from 'date-fns/addMonths';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { formatCalendarDate } from '@/lib/format';
import { getFirstWeekday } from '@/lib/timeline/firstWeekday';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Offscreen } from '../ui/Offscreen';
import { PeriodStepper } from '../ui/PeriodStepper';
import { Typography } from '../ui/Typography';
import { MonthGrid, type CalendarView } from './MonthGrid';

interface MonthCalendarProps extends CalendarView {
  onSelect: (date: string) => void;
}

const REFERENCE_SUNDAY = '2023-01-01';
/** Keeps the background render from delaying the frame that shows a month. */
const ADJACENT_MONTHS_DELAY_MS = 30;

function addCalendarMonths(date: string, monthCount: number): string {
  return toCalendarDate(addMonths(toLocalDate(date, '12:00'), monthCount));
}

function listAdjacentViews(view: CalendarView): CalendarView[] {
  return [-1, 0, 1].map((monthCount) => ({
    ...view,
    selectedDate: addCalendarMonths(view.selectedDate, monthCount),
  }));
}

const WeekdayRow = memo(function WeekdayRow({ firstDay }: { firstDay: number }): ReactNode {
  const dates = Array.from({ length: 7 }, (_, index) => addCalendarDays(REFERENCE_SUNDAY, firstDay + index));
  return (
    <Row aria-hidden gap={0}>
      {dates.map((date) => (
        <Column key={date} isFlexible>
          <Typography variant="overline" color="muted" isCentered>
            {formatCalendarDate(date, 'weekday')}
          </Typography>
        </Column>
      ))}
    </Row>
  );
});

/** The grids of the adjacent months are rendered in the background and hidden, so that a step only shows one. */
export function MonthCalendar({
  selectedDate,
  petId,
  typeId,
  query,
  onSelect,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const [firstDay] = useState(getFirstWeekday);
  const shownView = useMemo(
    () => ({ selectedDate, petId, typeId, query }),
    [selectedDate, petId, typeId, query],
  );
  const debouncedView = useDebouncedValue(shownView, ADJACENT_MONTHS_DELAY_MS);
  const deferredView = useDeferredValue<CalendarView | null>(debouncedView, null);
  const views = deferredView ? [...listAdjacentViews(deferredView), shownView] : [shownView];
  const viewByMonth = new Map(views.map((view) => [view.selectedDate.slice(0, 7), view]));

  function stepMonth(monthCount: number): void {
    const date = addCalendarMonths(selectedDate, monthCount);
    onSelect(date);
    AccessibilityInfo.announceForAccessibility(formatCalendarDate(date, 'monthAndYear'));
  }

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
      <WeekdayRow firstDay={firstDay} />
      <View>
        {[...viewByMonth].map(([month, view]) => (
          <Offscreen key={month} isHidden={view !== shownView}>
            <MonthGrid {...view} firstDay={firstDay} onSelect={onSelect} />
          </Offscreen>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginTop: SPACING.xs, padding: SPACING.sm },
});
