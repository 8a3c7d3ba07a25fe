import type { RootState } from '../store';

/** True if anyone else is a current member. */
export function selectIsShared({ account }: RootState, spaceId: string): boolean {
  return account.members.some(
    ({ petId, userId, leftAt }) => petId === spaceId && userId !== account.user.id && !leftAt,
  );
}
