import { toCalendarDate } from '../dates/calendarDate';

export interface Gs1Data {
  gtin: string;
  expiresAt?: string;
  lot?: string;
}

const GROUP_SEPARATOR = '\u001d';
const GTIN_AI = '01';
const LOT_AI = '10';
const EXPIRY_AI = '17';
/** Value lengths of the application identifiers (AIs) that need no separator after them. */
const FIXED_LENGTHS: Record<string, number> = { '01': 14, 11: 6, 12: 6, 13: 6, 15: 6, 16: 6, 17: 6, 20: 2 };

export function appendCheckDigit(digits: string): string {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

/** Pads an EAN-8, UPC-A, EAN-13 or GTIN-14 with a valid check digit to 14 digits. */
export function parseGtin(text: string): string | undefined {
  const isValid = /^(\d{8}|\d{12,14})$/.test(text) && appendCheckDigit(text.slice(0, -1)) === text;
  return isValid ? text.padStart(14, '0') : undefined;
}

/** Parses `YYMMDD`, where day `00` is the month's last day. */
function parseExpiry(value = ''): string | undefined {
  if (!/^\d{6}$/.test(value)) return undefined;
  const year = 2000 + Number(value.slice(0, 2));
  const monthIndex = Number(value.slice(2, 4)) - 1;
  const day = Number(value.slice(4));
  const date = day === 0 ? new Date(year, monthIndex + 1, 0, 12) : new Date(year, monthIndex, day, 12);
  return date.getMonth() === monthIndex ? toCalendarDate(date) : undefined;
}

function readElementString(text: string): Map<string, string> {
  const fields = new Map<string, string>();
  for (let remainder of text.split(GROUP_SEPARATOR)) {
    while (remainder) {
      const identifier = remainder.slice(0, 2);
      const endIndex = 2 + (FIXED_LENGTHS[identifier] ?? remainder.length);
      fields.set(identifier, remainder.slice(2, endIndex));
      remainder = remainder.slice(endIndex);
    }
  }
  return fields;
}

function readMatches(text: string, pattern: RegExp): Map<string, string> {
  return new Map(
    Array.from(text.matchAll(pattern), ([, identifier = '', value = '']) => [identifier, value]),
  );
}

/** GS1 values are ASCII, so each percent-escape is one character. */
function decodeAsciiEscapes(value: string): string {
  return value.replace(/%([2-7][0-9a-f])/gi, (escape) => decodeURIComponent(escape));
}

function readFields(text: string): Map<string, string> {
  const digitalLinkPath = /^https?:\/\/[^?#]*?(\/01\/\d{8,14}(?:[/?][^#]*)?)(?:#.*)?$/i.exec(text)?.[1];
  if (digitalLinkPath) {
    const fields = readMatches(digitalLinkPath, /[/?&](\d{2,4})[/=]([^/?&]+)/g);
    return new Map(Array.from(fields, ([identifier, value]) => [identifier, decodeAsciiEscapes(value)]));
  }
  return text.startsWith('(') ? readMatches(text, /\((\d{2,4})\)\s*([^(\s]+)/g) : readElementString(text);
}

/** Parses a GS1 element string, with or without brackets, or a GS1 Digital Link. */
export function parseGs1(text: string): Gs1Data | undefined {
  const fields = readFields(text);
  const gtin = parseGtin(fields.get(GTIN_AI) ?? '');
  if (!gtin) return undefined;
  return { gtin, expiresAt: parseExpiry(fields.get(EXPIRY_AI)), lot: fields.get(LOT_AI) };
}
