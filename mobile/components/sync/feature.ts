import type { Feature } from '@/lib/features';
import { createLazyComponent } from '@/lib/lazyComponent';

declare module '@/lib/features' {
  interface ScreenParams {
    Sync: undefined;
  }
}

export const syncFeature: Feature = {
  screens: {
    Sync: { path: 'sync', component: createLazyComponent(async () => (await import('./SyncView')).SyncView) },
  },
  slots: {
    homeNotices: [
      {
        order: 10,
        component: createLazyComponent(async () => (await import('./RestoreNotices')).RestoreNotices),
      },
    ],
  },
};
