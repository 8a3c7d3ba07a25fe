import { MAX_COLUMN_COUNT, TableError } from '@pawmanac/core/csv/tableError';
import { KITCHEN_LIMITS } from '@pawmanac/core/kitchen/options';
import { LIMITS, MEGABYTE } from '@pawmanac/core/limits';
import { MAX_AMOUNT } from '@pawmanac/core/money/amount';
import { findMissingField, listUnusedColumnNames } from '@pawmanac/core/spreadsheets/columns';
import type { ImportOptions } from '@pawmanac/core/spreadsheets/model';
import { hasUnansweredQuestion, type ImportPlan } from '@pawmanac/core/spreadsheets/planImport';
import type { RowProblem } from '@pawmanac/core/spreadsheets/rows/rowError';
import type { SkippedGroup } from '@pawmanac/core/spreadsheets/skippedGroups';
import { cleanText } from '@pawmanac/core/text/clean';
import { formatNumber, joinDetails } from '../format';
import { i18n } from '../i18n';
import { getColumnName, getVocabulary } from './vocabulary';

const MAX_QUOTED_LENGTH = 40;
const MAX_LISTED_LINE_COUNT = 3;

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

function describeRowProblem({ code, field, cell, choiceSet }: RowProblem): string {
  return i18n.t(`spreadsheets.rowProblems.${code}`, {
    field: getColumnName(field),
    cell: truncateCell(cell),
    choices: choiceSet && Object.values(getVocabulary().choiceNames[choiceSet]).join(' / '),
    maxAmount: formatNumber(MAX_AMOUNT),
    maxPetCount: LIMITS.visiblePets,
    maxLineCount: KITCHEN_LIMITS.recipeLines,
  });
}

/** The reason, after the first few of the lines that have it. */
export function describeSkippedGroup(group: SkippedGroup): string {
  const problem = describeRowProblem(group.problem);
  const lineNumbers = group.lineNumbers
    .slice(0, MAX_LISTED_LINE_COUNT)
    .join(i18n.t('expenses.nameSeparator'));
  const unlistedCount = group.lineNumbers.length - MAX_LISTED_LINE_COUNT;
  if (unlistedCount > 0)
    return i18n.t('spreadsheets.preview.moreLinesProblem', {
      lineNumbers,
      rowCount: formatNumber(unlistedCount),
      problem,
    });
  return group.lineNumbers.length > 1
    ? i18n.t('spreadsheets.preview.linesProblem', { lineNumbers, problem })
    : i18n.t('spreadsheets.preview.lineProblem', { lineNumber: lineNumbers, problem });
}

/** What still blocks the import, or else what it adds and leaves out. */
export function describePlan(plan: ImportPlan, options: ImportOptions, header: readonly string[]): string {
  const missingField = findMissingField(options.columns, options.listType);
  if (missingField)
    return i18n.t('spreadsheets.review.missingColumn', {
      field: getColumnName(missingField),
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
