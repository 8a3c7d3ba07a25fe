import { isJsonEqual } from '../collections';
import type { Entity } from '../entities/entity';
import { ENTITY_POLICIES, type EntityType } from '../entities/registry';
import type { EntityData } from '../entities/schemas';
import {
  applyElementEdits,
  diffKeyedLists,
  findKeyField,
  indexElements,
  type KeyedElement,
} from './keyedLists';
import { createElementPath } from './merge';
import type { RowData, Write } from './protocol';

export interface EntityRef<Type extends EntityType = EntityType> {
  type: Type;
  space: string;
  id: string;
}

function diffElements(field: string, before: readonly string[], after: readonly string[]): RowData {
  const set: RowData = {};
  for (const element of before) if (!after.includes(element)) set[createElementPath(field, element)] = false;
  for (const element of after) if (!before.includes(element)) set[createElementPath(field, element)] = true;
  return set;
}

function diffKeyedElements(
  field: string,
  keyField: string,
  before: readonly KeyedElement[],
  after: readonly KeyedElement[],
): RowData {
  const editByKey = diffKeyedLists(before, after, keyField);
  const set: RowData = {};
  for (const [key, edit] of editByKey) set[createElementPath(field, key)] = edit;
  // Only a write of the whole list can reorder it.
  const expectedElements = [...indexElements(after, keyField).values()];
  if (!isJsonEqual(applyElementEdits(before, editByKey, keyField), expectedElements)) set[field] = after;
  return set;
}

/** The fields of `changes` that differ from `current`, with their linked fields. */
export function diffFields(type: EntityType, current: RowData, changes: RowData): RowData {
  const { setFields = [], linkedFields = [] } = ENTITY_POLICIES[type];
  const set: RowData = {};
  for (const [field, value] of Object.entries(changes)) {
    const currentValue = current[field] ?? null;
    if (value === undefined || isJsonEqual(currentValue, value)) continue;
    const areLists = Array.isArray(value) && Array.isArray(currentValue);
    const keyField = findKeyField(type, field);
    if (areLists && keyField) Object.assign(set, diffKeyedElements(field, keyField, currentValue, value));
    else if (areLists && setFields.includes(field))
      Object.assign(set, diffElements(field, currentValue, value));
    else set[field] = value;
  }
  for (const fields of linkedFields) {
    if (!fields.some((field) => field in set)) continue;
    for (const field of fields) if (!(field in set)) set[field] = current[field] ?? null;
  }
  return set;
}

function buildWrite({ type, space, id }: EntityRef, set: RowData): Write {
  return { type, space, row: id, set };
}

/** Creates the row. If its id already exists, as a derived id can, every given field is overwritten. */
export function buildCreate<Type extends EntityType>(
  ref: EntityRef<Type>,
  data: EntityData<NoInfer<Type>>,
): Write {
  return buildWrite(ref, data);
}

/** Carries only what differs from `entity`, so that another device's edits to other fields survive. */
export function buildEdit<Type extends EntityType>(
  entity: EntityRef<Type> & Entity,
  changes: Partial<EntityData<NoInfer<Type>>>,
): Write {
  return buildWrite(entity, diffFields(entity.type, { ...(entity as object) }, changes));
}

export function buildDelete(ref: EntityRef): Write {
  return buildWrite(ref, { deleted: true });
}

export function buildRestore(ref: EntityRef): Write {
  return buildWrite(ref, { deleted: false });
}

interface MultiPetEntry<Type extends EntityType> {
  type: Type;
  existing: (EntityRef<Type> & Entity) | undefined;
  petIds: readonly string[];
  data: EntityData<NoInfer<Type>>;
  createId: () => string;
}

/** Keeps the fields that `changes` leaves out, which include those that only a newer app knows. */
function copyFields(entity: Entity, changes: RowData): RowData {
  const { type, id, space, authorId, createdAt, updatedAt, deleted, ...fields } = entity;
  return {
    ...fields,
    ...Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined)),
  };
}

/** Saves one entry for each pet. Leaving out the pet of `existing` moves it, so save an edit atomically. */
export function buildWritesForPets<Type extends EntityType>({
  type,
  existing,
  petIds,
  data,
  createId,
}: MultiPetEntry<Type>): Write[] {
  const writes = petIds.map((space) =>
    existing?.space === space
      ? buildEdit<Type>(existing, data)
      : buildWrite({ type, space, id: createId() }, existing ? copyFields(existing, data) : data),
  );
  return existing && !petIds.includes(existing.space) ? [...writes, buildDelete(existing)] : writes;
}
