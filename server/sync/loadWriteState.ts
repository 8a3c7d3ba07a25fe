import type { User } from '@pawmanac/core/accounts/user';
import { listUnique } from '@pawmanac/core/collections';
import { listMediaKeys } from '@pawmanac/core/entities/entity';
import { idField } from '@pawmanac/core/entities/fields';
import { HOUR_MS } from '@pawmanac/core/limits';
import { isUploadedBy, MEDIA_KEY_PATTERN } from '@pawmanac/core/media/keys';
import type { WriteContext } from '@pawmanac/core/sync/applyMutation';
import { mergeMutation } from '@pawmanac/core/sync/merge';
import { listProjections } from '@pawmanac/core/sync/projections';
import { getRowKey, type Mutation } from '@pawmanac/core/sync/protocol';
import { WorkingSet } from '@pawmanac/core/sync/workingSet';
import type { Stores } from '../db/stores';
import type { Space } from '../spaces/store';
import type { RowAddress } from './writeStore';

export interface WriteState {
  /** The stored rows that the mutations can read, with the writer's roles. */
  stored: WorkingSet;
  lockedSpaces: ReadonlyMap<string, Space>;
  /** The ids of the mutations that an earlier push applied. */
  replayedIds: ReadonlySet<string>;
  context: WriteContext;
}

function listRelatedIds(mutation: Mutation): string[] {
  return listProjections(mutation.type)
    .flatMap((projection) => projection.listRelatedIds(mutation))
    .flatMap((id) => idField.safeParse(id).data ?? []);
}

function listForeignMediaKeys(mutation: Mutation, userId: string): string[] {
  return listMediaKeys(mergeMutation(undefined, mutation, userId)).filter(
    (key) => MEDIA_KEY_PATTERN.test(key) && !isUploadedBy(key, userId),
  );
}

/** The pet limit and projections read across spaces. */
interface CrossSpaceReads {
  relatedIds: readonly string[];
  changesPet: boolean;
}

function listRowAddresses(
  mutations: readonly Mutation[],
  { relatedIds, changesPet }: CrossSpaceReads,
  lockedSpaces: WriteState['lockedSpaces'],
): RowAddress[] {
  const targets = mutations.filter(({ space }) => lockedSpaces.has(space));
  return [
    ...targets.map(({ space, row }) => ({ space, id: row })),
    ...[...lockedSpaces.keys()].flatMap((space) =>
      (changesPet ? [space, ...relatedIds] : relatedIds).map((id) => ({ space, id })),
    ),
  ];
}

/** Takes the locks and reads everything that `mutations` need, in a fixed number of statements. */
export async function loadWriteState(
  stores: Stores,
  user: User,
  mutations: readonly Mutation[],
  now: number,
): Promise<WriteState> {
  const targetSpaceIds = listUnique(mutations.map(({ space }) => space));
  const relatedIds = listUnique(mutations.flatMap(listRelatedIds));
  const changesPet = mutations.some(({ type }) => type === 'pet');
  const needsAllSpaces = changesPet || relatedIds.length > 0;
  const spaces = await stores.spaces.lockMemberSpaces(user.id, needsAllSpaces ? undefined : targetSpaceIds);
  const lockedSpaces = new Map(spaces.map((space) => [space.id, space]));

  // A statement of its own, because the locking statement's snapshot predates its wait for the locks.
  const { roleBySpace, rows, acceptedIds } = await stores.writes.readSnapshot(
    user.id,
    listRowAddresses(mutations, { relatedIds, changesPet }, lockedSpaces),
    mutations.map(({ id }) => id),
  );
  const roles = new Map(Object.entries(roleBySpace));
  const neededIds = needsAllSpaces ? [...roles.keys()] : targetSpaceIds.filter((id) => roles.has(id));
  // The user joined a space between the two statements.
  if (neededIds.some((id) => !lockedSpaces.has(id))) return loadWriteState(stores, user, mutations, now);
  const rowByKey = new Map(rows.map((row) => [getRowKey(row.space, row.id), row]));

  const usedSpaces = changesPet ? await stores.spaces.listSpaces(targetSpaceIds) : [];
  const foreignKeys = mutations.flatMap((mutation) => listForeignMediaKeys(mutation, user.id));
  const readableKeys =
    foreignKeys.length > 0 ? await stores.media.listKeysVisibleTo(user.id, foreignKeys) : [];

  return {
    stored: new WorkingSet({ findRow: (space, id) => rowByKey.get(getRowKey(space, id)) }, roles),
    lockedSpaces,
    replayedIds: new Set(acceptedIds),
    context: {
      user,
      now,
      // UTC+14 is the earliest time zone.
      today: new Date(now + 14 * HOUR_MS).toISOString().slice(0, 10),
      usedSpaceIds: new Set(usedSpaces.map(({ id }) => id)),
      readableMediaKeys: new Set(readableKeys),
    },
  };
}
