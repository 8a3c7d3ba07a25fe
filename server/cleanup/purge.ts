import { listMediaKeys } from '@pawmanac/core/entities/entity';
import { CREATION_STAMP, type SyncRow } from '@pawmanac/core/sync/protocol';
import type { Stores } from '../db/stores';
import { commitSpaces } from '../spaces/commit';
import type { Space } from '../spaces/store';

/** Tombstones get new versions and are never deleted, so they reach a device however long it was offline. */
async function putTombstones(
  stores: Stores,
  space: Space,
  rows: readonly SyncRow[],
  now: Date,
): Promise<void> {
  const tombstones = rows.map((row, index) => ({
    ...row,
    version: space.version + index + 1,
    data: { authorId: row.data.authorId, deleted: true, purged: true },
    stamps: { [CREATION_STAMP]: now.getTime() },
  }));
  await commitSpaces(stores, [{ id: space.id, version: space.version + rows.length }], {
    rows: tombstones,
    now,
  });
}

/** Erases the content of `rows` and schedules their files for deletion. The caller holds the lock of `space`. */
export async function purgeRows(
  stores: Stores,
  space: Space,
  rows: readonly SyncRow[],
  now: Date,
): Promise<void> {
  await putTombstones(stores, space, rows, now);
  await stores.media.replaceReferences(rows.map(({ id }) => ({ space: space.id, rowId: id, keys: [] })));
  await stores.account.scheduleUnreferencedMedia(now, { keys: rows.flatMap(listMediaKeys) });
}

/**
 * Erases everything in `space`, whose lock the caller holds. Ending the memberships makes each device
 * wipe the space at its next pull.
 */
export async function purgeSpace(stores: Stores, space: Space, now: Date): Promise<void> {
  const rootRows = await stores.rows.findRootRows([space.id]);
  const keys = await stores.account.deleteSpaceContent(space.id);
  await putTombstones(stores, space, rootRows, now);
  await stores.account.scheduleUnreferencedMedia(now, { keys });
  for (const { userId, role, joinedAt, leftAt } of await stores.spaces.listMembers([space.id])) {
    if (!leftAt)
      await stores.spaces.putMember({
        space: space.id,
        userId,
        role,
        joinedAt: new Date(joinedAt),
        leftAt: now,
      });
  }
}
