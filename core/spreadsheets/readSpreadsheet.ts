import { readTable, type Table } from '../csv/readTable';
import { TableError } from '../csv/tableError';
import { parseDate } from './cells/parseDate';
import { isKnownUnit } from './cells/units';
import { isKnownColumnName, matchColumns, splitHeader } from './columns';

function isDate(cell: string): boolean {
  return Object.values(parseDate(cell)).some(Boolean);
}

function removeBrackets(cell: string): string {
  return cell.replace(/[()[\]]/g, '');
}

/** Moves a row of units under the header, such as `,,lb`, into the column names. */
function mergeUnitsRow(table: Table): Table {
  const units = table.rows[0]?.cells.map(removeBrackets) ?? [];
  if (!units.some(isKnownUnit) || units.some((unit) => /\d/.test(unit))) return table;
  return {
    header: table.header.map((header, index) =>
      units[index] ? `${splitHeader(header).name.trim()} (${units[index]})` : header,
    ),
    rows: table.rows.slice(1),
  };
}

/** Reads a table of dated entries, or throws a `TableError`. */
export function readSpreadsheet(bytes: Uint8Array): Table {
  const table = mergeUnitsRow(readTable(bytes, isKnownColumnName));
  const hasDateColumn = matchColumns(table.header, 'record').date !== undefined;
  if (!hasDateColumn && table.header.some(isDate)) throw new TableError('noHeader');
  if (table.rows.length === 0) throw new TableError('empty');
  return table;
}
