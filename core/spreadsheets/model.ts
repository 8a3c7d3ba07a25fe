import type { Entity } from '../entities/entity';
import type { EntityType } from '../entities/registry';
import type { EntityData } from '../entities/schemas';
import type { PriceUnit } from '../kitchen/options';
import type { DecimalMark } from '../numbers/parseNumber';
import type { RowData, SyncRow, Write } from '../sync/protocol';
import type { WeightUnit } from '../units/convert';
import type { UnitPreferences } from '../units/preferences';
import type { DateOrder } from './cells/parseDate';
import type { ColumnIndexes } from './fields';
import type { Vocabulary } from './vocabulary';

/** In display order. Pets come first, because most other lists name them. */
export const LIST_TYPES = [
  'pet',
  'expense',
  'measurement',
  'record',
  'feedLog',
  'medicine',
  'reminder',
  'completion',
  'item',
  'ingredient',
  'recipe',
  'batch',
] as const;
export type ListType = (typeof LIST_TYPES)[number];

/** The fields whose cells are matched by name. */
export type NameField = 'pet' | 'category' | 'recordType' | 'itemCategory' | 'ingredient';

/** Everything that the user can correct. `currency` and `units` apply where the file states none. */
export interface ImportOptions {
  listType: ListType;
  columns: ColumnIndexes;
  currency: string;
  units: Omit<UnitPreferences, 'weightUnit'> & { weightUnit: WeightUnit; priceUnit: PriceUnit };
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** A later correction of the same name wins. */
  corrections: readonly { field: NameField; name: string; value: string }[];
}

/** A stored value, such as a pet id or a category, with the names that select it. */
export interface NameCandidate {
  value: string;
  names: readonly string[];
}

export interface DiarySnapshot {
  userId: string;
  /** Epoch milliseconds. */
  now: number;
  /** The device's. */
  timeZone: string;
  /** The live entities of every space that the user sees, newest first. */
  listEntities: <Type extends EntityType>(type: Type) => readonly Entity<Type>[];
}

export interface ImportContext extends DiarySnapshot {
  vocabularies: readonly Vocabulary[];
  /** In the user's order. */
  pets: readonly Entity<'pet'>[];
  categories: readonly NameCandidate[];
  recordTypes: readonly (NameCandidate & { units: readonly string[] })[];
  /** How many more pets the user's tier lets them own. */
  remainingPetCount: number;
  canChange: (entity: Entity) => boolean;
  /** Also finds deleted and purged rows. */
  findRow: (space: string, id: string) => SyncRow | undefined;
  createId: () => string;
}

export interface ExportContext extends DiarySnapshot {
  vocabulary: Vocabulary;
  currency: string;
  units: UnitPreferences;
  /** Empty for the user's private space. */
  getPetLabel: (spaceId: string) => string;
  getAuthorName: (authorId: string) => string;
  getRecordType: (typeId: string) => { name: string; defaultUnit: string };
  /** Also names a deleted ingredient. */
  getIngredientName: (ingredientId: string) => string;
}

export type ImportEntry<Type extends ListType = ListType> = {
  [Key in Type]: {
    type: Key;
    space: string;
    data: EntityData<Key>;
    /** An ingredient's stock, which is stored as a separate count. */
    stockGrams?: number;
  };
}[Type];

/** A write of an import, with the fields that revert it. */
export interface ImportWrite {
  write: Write;
  undoFields: RowData;
}
