import type { Entity } from '@pawmanac/core/entities/entity';
import type { Feature } from '@/lib/features';
import { createLazyComponent } from '@/lib/lazyComponent';
import { RecordQuickAction } from './RecordQuickAction';

declare module '@/lib/features' {
  interface ScreenParams {
    RecordTypes: undefined;
  }
  interface SheetProps {
    record: { record?: Entity<'record'>; petId?: string; typeId?: string; date?: string };
    recordDetail: { petId: string; recordId: string };
    recordType: { recordType?: Entity<'recordType'>; onCreated?: (typeId: string) => void };
  }
}

export const recordsFeature: Feature = {
  tabs: [
    {
      name: 'Records',
      path: 'records',
      order: 30,
      labelKey: 'records.title',
      icon: 'book-outline',
      activeIcon: 'book',
      isRaised: true,
      component: createLazyComponent(async () => (await import('./RecordsView')).RecordsView),
    },
  ],
  petTabs: [
    {
      name: 'PetRecords',
      path: '',
      order: 10,
      labelKey: 'records.title',
      component: createLazyComponent(async () => (await import('./RecordsView')).PetRecordsTab),
    },
  ],
  screens: {
    RecordTypes: {
      path: 'record-types',
      component: createLazyComponent(async () => (await import('./RecordTypesView')).RecordTypesView),
    },
  },
  sheets: {
    record: createLazyComponent(async () => (await import('./RecordSheet')).RecordSheet),
    recordDetail: createLazyComponent(async () => (await import('./RecordDetailSheet')).RecordDetailSheet),
    recordType: createLazyComponent(async () => (await import('./RecordTypeSheet')).RecordTypeSheet),
  },
  slots: { quickActions: [{ order: 20, component: RecordQuickAction }] },
};
