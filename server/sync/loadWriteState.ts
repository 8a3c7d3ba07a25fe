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

/** Locks the user's spaces that `isNeeded` selects, and returns the roles as read under those locks. */
async function lockMemberSpaces(
  stores: Stores,
  userId: string,
  isNeeded: (spaceId: string) => boolean,
): Promise<Pick<WriteState, 'lockedSpaces'> & Pick<WorkingSet, 'roles'>> {
  const lockedSpaces = new Map<string, Space>();
  for (;;) {
    const roles = await listActiveRoles(stores, userId);
    const unlockedIds = [...roles.keys()].filter(
      (spaceId) => isNeeded(spaceId) && !lockedSpaces.has(spaceId),
    );
    if (unlockedIds.length === 0) return { roles, lockedSpaces };
    for (const space of await stores.spaces.lockSpaces(unlockedIds)) lockedSpaces.set(space.id, space);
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
  const targetSpaceIds = new Set(mutations.map(({ space }) => space));
  const relatedIds = mutations.flatMap(listRelatedIds);
  const changesPet = mutations.some(({ type }) => type === 'pet');
  // The pet limit and projections read across spaces.
  const needsAllSpaces = changesPet || relatedIds.length > 0;
  const { roles, lockedSpaces } = await lockMemberSpaces(
    stores,
    user.id,
    (spaceId) => needsAllSpaces || targetSpaceIds.has(spaceId),
  );

  const spaceIds = [...lockedSpaces.keys()];
  const rows = await stores.rows.findRows(
    spaceIds,
    listUnique([...mutations.map(({ row }) => row), ...relatedIds]),
  );
  if (changesPet) rows.push(...(await stores.rows.findRootRows(spaceIds)));
  const rowByKey = new Map(rows.map((row) => [getRowKey(row.space, row.id), row]));

  const usedSpaces = changesPet ? await stores.spaces.listSpaces([...targetSpaceIds]) : [];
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
