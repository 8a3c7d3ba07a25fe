// One lazy module holds every component that uses RTK Query. The web build loads code that is shared
// by several lazy modules before Home.
import { useLayoutEffect, type ComponentType, type ReactNode } from 'react';
import { useSession, useStoreSelector } from '@/hooks/useSession';
import { communityApi } from '@/redux/community/api';
import { BlockedUsersView } from './BlockedUsersView';
import { CommunityView } from './CommunityView';
import { ComposerSheet } from './ComposerSheet';
import { GuidelinesSheet } from './GuidelinesSheet';
import { PostMenuSheet } from './PostMenuSheet';
import { QuestionView } from './QuestionView';
import { ReportSheet } from './ReportSheet';

/** Renders `Component` once the store has the community's API. */
function connectToApi<Props extends object>(Component: ComponentType<Props>): ComponentType<Props> {
  return function ConnectedComponent(props: Props): ReactNode {
    const { store, api } = useSession();
    const isInjected = useStoreSelector((state) => communityApi.reducerPath in state);
    useLayoutEffect(() => {
      if (!isInjected) store.injectQueryApi(communityApi, api);
    }, [isInjected, store, api]);
    return isInjected ? <Component {...props} /> : null;
  };
}

export const ConnectedBlockedUsersView = connectToApi(BlockedUsersView);
export const ConnectedCommunityView = connectToApi(CommunityView);
export const ConnectedComposerSheet = connectToApi(ComposerSheet);
export const ConnectedGuidelinesSheet = connectToApi(GuidelinesSheet);
export const ConnectedPostMenuSheet = connectToApi(PostMenuSheet);
export const ConnectedQuestionView = connectToApi(QuestionView);
export const ConnectedReportSheet = connectToApi(ReportSheet);
