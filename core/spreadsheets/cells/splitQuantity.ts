interface QuantityParts {
  /** Text before the digits, such as a currency sign. */
  prefix: string;
  /** Signed, for `parseNumber`. Empty unless the cell holds exactly one number. */
  numberText: string;
  /** Text after the digits, such as a unit. */
  suffix: string;
}

/** Groups: sign, prefix, number, suffix. A bare decimal mark, as in `12,-`, is dropped. */
const QUANTITY_PATTERN = /^([+-]?)\s*(?:([^\d\s.,+-]+)(?:\.\s)?)?\s*([+-]?[\d.,'’ ]*\d)(?:[.,]-*)?(\D*)$/;
const ACCOUNTING_NEGATIVE = /^\((.*)\)$/;
/** Bounds the pattern's backtracking. */
const MAX_CELL_LENGTH = 64;

export function splitQuantity(cell: string): QuantityParts {
  const text = cell
    .normalize('NFKC')
    .replace('−', '-')
    .replace('。', '.')
    .replace(ACCOUNTING_NEGATIVE, '-$1');
  const match = text.length <= MAX_CELL_LENGTH ? QUANTITY_PATTERN.exec(text) : null;
  const [, sign = '', prefix = '', digits = '', suffix = ''] = match ?? [];
  return { prefix, numberText: sign + digits, suffix: suffix.trim() };
}

/** Reads a number such as `1.5E-07`, as spreadsheets write very small and very large ones. */
export function parseExponential(cell: string): number | undefined {
  return /^-?\d([.,]\d+)?e[+-]\d+$/i.test(cell) ? Number(cell.replace(',', '.')) : undefined;
}
