import Papa from 'papaparse';
import { escapeFormula } from './formulas';

export type CellValue = string | number | boolean | null | undefined;

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const OTHER_SEPARATORS = /[;\t|]/;

/** CSV text that Excel opens and `readTable` reads back. The caller encodes it as UTF-8. */
export function writeTable(header: readonly string[], rows: readonly (readonly CellValue[])[]): string {
  const escapedRows = [header, ...rows].map((cells) =>
    cells.map((cell) => (typeof cell === 'string' ? escapeFormula(cell) : cell)),
  );
  const csv = Papa.unparse(escapedRows, { quotes: (cell) => OTHER_SEPARATORS.test(String(cell)) });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
