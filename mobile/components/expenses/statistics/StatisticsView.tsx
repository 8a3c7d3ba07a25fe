import type { LedgerFilter } from '@pawmanac/core/expenses/filter';
import { changePeriodUnit, getPeriodUnit, PERIOD_UNITS, toPeriod } from '@pawmanac/core/expenses/periods';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useStatistics } from '@/hooks/expenses/useStatistics';
import { usePetFilter } from '@/hooks/pets/usePetFilter';
import { useToday } from '@/hooks/useClock';
import { useOverlays } from '@/hooks/useOverlays';
import { formatPeriod } from '@/lib/expenses/display';
import type { ScreenProps } from '@/lib/features';
import { joinDetails } from '@/lib/format';
import { PetFilter } from '../../pets/PetFilter';
import { HistoryBanner } from '../../sync/HistoryBanner';
import { ChipFilter } from '../../ui/Chip';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Column } from '../../ui/Layout';
import { PageScroll, StackPage } from '../../ui/Page';
import { Segments } from '../../ui/Segments';
import { AuthorBreakdownCard, PetBreakdownCard } from './BreakdownCards';
import { CategoryPieCard } from './CategoryPieCard';
import { LifetimeCard } from './LifetimeCard';
import { PeriodBarCard } from './PeriodBarCard';
import { PeriodTotalCard } from './PeriodTotalCard';
import { RunningTotalCard } from './RunningTotalCard';

export function StatisticsView({ route }: ScreenProps<'ExpenseStatistics'>): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const today = useToday();
  const [period, setPeriod] = useState(toPeriod(today, 'month'));
  const [petId, setPetId] = usePetFilter(route.params?.petId);
  const { statistics, lifetimeCosts, currency, currencies, selectCurrency } = useStatistics(period, petId);
  const unit = getPeriodUnit(period);
  const figures = { statistics, period, currency };

  function showEntries(name: string, filter: LedgerFilter, entriesPetId = petId): void {
    openSheet('expenseEntries', {
      title: joinDetails([name, formatPeriod(filter.period ?? period)]),
      petId: entriesPetId,
      filter: { period, currency, ...filter },
    });
  }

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
          <PeriodTotalCard
            {...figures}
            onChangePeriod={setPeriod}
            onShowEntries={() => showEntries('', {})}
          />
        </Column>
        <PeriodBarCard {...figures} onSelect={(barPeriod) => showEntries('', { period: barPeriod })} />
        {statistics.hundredths === 0 ? (
          <EmptyNotice
            icon="chart-donut"
            title={t('expenses.statistics.emptyTitle')}
            message={t('expenses.statistics.emptyMessage')}
          />
        ) : (
          <>
            <CategoryPieCard
              {...figures}
              onSelect={(name, categories) => showEntries(name, { categories })}
            />
            {!petId && <PetBreakdownCard {...figures} onSelect={(name, id) => showEntries(name, {}, id)} />}
            {unit !== 'day' && <RunningTotalCard {...figures} />}
            <AuthorBreakdownCard
              {...figures}
              onSelect={(name, authorId) => showEntries(name, { authorId })}
            />
          </>
        )}
        <LifetimeCard costs={lifetimeCosts} currency={currency} />
      </PageScroll>
    </StackPage>
  );
}
