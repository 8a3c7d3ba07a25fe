import { usePets } from '../useEntities';

/** The pet to preselect in a form: the one last used if it is alive, else the first living pet. */
export function useDefaultPetId(lastUsedPetId?: string): string | undefined {
  const pets = usePets();
  const livingPets = pets.filter(({ status }) => status !== 'deceased');
  return (livingPets.find(({ id }) => id === lastUsedPetId) ?? livingPets[0] ?? pets[0])?.id;
}
