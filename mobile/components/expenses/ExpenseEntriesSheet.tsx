import { filterLedger } from '@pawmanac/core/expenses/filter';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDayItems } from '@/hooks/expenses/useDayItems';
import { useLedger } from '@/hooks/expenses/useLedger';
import { useToday } from '@/hooks/useClock';
import type { SheetProps } from '@/lib/features';
import { Sheet } from '../sheets/Sheet';
import { Button } from '../ui/Button';
import { Typography } from '../ui/Typography';
import { EntriesSummary } from './EntriesSummary';
import { ExpenseListItem } from './ExpenseListItem';

/** The entries behind one figure of the statistics. */
export function ExpenseEntriesSheet({ title, petId, filter }: SheetProps['expenseEntries']): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const ledger = useLedger(petId);
  const entries = useMemo(() => filterLedger(ledger, filter), [ledger, filter]);
  const { items, loadNextPage } = useDayItems(entries);
  return (
    <Sheet icon="wallet" title={title}>
      <EntriesSummary entries={entries} />
      {entries.length === 0 && <Typography color="muted">{t('expenses.statistics.emptyTitle')}</Typography>}
      <View>
        {items.map((item) => (
          <ExpenseListItem key={item.key} item={item} today={today} />
        ))}
      </View>
      {items.length < entries.length && (
        <Button variant="secondary" label={t('expenses.showMore')} onPress={loadNextPage} />
      )}
    </Sheet>
  );
}
