import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/useClock';
import { formatRelativeDay } from '@/lib/format';
import { PeriodStepper } from '../../ui/PeriodStepper';
import { Typography } from '../../ui/Typography';

interface DayStepperProps {
  /** The dates that have readings, newest first. */
  dates: readonly string[];
  date: string;
  onChange: (date: string | undefined) => void;
}

export function DayStepper({ dates, date, onChange }: DayStepperProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const index = dates.indexOf(date);
  return (
    <PeriodStepper
      previous={{
        label: t('vitals.earlierDay'),
        onPress: () => onChange(dates[index + 1]),
        isDisabled: index === dates.length - 1,
      }}
      next={{
        label: t('vitals.laterDay'),
        onPress: () => onChange(dates[index - 1]),
        isDisabled: index === 0,
      }}
    >
      <Typography variant="strong" isCentered>
        {formatRelativeDay(date, today)}
      </Typography>
    </PeriodStepper>
  );
}
