import type { Entity } from '@pawmanac/core/entities/entity';
import type { CountedVital } from '@pawmanac/core/health/tapCounter';
import type { Species } from '@pawmanac/core/pets/options';
import type { Feature } from '@/lib/features';
import { deferComponent } from '../deferComponent';
import type { RecordTypeOption } from '@/lib/records/recordTypes';
import { WeightQuickAction } from './weight/WeightQuickAction';

declare module '@/lib/features' {
  interface ScreenParams {
    Vitals: { petId: string; typeId?: string };
    Litter: undefined;
    BreedWeights: { species?: Species } | undefined;
  }
  interface SheetProps {
    measurement: { measurement?: Entity<'measurement'>; petId?: string };
    litter: object;
    vetRange: { pet: Entity<'pet'>; type: RecordTypeOption };
    tapCounter: { petId: string; vital: CountedVital };
    cardDetails: { petId: string; kind: 'lost' | 'sitter' };
    vetReport: { pet: Entity<'pet'> };
  }
}

export const healthFeature: Feature = {
  petTabs: [
    {
      name: 'PetWeight',
      path: 'weight',
      order: 20,
      labelKey: 'measurements.title',
      component: deferComponent('WeightTab'),
    },
    {
      name: 'PetCards',
      path: 'cards',
      order: 40,
      labelKey: 'petCards.title',
      component: deferComponent('CardsTab'),
    },
  ],
  screens: {
    Vitals: {
      path: 'pets/:petId/vitals',
      component: deferComponent('VitalsView'),
    },
    Litter: {
      path: 'litter',
      component: deferComponent('LitterView'),
    },
    BreedWeights: {
      path: 'breed-weights',
      component: deferComponent('BreedWeightsView'),
    },
  },
  sheets: {
    measurement: deferComponent('MeasurementSheet'),
    litter: deferComponent('LitterSheet'),
    vetRange: deferComponent('VetRangeSheet'),
    tapCounter: deferComponent('TapCounterSheet'),
    cardDetails: deferComponent('CardDetailsSheet'),
    vetReport: deferComponent('VetReportSheet'),
  },
  slots: {
    quickActions: [{ order: 30, component: WeightQuickAction }],
    recordDetail: [
      {
        order: 10,
        component: deferComponent('ShowChartButton'),
      },
    ],
    profilePreferences: [
      {
        order: 20,
        component: deferComponent('UnitsSection'),
      },
    ],
  },
};
