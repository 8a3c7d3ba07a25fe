import { isDate } from '../cells/parseDate';
import { RowError } from './rowError';
import type { ImportScope } from './rowReader';

const TOTAL_LABEL = /\b(sub|grand )?(totals?|sum|average|summe|gesamt)\b:?|合计|总计|小计|平均/i;

/**
 * A row that lacks its date counts if it mentions a total. Any other row counts only if a bare label is its
 * only text, besides the name of the recipe that it sums.
 */
function findTotalLabel(cells: readonly string[], { options: { columns } }: ImportScope): string | undefined {
  const label = cells.find((cell) => TOTAL_LABEL.test(cell));
  if (!label) return undefined;
  if (columns.date !== undefined && !isDate(cells[columns.date] ?? '')) return label;
  const hasOtherText = cells.some(
    (cell, index) => index !== cells.indexOf(label) && index !== columns.recipe && /^\D+$/.test(cell),
  );
  return !hasOtherText && label.replace(TOTAL_LABEL, '') === '' ? label : undefined;
}

/** Throws a `RowError` for a totals row, and for a row with more cells than the header. */
export function assertDataRow(cells: readonly string[], scope: ImportScope): void {
  const totalLabel = findTotalLabel(cells, scope);
  if (totalLabel) throw new RowError('totalsRow', 'date', totalLabel);
  if (cells.length > scope.headerQualifiers.length)
    throw new RowError('extraCells', 'note', cells.at(-1) ?? '');
}
