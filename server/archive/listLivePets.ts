import type { Role } from '@pawmanac/core/accounts/user';
import type { Stores } from '../db/stores';
import { listActiveRoles } from '../spaces/roles';

/** The user's own and shared pets that are not deleted. */
export async function listLivePets(
  stores: Stores,
  userId: string,
): Promise<{ id: string; role: Role | undefined }[]> {
  const roles = await listActiveRoles(stores, userId);
  const rootRows = await stores.rows.findRootRows([...roles.keys()]);
  return rootRows
    .filter(({ type, data }) => type === 'pet' && !data.deleted)
    .map(({ id }) => ({ id, role: roles.get(id) }));
}
