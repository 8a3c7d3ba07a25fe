import type { Entity } from '@pawmanac/core/entities/entity';
import type { CountedVital } from '@pawmanac/core/health/tapCounter';
import type { Species } from '@pawmanac/core/pets/options';
import type { Feature } from '@/lib/features';
import { createLazyComponent } from '@/lib/lazyComponent';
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
      component: createLazyComponent(async () => (await import('./weight/WeightTab')).WeightTab),
    },
    {
      name: 'PetCards',
      path: 'cards',
      order: 40,
      labelKey: 'petCards.title',
      component: createLazyComponent(async () => (await import('./cards/CardsTab')).CardsTab),
    },
  ],
  screens: {
    Vitals: {
      path: 'pets/:petId/vitals',
      component: createLazyComponent(async () => (await import('./vitals/VitalsView')).VitalsView),
    },
    Litter: {
      path: 'litter',
      component: createLazyComponent(async () => (await import('./weight/LitterView')).LitterView),
    },
    BreedWeights: {
      path: 'breed-weights',
      component: createLazyComponent(
        async () => (await import('./weight/BreedWeightsView')).BreedWeightsView,
      ),
    },
  },
  sheets: {
    measurement: createLazyComponent(
      async () => (await import('./weight/MeasurementSheet')).MeasurementSheet,
    ),
    litter: createLazyComponent(async () => (await import('./weight/LitterSheet')).LitterSheet),
    vetRange: createLazyComponent(async () => (await import('./vitals/VetRangeSheet')).VetRangeSheet),
    tapCounter: createLazyComponent(async () => (await import('./vitals/TapCounterSheet')).TapCounterSheet),
    cardDetails: createLazyComponent(async () => (await import('./cards/CardDetailsSheet')).CardDetailsSheet),
    vetReport: createLazyComponent(async () => (await import('./report/VetReportSheet')).VetReportSheet),
  },
  slots: {
    quickActions: [{ order: 30, component: WeightQuickAction }],
    recordDetail: [
      {
        order: 10,
        component: createLazyComponent(
          async () => (await import('./vitals/ShowChartButton')).ShowChartButton,
        ),
      },
    ],
    profilePreferences: [
      {
        order: 20,
        component: createLazyComponent(async () => (await import('./UnitsSection')).UnitsSection),
      },
    ],
  },
};
