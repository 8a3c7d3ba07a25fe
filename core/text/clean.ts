const SURROGATE_PAIR_OR_HALF = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Removes NUL and unpaired surrogates, both of which PostgreSQL rejects. */
export function cleanText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(SURROGATE_PAIR_OR_HALF, (match) => (match.length === 2 ? match : ''));
}
