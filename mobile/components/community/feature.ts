import type { Post, PostKind } from '@pawmanac/core/community/post';
import type { Attachment } from '@pawmanac/core/media/keys';
import type { Feature } from '@/lib/features';
import { deferComponent } from '../deferComponent';

declare module '@/lib/features' {
  interface ScreenParams {
    Question: { questionId: string };
    BlockedUsers: undefined;
  }
  interface SheetProps {
    composer: {
      kind: PostKind;
      parentId?: string | null;
      photo?: Attachment;
      /** The post to edit; absent for a new one. */
      post?: Post;
      onPublished?: () => void;
    };
    postMenu: { post: Post };
    postReport: { post: Post };
    guidelines: object;
  }
}

export const communityFeature: Feature = {
  tabs: [
    {
      name: 'Community',
      path: 'community',
      order: 50,
      labelKey: 'community.title',
      icon: 'people-outline',
      activeIcon: 'people',
      component: deferComponent('ConnectedCommunityView'),
    },
  ],
  screens: {
    Question: {
      path: 'community/questions/:questionId',
      component: deferComponent('ConnectedQuestionView'),
    },
    BlockedUsers: {
      path: 'community/blocked',
      component: deferComponent('ConnectedBlockedUsersView'),
    },
  },
  sheets: {
    composer: deferComponent('ConnectedComposerSheet'),
    postMenu: deferComponent('ConnectedPostMenuSheet'),
    postReport: deferComponent('ConnectedReportSheet'),
    guidelines: deferComponent('ConnectedGuidelinesSheet'),
  },
  slots: {
    photoActions: [{ order: 10, component: deferComponent('PostPhotoButton') }],
    cardActions: [{ order: 10, component: deferComponent('PostCardButton') }],
    profileSections: [
      {
        order: 20,
        component: deferComponent('CommunityProfileSection'),
      },
    ],
  },
};
