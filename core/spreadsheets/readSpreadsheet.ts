import { waitForDelay } from '../async';
import { openTable, type Table, type TableRow } from '../csv/readTable';
import { TableError } from '../csv/tableError';
import { isDate } from './cells/parseDate';
import { splitHeader } from './cells/splitHeader';
import { isKnownUnit } from './cells/units';
import { createColumnNamePredicate, hasColumn } from './columns';
import type { Vocabulary } from './vocabulary';

const RULE_CELL = /^[-=_*~`]*$/;

/** True for a row such as `-----`, which would otherwise become an item or ingredient of that name. */
function isHorizontalRule({ cells }: TableRow): boolean {
  return cells.every((cell) => RULE_CELL.test(cell));
}

function removeBrackets(cell: string): string {
  return cell.replace(/[()[\]]/g, '');
}

/** A data row has a digit in its date or, in a list without dates, starts with a name, as in `Litter,,kg`. */
function isUnitsRow(cells: readonly string[], hasDateColumn: boolean): boolean {
  const hasData = hasDateColumn
    ? cells.some((cell) => /\d/.test(cell))
    : cells[0] !== '' || cells.some((cell) => /^\d/.test(cell));
  return !hasData && cells.some(isKnownUnit);
}

/** Moves a row of units under the header, such as `,,lb`, into the column names. */
function mergeUnitsRow(table: Table, hasDateColumn: boolean): Table {
  const units = table.rows[0]?.cells.map(removeBrackets) ?? [];
  if (!isUnitsRow(units, hasDateColumn)) return table;
  return {
    header: table.header.map((header, index) =>
      units[index] ? `${splitHeader(header).name.trim()} (${units[index]})` : header,
    ),
    rows: table.rows.slice(1),
  };
}

/** Reads a list's table without blocking the screen, or rejects with a `TableError`. */
export async function readSpreadsheet(
  bytes: Uint8Array,
  vocabularies: readonly Vocabulary[],
): Promise<Table> {
  const { header, rowBatches } = openTable(bytes, createColumnNamePredicate(vocabularies));
  const hasDateColumn = hasColumn(header, ['date', 'time'], vocabularies);
  if (!hasDateColumn && header.some(isDate)) throw new TableError('noHeader');
  const rows: TableRow[] = [];
  for (const batch of rowBatches) {
    rows.push(...batch.filter((row) => !isHorizontalRule(row)));
    await waitForDelay(0);
  }
  const table = mergeUnitsRow({ header, rows }, hasDateColumn);
  if (table.rows.length === 0) throw new TableError('empty');
  return table;
}
