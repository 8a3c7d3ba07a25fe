import type { Post, PostKind } from '@pawmanac/core/community/post';
import type { Attachment } from '@pawmanac/core/media/keys';
import type { Feature } from '@/lib/features';
import { createLazyComponent } from '@/lib/lazyComponent';

declare module '@/lib/features' {
  interface ScreenParams {
    Question: { questionId: string };
    BlockedUsers: undefined;
  }
  interface SheetProps {
    composer: { kind: PostKind; parentId?: string; photo?: Attachment; onPublished?: () => void };
    postMenu: { post: Post };
    postReport: { post: Post };
    guidelines: object;
  }
}

const importConnected = () => import('./connectedComponents');
const importShareButtons = () => import('./ShareButtons');

export const communityFeature: Feature = {
  tabs: [
    {
      name: 'Community',
      path: 'community',
      order: 50,
      labelKey: 'community.title',
      icon: 'people-outline',
      activeIcon: 'people',
      component: createLazyComponent(async () => (await importConnected()).ConnectedCommunityView),
    },
  ],
  screens: {
    Question: {
      path: 'community/questions/:questionId',
      component: createLazyComponent(async () => (await importConnected()).ConnectedQuestionView),
    },
    BlockedUsers: {
      path: 'community/blocked',
      component: createLazyComponent(async () => (await importConnected()).ConnectedBlockedUsersView),
    },
  },
  sheets: {
    composer: createLazyComponent(async () => (await importConnected()).ConnectedComposerSheet),
    postMenu: createLazyComponent(async () => (await importConnected()).ConnectedPostMenuSheet),
    postReport: createLazyComponent(async () => (await importConnected()).ConnectedReportSheet),
    guidelines: createLazyComponent(async () => (await importConnected()).ConnectedGuidelinesSheet),
  },
  slots: {
    photoActions: [
      { order: 10, component: createLazyComponent(async () => (await importShareButtons()).PostPhotoButton) },
    ],
    cardActions: [
      { order: 10, component: createLazyComponent(async () => (await importShareButtons()).PostCardButton) },
    ],
    profileSections: [
      {
        order: 20,
        component: createLazyComponent(
          async () => (await import('./CommunityProfileSection')).CommunityProfileSection,
        ),
      },
    ],
  },
};
