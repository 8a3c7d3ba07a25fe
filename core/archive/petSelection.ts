import { LIMITS } from '../limits';
import type { ArchivePet } from './protocol';

/** How many more pets the user's tier lets them own. */
export function countRemainingPets(user: { isPremium: boolean }, ownedPetCount: number): number {
  return user.isPremium ? Infinity : Math.max(0, LIMITS.freePets - ownedPetCount);
}

/** The pets already in the diary, and as many others as the tier allows. */
export function selectDefaultPetIds(pets: readonly ArchivePet[], remainingPetCount: number): string[] {
  const newPets = pets.filter(({ isInDiary }) => !isInDiary).slice(0, remainingPetCount);
  return pets.filter((pet) => pet.isInDiary || newPets.includes(pet)).map(({ id }) => id);
}

export function countNewPets(pets: readonly ArchivePet[], selectedIds: readonly string[]): number {
  return pets.filter(({ id, isInDiary }) => !isInDiary && selectedIds.includes(id)).length;
}
