import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { toLocalDate } from '../dates/calendarDate';
import type { LedgerEntry } from './ledger';

export interface LifetimeCost {
  petId: string;
  hundredths: number;
  monthlyHundredths: number;
  firstDate: string;
}

interface SpendingHistory {
  hundredths: number;
  firstDate: string;
  lastDate: string;
}

function mapSpendingHistories(newestFirst: readonly LedgerEntry[]): Map<string, SpendingHistory> {
  const historyByPetId = new Map<string, SpendingHistory>();
  for (const { date, portions } of newestFirst) {
    for (const { petId, hundredths } of portions) {
      const history = historyByPetId.get(petId) ?? { hundredths: 0, firstDate: date, lastDate: date };
      history.hundredths += hundredths;
      history.firstDate = date;
      historyByPetId.set(petId, history);
    }
  }
  return historyByPetId;
}

/**
 * The average covers every calendar month from a pet's first expense through `today` or its `deathDate`,
 * or through its last expense if that is later. `newestFirst` must share one currency.
 */
export function listLifetimeCosts(
  newestFirst: readonly LedgerEntry[],
  pets: readonly { id: string; deathDate: string | null }[],
  today: string,
): LifetimeCost[] {
  const historyByPetId = mapSpendingHistories(newestFirst);
  return pets.flatMap(({ id, deathDate }) => {
    const history = historyByPetId.get(id);
    if (!history) return [];
    const { hundredths, firstDate, lastDate } = history;
    const monthCount = Math.max(countMonths(firstDate, lastDate), countMonths(firstDate, deathDate ?? today));
    return { petId: id, hundredths, firstDate, monthlyHundredths: Math.round(hundredths / monthCount) };
  });
}

function countMonths(firstDate: string, lastDate: string): number {
  return differenceInCalendarMonths(toLocalDate(lastDate), toLocalDate(firstDate)) + 1;
}
