import type { Feature } from '@/lib/features';
import { deferComponent } from '../deferComponent';

declare module '@/lib/features' {
  interface ScreenParams {
    Archive: undefined;
    RecentlyDeleted: undefined;
    DeleteAccount: undefined;
    Privacy: undefined;
    Credits: undefined;
  }
  interface SheetProps {
    changeEmail: object;
    confirmAccountDeletion: object;
  }
}

export const ownershipFeature: Feature = {
  screens: {
    Archive: {
      path: 'archive',
      component: deferComponent('ArchiveView'),
    },
    RecentlyDeleted: {
      path: 'recently-deleted',
      component: deferComponent('RecentlyDeletedView'),
    },
    DeleteAccount: {
      path: 'delete-account',
      component: deferComponent('DeleteAccountView'),
    },
    Privacy: {
      path: 'privacy',
      component: deferComponent('PrivacyView'),
    },
    Credits: {
      path: 'credits',
      component: deferComponent('CreditsView'),
    },
  },
  sheets: {
    changeEmail: deferComponent('ChangeEmailSheet'),
    confirmAccountDeletion: deferComponent('ConfirmDeletionSheet'),
  },
  slots: {
    profileSections: [
      {
        order: 40,
        component: deferComponent('OwnershipSections'),
      },
    ],
  },
};
