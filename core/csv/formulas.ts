// Leading apostrophes are part of both patterns, so that escaping is reversible for any text.
const FORMULA_START = /^'*\s*[=+\-@＝＋－＠]/;
const ESCAPED_FORMULA_START = /^'+\s*[=+\-@＝＋－＠]/;

/** Prefixes an apostrophe to `text` that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return ESCAPED_FORMULA_START.test(text) ? text.slice(1) : text;
}
