import { groupBy } from '../collections';
import type { Entity } from '../entities/entity';
import { compareNewestFirst } from '../entities/history';
import { calculatePortion, toHundredths } from '../money/amount';
import { cacheNormalizedText } from '../text/search';
import { normalizeCategory } from './categories';
import type { NamedPet } from './writes';

interface PetPortion {
  petId: string;
  hundredths: number;
}

/** An expense as one user sees it: all of their own, or the shared pets' portions of another member's. */
export interface LedgerEntry {
  /** The user's own expense, or the first visible portion of another member's. */
  source: Entity<'expense' | 'expensePortion'>;
  date: string;
  category: string;
  currency: string;
  /** `normalizeText` of the note, for search. */
  normalizedNote: string;
  /** The sum of `portions`. */
  hundredths: number;
  portions: readonly PetPortion[];
}

const getNormalizedNote = cacheNormalizedText(({ note }: LedgerEntry['source']) => note);

export function sumHundredths(items: readonly { hundredths: number }[]): number {
  return items.reduce((sum, { hundredths }) => sum + hundredths, 0);
}

function splitExpense({ amount, petIds }: Entity<'expense'>): PetPortion[] {
  const hundredths = toHundredths(amount);
  return petIds.map((petId, index) => ({
    petId,
    hundredths: calculatePortion(hundredths, petIds.length, index),
  }));
}

function createEntry(
  source: LedgerEntry['source'],
  portions: PetPortion[],
  defaultCurrency: string,
): LedgerEntry {
  return {
    source,
    date: source.date,
    category: normalizeCategory(source.category),
    currency: source.currency ?? defaultCurrency,
    normalizedNote: getNormalizedNote(source),
    hundredths: sumHundredths(portions),
    portions,
  };
}

/** A frozen portion misses later edits, so portions of one expense can differ in more than the amount. */
function getExpenseVersionKey({ id, authorId, currency, date, category }: Entity<'expensePortion'>): string {
  return [id, authorId, currency, date, category].join('/');
}

/** Newest first, like `expenses`. Portions authored by `userId` are skipped because their expenses are counted. */
export function buildLedger(
  expenses: readonly Entity<'expense'>[],
  portionRows: readonly Entity<'expensePortion'>[],
  userId: string,
  defaultCurrency: string,
): LedgerEntry[] {
  const entries = expenses.map((expense) => createEntry(expense, splitExpense(expense), defaultCurrency));
  const otherAuthorsRows = portionRows.filter(({ authorId }) => authorId !== userId);
  if (otherAuthorsRows.length === 0) return entries;
  for (const rows of groupBy(otherAuthorsRows, getExpenseVersionKey).values()) {
    const portions = rows.map(({ space, amount }) => ({ petId: space, hundredths: toHundredths(amount) }));
    if (rows[0]) entries.push(createEntry(rows[0], portions, defaultCurrency));
  }
  return entries.sort((left, right) => compareNewestFirst(left.source, right.source));
}

/** The entries that include `petId`, each reduced to that pet's portion. */
export function restrictToPet(entries: readonly LedgerEntry[], petId: string): LedgerEntry[] {
  const petEntries: LedgerEntry[] = [];
  for (const entry of entries) {
    const portion = entry.portions.find((candidate) => candidate.petId === petId);
    if (!portion) continue;
    petEntries.push(
      entry.portions.length === 1 ? entry : { ...entry, hundredths: portion.hundredths, portions: [portion] },
    );
  }
  return petEntries;
}

/** The entries dated `startDate` or later. Older entries are not visited. */
export function sliceSince(newestFirst: readonly LedgerEntry[], startDate: string): readonly LedgerEntry[] {
  const endIndex = newestFirst.findIndex(({ date }) => date < startDate);
  return endIndex < 0 ? newestFirst : newestFirst.slice(0, endIndex);
}

/** Current names, and for a pet that is deleted or no longer shared, the name on its newest expense. */
export function mapPetNames(
  newestFirst: readonly Entity<'expense'>[],
  pets: readonly NamedPet[],
): Map<string, string> {
  const nameByPetId = new Map(pets.map(({ id, name }) => [id, name]));
  for (const { petIds, petNames } of newestFirst) {
    for (const petId of petIds) {
      if (!nameByPetId.has(petId) && petNames[petId]) nameByPetId.set(petId, petNames[petId]);
    }
  }
  return nameByPetId;
}
