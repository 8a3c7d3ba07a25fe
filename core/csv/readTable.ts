import Papa from 'papaparse';
import { LIMITS } from '../limits';
import { unescapeFormula } from './formulas';
import { TableError } from './tableError';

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

interface HeaderCandidate {
  separator: string;
  row: TableRow;
  knownNameCount: number;
  /** The number of cells in the sample's rows that have at least two. */
  splitCellCount: number;
}

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new TableError('notUtf8');
  }
}

function toTableRows(parsedRows: readonly string[][]): TableRow[] {
  let nextLineNumber = 1;
  return parsedRows.map((rawCells) => {
    const lineNumber = nextLineNumber;
    nextLineNumber += rawCells.join('').split('\n').length;
    const cells = rawCells.map((cell) => unescapeFormula(cell.trim()));
    while (cells.at(-1) === '') cells.pop();
    return { lineNumber, cells };
  });
}

function countFilledCells({ cells }: TableRow): number {
  return cells.filter(Boolean).length;
}

function listHeaderCandidates(
  text: string,
  separator: string,
  isKnownName: ColumnNamePredicate,
): HeaderCandidate[] {
  const { data } = Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    preview: HEADER_SEARCH_ROW_COUNT,
    fastMode: false,
  });
  const rows = toTableRows(data).filter(({ cells }) => cells.length > 0);
  const splitCellCount = rows.flatMap(({ cells }) => (cells.length > 1 ? cells : [])).length;
  return rows.map((row) => ({
    separator,
    row,
    knownNameCount: row.cells.filter(isKnownName).length,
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

/**
 * Reads delimited UTF-8 text, or throws a `TableError`. `isKnownName` identifies the header row and the
 * separator. Rows above the header and empty rows are dropped, and every line break becomes LF.
 */
export function readTable(bytes: Uint8Array, isKnownName: ColumnNamePredicate): Table {
  if (bytes.length > LIMITS.importBytes) throw new TableError('tooLarge');
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const header = findHeader(text, isKnownName);
  if (!header) throw new TableError('empty');

  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.separator, newline: '\n' });
  const allRows = toTableRows(data);
  const [quoteError] = errors;
  if (quoteError) throw new TableError('unbalancedQuote', allRows[quoteError.row ?? 0]?.lineNumber);

  const rows = allRows.filter(
    ({ lineNumber, cells }) => lineNumber > header.row.lineNumber && cells.length > 0,
  );
  if (rows.length > LIMITS.importRows) throw new TableError('tooManyRows');
  return { header: header.row.cells, rows };
}
