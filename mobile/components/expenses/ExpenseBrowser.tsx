import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useExpenseSearch } from '@/hooks/expenses/useExpenseSearch';
import { useLedger } from '@/hooks/expenses/useLedger';
import { useIsHistoryComplete } from '@/hooks/sync/useSyncStatus';
import { usePets } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { HistoryBanner } from '../sync/HistoryBanner';
import { EmptyNotice } from '../ui/EmptyNotice';
import { Column } from '../ui/Layout';
import { LoadingRows } from '../ui/LoadingRows';
import { RoundButton } from '../ui/RoundButton';
import { CategoryFilter } from './CategoryFilter';
import { EntriesSummary } from './EntriesSummary';
import { ExpenseList } from './ExpenseList';
import { ExpenseSearchBar } from './ExpenseSearchBar';
import { MonthCard } from './MonthCard';

interface ExpenseBrowserProps {
  petId: string | undefined;
  petFilter?: ReactNode;
}

/** The month's total, the search and the list, for one pet or for all. */
export function ExpenseBrowser({ petId, petFilter }: ExpenseBrowserProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const hasPets = usePets().length > 0;
  const isHistoryComplete = useIsHistoryComplete();
  const entries = useLedger(petId);
  const { fields, matches, hasTypedText, changeFields, selectCategory, clearFields } =
    useExpenseSearch(entries);
  const isFiltered = hasTypedText || fields.category !== undefined;
  const addAction = { label: t('expenses.add'), onPress: () => openSheet('expense', { petId }) };

  const header = (
    <Column gap={SPACING.sm}>
      {petFilter}
      <HistoryBanner />
      {!hasTypedText && <MonthCard entries={entries} petId={petId} />}
      <CategoryFilter entries={entries} selected={fields.category} onSelect={selectCategory} />
      {isFiltered && <EntriesSummary entries={matches} />}
    </Column>
  );
  const emptyNotice = isFiltered ? (
    <EmptyNotice
      icon="magnify"
      title={t('expenses.search.emptyTitle')}
      message={t('expenses.search.emptyMessage')}
      action={{ label: t('expenses.search.clear'), onPress: clearFields }}
    />
  ) : (
    <EmptyNotice
      icon="wallet"
      title={t('expenses.emptyTitle')}
      message={t('expenses.emptyMessage')}
      action={addAction}
    />
  );

  return (
    <>
      <ExpenseSearchBar fields={fields} onChange={changeFields} />
      <ExpenseList
        entries={matches}
        scrollResetKey={JSON.stringify([petId, fields])}
        header={header}
        emptyNotice={isHistoryComplete ? emptyNotice : <LoadingRows />}
      />
      {hasPets && entries.length > 0 && <RoundButton variant="floating" icon="add" {...addAction} />}
    </>
  );
}
