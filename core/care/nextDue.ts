import type { CatalogData } from '../catalogs/schemas';
import { groupBy } from '../collections';
import { DAY_MS } from '../limits';
import type { Species } from '../pets/options';
import { BUILT_IN_TYPE_IDS } from '../records/builtInTypes';
import { normalizeText } from '../text/search';
import { addRepeatUnits } from './recurrence';

type CareInterval = CatalogData<'care-intervals'>;

const FOLLOW_UP_KINDS = ['vaccine', 'deworming'] as const;
const WEEKS_PER_YEAR = 52;

/** Other words by which a record names an item of the interval table. */
const SYNONYMS: Record<string, string[]> = {
  rabies: ['狂犬'],
  leptospirosis: ['lepto', '钩端'],
  distemper: ['dhpp', 'dapp', '犬瘟'],
  panleukopenia: ['fvrcp', '三联', '猫瘟'],
};

type FollowUpKind = (typeof FOLLOW_UP_KINDS)[number];

interface Treatment {
  kind: FollowUpKind;
  date: string;
  /** The record's notes, which may name the vaccine. */
  text: string;
  species: Species;
  birthDate: string | null;
}

export function findFollowUpKind(typeId: string): FollowUpKind | undefined {
  return FOLLOW_UP_KINDS.find((kind) => BUILT_IN_TYPE_IDS[kind] === typeId);
}

function isItemNamed(item: string, text: string): boolean {
  const terms = normalizeText(item).split(/\s*,\s*/);
  const synonyms = Object.entries(SYNONYMS).flatMap(([term, words]) => (terms.includes(term) ? words : []));
  return [...terms, ...synonyms].some((term) => normalizeText(text).includes(term));
}

function findIntervalForAge(intervals: readonly CareInterval[], ageWeeks: number): CareInterval | undefined {
  const findPhase = (phase: CareInterval['phase']): CareInterval | undefined =>
    intervals.find((interval) => interval.phase === phase);
  const growthPhase = [findPhase('first-series'), findPhase('juvenile')].find(
    (interval) => ageWeeks < (interval?.untilAgeWeeks ?? 0),
  );
  const firstBooster = ageWeeks < WEEKS_PER_YEAR ? findPhase('first-booster') : undefined;
  return growthPhase ?? firstBooster ?? findPhase('adult');
}

/** The earliest date that the table gives for the named items, or for any item if none is named. */
export function suggestNextDueDate(
  { kind, date, text, species, birthDate }: Treatment,
  intervals: readonly CareInterval[],
): string | undefined {
  const ageWeeks = birthDate ? (Date.parse(date) - Date.parse(birthDate)) / (7 * DAY_MS) : Infinity;
  const candidates = intervals.filter((interval) => interval.species === species && interval.kind === kind);
  const named = candidates.filter(({ item }) => isItemNamed(item, text));
  const intervalsByItem = groupBy(named.length > 0 ? named : candidates, ({ item }) => item);
  const dueDates = [...intervalsByItem.values()].flatMap((itemIntervals) => {
    const interval = findIntervalForAge(itemIntervals, ageWeeks);
    if (!interval?.intervalMin) return [];
    return addRepeatUnits(
      date,
      interval.intervalUnit === 'week' ? 'weekly' : 'monthly',
      interval.intervalMin,
    );
  });
  return dueDates.sort()[0];
}
