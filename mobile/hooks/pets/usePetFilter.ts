import { useState } from 'react';
import { usePets } from '../useEntities';

/** The selected pet's id, which falls back to undefined (all pets) if that pet disappears. */
export function usePetFilter(
  initialPetId?: string,
): [string | undefined, (petId: string | undefined) => void] {
  const pets = usePets();
  const [selectedId, setSelectedId] = useState(initialPetId);
  return [pets.find(({ id }) => id === selectedId)?.id, setSelectedId];
}
