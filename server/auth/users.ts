import { randomBytes, randomUUID } from 'node:crypto';
import type { Credentials, User } from '@pawmanac/core/accounts/user';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';
import { hashText } from '../hash';
import { changeSpaces, commitSpaces } from '../spaces/commit';
import { listActiveRoles } from '../spaces/roles';

async function createUser(stores: Stores, email: string, now: Date): Promise<User> {
  const user = await stores.auth.insertUser({ id: randomUUID(), email, createdAt: now });
  await stores.spaces.insertSpace(user.id);
  await stores.spaces.putMember({
    space: user.id,
    userId: user.id,
    role: 'owner',
    joinedAt: now,
    leftAt: null,
  });
  await commitSpaces(stores, [{ id: user.id, version: 0 }]);
  return user;
}

/** Issues a token for a verified `email`, creating the account on first use. */
export function issueCredentials({ database, getTime }: ServerContext, email: string): Promise<Credentials> {
  return database.transaction(async (stores) => {
    const now = new Date(getTime());
    const user = (await stores.auth.findUserByEmail(email)) ?? (await createUser(stores, email, now));
    const token = randomBytes(32).toString('base64url');
    await stores.auth.insertToken({ tokenHash: hashText(token), userId: user.id, lastUsedAt: now });
    return { token, user };
  });
}

/** Updates the user and wakes every device that shows them. */
export async function updateUser(
  context: ServerContext,
  userId: string,
  changes: Parameters<Stores['auth']['updateUser']>[1],
): Promise<User> {
  const roles = await listActiveRoles(context.database.stores, userId);
  return changeSpaces(context, [...roles.keys()], (stores) => stores.auth.updateUser(userId, changes));
}
