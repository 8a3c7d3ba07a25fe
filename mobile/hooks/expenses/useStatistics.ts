import { filterLedger } from '@pawmanac/core/expenses/filter';
import { listLifetimeCosts, type LifetimeCost } from '@pawmanac/core/expenses/lifetime';
import type { Period } from '@pawmanac/core/expenses/periods';
import { calculateStatistics, type PeriodStatistics } from '@pawmanac/core/expenses/statistics';
import { sumByCurrency } from '@pawmanac/core/expenses/totals';
import { useMemo, useState } from 'react';
import { useToday } from '../useClock';
import { useCurrency } from '../useCurrency';
import { usePets } from '../useEntities';
import { useLedger } from './useLedger';

interface ExpenseStatistics {
  statistics: PeriodStatistics;
  lifetimeCosts: LifetimeCost[];
  /** The currency of every figure. */
  currency: string;
  currencies: string[];
  selectCurrency: (currency: string) => void;
}

export function useStatistics(period: Period, petId: string | undefined): ExpenseStatistics {
  const today = useToday();
  const pets = usePets();
  const ledger = useLedger(petId);
  const userCurrency = useCurrency();
  const [selectedCurrency, selectCurrency] = useState(userCurrency);
  const currencies = useMemo(() => sumByCurrency(ledger).map(({ key }) => key), [ledger]);
  const currency = currencies.includes(selectedCurrency) ? selectedCurrency : (currencies[0] ?? userCurrency);
  const entries = useMemo(() => filterLedger(ledger, { currency }), [ledger, currency]);
  const statistics = useMemo(() => calculateStatistics(entries, period, today), [entries, period, today]);
  const lifetimeCosts = useMemo(() => listLifetimeCosts(entries, pets, today), [entries, pets, today]);
  return { statistics, lifetimeCosts, currency, currencies, selectCurrency };
}
