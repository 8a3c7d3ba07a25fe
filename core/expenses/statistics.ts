import { filterLedger } from './filter';
import { sliceSince, sumHundredths, type LedgerEntry } from './ledger';
import { getFirstDate, getPeriodUnit, listChartPeriods, shiftPeriod, toPeriod, type Period } from './periods';
import { sumByKey, sumByPet, type Subtotal } from './totals';

export interface PeriodStatistics {
  hundredths: number;
  entryCount: number;
  previousHundredths: number;
  /** One subtotal for each of `listChartPeriods`, in date order. */
  byPeriod: Subtotal[];
  byCategory: Subtotal[];
  byPet: Subtotal[];
  byAuthor: Subtotal[];
  runningTotals: number[];
  previousRunningTotals: number[];
  /** The total minus the previous period's running total at the same point. */
  differenceHundredths: number;
}

function sumByChartPeriod(entries: readonly LedgerEntry[], period: Period): Subtotal[] {
  const chartPeriods = listChartPeriods(period);
  const [start = period] = chartPeriods;
  const end = shiftPeriod(period, 1);
  const chartUnit = getPeriodUnit(period) === 'year' ? 'month' : 'day';
  const subtotals = sumByKey(
    entries.filter(({ date }) => date >= start && date < end),
    ({ date }) => toPeriod(date, chartUnit),
  );
  return chartPeriods.map(
    (key) => subtotals.find((subtotal) => subtotal.key === key) ?? { key, hundredths: 0 },
  );
}

/** Ends at `today`, or at the last future subtotal that is not zero. */
function listRunningTotals(subtotals: readonly Subtotal[], today: string): number[] {
  const finalTotal = sumHundredths(subtotals);
  const runningTotals: number[] = [];
  let total = 0;
  for (const { key, hundredths } of subtotals) {
    if (key > today && total === finalTotal) break;
    total += hundredths;
    runningTotals.push(total);
  }
  return runningTotals;
}

/** `newestFirst` must share one currency. */
export function calculateStatistics(
  newestFirst: readonly LedgerEntry[],
  period: Period,
  today: string,
): PeriodStatistics {
  const previousPeriod = shiftPeriod(period, -1);
  const [oldestChartPeriod = previousPeriod] = listChartPeriods(previousPeriod);
  const entries = sliceSince(newestFirst, getFirstDate(oldestChartPeriod));
  const periodEntries = filterLedger(entries, { period });
  const byPeriod = sumByChartPeriod(entries, period);
  const hundredths = sumHundredths(periodEntries);
  const previousHundredths = sumHundredths(filterLedger(entries, { period: previousPeriod }));
  const runningTotals = listRunningTotals(byPeriod, today);
  const previousRunningTotals = listRunningTotals(sumByChartPeriod(entries, previousPeriod), today);
  const isInProgress = runningTotals.length < byPeriod.length;
  const previousAtSamePoint = isInProgress ? previousRunningTotals[runningTotals.length - 1] : undefined;
  return {
    hundredths,
    entryCount: periodEntries.length,
    previousHundredths,
    byPeriod,
    byCategory: sumByKey(periodEntries, ({ category }) => category),
    byPet: sumByPet(periodEntries),
    byAuthor: sumByKey(periodEntries, ({ source }) => source.authorId),
    runningTotals,
    previousRunningTotals,
    differenceHundredths: hundredths - (previousAtSamePoint ?? previousHundredths),
  };
}
