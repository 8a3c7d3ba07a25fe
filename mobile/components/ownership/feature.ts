import type { Feature } from '@/lib/features';
import { createLazyComponent } from '@/lib/lazyComponent';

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
      component: createLazyComponent(async () => (await import('./ArchiveView')).ArchiveView),
    },
    RecentlyDeleted: {
      path: 'recently-deleted',
      component: createLazyComponent(async () => (await import('./RecentlyDeletedView')).RecentlyDeletedView),
    },
    DeleteAccount: {
      path: 'delete-account',
      component: createLazyComponent(async () => (await import('./DeleteAccountView')).DeleteAccountView),
    },
    Privacy: {
      path: 'privacy',
      component: createLazyComponent(async () => (await import('./PrivacyView')).PrivacyView),
    },
    Credits: {
      path: 'credits',
      component: createLazyComponent(async () => (await import('./CreditsView')).CreditsView),
    },
  },
  sheets: {
    changeEmail: createLazyComponent(async () => (await import('./ChangeEmailSheet')).ChangeEmailSheet),
    confirmAccountDeletion: createLazyComponent(
      async () => (await import('./ConfirmDeletionSheet')).ConfirmDeletionSheet,
    ),
  },
  slots: {
    profileSections: [
      {
        order: 40,
        component: createLazyComponent(async () => (await import('./OwnershipSections')).OwnershipSections),
      },
    ],
  },
};
