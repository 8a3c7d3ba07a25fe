import { listUnique } from '../collections';
import { cacheNormalizedText, searchItems } from '../text/search';
import type { Taboo, TabooMatcher } from './tabooMatcher';

const getSearchText = cacheNormalizedText((taboo: Taboo) =>
  [taboo.food, taboo.foodZh, ...taboo.aliases, ...taboo.aliasesZh].join('\n'),
);

/** The taboos that `query` names, as "onion" in "beef and onion pie", then those whose names contain it. */
export function searchTaboos(taboos: readonly Taboo[], query: string, matchTaboos: TabooMatcher): Taboo[] {
  return listUnique([
    ...matchTaboos({ name: query, tabooKey: null }),
    ...searchItems(taboos, query, getSearchText),
  ]);
}
