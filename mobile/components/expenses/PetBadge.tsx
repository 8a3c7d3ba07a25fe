import type { ReactNode } from 'react';
import { useEntities } from '@/hooks/useEntities';
import { SPECIES_ICONS } from '@/lib/pets/display';
import { IconBadge } from '../ui/IconBadge';

/** The species icon, or a neutral one for a pet that is deleted or no longer shared. */
export function PetBadge({ petId }: { petId: string }): ReactNode {
  const [pet] = useEntities('pet', petId);
  return (
    <IconBadge
      icon={pet ? SPECIES_ICONS[pet.species] : 'paw'}
      tone={pet ? 'brand' : 'neutral'}
      size={32}
      isRound
    />
  );
}
