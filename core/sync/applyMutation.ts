import type { Role } from '../accounts/user';
import { isJsonEqual } from '../collections';
import { getUpdatedAt, listMediaKeys } from '../entities/entity';
import { ENTITY_POLICIES, isEntityType, type EntityType } from '../entities/registry';
import { assertElementPathLimit, validateFields } from '../entities/validate';
import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { isUploadedBy } from '../media/keys';
import { canOwnAnotherPet } from '../pets/tier';
import { mergeMutation } from './merge';
import { canChangeRow } from './permissions';
import type { ProjectedRow } from './projection';
import { listProjections } from './projections';
import { CREATION_STAMP, type Mutation, type SyncRow } from './protocol';
import type { WorkingSet } from './workingSet';

export interface WriteContext {
  user: { id: string; isPremium: boolean };
  /** The server's time in epoch milliseconds. */
  now: number;
  /** The latest calendar date anywhere on Earth. */
  today: string;
  /** Of the ids that the push would create a pet under, those that were ever a space. */
  usedSpaceIds: ReadonlySet<string>;
  /** Of the media keys in the push, those that the user can read through a space. */
  readableMediaKeys: ReadonlySet<string>;
}

function resolveRole(rows: WorkingSet, { space, type }: Mutation, context: WriteContext): Role {
  if (type === 'pet' && !rows.roles.has(space) && !context.usedSpaceIds.has(space)) rows.addOwnedSpace(space);
  const role = rows.roles.get(space);
  if (!role) throw new AppError('not_found', `space: ${space} not found`);
  return role;
}

function assertWritableInSpace(type: EntityType, { space, row }: Mutation, userId: string): void {
  const { spaceKind, writer } = ENTITY_POLICIES[type];
  const actualKind = space === userId ? 'user' : 'pet';
  if (writer === 'server') throw new AppError('forbidden', `type: ${type} rows are written by the server`);
  if (spaceKind !== 'either' && spaceKind !== actualKind)
    throw new AppError('invalid', `space: ${type} rows belong in a ${spaceKind} space`);
  if ((type === 'pet' || type === 'settings') !== (row === space))
    throw new AppError('invalid', 'row: must equal space for pet and settings rows, and only for those');
}

function assertMayChange(
  type: EntityType,
  before: SyncRow,
  mutation: Mutation,
  userId: string,
  role: Role,
): void {
  if (before.type !== type)
    throw new AppError('conflict', `row: ${before.id} already has type ${before.type}`);
  if (before.data.purged) throw new AppError('gone', `row: ${before.id} was purged`);
  const isOwnerOnly = ENTITY_POLICIES[type].isOwnerOnlyChange?.(before.data, {
    ...before.data,
    ...mutation.set,
  });
  if (
    !canChangeRow({ type, authorId: before.data.authorId }, userId, role) ||
    (isOwnerOnly && role !== 'owner')
  ) {
    throw new AppError('forbidden', `row: role ${role} may not make this change to ${type} ${before.id}`);
  }
}

function assertMayAddPet(rows: WorkingSet, { user }: WriteContext): void {
  const pets = rows.listLivePets();
  const ownedPetCount = pets.filter((pet) => rows.roles.get(pet.space) === 'owner').length;
  if (!canOwnAnotherPet(user, ownedPetCount))
    throw new AppError('premium_required', `the free tier is limited to ${LIMITS.freePets} owned pets`);
  if (pets.length >= LIMITS.visiblePets)
    throw new AppError('limit_exceeded', `an account is limited to ${LIMITS.visiblePets} pets`);
}

function assertMayReferToMedia(before: SyncRow | undefined, after: SyncRow, context: WriteContext): void {
  const existingKeys = listMediaKeys(before);
  for (const key of listMediaKeys(after)) {
    if (
      existingKeys.includes(key) ||
      isUploadedBy(key, context.user.id) ||
      context.readableMediaKeys.has(key)
    )
      continue;
    throw new AppError('not_found', `media key ${key} not found`);
  }
}

function putProjectedRow(rows: WorkingSet, projected: ProjectedRow, now: number): void {
  if (!rows.roles.has(projected.space)) return;
  const existing = rows.findRow(projected.space, projected.id);
  if (existing && (existing.type !== projected.type || existing.data.authorId !== projected.data.authorId)) {
    throw new AppError('conflict', `row: id ${projected.id} is already used in space ${projected.space}`);
  }
  if (existing && isJsonEqual(existing.data, projected.data)) return;
  rows.putRow({ ...projected, version: 0, stamps: { [CREATION_STAMP]: now } });
}

export function applyProjections(rows: WorkingSet, source: SyncRow, mutation: Mutation, now: number): void {
  for (const projection of listProjections(source.type)) {
    const relatedRows = projection.listRelatedIds(mutation).flatMap((id) => rows.findRowsInAllSpaces(id));
    for (const projected of projection.projectRows(source, relatedRows, mutation))
      putProjectedRow(rows, projected, now);
  }
}

/** Checks one mutation and applies it to `rows`. Throws an `AppError` to refuse it. */
export function applyMutation(rows: WorkingSet, input: Mutation, context: WriteContext): void {
  const { type } = input;
  if (!isEntityType(type)) throw new AppError('invalid', `type: unknown entity type ${type}`);
  const role = resolveRole(rows, input, context);
  assertWritableInSpace(type, input, context.user.id);

  const before = rows.findRow(input.space, input.row);
  assertElementPathLimit(Object.keys(input.set), before && Object.keys(before.stamps));
  const set = validateFields(type, input.set, { isCreate: !before, today: context.today });
  // Another server process, whose clock is ahead of `context.now`, can have stamped the row.
  const latestStamp = Math.max(context.now, before ? getUpdatedAt(before) : 0);
  const mutation = { ...input, set, at: Math.min(input.at, latestStamp) };
  if (before) assertMayChange(type, before, mutation, context.user.id, role);

  const after = mergeMutation(before, mutation, context.user.id);
  const becomesLive = !after.data.deleted && (!before || Boolean(before.data.deleted));
  if (type === 'pet' && becomesLive) assertMayAddPet(rows, context);
  assertMayReferToMedia(before, after, context);
  rows.putRow(after);
  applyProjections(rows, after, mutation, context.now);
}
