// Leading apostrophes are part of the pattern, so that escaping is reversible for any text.
const NUMERIC_TEXT = /^'*(?:[(.,$€£¥]*\d[\d\s.,:/%()$€£¥e年月日+-]*(?:[ap]m)?|true|false)$/i;

/** Prefixes an apostrophe to text such as `007` or `1/2`, which a spreadsheet would turn into a number or date. */
export function escapeNumericText(text: string): string {
  return NUMERIC_TEXT.test(text) ? `'${text}` : text;
}

export function unescapeNumericText(cell: string): string {
  return cell.startsWith("'") && NUMERIC_TEXT.test(cell) ? cell.slice(1) : cell;
}
