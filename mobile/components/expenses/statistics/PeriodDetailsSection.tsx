import { getPeriodUnit } from '@pawmanac/core/expenses/periods';
import { memo, type ReactNode } from 'react';
import { useShowEntries } from '@/hooks/expenses/useShowEntries';
import { AuthorBreakdownCard, PetBreakdownCard } from './BreakdownCards';
import { CategoryPieCard } from './CategoryPieCard';
import { RunningTotalCard } from './RunningTotalCard';
import type { PeriodFigures } from './StatisticsCard';

export const PeriodDetailsSection = memo(function PeriodDetailsSection({
  petId,
  ...figures
}: PeriodFigures & { petId: string | undefined }): ReactNode {
  const { statistics, period, currency } = figures;
  const showEntries = useShowEntries();
  const scope = { period, currency, petId };
  if (statistics.hundredths === 0) return null;
  return (
    <>
      <CategoryPieCard
        {...figures}
        onSelect={(name, categories) => showEntries({ ...scope, name, categories })}
      />
      {!petId && (
        <PetBreakdownCard {...figures} onSelect={(name, id) => showEntries({ ...scope, name, petId: id })} />
      )}
      {getPeriodUnit(period) !== 'day' && <RunningTotalCard {...figures} />}
      <AuthorBreakdownCard
        {...figures}
        onSelect={(name, authorId) => showEntries({ ...scope, name, authorId })}
      />
    </>
  );
});
