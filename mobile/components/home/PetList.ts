import { createLazyComponent } from '@/lib/lazyComponent';
import { StaticPetList } from './StaticPetList';

/** The cards show at once; the gesture and animation libraries that drag them load afterwards. */
export const PetList = createLazyComponent(
  async () => (await import('./SortablePetList')).SortablePetList,
  StaticPetList,
);
