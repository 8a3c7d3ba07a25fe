import { isJsonEqual } from '@pawmanac/core/collections';
import { listMediaKeys } from '@pawmanac/core/entities/entity';
import { AppError } from '@pawmanac/core/errors';
import type { WorkingSet } from '@pawmanac/core/sync/workingSet';
import type { Stores } from '../db/stores';
import { commitSpaces } from '../spaces/commit';
import type { WriteState } from './loadWriteState';

/**
 * Stores `changes` and the `mutationIds` that made them under the locks of `state`.
 * Returns the ids of the spaces to publish.
 */
export async function saveChanges(
  stores: Stores,
  { stored, lockedSpaces, context }: WriteState,
  changes: WorkingSet,
  mutationIds: readonly string[] = [],
): Promise<string[]> {
  const now = new Date(context.now);
  const createdSpaceIds = [...changes.roles.keys()].filter((space) => !stored.roles.has(space));
  for (const space of createdSpaceIds) {
    if (!(await stores.spaces.insertSpace(space)))
      throw new AppError('conflict', `space: ${space} was created concurrently`);
    await stores.spaces.putMember({
      space,
      userId: context.user.id,
      role: 'owner',
      joinedAt: now,
      leftAt: null,
    });
  }

  const versionBySpace = new Map<string, number>();
  const rows = [...changes.changedRows.values()].map((row) => {
    const version = (versionBySpace.get(row.space) ?? lockedSpaces.get(row.space)?.version ?? 0) + 1;
    versionBySpace.set(row.space, version);
    return { ...row, version };
  });
  await commitSpaces(
    stores,
    [...versionBySpace].map(([id, version]) => ({ id, version })),
    { rows, now, accepted: { userId: context.user.id, mutationIds } },
  );

  const changedReferences = rows
    .map((row) => ({ space: row.space, rowId: row.id, keys: listMediaKeys(row) }))
    .filter(({ space, rowId, keys }) => !isJsonEqual(keys, listMediaKeys(stored.findRow(space, rowId))));
  if (changedReferences.length > 0) await stores.media.replaceReferences(changedReferences);

  // The user's other devices are not subscribed to a new space yet, so their private space wakes them.
  return createdSpaceIds.length > 0
    ? [...versionBySpace.keys(), context.user.id]
    : [...versionBySpace.keys()];
}
