import { normalizeText } from '../text/search';
import type { LedgerEntry } from './ledger';
import type { Period } from './periods';

/** An absent field matches every entry. */
export interface LedgerFilter {
  period?: Period;
  currency?: string;
  categories?: readonly string[];
  authorId?: string;
  /** Inclusive. */
  minHundredths?: number;
  /** Inclusive. */
  maxHundredths?: number;
}

export function filterLedger(entries: readonly LedgerEntry[], filter: LedgerFilter): LedgerEntry[] {
  const { period, currency, categories, authorId, minHundredths = 0, maxHundredths = Infinity } = filter;
  return entries.filter(
    (entry) =>
      (period === undefined || entry.date.startsWith(period)) &&
      entry.hundredths >= minHundredths &&
      entry.hundredths <= maxHundredths &&
      (currency === undefined || entry.currency === currency) &&
      (categories === undefined || categories.includes(entry.category)) &&
      (authorId === undefined || entry.source.authorId === authorId),
  );
}

/** The entries whose note or category name contains every term of `query`. Keeps the date order. */
export function searchLedger(
  entries: readonly LedgerEntry[],
  query: string,
  getCategoryName: (category: string) => string,
): readonly LedgerEntry[] {
  const terms = normalizeText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return entries;
  const noteTermsByCategory = new Map<string, string[]>();

  /** The terms that the name of `category` lacks, and that a note must therefore contain. */
  function getNoteTerms(category: string): string[] {
    let noteTerms = noteTermsByCategory.get(category);
    if (!noteTerms) {
      noteTerms = terms.filter((term) => !normalizeText(getCategoryName(category)).includes(term));
      noteTermsByCategory.set(category, noteTerms);
    }
    return noteTerms;
  }

  return entries.filter(({ category, normalizedNote }) =>
    getNoteTerms(category).every((term) => normalizedNote.includes(term)),
  );
}
