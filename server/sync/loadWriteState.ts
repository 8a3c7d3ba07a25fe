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
import { listActiveRoles } from '../spaces/roles';
import type { Space } from '../spaces/store';

export interface WriteState {
  /** The stored rows that the mutations can read, with the writer's roles. */
  stored: WorkingSet;
  lockedSpaces: ReadonlyMap<string, Space>;
  context: WriteContext;
}

/** Locks the user's spaces in `spaceIds`, or all without it, and returns the roles as read under those locks. */
async function lockSpacesAndReadRoles(
  stores: Stores,
  userId: string,
  spaceIds: readonly string[] | undefined,
): Promise<Pick<WriteState, 'lockedSpaces'> & Pick<WorkingSet, 'roles'>> {
  // Repeats only if the user joins a space between the two statements.
  for (;;) {
    const spaces = await stores.spaces.lockMemberSpaces(userId, spaceIds);
    const lockedSpaces = new Map(spaces.map((space) => [space.id, space]));
    const roles = await listActiveRoles(stores, userId);
    const neededIds = spaceIds?.filter((spaceId) => roles.has(spaceId)) ?? [...roles.keys()];
    if (neededIds.every((spaceId) => lockedSpaces.has(spaceId))) return { roles, lockedSpaces };
  }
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

/** Takes the locks and reads everything that `mutations` need, in a fixed number of statements. */
export async function loadWriteState(
  stores: Stores,
  user: User,
  mutations: readonly Mutation[],
  now: number,
): Promise<WriteState> {
  const targetSpaceIds = listUnique(mutations.map(({ space }) => space));
  const relatedIds = mutations.flatMap(listRelatedIds);
  const changesPet = mutations.some(({ type }) => type === 'pet');
  // The pet limit and projections read across spaces.
  const needsAllSpaces = changesPet || relatedIds.length > 0;
  const { roles, lockedSpaces } = await lockSpacesAndReadRoles(
    stores,
    user.id,
    needsAllSpaces ? undefined : targetSpaceIds,
  );

  const spaceIds = [...lockedSpaces.keys()];
  const rows = await stores.rows.findRows(spaceIds, [...mutations.map(({ row }) => row), ...relatedIds]);
  if (changesPet) rows.push(...(await stores.rows.findRootRows(spaceIds)));
  const rowByKey = new Map(rows.map((row) => [getRowKey(row.space, row.id), row]));

  const usedSpaces = changesPet ? await stores.spaces.listSpaces(targetSpaceIds) : [];
  const foreignKeys = mutations.flatMap((mutation) => listForeignMediaKeys(mutation, user.id));
  const readableKeys =
    foreignKeys.length > 0 ? await stores.media.listKeysVisibleTo(user.id, foreignKeys) : [];

  return {
    stored: new WorkingSet({ findRow: (space, id) => rowByKey.get(getRowKey(space, id)) }, roles),
    lockedSpaces,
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
