import type { Feature } from '@/lib/features';
import { createLazyComponent } from '@/lib/lazyComponent';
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
      component: createLazyComponent(async () => (await import('./DrugScanView')).DrugScanView),
    },
  },
  slots: { quickActions: [{ order: 70, component: ScanQuickAction }] },
};
