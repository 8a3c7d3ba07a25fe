import type { ListType } from '../columns';
import type { ImportEntry } from '../model';
import { readExpense } from './readExpense';
import { readMeasurement } from './readMeasurement';
import { readRecords } from './readRecords';
import { RowError } from './rowError';
import { RowReader, type ImportScope } from './rowReader';

const READERS: Record<ListType, (row: RowReader, scope: ImportScope) => ImportEntry[]> = {
  expense: readExpense,
  measurement: readMeasurement,
  record: readRecords,
};

const TOTAL_LABEL = /\b(sub|grand )?(totals?|sum|average|summe|gesamt)\b:?|合计|总计|小计|平均/i;

/** A row without a date counts if it mentions a total; a dated row only if a bare label is its only text. */
function findTotalLabel(
  cells: readonly string[],
  row: RowReader,
  { formats }: ImportScope,
): string | undefined {
  const label = cells.find((cell) => TOTAL_LABEL.test(cell));
  if (!label) return undefined;
  const hasDate = Object.values(formats.date.readingsByCell.get(row.getCell('date')) ?? {}).some(Boolean);
  const textCells = cells.filter((cell) => /^\D+$/.test(cell));
  return !hasDate || (textCells.length === 1 && label.replace(TOTAL_LABEL, '') === '') ? label : undefined;
}

/** The entries that `cells` describe. Throws a `RowError` if the row cannot be imported. */
export function readRow(cells: readonly string[], scope: ImportScope): ImportEntry[] {
  const row = new RowReader(cells, scope);
  const totalLabel = findTotalLabel(cells, row, scope);
  if (totalLabel) throw new RowError('totalsRow', 'date', totalLabel);
  if (cells.length > scope.headerQualifiers.length)
    throw new RowError('extraCells', 'note', cells.at(-1) ?? '');
  return READERS[scope.options.listType](row, scope);
}
