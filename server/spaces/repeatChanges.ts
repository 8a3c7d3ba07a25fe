import type { Stores } from '../db/stores';
import type { Membership } from './store';

async function findMembership(
  stores: Stores,
  space: string,
  userId: string,
): Promise<Membership | undefined> {
  return (await stores.spaces.listMemberships(userId)).find((membership) => membership.space === space);
}

/** Ends a carer's membership again after a restore, unless they rejoined after `leftAt`. */
export async function repeatRemoval(
  stores: Stores,
  space: string,
  userId: string,
  leftAt: Date,
): Promise<void> {
  if (!(await stores.auth.findUser(userId))) return;
  const membership = await findMembership(stores, space, userId);
  if (membership && (membership.leftAt || membership.role === 'owner' || membership.joinedAt > leftAt))
    return;
  // A carer who also joined after the backup becomes a former member, so that their devices wipe the pet.
  await stores.spaces.putMember({
    space,
    userId,
    role: 'carer',
    joinedAt: membership?.joinedAt ?? leftAt,
    leftAt,
  });
}

/** Makes `userId` the pet's owner again after a restore; the backup's owner becomes a carer. */
export async function repeatHandover(stores: Stores, space: string, userId: string, at: Date): Promise<void> {
  const owner = (await stores.spaces.listMembers([space])).find(
    ({ role, leftAt }) => role === 'owner' && !leftAt,
  );
  if (!owner || owner.userId === userId || !(await stores.auth.findUser(userId))) return;
  await stores.spaces.putMember({
    space,
    userId: owner.userId,
    role: 'carer',
    joinedAt: new Date(owner.joinedAt),
    leftAt: null,
  });
  const joinedAt = (await findMembership(stores, space, userId))?.joinedAt ?? at;
  await stores.spaces.putMember({ space, userId, role: 'owner', joinedAt, leftAt: null });
}
