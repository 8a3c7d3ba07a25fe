import { listUnique } from '../collections';
import { cacheNormalizedText, normalizeText } from '../text/search';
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
  const { period = '', currency, categories, authorId, minHundredths = 0, maxHundredths = Infinity } = filter;
  return entries.filter(
    (entry) =>
      entry.date.startsWith(period) &&
      entry.hundredths >= minHundredths &&
      entry.hundredths <= maxHundredths &&
      (currency === undefined || entry.currency === currency) &&
      (categories === undefined || categories.includes(entry.category)) &&
      (authorId === undefined || entry.source.authorId === authorId),
  );
}

const getNormalizedNote = cacheNormalizedText(({ note }: LedgerEntry['source']) => note);

/** The entries whose note or category name contains every term of `query`. Keeps the date order. */
export function searchLedger(
  entries: readonly LedgerEntry[],
  query: string,
  getCategoryName: (category: string) => string,
): readonly LedgerEntry[] {
  const terms = normalizeText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return entries;
  const categories = listUnique(entries.map(({ category }) => category));
  const nameByCategory = new Map(
    categories.map((category) => [category, normalizeText(getCategoryName(category))]),
  );
  return entries.filter(({ source, category }) =>
    terms.every(
      (term) => nameByCategory.get(category)?.includes(term) || getNormalizedNote(source).includes(term),
    ),
  );
}
