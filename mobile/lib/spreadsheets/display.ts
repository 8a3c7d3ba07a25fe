import { MAX_COLUMN_COUNT, TableError } from '@pawmanac/core/csv/tableError';
import { LIMITS, MEGABYTE } from '@pawmanac/core/limits';
import { MAX_AMOUNT } from '@pawmanac/core/money/amount';
import { findMissingField, listUnusedColumnNames } from '@pawmanac/core/spreadsheets/columns';
import type { ImportOptions } from '@pawmanac/core/spreadsheets/model';
import { hasUnansweredQuestion, type ImportPlan } from '@pawmanac/core/spreadsheets/planImport';
import type { RowProblem } from '@pawmanac/core/spreadsheets/rows/rowError';
import { cleanText } from '@pawmanac/core/text/clean';
import { formatNumber, joinDetails } from '../format';
import { i18n } from '../i18n';

const MAX_QUOTED_LENGTH = 40;

export function truncateCell(cell: string): string {
  return cell.length > MAX_QUOTED_LENGTH ? `${cleanText(cell.slice(0, MAX_QUOTED_LENGTH))}…` : cell;
}

export function describeFileError(error: unknown): string {
  if (!(error instanceof TableError)) return i18n.t('spreadsheets.fileErrors.unreadable');
  return i18n.t(`spreadsheets.fileErrors.${error.code}`, {
    lineNumber: error.lineNumber,
    columnCount: MAX_COLUMN_COUNT,
    megabytes: LIMITS.importBytes / MEGABYTE,
    rowCount: formatNumber(LIMITS.importRows),
  });
}

export function describeRowProblem({ code, field, cell }: RowProblem): string {
  return i18n.t(`spreadsheets.rowProblems.${code}`, {
    field: i18n.t(`spreadsheets.fields.${field}`),
    cell: truncateCell(cell),
    maxAmount: formatNumber(MAX_AMOUNT),
  });
}

/** What still blocks the import, or else what it adds and leaves out. */
export function describePlan(plan: ImportPlan, options: ImportOptions, header: readonly string[]): string {
  const missingField = findMissingField(options.columns, options.listType);
  if (missingField)
    return i18n.t('spreadsheets.review.missingColumn', {
      field: i18n.t(`spreadsheets.fields.${missingField}`),
    });
  if (hasUnansweredQuestion(plan, options)) return i18n.t('spreadsheets.review.unansweredQuestion');
  const rowCounts = (['newRows', 'duplicateRows', 'skippedRows'] as const)
    .filter((group) => plan[group].length > 0)
    .map((group) =>
      i18n.t(`spreadsheets.review.counts.${group}`, { rowCount: formatNumber(plan[group].length) }),
    );
  const unusedColumnCount = listUnusedColumnNames(header, options.columns).length;
  return joinDetails([
    ...rowCounts,
    unusedColumnCount > 0 && i18n.t('spreadsheets.review.unusedColumns', { count: unusedColumnCount }),
  ]);
}
