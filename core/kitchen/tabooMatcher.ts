import type { CatalogItem } from '../catalogs/schemas';
import { groupBy, listUnique } from '../collections';
import type { Species } from '../pets/options';
import { normalizeText } from '../text/search';

export type Taboo = CatalogItem<'taboos'>;

/** Returns the taboos that a food is or names, toxic ones first. */
export type TabooMatcher = (food: { name: string; tabooKey: string | null }) => readonly Taboo[];

interface Phrase {
  taboo: Taboo;
  stems: string[];
  /** A word that must also stand alone somewhere in the name. */
  qualifier?: string;
}

/** Token indexes; `end` is exclusive. */
interface Span {
  start: number;
  end: number;
}

/** A Latin word, one Chinese character, or a punctuation mark that a phrase cannot span. */
const TOKEN = /[a-z]+|\d+|[\u3400-\u9fff]|[,;()/+&、]/g;
const STANDALONE_WORD = /[a-z]+|[\u3400-\u9fff]+/g;
/** Words that food tables put after the noun, as in "Salmon, sockeye (raw)". */
const QUALIFIERS = ['raw', 'uncooked', 'cooked', 'wild', 'sprouted', '生', '熟'];

function splitTokens(text: string): string[] {
  return normalizeText(text).match(TOKEN) ?? [];
}

/** Gives an English noun and its plural the same stem. */
function toStem(token: string): string {
  return token
    .replace(/(ch|sh|o)es$/, '$1')
    .replace(/([^s])s$/, '$1')
    .replace(/ie$/, 'y');
}

function listPhrases(taboo: Taboo): Phrase[] {
  return [taboo.food, taboo.foodZh, ...taboo.aliases, ...taboo.aliasesZh].flatMap((name) => {
    const stems = splitTokens(name).map(toStem);
    const [firstStem = '', ...otherStems] = stems;
    const phrases: Phrase[] = [{ taboo, stems }];
    // A single character such as 鱼 ends too many unrelated names to match apart from its qualifier.
    const isSeparable = QUALIFIERS.includes(firstStem) && otherStems.join('').length > 1;
    if (isSeparable) phrases.push({ taboo, stems: otherStems, qualifier: firstStem });
    return phrases;
  });
}

function occursAt(tokens: readonly string[], sequence: readonly string[], start: number): boolean {
  return sequence.every((token, offset) => tokens[start + offset] === token);
}

function isStrictlyInside(inner: Span, outer: Span): boolean {
  return (
    outer.start <= inner.start && inner.end <= outer.end && outer.end - outer.start > inner.end - inner.start
  );
}

/** Exceptions are compared unstemmed, so that "grape tomato" never hides "grapes tomato". */
function overlapsException(tokens: readonly string[], match: Span, taboo: Taboo): boolean {
  const exceptionSpans = taboo.exceptions
    .map(splitTokens)
    .flatMap((exception) =>
      tokens.flatMap((_token, start) =>
        occursAt(tokens, exception, start) ? [{ start, end: start + exception.length }] : [],
      ),
    );
  return exceptionSpans.some(
    (span) => span.start < match.end && match.start < span.end && !isStrictlyInside(span, match),
  );
}

function findNamedTaboos(name: string, phrasesByFirstStem: Map<string | undefined, Phrase[]>): Taboo[] {
  const tokens = splitTokens(name);
  const stems = tokens.map(toStem);
  const words: string[] = normalizeText(name).match(STANDALONE_WORD) ?? [];
  const matches = stems
    .flatMap((stem, start) =>
      (phrasesByFirstStem.get(stem) ?? [])
        .filter((phrase) => occursAt(stems, phrase.stems, start))
        .filter(({ qualifier }) => !qualifier || words.includes(qualifier))
        .map((phrase) => ({ taboo: phrase.taboo, start, end: start + phrase.stems.length })),
    )
    .filter((match) => !overlapsException(tokens, match, match.taboo));
  // The longest name wins: "chamomile tea" is chamomile, not tea.
  return matches
    .filter((match) => !matches.some((other) => isStrictlyInside(match, other)))
    .map(({ taboo }) => taboo);
}

function getSeverityRank({ severity, appliesWhen }: Taboo): number {
  if (severity === 'mild') return 2;
  return appliesWhen === 'excess' ? 1 : 0;
}

export function sortToxicFirst(taboos: readonly Taboo[]): Taboo[] {
  return [...taboos].sort((left, right) => getSeverityRank(left) - getSeverityRank(right));
}

/** With `species` undefined, the taboos of every species apply. */
export function filterTaboos(taboos: readonly Taboo[], species: Species | undefined): readonly Taboo[] {
  return species ? taboos.filter((taboo) => taboo.species.includes(species)) : taboos;
}

export function createTabooMatcher(taboos: readonly Taboo[]): TabooMatcher {
  const phrasesByFirstStem = groupBy(taboos.flatMap(listPhrases), ({ stems }) => stems[0]);
  const cache = new Map<string, readonly Taboo[]>();
  return function matchTaboos({ name, tabooKey }) {
    const cacheKey = JSON.stringify([name, tabooKey]);
    let matches = cache.get(cacheKey);
    if (!matches) {
      const linkedTaboos = tabooKey ? taboos.filter(({ key }) => key === tabooKey) : [];
      matches = sortToxicFirst(listUnique([...linkedTaboos, ...findNamedTaboos(name, phrasesByFirstStem)]));
      cache.set(cacheKey, matches);
    }
    return matches;
  };
}
