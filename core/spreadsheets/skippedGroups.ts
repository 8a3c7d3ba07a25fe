import type { SkippedRow } from './planImport';
import type { RowProblem } from './rows/rowError';

/** The rows that are left out for one reason, such as one unknown pet. */
export interface SkippedGroup {
  problem: RowProblem;
  lineNumbers: number[];
}

export function groupSkippedRows(rows: readonly SkippedRow[]): SkippedGroup[] {
  const groupByKey = new Map<string, SkippedGroup>();
  for (const { lineNumber, problem } of rows) {
    const key = `${problem.code}/${problem.field}/${problem.cell}`;
    const group = groupByKey.get(key) ?? { problem, lineNumbers: [] };
    group.lineNumbers.push(lineNumber);
    groupByKey.set(key, group);
  }
  return [...groupByKey.values()];
}
