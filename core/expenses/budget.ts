import type { EntityData } from '../entities/schemas';
import { toHundredths } from '../money/amount';
import { filterLedger } from './filter';
import { sumHundredths, type LedgerEntry } from './ledger';

export interface BudgetProgress {
  currency: string;
  budgetHundredths: number;
  /** Negative when the budget is exceeded. */
  remainingHundredths: number;
  /** Greater than 1 when the budget is exceeded. */
  spentFraction: number;
}

/** Only the `monthEntries` in the budget's currency count against it. */
export function calculateBudgetProgress(
  { amount, currency }: EntityData<'budget'>,
  monthEntries: readonly LedgerEntry[],
): BudgetProgress {
  const budgetHundredths = toHundredths(amount);
  const spentHundredths = sumHundredths(filterLedger(monthEntries, { currency }));
  return {
    currency,
    budgetHundredths,
    remainingHundredths: budgetHundredths - spentHundredths,
    spentFraction: spentHundredths / budgetHundredths,
  };
}
