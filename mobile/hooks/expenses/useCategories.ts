import { listUnique } from '@pawmanac/core/collections';
import { BUILT_IN_CATEGORIES } from '@pawmanac/core/expenses/categories';
import { useMemo } from 'react';
import { useLedger } from './useLedger';

/** The categories in use, most recent first, then the remaining built-in ones. */
export function useCategories(): string[] {
  const entries = useLedger();
  return useMemo(
    () => listUnique([...entries.map(({ category }) => category), ...BUILT_IN_CATEGORIES]),
    [entries],
  );
}
