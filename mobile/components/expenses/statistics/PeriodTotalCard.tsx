import { getPeriodUnit, shiftPeriod, type Period } from '@pawmanac/core/expenses/periods';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { formatPeriod } from '@/lib/expenses/display';
import { formatMoney } from '@/lib/money';
import { HeroCard } from '../../ui/HeroCard';
import { Column, Row } from '../../ui/Layout';
import { PeriodStepper } from '../../ui/PeriodStepper';
import { Typography } from '../../ui/Typography';
import { HeroButton } from '../HeroButton';
import type { PeriodFigures } from './StatisticsCard';

interface PeriodTotalCardProps extends PeriodFigures {
  onChangePeriod: (period: Period) => void;
  onShowEntries: () => void;
}

export function PeriodTotalCard({
  statistics,
  period,
  currency,
  onChangePeriod,
  onShowEntries,
}: PeriodTotalCardProps): ReactNode {
  const { t } = useTranslation();
  const { hundredths, previousHundredths, entryCount } = statistics;
  const unit = getPeriodUnit(period);
  const previousPeriod = shiftPeriod(period, -1);
  return (
    <HeroCard testID="period-total">
      <Column gap={SPACING.xxs} aria-live="polite">
        <PeriodStepper
          variant="hero"
          previous={{
            label: t(`expenses.statistics.previous.${unit}`),
            onPress: () => onChangePeriod(previousPeriod),
          }}
          next={{
            label: t(`expenses.statistics.next.${unit}`),
            onPress: () => onChangePeriod(shiftPeriod(period, 1)),
          }}
        >
          <Typography role="heading" variant="strong" color="onHero" isCentered>
            {formatPeriod(period)}
          </Typography>
        </PeriodStepper>
        <Typography variant="display" color="onHero" isCentered>
          {formatMoney(hundredths, currency)}
        </Typography>
        <Typography variant="caption" color="onHero" isCentered>
          {t('expenses.statistics.periodTotal', {
            period: formatPeriod(previousPeriod),
            amount: formatMoney(previousHundredths, currency),
          })}
        </Typography>
      </Column>
      {entryCount > 0 && (
        <Row>
          <HeroButton
            icon="list"
            label={t('expenses.count', { count: entryCount })}
            onPress={onShowEntries}
          />
        </Row>
      )}
    </HeroCard>
  );
}
