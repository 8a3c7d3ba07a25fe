import type { Role } from '../accounts/user';
import { ENTITY_POLICIES, type EntityType } from '../entities/registry';

/** Whether a member with `role` in the row's space may edit or delete the existing row. */
export function canChangeRow(
  row: { type: EntityType; authorId: unknown },
  userId: string,
  role: Role,
): boolean {
  const { writer } = ENTITY_POLICIES[row.type];
  if (writer === 'server') return false;
  return role === 'owner' || writer === 'member' || row.authorId === userId;
}
