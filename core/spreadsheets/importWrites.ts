import type { Entity } from '../entities/entity';
import type { EntityType } from '../entities/registry';
import type { EntityData } from '../entities/schemas';
import type { Write } from '../sync/protocol';
import { buildCreate, buildEdit, type EntityRef } from '../sync/writes';
import type { ImportWrite } from './model';

export function buildUndoableCreate<Type extends EntityType>(
  ref: EntityRef<Type>,
  data: EntityData<NoInfer<Type>>,
): ImportWrite {
  return { write: buildCreate(ref, data), undoFields: { deleted: true } };
}

export function buildUndoableEdit<Type extends EntityType>(
  entity: EntityRef<Type> & Entity,
  changes: Partial<EntityData<NoInfer<Type>>>,
): ImportWrite {
  const write = buildEdit<Type>(entity, changes);
  const previousFields = Object.entries(entity).filter(([field]) => field in write.set);
  return { write, undoFields: Object.fromEntries(previousFields) };
}

export function buildUndoWrite({ write, undoFields }: ImportWrite): Write {
  return { ...write, set: undoFields };
}
