import type { Feature } from '@/lib/features';
import { createLazyComponent } from '@/lib/lazyComponent';

declare module '@/lib/features' {
  interface ScreenParams {
    Profile: undefined;
    Paywall: undefined;
  }
  interface SheetProps {
    displayName: { onSaved?: () => void };
  }
}

export const accountFeature: Feature = {
  screens: {
    Profile: {
      path: 'profile',
      component: createLazyComponent(async () => (await import('./ProfileView')).ProfileView),
    },
    Paywall: {
      path: 'premium',
      component: createLazyComponent(async () => (await import('./PaywallView')).PaywallView),
    },
  },
  sheets: {
    displayName: createLazyComponent(async () => (await import('./DisplayNameSheet')).DisplayNameSheet),
  },
};
