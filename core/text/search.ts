const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const WORD_CHARACTER = /[a-z0-9\u00df-\u052f]/;

/** Folds case, accents and character width. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
}

function matchesWordStart(normalizedText: string, term: string): boolean {
  for (
    let index = normalizedText.indexOf(term);
    index >= 0;
    index = normalizedText.indexOf(term, index + 1)
  ) {
    if (!WORD_CHARACTER.test(normalizedText.charAt(index - 1))) return true;
  }
  return false;
}

/**
 * Returns the items that contain every term of `query`, word-start matches first and otherwise in
 * input order. `getNormalizedText` returns `normalizeText` output, so that callers can cache it.
 */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getNormalizedText: (item: Item) => string,
): readonly Item[] {
  const terms = normalizeText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return items;
  let matches = items;
  for (const term of terms) matches = matches.filter((item) => getNormalizedText(item).includes(term));
  const wordStartMatches: Item[] = [];
  const innerMatches: Item[] = [];
  for (const item of matches) {
    const text = getNormalizedText(item);
    if (terms.every((term) => matchesWordStart(text, term))) wordStartMatches.push(item);
    else innerMatches.push(item);
  }
  return wordStartMatches.concat(innerMatches);
}

/** Wraps `getText` so that each immutable item is normalized once. */
export function cacheNormalizedText<Item extends object>(
  getText: (item: Item) => string,
): (item: Item) => string {
  const cache = new WeakMap<Item, string>();
  return (item) => {
    let text = cache.get(item);
    if (text === undefined) {
      text = normalizeText(getText(item));
      cache.set(item, text);
    }
    return text;
  };
}
