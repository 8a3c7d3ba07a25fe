import type { Feature } from '@/lib/features';
import { deferComponent } from '../deferComponent';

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
      component: deferComponent('ProfileView'),
    },
    Paywall: {
      path: 'premium',
      component: deferComponent('PaywallView'),
    },
  },
  sheets: {
    displayName: deferComponent('DisplayNameSheet'),
  },
};
