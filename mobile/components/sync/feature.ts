import type { Feature } from '@/lib/features';
import { deferComponent } from '../deferComponent';

declare module '@/lib/features' {
  interface ScreenParams {
    Sync: undefined;
  }
}

export const syncFeature: Feature = {
  screens: {
    Sync: { path: 'sync', component: deferComponent('SyncView') },
  },
  slots: {
    homeNotices: [
      {
        order: 10,
        component: deferComponent('RestoreNotices', () => null),
      },
    ],
  },
};
