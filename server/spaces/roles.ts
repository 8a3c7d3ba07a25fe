import type { Role } from '@pawmanac/core/accounts/user';
import type { Stores } from '../db/stores';

/** The user's role by space id, for the spaces they belong to now, their private one included. */
export async function listActiveRoles(stores: Stores, userId: string): Promise<Map<string, Role>> {
  const memberships = await stores.spaces.listMemberships(userId);
  return new Map(memberships.filter(({ leftAt }) => !leftAt).map(({ space, role }) => [space, role]));
}
