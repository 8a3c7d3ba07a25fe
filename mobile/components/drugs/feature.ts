import type { Feature } from '@/lib/features';
import { deferComponent } from '../deferComponent';
import { ScanQuickAction } from './ScanQuickAction';

declare module '@/lib/features' {
  interface ScreenParams {
    DrugScan: undefined;
  }
}

export const drugsFeature: Feature = {
  screens: {
    DrugScan: {
      path: 'scan',
      component: deferComponent('DrugScanView'),
    },
  },
  slots: { quickActions: [{ order: 70, component: ScanQuickAction }] },
};
