import { parseNumber } from '@pawmanac/core/numbers/parseNumber';
import { z } from 'zod';

export interface Field {
  /** The property of the catalogue's schema, and the column name in a CSV file. */
  name: string;
  label: string;
  /** `lines` and `choices` hold an array of strings. */
  kind: 'text' | 'longText' | 'number' | 'date' | 'flag' | 'choice' | 'choices' | 'lines';
  options?: readonly string[];
  hint?: string;
  isRequired?: boolean;
  /** Shown as a column of the table's list. */
  isListed?: boolean;
  /** The key fields together identify an item, in the form and in an import. */
  isKey?: boolean;
  /** No two items may share a line of this field. */
  hasUniqueLines?: boolean;
}

/** The text of each field by its name, as typed in a form or read from a CSV row. */
export type Cells = Record<string, string>;

const flagSchema = z.stringbool();

function findOption({ options = [] }: Field, text: string): string {
  return options.find((option) => option.toLowerCase() === text.toLowerCase()) ?? text;
}

function splitList(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

/** The schema's input for `text`. Text that cannot be converted is passed on for the schema to refuse. */
export function parseCell(field: Field, text: string): unknown {
  if (text === '') return undefined;
  if (field.kind === 'choice') return findOption(field, text);
  if (field.kind === 'choices') return splitList(text, /[\s,;|]/).map((part) => findOption(field, part));
  if (field.kind === 'lines') return splitList(text, /\n/);
  if (field.kind === 'flag') return flagSchema.safeParse(text).data ?? text;
  if (field.kind !== 'number') return text;
  const parsed = parseNumber(text, '.');
  return parsed.ok ? parsed.value : text;
}

export function formatCells(fields: readonly Field[], item: Record<string, unknown>): Cells {
  return Object.fromEntries(
    fields.map(({ name, kind }) => {
      const value = item[name] ?? '';
      return [name, Array.isArray(value) ? value.join(kind === 'lines' ? '\n' : ', ') : String(value)];
    }),
  );
}

/** Browsers send line breaks as CRLF, and a repeated name, such as a group of checkboxes, as an array. */
export function readFormCells(fields: readonly Field[], form: Record<string, unknown>): Cells {
  const cells = Object.entries(formatCells(fields, form));
  return Object.fromEntries(cells.map(([name, text]) => [name, text.replaceAll('\r\n', '\n').trim()]));
}
