import { LIMITS } from '../limits';

/** `ownedPetCount` excludes shared and deleted pets. */
export function canOwnAnotherPet(user: { isPremium: boolean }, ownedPetCount: number): boolean {
  return user.isPremium || ownedPetCount < LIMITS.freePets;
}
