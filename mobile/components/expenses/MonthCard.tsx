import { calculateBudgetProgress, type BudgetProgress } from '@pawmanac/core/expenses/budget';
import { filterLedger } from '@pawmanac/core/expenses/filter';
import type { LedgerEntry } from '@pawmanac/core/expenses/ledger';
import { toPeriod } from '@pawmanac/core/expenses/periods';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useBudgets } from '@/hooks/expenses/useBudgets';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useCurrency } from '@/hooks/useCurrency';
import { useOverlays } from '@/hooks/useOverlays';
import { formatPeriod, formatTotals } from '@/lib/expenses/display';
import { formatMoney } from '@/lib/money';
import { formatPercent } from '@/lib/percent';
import { HeroCard } from '../ui/HeroCard';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Tag } from '../ui/Tag';
import { Typography } from '../ui/Typography';
import { HeroButton } from './HeroButton';

function BudgetBar({
  currency,
  budgetHundredths,
  remainingHundredths,
  spentFraction,
}: BudgetProgress): ReactNode {
  const { t } = useTranslation();
  const isExceeded = remainingHundredths < 0;
  return (
    <Column gap={SPACING.sm}>
      <ProgressBar label={t('expenses.budget.title')} fraction={spentFraction} isOnHero />
      <Row>
        <Column isFlexible>
          <Typography variant="label" color="onHero">
            {t(isExceeded ? 'expenses.budget.exceeded' : 'expenses.budget.remaining', {
              amount: formatMoney(Math.abs(remainingHundredths), currency),
              budget: formatMoney(budgetHundredths, currency),
            })}
          </Typography>
        </Column>
        <Tag label={formatPercent(spentFraction)} tone={isExceeded ? 'danger' : undefined} />
      </Row>
    </Column>
  );
}

interface MonthCardProps {
  entries: readonly LedgerEntry[];
  petId: string | undefined;
}

/** This month's total against the budget. */
export const MonthCard = memo(function MonthCard({ entries, petId }: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet } = useOverlays();
  const currency = useCurrency();
  const [budget] = useBudgets(petId);
  const period = toPeriod(useToday(), 'month');
  const monthEntries = useMemo(() => filterLedger(entries, { period }), [entries, period]);
  return (
    <HeroCard testID="month-card">
      <Column gap={SPACING.xxs}>
        <Typography variant="overline" color="onHero">
          {t('expenses.spentIn', { period: formatPeriod(period) })}
        </Typography>
        <Typography variant="display" color="onHero">
          {formatTotals(monthEntries) || formatMoney(0, currency)}
        </Typography>
      </Column>
      {budget && <BudgetBar {...calculateBudgetProgress(budget, monthEntries)} />}
      <Row>
        <HeroButton
          icon="stats-chart"
          label={t('expenses.statistics.title')}
          onPress={() => navigation.navigate('ExpenseStatistics', petId ? { petId } : undefined)}
        />
        <HeroButton
          icon="flag"
          label={t(budget ? 'expenses.budget.edit' : 'expenses.budget.set')}
          onPress={() => openSheet('budget', { petId })}
        />
      </Row>
    </HeroCard>
  );
});
