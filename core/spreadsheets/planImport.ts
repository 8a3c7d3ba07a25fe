import type { Table, TableRow } from '../csv/readTable';
import { splitHeader } from './cells/splitHeader';
import { ChoiceMatcher } from './choices';
import { forEachInChunks } from './chunks';
import { DuplicateIndex } from './duplicates';
import { inferFormats, type AmbiguousDate } from './formats';
import { buildUndoableCreate, buildUndoableEdit } from './importWrites';
import type { ListReader, NewEntry } from './lists/definition';
import { getList, getListEntities } from './lists/registry';
import type { ImportContext, ImportEntry, ImportOptions, ImportWrite, ListType, NameField } from './model';
import { createNameMatchers, type NameMatch } from './nameMatchers';
import { assertDataRow } from './rows/assertDataRow';
import { RowError, type RowProblem } from './rows/rowError';
import { RowReader, type ImportScope } from './rows/rowReader';

export interface ReadableRow {
  lineNumber: number;
  entry: ImportEntry;
}

export interface SkippedRow {
  lineNumber: number;
  problem: RowProblem;
}

/** What each row of a file would become. Nothing is saved yet. */
export interface ImportPlan {
  newRows: (ReadableRow & NewEntry)[];
  duplicateRows: ReadableRow[];
  skippedRows: SkippedRow[];
  /** Saves `newRows` and what they need, in this order. */
  writes: ImportWrite[];
  nameMatches: Record<NameField, NameMatch[]>;
  /** The record types and ingredients that `newRows` may use and the diary does not have. */
  newNameById: ReadonlyMap<string, string>;
  /** Set if the file needs `options.dateOrder`. */
  ambiguousDate: AmbiguousDate | undefined;
  /** Set if the file needs `options.decimalMark`. */
  ambiguousNumber: string | undefined;
}

type PlannedRows = Pick<ImportPlan, 'newRows' | 'duplicateRows' | 'skippedRows' | 'writes'>;

/** Runs `action`, and returns the problem of the `RowError` that it throws, if any. */
function catchRowProblem(action: () => void): RowProblem | undefined {
  try {
    action();
    return undefined;
  } catch (error) {
    if (error instanceof RowError) return error.problem;
    throw error;
  }
}

async function readRows(
  rows: readonly TableRow[],
  reader: ListReader<ListType>,
  scope: ImportScope,
  signal?: AbortSignal,
): Promise<{ readableRows: ReadableRow[]; unreadableRows: SkippedRow[] }> {
  const readableRows: ReadableRow[] = [];
  const unreadableRows: SkippedRow[] = [];

  function readRow({ lineNumber, cells }: TableRow): void {
    const row = new RowReader(cells, scope);
    const problem = catchRowProblem(() => {
      assertDataRow(cells, scope);
      for (const entry of reader.readRow(row)) readableRows.push({ lineNumber, entry });
    });
    if (!problem) return;
    unreadableRows.push({ lineNumber, problem });
    if (problem.code !== 'totalsRow') reader.onRowError?.(row);
  }

  await forEachInChunks(rows, readRow, signal);
  return { readableRows, unreadableRows };
}

async function planRows(
  rows: readonly ReadableRow[],
  reader: ListReader<ListType>,
  { options, context }: ImportScope,
  signal?: AbortSignal,
): Promise<PlannedRows> {
  const planned: PlannedRows = { newRows: [], duplicateRows: [], skippedRows: [], writes: [] };
  const duplicates = new DuplicateIndex(context, options);

  function buildWrite(entry: ImportEntry): ImportWrite | undefined {
    const id = duplicates.allocateId(entry);
    if (id) return buildUndoableCreate({ type: entry.type, space: entry.space, id }, entry.data);
    const placeholder = reader.claimPlaceholder?.(entry);
    return placeholder && buildUndoableEdit(placeholder, entry.data);
  }

  function planRow({ lineNumber, entry }: ReadableRow): void {
    const write = buildWrite(entry);
    const problem = write && catchRowProblem(() => reader.checkNewEntry?.(entry, planned.newRows.length));
    if (problem) {
      planned.skippedRows.push({ lineNumber, problem });
    } else if (write) {
      planned.newRows.push({ lineNumber, entry, id: write.write.row });
      planned.writes.push(write);
    } else {
      planned.duplicateRows.push({ lineNumber, entry });
    }
  }

  const existingEntities = getListEntities(options.listType, context);
  await forEachInChunks(existingEntities, (entity) => duplicates.addExistingEntity(entity), signal);
  const otherRows: ReadableRow[] = [];
  await forEachInChunks(
    rows,
    (row) => (duplicates.hasPriority(row.entry) ? planRow(row) : otherRows.push(row)),
    signal,
  );
  await forEachInChunks(otherRows, planRow, signal);
  return planned;
}

export async function planImport(
  table: Table,
  options: ImportOptions,
  context: ImportContext,
  signal?: AbortSignal,
): Promise<ImportPlan> {
  const { createReader, petCardinality = 'one' } = getList(options.listType);
  const formats = await inferFormats(table.rows, options.columns, signal);
  const matchers = createNameMatchers(options, context, petCardinality);
  const scope: ImportScope = {
    options,
    context,
    formats,
    matchers,
    petCardinality,
    choices: new ChoiceMatcher(context.vocabularies),
    headerQualifiers: table.header.map((header) => splitHeader(header).qualifier),
  };
  const reader = createReader(scope);
  const { readableRows, unreadableRows } = await readRows(table.rows, reader, scope, signal);
  const { newRows, duplicateRows, skippedRows, writes } = await planRows(readableRows, reader, scope, signal);
  const relatedWrites = (await reader.buildRelatedWrites?.(newRows)) ?? [];
  return {
    newRows,
    duplicateRows,
    skippedRows: unreadableRows.concat(skippedRows).sort((left, right) => left.lineNumber - right.lineNumber),
    writes: relatedWrites.concat(writes),
    nameMatches: {
      pet: matchers.pet.listMatches(),
      category: matchers.category.listMatches(),
      recordType: matchers.recordType.listMatches(),
      itemCategory: matchers.itemCategory.listMatches(),
      ingredient: matchers.ingredient.listMatches(),
    },
    newNameById: new Map([...matchers.recordType.newNameByValue, ...matchers.ingredient.newNameByValue]),
    ambiguousDate: formats.date.ambiguousDate,
    ambiguousNumber: [...formats.numbers.values()].find(({ ambiguousNumber }) => ambiguousNumber)
      ?.ambiguousNumber,
  };
}

export function hasUnansweredQuestion(plan: ImportPlan, { dateOrder, decimalMark }: ImportOptions): boolean {
  return Boolean((plan.ambiguousDate && !dateOrder) || (plan.ambiguousNumber && !decimalMark));
}
