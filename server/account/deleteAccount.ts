import { deleteUploads } from '../archive/uploads';
import { deleteDueMedia } from '../cleanup/deleteDueMedia';
import { purgeSpace } from '../cleanup/purge';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';
import { changeSpaces } from '../spaces/commit';
import { listActiveRoles } from '../spaces/roles';

async function deleteUserData(stores: Stores, userId: string, now: Date): Promise<void> {
  // Read under the locks, so that a pet handed over a moment ago is kept.
  const roles = await listActiveRoles(stores, userId);
  const ownedSpaceIds = [...roles.keys()].filter((spaceId) => roles.get(spaceId) === 'owner');
  for (const space of await stores.spaces.lockSpaces(ownedSpaceIds)) await purgeSpace(stores, space, now);
  await stores.account.deleteUser(userId);
  await stores.account.scheduleUnreferencedMedia(now, { uploaderId: userId });
}

/**
 * Permanently deletes the user with their private rows, their pets and their files. Their entries on
 * other users' pets stay. Does nothing for an unknown `userId`.
 */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  const { stores } = context.database;
  if (!(await stores.auth.findUser(userId))) return;
  // Former memberships are included, because those pets' members still see the user's name.
  const spaceIds = (await stores.spaces.listMemberships(userId)).map(({ space }) => space);
  await changeSpaces(context, spaceIds, (lockedStores) =>
    deleteUserData(lockedStores, userId, new Date(context.getTime())),
  );
  context.logger.info({ userId }, 'account deleted');
  try {
    await deleteUploads(context, { userId });
    await deleteDueMedia(context);
  } catch {
    context.logger.warn({ userId }, 'deleting files failed; the next cleanup retries');
  }
}
