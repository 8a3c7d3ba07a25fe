import type { Role } from '../accounts/user';
import { listMediaKeys } from '../entities/entity';
import { ENTITY_POLICIES, isEntityType, type EntityType } from '../entities/registry';
import { AppError } from '../errors';
import { isUploadedBy } from '../media/keys';
import type { WriteContext } from './applyMutation';
import { mergeRows } from './mergeRows';
import { canChangeRow } from './permissions';
import type { SyncRow } from './protocol';
import { validateResentRow } from './validateResentRow';
import type { WorkingSet } from './workingSet';

const PROJECTED_TYPES: readonly EntityType[] = ['expensePortion', 'recordType'];

function isProjected(type: EntityType, row: SyncRow, userId: string): boolean {
  return row.space !== userId && PROJECTED_TYPES.includes(type);
}

function assertBelongsInSpace(type: EntityType, row: SyncRow, userId: string): void {
  const { spaceKind } = ENTITY_POLICIES[type];
  const actualKind = row.space === userId ? 'user' : 'pet';
  if (spaceKind !== 'either' && spaceKind !== actualKind && !isProjected(type, row, userId))
    throw new AppError('invalid', `space: ${type} rows belong in a ${spaceKind} space`);
  if ((type === 'pet' || type === 'settings') !== (row.id === row.space))
    throw new AppError('invalid', 'id: must equal space for pet and settings rows, and only for those');
}

function mergeIntoStored(
  type: EntityType,
  stored: SyncRow,
  resent: SyncRow,
  role: Role,
  now: number,
): SyncRow {
  // A tombstone repeats the delete, and the clean-up job purges the row and its media again.
  const source = resent.data.purged
    ? { ...resent, data: { deleted: true }, stamps: { deleted: now } }
    : resent;
  return mergeRows(
    stored,
    source,
    (before, after) => role === 'owner' || !ENTITY_POLICIES[type].isOwnerOnlyChange?.(before, after),
  );
}

function assertMayReferToMedia(stored: SyncRow | undefined, row: SyncRow, context: WriteContext): void {
  const storedKeys = listMediaKeys(stored);
  const forbiddenKey = listMediaKeys(row).find(
    (key) =>
      !storedKeys.includes(key) && !isUploadedBy(key, context.user.id) && !context.readableMediaKeys.has(key),
  );
  if (forbiddenKey) throw new AppError('not_found', `media key ${forbiddenKey} not found`);
}

/**
 * Puts back what a device's copy of a row has and a restored server lacks, with its original stamps.
 * Throws an `AppError` to refuse it.
 */
export function applyResentRow(rows: WorkingSet, input: SyncRow, context: WriteContext): void {
  const { type } = input;
  const userId = context.user.id;
  const role = rows.roles.get(input.space);
  if (!role) throw new AppError('not_found', `space: ${input.space} not found`);
  if (!isEntityType(type)) throw new AppError('invalid', `type: unknown entity type ${type}`);
  assertBelongsInSpace(type, input, userId);

  const resent = validateResentRow(type, input, context);
  const stored = rows.findRow(resent.space, resent.id);
  if (stored && stored.type !== type) throw new AppError('conflict', `id: already has type ${stored.type}`);
  // A stored projection follows its source row.
  if (stored && (stored.data.purged || isProjected(type, stored, userId))) return;

  const { authorId } = (stored ?? resent).data;
  if (ENTITY_POLICIES[type].writer === 'server' && !isProjected(type, resent, userId)) {
    // No device can vouch for a row such as a handover offer. A tombstone takes it off the devices that hold it.
    if (!stored) rows.putRow({ ...resent, data: { authorId, deleted: true, purged: true } });
    return;
  }
  if (role !== 'owner' && authorId !== userId && !canChangeRow({ type, authorId }, userId, role))
    throw new AppError('forbidden', `id: role ${role} may not write ${type} ${resent.id}`);

  const row = stored ? mergeIntoStored(type, stored, resent, role, context.now) : resent;
  assertMayReferToMedia(stored, row, context);
  if (row !== stored) rows.putRow(row);
}
