import type { Table, TableRow } from '../csv/readTable';
import { processInChunks } from './chunks';
import { splitHeader } from './columns';
import { DuplicateIndex } from './duplicates';
import { inferFormats, type AmbiguousDate } from './formats';
import type { ImportContext, ImportEntry, ImportOptions, NameField } from './model';
import { createNameMatchers, type NameMatch } from './names';
import { readRow } from './rows/readRow';
import { RowError, type RowProblem } from './rows/rowError';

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
  newRows: (ReadableRow & { id: string })[];
  duplicateRows: ReadableRow[];
  skippedRows: SkippedRow[];
  nameMatches: Record<NameField, NameMatch[]>;
  /** The record types that `newRows` may use and the diary does not have. */
  newTypeNameById: Map<string, string>;
  /** Set if the file needs `options.dateOrder`. */
  ambiguousDate: AmbiguousDate | undefined;
  /** Set if the file needs `options.decimalMark`. */
  ambiguousNumber: string | undefined;
}

function mapNewTypeNames(matches: readonly NameMatch[], { recordTypes }: ImportContext): Map<string, string> {
  const existingIds = new Set(recordTypes.map(({ value }) => value));
  return new Map(
    matches.flatMap(({ name, value }) => (value && !existingIds.has(value) ? [[value, name]] : [])),
  );
}

export async function planImport(
  table: Table,
  options: ImportOptions,
  context: ImportContext,
  signal?: AbortSignal,
): Promise<ImportPlan> {
  const formats = await inferFormats(table.rows, options.columns, signal);
  const matchers = createNameMatchers(options, context);
  const headerQualifiers = table.header.map((header) => splitHeader(header).qualifier);
  const scope = { options, context, formats, matchers, headerQualifiers };
  const duplicates = new DuplicateIndex(context, options.currency);
  const rows: Pick<ImportPlan, 'newRows' | 'duplicateRows' | 'skippedRows'> = {
    newRows: [],
    duplicateRows: [],
    skippedRows: [],
  };

  function planRow({ lineNumber, cells }: TableRow): void {
    try {
      for (const entry of readRow(cells, scope)) {
        const id = duplicates.allocateId(entry);
        if (id) rows.newRows.push({ lineNumber, entry, id });
        else rows.duplicateRows.push({ lineNumber, entry });
      }
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      rows.skippedRows.push({ lineNumber, problem: error.problem });
    }
  }

  await processInChunks(
    context.existingEntities,
    (chunk) => chunk.forEach((entity) => duplicates.addExistingEntity(entity)),
    signal,
  );
  await processInChunks(table.rows, (chunk) => chunk.forEach(planRow), signal);
  const nameMatches = {
    pet: matchers.pet.listMatches(),
    category: matchers.category.listMatches(),
    recordType: matchers.recordType.listMatches(),
  };
  return {
    ...rows,
    nameMatches,
    newTypeNameById: mapNewTypeNames(nameMatches.recordType, context),
    ambiguousDate: formats.date.ambiguousDate,
    ambiguousNumber: [...formats.numbers.values()].find(({ ambiguousNumber }) => ambiguousNumber)
      ?.ambiguousNumber,
  };
}

export function hasUnansweredQuestion(plan: ImportPlan, { dateOrder, decimalMark }: ImportOptions): boolean {
  return Boolean((plan.ambiguousDate && !dateOrder) || (plan.ambiguousNumber && !decimalMark));
}
