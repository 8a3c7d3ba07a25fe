import type { LedgerFilter } from '@pawmanac/core/expenses/filter';
import type { Period } from '@pawmanac/core/expenses/periods';
import { formatPeriod } from '@/lib/expenses/display';
import { joinDetails } from '@/lib/format';
import { useOverlays } from '../useOverlays';

interface EntriesRequest extends LedgerFilter {
  /** Precedes the period in the sheet's title. */
  name?: string;
  period: Period;
  petId: string | undefined;
}

/** Returns a function that opens the entries behind one figure of the statistics. */
export function useShowEntries(): (request: EntriesRequest) => void {
  const { openSheet } = useOverlays();
  return ({ name, petId, ...filter }) =>
    openSheet('expenseEntries', { title: joinDetails([name, formatPeriod(filter.period)]), petId, filter });
}
