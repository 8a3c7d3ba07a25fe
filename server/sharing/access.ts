import type { Member, Role } from '@pawmanac/core/accounts/user';
import { AppError } from '@pawmanac/core/errors';
import type { Stores } from '../db/stores';

export async function countLivePets(stores: Stores, spaceIds: readonly string[]): Promise<number> {
  const rootRows = await stores.rows.findRootRows(spaceIds);
  return rootRows.filter(({ type, data }) => type === 'pet' && !data.deleted).length;
}

export async function listCurrentMembers(stores: Stores, petId: string): Promise<Member[]> {
  return (await stores.spaces.listMembers([petId])).filter(({ leftAt }) => !leftAt);
}

/** Throws `not_found` unless `userId` is a current member of a pet that is not deleted. */
export async function requireMember(stores: Stores, petId: string, userId: string): Promise<Member> {
  const member = (await listCurrentMembers(stores, petId)).find((candidate) => candidate.userId === userId);
  if (!member || (await countLivePets(stores, [petId])) === 0)
    throw new AppError('not_found', `petId: pet ${petId} not found for user ${userId}`);
  return member;
}

export async function requireOwner(stores: Stores, petId: string, userId: string): Promise<void> {
  const { role } = await requireMember(stores, petId, userId);
  if (role !== 'owner') throw new AppError('forbidden', `petId: requires role owner, got ${role}`);
}

export function updateMember(
  stores: Stores,
  member: Member,
  changes: { role: Role } | { leftAt: Date },
): Promise<void> {
  const { petId, userId, role, joinedAt } = member;
  return stores.spaces.putMember({
    space: petId,
    userId,
    role,
    joinedAt: new Date(joinedAt),
    leftAt: null,
    ...changes,
  });
}
