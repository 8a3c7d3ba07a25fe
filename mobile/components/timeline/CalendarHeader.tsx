import { addCalendarDays } from '@pawmanac/core/dates/calendarDate';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { formatCalendarDate } from '@/lib/format';
import { Column, Row } from '../ui/Layout';
import { PeriodStepper } from '../ui/PeriodStepper';
import { Typography } from '../ui/Typography';

const REFERENCE_SUNDAY = '2023-01-01';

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

/** The props of `Calendar` that it forwards to its header, and its own `addMonth`. */
interface CalendarHeaderProps {
  current: string;
  firstDay: number;
  addMonth: (monthCount: number) => void;
  onPressArrowLeft: (showMonth: () => void) => void;
  onPressArrowRight: (showMonth: () => void) => void;
}

/** Replaces the library's header, which is not translated and has unlabelled buttons. */
export function CalendarHeader({
  current,
  firstDay,
  addMonth,
  onPressArrowLeft,
  onPressArrowRight,
}: CalendarHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={SPACING.xs}>
      <PeriodStepper
        previous={{ label: t('calendar.previousMonth'), onPress: () => onPressArrowLeft(() => addMonth(-1)) }}
        next={{ label: t('calendar.nextMonth'), onPress: () => onPressArrowRight(() => addMonth(1)) }}
      >
        <Typography role="heading" variant="heading" color="heading" isCentered>
          {formatCalendarDate(current, 'monthAndYear')}
        </Typography>
      </PeriodStepper>
      <WeekdayRow firstDay={firstDay} />
    </Column>
  );
}
