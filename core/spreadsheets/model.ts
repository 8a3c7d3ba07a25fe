import type { Entity } from '../entities/entity';
import type { EntityData } from '../entities/schemas';
import type { DecimalMark } from '../numbers/parseNumber';
import type { SyncRow } from '../sync/protocol';
import type { WeightUnit } from '../units/convert';
import type { UnitPreferences } from '../units/preferences';
import type { DateOrder } from './cells/parseDate';
import type { ColumnIndexes, ListType } from './columns';

/** The fields whose cells are matched by name. */
export const NAME_FIELDS = ['pet', 'category', 'recordType'] as const;
export type NameField = (typeof NAME_FIELDS)[number];

/** Everything that the user can correct. `currency` and `units` apply where the file states none. */
export interface ImportOptions {
  listType: ListType;
  columns: ColumnIndexes;
  currency: string;
  units: Omit<UnitPreferences, 'weightUnit'> & { weightUnit: WeightUnit };
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** A later correction of the same name wins. */
  corrections: readonly { field: NameField; name: string; value: string }[];
}

/** A pet id, category or record type id, with the names that select it. */
export interface NameCandidate {
  value: string;
  names: readonly string[];
}

/** The diary that a file is imported into. */
export interface ImportContext {
  userId: string;
  today: string;
  pets: readonly Entity<'pet'>[];
  categories: readonly NameCandidate[];
  recordTypes: readonly (NameCandidate & { units: readonly string[] })[];
  /** The live entities of the imported list. */
  existingEntities: readonly Entity<ListType>[];
  /** Also finds deleted and purged rows. */
  findRow: (space: string, id: string) => SyncRow | undefined;
  createId: () => string;
}

export type ImportEntry = {
  [Type in ListType]: { type: Type; space: string; data: EntityData<Type> };
}[ListType];
