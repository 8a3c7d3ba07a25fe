import Papa from 'papaparse';
import { LIMITS } from '../limits';
import { unescapeFormula } from './formulas';
import { MAX_COLUMN_COUNT, TableError } from './tableError';

export interface TableRow {
  /** The 1-based line of the file on which the row starts. */
  lineNumber: number;
  /** Trimmed, without trailing empty cells. More cells than the header has means a misplaced separator. */
  cells: string[];
}

export interface Table {
  header: string[];
  rows: TableRow[];
}

type ColumnNamePredicate = (name: string) => boolean;

interface TextPosition {
  offset: number;
  lineNumber: number;
}

interface ParsedRows {
  rows: TableRow[];
  /** Where the next row starts. */
  end: TextPosition;
  quoteErrorLineNumber?: number;
}

interface HeaderCandidate {
  separator: string;
  row: TableRow;
  knownNameCount: number;
  /** The number of cells in the sample's rows that have at least two. */
  splitCellCount: number;
}

const SEPARATORS = [',', ';', '\t', '|'];
const TEXT_START: TextPosition = { offset: 0, lineNumber: 1 };
const HEADER_SEARCH_ROW_COUNT = 50;
const BATCH_ROW_COUNT = 2000;
/** Bounds the time spent on empty rows. A full Excel sheet has 1,048,576. */
const MAX_LINE_COUNT = 2_000_000;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new TableError('notUtf8');
  }
}

function countLineBreaks(cells: readonly string[]): number {
  return cells.reduce((count, cell) => count + (cell.match(/\n/g)?.length ?? 0), 0);
}

/** Stops after `maxRowCount` non-empty rows, or at the first unbalanced quote. */
function parseRows(text: string, separator: string, maxRowCount: number, start = TEXT_START): ParsedRows {
  const parsed: ParsedRows = { rows: [], end: start };
  Papa.parse<string[]>(text.slice(start.offset), {
    delimiter: separator,
    newline: '\n',
    // Fast mode splits the whole text before the first step.
    fastMode: false,
    step({ data: rawCells, errors, meta }, parser) {
      const { lineNumber } = parsed.end;
      if (lineNumber > MAX_LINE_COUNT) throw new TableError('tooManyRows');
      const cells = rawCells.map((cell) => unescapeFormula(cell.trim()));
      while (cells.at(-1) === '') cells.pop();
      if (cells.length > 0) parsed.rows.push({ lineNumber, cells });
      parsed.end = {
        offset: start.offset + meta.cursor,
        lineNumber: lineNumber + 1 + countLineBreaks(rawCells),
      };
      if (errors.length > 0) parsed.quoteErrorLineNumber = lineNumber;
      if (errors.length > 0 || parsed.rows.length >= maxRowCount) parser.abort();
    },
  });
  return parsed;
}

function countFilledCells({ cells }: TableRow): number {
  return cells.filter(Boolean).length;
}

/** A single known name counts as none, because a data row can hold one, such as `Total`. */
function countKnownNames({ cells }: TableRow, isKnownName: ColumnNamePredicate): number {
  const count = cells.slice(0, MAX_COLUMN_COUNT).filter(isKnownName).length;
  return count > 1 ? count : 0;
}

function listHeaderCandidates(
  text: string,
  separator: string,
  isKnownName: ColumnNamePredicate,
): HeaderCandidate[] {
  const { rows } = parseRows(text, separator, HEADER_SEARCH_ROW_COUNT);
  const splitCellCount = rows.reduce((count, { cells }) => count + (cells.length > 1 ? cells.length : 0), 0);
  return rows.map((row) => ({
    separator,
    row,
    knownNameCount: countKnownNames(row, isKnownName),
    splitCellCount,
  }));
}

/** The first row with the most known column names, under the separator that yields them. */
function findHeader(text: string, isKnownName: ColumnNamePredicate): HeaderCandidate | undefined {
  const candidates = SEPARATORS.flatMap((separator) => listHeaderCandidates(text, separator, isKnownName));
  return candidates.sort(
    (left, right) =>
      right.knownNameCount - left.knownNameCount ||
      right.splitCellCount - left.splitCellCount ||
      countFilledCells(right.row) - countFilledCells(left.row) ||
      left.row.lineNumber - right.row.lineNumber,
  )[0];
}

function* parseRowBatches(text: string, header: HeaderCandidate): Generator<TableRow[]> {
  let position = TEXT_START;
  let rowCount = 0;
  while (position.offset < text.length) {
    const parsed = parseRows(text, header.separator, BATCH_ROW_COUNT, position);
    if (parsed.quoteErrorLineNumber) throw new TableError('unbalancedQuote', parsed.quoteErrorLineNumber);
    const rows = parsed.rows.filter(({ lineNumber }) => lineNumber > header.row.lineNumber);
    rowCount += rows.length;
    if (rowCount > LIMITS.importRows) throw new TableError('tooManyRows');
    position = parsed.end;
    yield rows;
  }
}

/**
 * Opens delimited UTF-8 text, whose rows are parsed as `rowBatches` is iterated. Either step can throw a
 * `TableError`. `isKnownName` identifies the header row and the separator. Rows above the header and empty
 * rows are dropped, and every line break becomes LF.
 */
export function openTable(
  bytes: Uint8Array,
  isKnownName: ColumnNamePredicate,
): { header: string[]; rowBatches: Iterable<TableRow[]> } {
  if (bytes.length > LIMITS.importBytes) throw new TableError('tooLarge');
  // Papa Parse would drop a byte-order mark at the start of a batch without counting it in its cursor.
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').replaceAll('\uFEFF', '');
  const header = findHeader(text, isKnownName);
  if (!header) throw new TableError('empty');
  if (header.row.cells.length > MAX_COLUMN_COUNT) throw new TableError('tooManyColumns');
  return { header: header.row.cells, rowBatches: parseRowBatches(text, header) };
}

/** Like `openTable`, with every row parsed at once. */
export function readTable(bytes: Uint8Array, isKnownName: ColumnNamePredicate): Table {
  const { header, rowBatches } = openTable(bytes, isKnownName);
  return { header, rows: [...rowBatches].flat() };
}
