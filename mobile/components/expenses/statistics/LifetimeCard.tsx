import type { LifetimeCost } from '@pawmanac/core/expenses/lifetime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePetNameLookup } from '@/hooks/expenses/useLedger';
import { formatCalendarDate } from '@/lib/format';
import { formatMoney } from '@/lib/money';
import { Column, Row } from '../../ui/Layout';
import { Typography } from '../../ui/Typography';
import { PetBadge } from '../PetBadge';
import { StatisticsCard } from './StatisticsCard';

export function LifetimeCard({
  costs,
  currency,
}: {
  costs: readonly LifetimeCost[];
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const getPetName = usePetNameLookup();
  if (costs.length === 0) return null;
  return (
    <StatisticsCard title={t('expenses.statistics.lifetime')}>
      {costs.map(({ petId, hundredths, monthlyHundredths, firstDate }) => (
        <Row key={petId} accessible>
          <PetBadge petId={petId} />
          <Column gap={0} isFlexible>
            <Row>
              <Column isFlexible>
                <Typography numberOfLines={2}>{getPetName(petId)}</Typography>
              </Column>
              <Typography variant="strong">{formatMoney(hundredths, currency)}</Typography>
            </Row>
            <Typography variant="caption" color="muted">
              {t('expenses.statistics.monthlyAverage', {
                amount: formatMoney(monthlyHundredths, currency),
                period: formatCalendarDate(firstDate, 'monthAndYear'),
              })}
            </Typography>
          </Column>
        </Row>
      ))}
    </StatisticsCard>
  );
}
