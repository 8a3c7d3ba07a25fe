const MONTHS_AND_DAY_HALVES = /(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m$/gi;
const DIGITS_AND_SIGNS = /^[\d\s.,:/%()$€£¥e年月日+-]+$/i;

/** Leading apostrophes are ignored, so that escaping is reversible. Text with a leading sign is escaped as a formula. */
function isNumericText(text: string): boolean {
  const bareText = text.replace(/^'+/, '');
  if (!/\d/.test(bareText)) return /^(true|false)$/i.test(bareText);
  return !/^\s*[+-]/.test(bareText) && DIGITS_AND_SIGNS.test(bareText.replace(MONTHS_AND_DAY_HALVES, ''));
}

/** Prefixes an apostrophe to text such as `007` or `1/2`, which a spreadsheet would turn into a number or date. */
export function escapeNumericText(text: string): string {
  return isNumericText(text) ? `'${text}` : text;
}

export function unescapeNumericText(cell: string): string {
  return cell.startsWith("'") && isNumericText(cell) ? cell.slice(1) : cell;
}
