import { readTable, type Table } from '../csv/readTable';
import { TableError } from '../csv/tableError';
import { parseDate } from './cells/parseDate';
import { isKnownColumnName, matchColumns } from './columns';

function isDate(cell: string): boolean {
  return Object.values(parseDate(cell)).some(Boolean);
}

/** Reads a table of dated entries, or throws a `TableError`. */
export function readSpreadsheet(bytes: Uint8Array): Table {
  const table = readTable(bytes, isKnownColumnName);
  const hasDateColumn = matchColumns(table.header, 'record').date !== undefined;
  if (!hasDateColumn && table.header.some(isDate)) throw new TableError('noHeader');
  if (table.rows.length === 0) throw new TableError('empty');
  return table;
}
