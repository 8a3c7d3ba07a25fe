import { CREATION_STAMP, type RowData, type SyncRow } from '../sync/protocol';
import { ENTITY_POLICIES, isEntityType, type EntityType } from './registry';
import type { EntityData } from './schemas';

interface EntityMetadata<Type extends EntityType> {
  type: Type;
  id: string;
  /** The id of the pet, or of the user for a private row. */
  space: string;
  authorId: string;
  /** Epoch milliseconds. */
  createdAt: number;
  /** Epoch milliseconds: the row's newest stamp. */
  updatedAt: number;
  deleted?: boolean;
}

/** A row as rules and screens read it. */
export type Entity<Type extends EntityType = EntityType> = {
  [Key in Type]: EntityData<Key> & EntityMetadata<Key>;
}[Type];

export function getUpdatedAt(row: SyncRow): number {
  return Math.max(...Object.values(row.stamps));
}

/** The caller guarantees that `row.type` is `Type`; the schema was checked when the row was written. */
export function toEntity<Type extends EntityType = EntityType>(row: SyncRow): Entity<Type> {
  const { type, id, space } = row;
  return {
    ...row.data,
    type,
    id,
    space,
    createdAt: row.stamps[CREATION_STAMP],
    updatedAt: getUpdatedAt(row),
  } as Entity<Type>;
}

/** The date or instant of a history row; undefined for other types. */
export function getRowTime(type: string, data: object): string | undefined {
  const timeField = isEntityType(type) ? ENTITY_POLICIES[type].timeField : undefined;
  const time = timeField === undefined ? undefined : (data as RowData)[timeField];
  return typeof time === 'string' ? time : undefined;
}

export function listMediaKeys(row: Pick<SyncRow, 'type' | 'data'> | undefined): string[] {
  if (!row || !isEntityType(row.type)) return [];
  const { mediaFields = [] } = ENTITY_POLICIES[row.type];
  return mediaFields.flatMap((field) => row.data[field]).filter((key) => typeof key === 'string');
}
