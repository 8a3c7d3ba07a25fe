import { listUnique } from '../collections';
import type { TableRow } from '../csv/readTable';
import { parseNumber, type DecimalMark } from '../numbers/parseNumber';
import { unescapeNumericText } from './cells/numericText';
import { DATE_ORDERS, parseDate, type DateOrder, type DateReadings } from './cells/parseDate';
import { splitQuantity } from './cells/splitQuantity';
import { forEachInChunks } from './chunks';
import { DATE_FIELDS, NUMBER_FIELDS, type ColumnField, type ColumnIndexes } from './fields';

export interface AmbiguousDate {
  cell: string;
  choices: { order: DateOrder; date: string }[];
}

interface DateFormat {
  readingsByCell: ReadonlyMap<string, DateReadings>;
  /** The orders that all of the date columns allow. */
  orders: readonly DateOrder[];
  /** A cell whose date differs between `orders`. */
  ambiguousDate: AmbiguousDate | undefined;
}

interface NumberFormat {
  /** Set if every unambiguous number of the column uses it. */
  decimalMark?: DecimalMark;
  /** A number such as `1,234`, if the column has no `decimalMark`. */
  ambiguousNumber?: string;
}

export interface ColumnFormats {
  date: DateFormat;
  numbers: Map<ColumnField, NumberFormat>;
}

function listDistinctCells(rows: readonly TableRow[], columnIndex: number | undefined): string[] {
  if (columnIndex === undefined) return [];
  return listUnique(rows.map(({ cells }) => unescapeNumericText(cells[columnIndex] ?? '')));
}

function findAmbiguousDate(
  readingsByCell: DateFormat['readingsByCell'],
  orders: readonly DateOrder[],
): AmbiguousDate | undefined {
  for (const [cell, readings] of readingsByCell) {
    const choices = orders.flatMap((order) => (readings[order] ? [{ order, date: readings[order] }] : []));
    if (choices.some(({ date }) => date !== choices[0]?.date)) return { cell, choices };
  }
  return undefined;
}

async function inferDateFormat(cells: readonly string[], signal?: AbortSignal): Promise<DateFormat> {
  const readingsByCell = new Map<string, DateReadings>();
  await forEachInChunks(cells, (cell) => readingsByCell.set(cell, parseDate(cell)), signal);
  const validReadings = [...readingsByCell.values()].filter((readings) =>
    DATE_ORDERS.some((order) => readings[order]),
  );
  const consistentOrders = DATE_ORDERS.filter((order) => validReadings.every((readings) => readings[order]));
  const orders = consistentOrders.length > 0 ? consistentOrders : DATE_ORDERS;
  return { readingsByCell, orders, ambiguousDate: findAmbiguousDate(readingsByCell, orders) };
}

/** In a valid, unambiguous number the last mark is the decimal mark, unless it repeats, as in `1,234,567`. */
function findDecimalMark(numberText: string): DecimalMark | undefined {
  const marks = numberText.match(/[.,]/g) ?? [];
  if (marks.length === 0) return undefined;
  const isRepeated = marks.at(-2) === marks.at(-1);
  if (marks.at(-1) === '.') return isRepeated ? ',' : '.';
  return isRepeated ? '.' : ',';
}

async function inferNumberFormat(cells: readonly string[], signal?: AbortSignal): Promise<NumberFormat> {
  const decimalMarks = new Set<DecimalMark>();
  let ambiguousNumber: string | undefined;

  function inspectCell(cell: string): void {
    const { numberText } = splitQuantity(cell);
    const parsed = parseNumber(numberText);
    const decimalMark = parsed.ok ? findDecimalMark(numberText) : undefined;
    if (decimalMark) decimalMarks.add(decimalMark);
    if (!parsed.ok && parsed.reason === 'ambiguous') ambiguousNumber ??= numberText;
  }

  await forEachInChunks(cells, inspectCell, signal);
  return decimalMarks.size === 1 ? { decimalMark: [...decimalMarks][0] } : { ambiguousNumber };
}

/** Infers one date order for the file, and each number column's decimal mark, from all of their cells. */
export async function inferFormats(
  rows: readonly TableRow[],
  columns: ColumnIndexes,
  signal?: AbortSignal,
): Promise<ColumnFormats> {
  const dateCells = DATE_FIELDS.flatMap((field) => listDistinctCells(rows, columns[field]));
  const date = await inferDateFormat(dateCells, signal);
  const numbers = new Map<ColumnField, NumberFormat>();
  for (const field of NUMBER_FIELDS)
    numbers.set(field, await inferNumberFormat(listDistinctCells(rows, columns[field]), signal));
  return { date, numbers };
}
