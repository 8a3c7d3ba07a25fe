import type { Entity } from '@pawmanac/core/entities/entity';
import type { Feature } from '@/lib/features';
import { deferComponent } from '../deferComponent';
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
      component: deferComponent('RecordsView'),
    },
  ],
  petTabs: [
    {
      name: 'PetRecords',
      path: '',
      order: 10,
      labelKey: 'records.title',
      component: deferComponent('PetRecordsTab'),
    },
  ],
  screens: {
    RecordTypes: {
      path: 'record-types',
      component: deferComponent('RecordTypesView'),
    },
  },
  sheets: {
    record: deferComponent('RecordSheet'),
    recordDetail: deferComponent('RecordDetailSheet'),
    recordType: deferComponent('RecordTypeSheet'),
  },
  slots: { quickActions: [{ order: 20, component: RecordQuickAction }] },
};
