import { filterLedger, searchLedger } from '@pawmanac/core/expenses/filter';
import type { LedgerEntry } from '@pawmanac/core/expenses/ledger';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCategoryName } from '@/lib/expenses/categories';
import { parseNumberField } from '@/lib/forms/numberField';

export interface SearchFields {
  query: string;
  category: string | undefined;
  minAmount: string;
  maxAmount: string;
}

interface ExpenseSearch {
  fields: SearchFields;
  matches: readonly LedgerEntry[];
  /** True if a query or an amount bound has been typed. */
  hasTypedText: boolean;
  changeFields: (changes: Partial<SearchFields>) => void;
  /** Keeps its identity, so that the category tiles do not render on each keystroke. */
  selectCategory: (category: string | undefined) => void;
  clearFields: () => void;
}

const EMPTY_FIELDS: SearchFields = { query: '', category: undefined, minAmount: '', maxAmount: '' };

/** NaN, which matches no entry, for text that is not a number. */
function parseBound(text: string): number | undefined {
  const amount = parseNumberField(text);
  return amount === null ? undefined : Math.round(amount * 100);
}

export function useExpenseSearch(entries: readonly LedgerEntry[]): ExpenseSearch {
  const { t } = useTranslation();
  const [fields, setFields] = useState(EMPTY_FIELDS);
  const selectCategory = useCallback(
    (category: string | undefined) => setFields((current) => ({ ...current, category })),
    [],
  );
  const matches = useMemo(() => {
    const filteredEntries = filterLedger(entries, {
      categories: fields.category === undefined ? undefined : [fields.category],
      minHundredths: parseBound(fields.minAmount),
      maxHundredths: parseBound(fields.maxAmount),
    });
    return searchLedger(filteredEntries, fields.query, (category) => getCategoryName(t, category));
  }, [entries, fields, t]);

  return {
    fields,
    matches,
    hasTypedText: [fields.query, fields.minAmount, fields.maxAmount].some((text) => text.trim() !== ''),
    changeFields: (changes) => setFields((current) => ({ ...current, ...changes })),
    selectCategory,
    clearFields: () => setFields(EMPTY_FIELDS),
  };
}
