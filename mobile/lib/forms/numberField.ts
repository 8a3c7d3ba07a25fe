import { parseNumber, type DecimalMark } from '@pawmanac/core/numbers/parseNumber';
import { getLocales } from 'expo-localization';

const DECIMAL_MARK: DecimalMark = getLocales()[0].decimalSeparator === ',' ? ',' : '.';

/** Null for an empty field, and NaN, which every schema rejects, for text that is not a number. */
export function parseNumberField(text: string): number | null {
  if (text.trim() === '') return null;
  const parsed = parseNumber(text, DECIMAL_MARK);
  return parsed.ok ? parsed.value : NaN;
}

/** The text that `parseNumberField` reads back as `value`. */
export function formatNumberField(value: number | null | undefined): string {
  return value === null || value === undefined ? '' : String(value).replace('.', DECIMAL_MARK);
}
