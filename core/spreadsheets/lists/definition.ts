import type { CellValue } from '../../csv/writeTable';
import type { Entity } from '../../entities/entity';
import type { EntityData } from '../../entities/schemas';
import type { ColumnField, ColumnSynonyms } from '../fields';
import type {
  DiarySnapshot,
  ExportContext,
  ImportEntry,
  ImportOptions,
  ImportWrite,
  ListType,
} from '../model';
import type { PetCardinality } from '../nameMatchers';
import type { ImportScope, RowReader } from '../rows/rowReader';

export type ExportRow = Partial<Record<ColumnField, CellValue>>;

export interface NewEntry<Type extends ListType = ListType> {
  id: string;
  entry: ImportEntry<Type>;
}

/** Reads one file. Every row is read before the first entry is checked. */
export interface ListReader<Type extends ListType> {
  /** Throws a `RowError` if the row cannot be imported. */
  readRow(row: RowReader): ImportEntry<Type>[];
  /** Receives each row that could not be read, except for totals rows. */
  onRowError?(row: RowReader): void;
  /** Throws a `RowError` if `entry` cannot be added after `newEntryCount` others. */
  checkNewEntry?(entry: ImportEntry<Type>, newEntryCount: number): void;
  /** The stored entity that `entry` fills in, instead of counting as its duplicate. */
  claimPlaceholder?(entry: ImportEntry<Type>): Entity<Type> | undefined;
  /** The writes of other entity types that `newEntries` need. They are saved first. */
  buildRelatedWrites?(newEntries: readonly NewEntry<Type>[]): ImportWrite[] | Promise<ImportWrite[]>;
}

/** One list's columns, its export and its import. */
export interface ListDefinition<Type extends ListType = ListType> {
  /** The columns that an import reads. */
  fields: readonly ColumnField[];
  /** The columns that an export writes; `fields` by default. */
  exportFields?: readonly ColumnField[];
  /** An import needs a column for at least one field of each set. */
  requiredFields: readonly (readonly ColumnField[])[];
  /** A file is inferred to be this list only if its header names one of these. */
  distinctiveFields: readonly ColumnField[];
  /** Generic column names, such as `name`, that apply in this list and do not count as distinctive. */
  synonyms?: ColumnSynonyms;
  /** How many pets a row can name; `one` by default. */
  petCardinality?: PetCardinality;
  /** The entities as a file shows them; the stored ones by default. */
  listEntities?(diary: DiarySnapshot): readonly Entity<Type>[];
  writeRows(entities: readonly Entity<Type>[], context: ExportContext): ExportRow[];
  createReader(scope: ImportScope): ListReader<Type>;
  /** An entry duplicates an entity of its space that has the same values. */
  listIdentifyingValues(data: EntityData<Type>, options: ImportOptions): unknown[];
  /** Of several entries that could duplicate an entity, one that also has these values is chosen. */
  listTieBreakValues?(data: EntityData<Type>): unknown[];
}
