import type { Entity } from '@pawmanac/core/entities/entity';
import type { Feature } from '@/lib/features';
import { deferComponent } from '../deferComponent';
import { HomeView } from '../home/HomeView';

declare module '@/lib/features' {
  interface ScreenParams {
    /** `screen` is the name of a pet tab. */
    PetDetail: { petId: string; screen?: string };
  }
  interface SheetProps {
    pet: { pet?: Entity<'pet'> };
    reorderPets: object;
  }
}

export const petsFeature: Feature = {
  tabs: [
    {
      name: 'Home',
      path: '',
      order: 10,
      labelKey: 'home.title',
      icon: 'home-outline',
      activeIcon: 'home',
      component: HomeView,
    },
  ],
  screens: {
    PetDetail: {
      path: 'pets/:petId',
      component: deferComponent('PetDetailView'),
    },
  },
  sheets: {
    pet: deferComponent('PetSheet'),
    reorderPets: deferComponent('ReorderPetsSheet'),
  },
};
