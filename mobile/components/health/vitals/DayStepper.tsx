import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/useClock';
import { formatRelativeDay } from '@/lib/format';
import { Column, Row } from '../../ui/Layout';
import { RoundButton } from '../../ui/RoundButton';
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
    <Row>
      <RoundButton
        icon="chevron-back"
        label={t('vitals.earlierDay')}
        onPress={() => onChange(dates[index + 1])}
        isDisabled={index === dates.length - 1}
      />
      <Column isFlexible>
        <Typography variant="strong" isCentered>
          {formatRelativeDay(date, today)}
        </Typography>
      </Column>
      <RoundButton
        icon="chevron-forward"
        label={t('vitals.laterDay')}
        onPress={() => onChange(dates[index - 1])}
        isDisabled={index === 0}
      />
    </Row>
  );
}
