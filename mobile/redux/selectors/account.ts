import type { Role } from '@pawmanac/core/accounts/user';
import type { RootState } from '../store';

export function selectIsPremium({ account }: RootState): boolean {
  return account.user.isPremium || account.hasPurchase;
}

/** The user owns their private space and any pet that the server has not listed yet. */
export function selectRole({ account }: Pick<RootState, 'account'>, spaceId: string): Role {
  return (
    account.members.find(({ petId, userId }) => petId === spaceId && userId === account.user.id)?.role ??
    'owner'
  );
}

/** True if anyone else is, or has been, a member. */
export function selectHasOtherAuthors({ account }: Pick<RootState, 'account'>, spaceId: string): boolean {
  return account.members.some(({ petId, userId }) => petId === spaceId && userId !== account.user.id);
}
