import { countNewPets, countRemainingPets, selectDefaultPetIds } from '@pawmanac/core/archive/petSelection';
import type { ArchivePet } from '@pawmanac/core/archive/protocol';
import { useState } from 'react';
import { selectIsPremium } from '@/redux/selectors/account';
import { useStoreSelector } from '../useSession';
import { useOwnedPets } from './useOwnedPets';

interface PetSelection {
  selectedIds: string[];
  setPetSelected: (petId: string, isSelected: boolean) => void;
  canImportAllPets: boolean;
  isOverLimit: boolean;
}

export function usePetSelection(pets: readonly ArchivePet[]): PetSelection {
  const isPremium = useStoreSelector(selectIsPremium);
  // Fixed at mount, like `isInDiary`: a running or interrupted import adds pets to the store.
  const [ownedPetCount] = useState(useOwnedPets().length);
  const remainingPetCount = countRemainingPets({ isPremium }, ownedPetCount);
  // Undefined until the user changes it, so that buying Premium widens the default selection.
  const [chosenIds, setChosenIds] = useState<string[]>();
  const defaultIds = selectDefaultPetIds(pets, remainingPetCount);
  const selectedIds = chosenIds ?? defaultIds;
  return {
    selectedIds,
    setPetSelected: (petId, isSelected) =>
      setChosenIds(isSelected ? [...selectedIds, petId] : selectedIds.filter((id) => id !== petId)),
    canImportAllPets: defaultIds.length === pets.length,
    isOverLimit: countNewPets(pets, selectedIds) > remainingPetCount,
  };
}
