const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const WORD_CHARACTER = /[a-z0-9\u00df-\u052f]/;

/** Characters that Unicode does not decompose to the form that people type. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const UNDECOMPOSED_CHARACTER = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Folds case, accents and character width. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(UNDECOMPOSED_CHARACTER, (character) => PLAIN_FORMS[character] ?? character);
}

/** Items with their normalized texts, which are joined so that one `indexOf` skips many items. */
export interface SearchIndex<Item> {
  items: readonly Item[];
  /** Each item's text ends with a line feed, which no search term contains. */
  text: string;
  /** For each item, the offset in `text` just after its line feed. */
  endOffsets: readonly number[];
}

function joinTexts<Item>(items: readonly Item[], normalizedTexts: readonly string[]): SearchIndex<Item> {
  let offset = 0;
  const endOffsets = normalizedTexts.map(({ length }) => (offset += length + 1));
  return { items, text: `${normalizedTexts.join('\n')}\n`, endOffsets };
}

export function createSearchIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): SearchIndex<Item> {
  const normalizedTexts = items.map((item) => normalizeText(getText(item)));
  return joinTexts(items, normalizedTexts);
}

/** The items whose text contains `term`, each with that text. */
function findCandidates<Item>(
  { items, text, endOffsets }: SearchIndex<Item>,
  term: string,
): { item: Item; text: string }[] {
  const candidates: { item: Item; text: string }[] = [];
  let matchOffset = text.indexOf(term);
  if (matchOffset < 0) return candidates;
  let startOffset = 0;
  items.forEach((item, index) => {
    const endOffset = endOffsets[index] ?? text.length;
    if (matchOffset >= startOffset && matchOffset < endOffset) {
      candidates.push({ item, text: text.slice(startOffset, endOffset) });
      matchOffset = text.indexOf(term, endOffset);
    }
    startOffset = endOffset;
  });
  return candidates;
}

function matchesWordStart(normalizedText: string, term: string): boolean {
  for (
    let index = normalizedText.indexOf(term);
    index >= 0;
    index = normalizedText.indexOf(term, index + 1)
  ) {
    if (index === 0 || !WORD_CHARACTER.test(normalizedText.charAt(index - 1))) return true;
  }
  return false;
}

/**
 * Yields the items that contain every term of `query`, word-start matches first and otherwise in input
 * order. A caller that stops early leaves the later indexes unread.
 */
export function* searchIndexes<Item>(indexes: Iterable<SearchIndex<Item>>, query: string): Generator<Item> {
  const terms = normalizeText(query).split(/\s+/).filter(Boolean);
  const innerMatches: Item[] = [];
  for (const index of indexes) {
    for (const { item, text } of findCandidates(index, terms[0] ?? '')) {
      if (terms.every((term) => matchesWordStart(text, term))) yield item;
      else if (terms.every((term) => text.includes(term))) innerMatches.push(item);
    }
  }
  yield* innerMatches;
}

/** `searchIndexes` for a short list. `getNormalizedText` returns `normalizeText` output, which callers can cache. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getNormalizedText: (item: Item) => string,
): readonly Item[] {
  if (query.trim() === '') return items;
  const normalizedTexts = items.map((item) => getNormalizedText(item));
  return [...searchIndexes([joinTexts(items, normalizedTexts)], query)];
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
