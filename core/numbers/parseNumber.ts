export type DecimalMark = '.' | ',';
export type ParsedNumber = { ok: true; value: number } | { ok: false; reason: 'invalid' | 'ambiguous' };

const PATTERN_BY_DECIMAL_MARK: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(?:\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.\d*)?$/,
  ',': /^[+-]?(?:\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,\d*)?$/,
};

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
  const text = input.normalize('NFKC').replace('。', '.').replace('−', '-').trim();
  const pointValue = parseWithDecimalMark(text, '.');
  const commaValue = parseWithDecimalMark(text, ',');
  if (pointValue !== undefined && commaValue !== undefined && pointValue !== commaValue) {
    if (!decimalMark) return { ok: false, reason: 'ambiguous' };
    return { ok: true, value: decimalMark === '.' ? pointValue : commaValue };
  }
  const value = pointValue ?? commaValue;
  return value === undefined ? { ok: false, reason: 'invalid' } : { ok: true, value };
}
