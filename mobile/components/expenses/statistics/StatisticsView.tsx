import { changePeriodUnit, getPeriodUnit, PERIOD_UNITS, toPeriod } from '@pawmanac/core/expenses/periods';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useShowEntries } from '@/hooks/expenses/useShowEntries';
import { useStatistics } from '@/hooks/expenses/useStatistics';
import { usePetFilter } from '@/hooks/pets/usePetFilter';
import { useToday } from '@/hooks/useClock';
import type { ScreenProps } from '@/lib/features';
import { PetFilter } from '../../pets/PetFilter';
import { HistoryBanner } from '../../sync/HistoryBanner';
import { ChipFilter } from '../../ui/Chip';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Column } from '../../ui/Layout';
import { PageScroll, StackPage } from '../../ui/Page';
import { Segments } from '../../ui/Segments';
import { LifetimeCard } from './LifetimeCard';
import { PeriodBarCard } from './PeriodBarCard';
import { PeriodDetailsSection } from './PeriodDetailsSection';
import { PeriodTotalCard } from './PeriodTotalCard';

export function StatisticsView({ route }: ScreenProps<'ExpenseStatistics'>): ReactNode {
  const { t } = useTranslation();
  const showEntries = useShowEntries();
  const today = useToday();
  const [period, setPeriod] = useState(toPeriod(today, 'month'));
  const [petId, setPetId] = usePetFilter(route.params?.petId);
  const { statistics, lifetimeCosts, currency, currencies, selectCurrency } = useStatistics(period, petId);
  const unit = getPeriodUnit(period);
  const scope = { period, currency, petId };
  const figures = useMemo(
    () => ({ statistics, period, currency, petId }),
    [statistics, period, currency, petId],
  );
  // The total and the bar chart fill the screen, so the cards below them render in a later frame.
  const deferredFigures = useDeferredValue(figures);

  return (
    <StackPage title={t('expenses.statistics.title')}>
      <PageScroll>
        <Column gap={SPACING.sm}>
          <Segments
            isTabList
            label={t('expenses.statistics.period')}
            options={PERIOD_UNITS.map((value) => ({ value, label: t(`expenses.statistics.units.${value}`) }))}
            value={unit}
            onChange={(value) => setPeriod(changePeriodUnit(period, value, today))}
          />
          <PetFilter petId={petId} onChange={setPetId} />
          {currencies.length > 1 && (
            <ChipFilter
              label={t('expenses.currency.title')}
              options={currencies.map((value) => ({ value, label: value }))}
              value={currency}
              onChange={selectCurrency}
            />
          )}
          <HistoryBanner />
          <PeriodTotalCard {...figures} onChangePeriod={setPeriod} onShowEntries={() => showEntries(scope)} />
        </Column>
        <PeriodBarCard {...figures} onSelect={(barPeriod) => showEntries({ ...scope, period: barPeriod })} />
        {statistics.hundredths === 0 ? (
          <EmptyNotice
            icon="chart-donut"
            title={t('expenses.statistics.emptyTitle')}
            message={t('expenses.statistics.emptyMessage')}
          />
        ) : (
          <PeriodDetailsSection {...deferredFigures} />
        )}
        <LifetimeCard costs={lifetimeCosts} currency={currency} />
      </PageScroll>
    </StackPage>
  );
}
