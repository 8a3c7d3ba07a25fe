import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode, RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { Column } from '../ui/Layout';
import { PetCard } from './PetCard';

export interface PetListProps {
  pets: readonly Entity<'pet'>[];
  scrollRef: RefObject<ScrollView | null>;
}

/** Two full-size cards would push Today off the first screen. */
export const MAX_FULL_SIZE_CARDS = 1;

export function StaticPetList({ pets }: PetListProps): ReactNode {
  return (
    <Column>
      {pets.map((pet) => (
        <PetCard key={pet.id} pet={pet} isCompact={pets.length > MAX_FULL_SIZE_CARDS} />
      ))}
    </Column>
  );
}
