export type DecimalMark = '.' | ',';
export type ParsedNumber = { ok: true; value: number } | { ok: false; reason: 'invalid' | 'ambiguous' };

const PATTERN_BY_DECIMAL_MARK: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(?:\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.\d*)?$/,
  ',': /^[+-]?(?:\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,\d*)?$/,
};

/** The Arabic and Persian digits and separators, which the number pad types in some regions. */
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_MARK = '\u066b';
const ARABIC_GROUP_MARK = '\u066c';
/** Unlike a point or a comma, each of these has one meaning. */
const ARABIC_MARK = /[\u066b\u066c]/;

function toAsciiNumber(input: string): string {
  return (
    input
      .normalize('NFKC')
      // In both ranges, a code point's last hexadecimal digit is its value.
      .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
      .replaceAll(ARABIC_GROUP_MARK, ',')
      .replace(ARABIC_DECIMAL_MARK, '.')
      .replace('。', '.')
      .replace('−', '-')
      .trim()
  );
}

function parseWithDecimalMark(text: string, decimalMark: DecimalMark): number | undefined {
  if (!/\d/.test(text) || !PATTERN_BY_DECIMAL_MARK[decimalMark].test(text)) return undefined;
  const [integerPart = '', fractionPart = ''] = text.split(decimalMark);
  const value = Number(`${integerPart.replace(/[^\d+-]/g, '')}.${fractionPart}`);
  return Number.isFinite(value) ? value : undefined;
}

/**
 * Reads a number written with either decimal mark, optional grouping, and digits of any width.
 * `decimalMark` is consulted only when both readings are valid and differ, as for `1,234`.
 */
export function parseNumber(input: string, decimalMark?: DecimalMark): ParsedNumber {
  const text = toAsciiNumber(input);
  const pointValue = parseWithDecimalMark(text, '.');
  const commaValue = ARABIC_MARK.test(input) ? undefined : parseWithDecimalMark(text, ',');
  if (pointValue !== undefined && commaValue !== undefined && pointValue !== commaValue) {
    if (!decimalMark) return { ok: false, reason: 'ambiguous' };
    return { ok: true, value: decimalMark === '.' ? pointValue : commaValue };
  }
  const value = pointValue ?? commaValue;
  return value === undefined ? { ok: false, reason: 'invalid' } : { ok: true, value };
}
