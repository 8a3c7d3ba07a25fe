import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunityRefresh } from '@/hooks/community/useCommunityRefresh';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScreenProps } from '@/lib/features';
import { communityApi } from '@/redux/community/api';
import { EmptyNotice } from '../ui/EmptyNotice';
import { PageScroll, StackPage } from '../ui/Page';
import { RoundButton } from '../ui/RoundButton';
import { QuestionThread } from './QuestionThread';
import { RequestNotice } from './RequestNotice';

export function QuestionView({ route }: ScreenProps<'Question'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refreshAll = useCommunityRefresh();
  const request = communityApi.useGetPostQuery(route.params.questionId);
  const isUnavailable = request.error?.code === 'not_found' || request.error?.code === 'invalid';

  return (
    <StackPage
      title={t('community.questions.detailTitle')}
      actions={
        <RoundButton variant="hero" icon="refresh" label={t('community.refresh')} onPress={refreshAll} />
      }
    >
      {request.currentData && !isUnavailable ? (
        <QuestionThread question={request.currentData} />
      ) : (
        <PageScroll>
          {isUnavailable ? (
            <EmptyNotice
              icon="comment-off-outline"
              title={t('community.questions.unavailableTitle')}
              message={t('community.questions.unavailableMessage')}
              action={{ label: t('community.questions.goBack'), onPress: () => navigation.goBack() }}
            />
          ) : (
            <RequestNotice request={request} />
          )}
        </PageScroll>
      )}
    </StackPage>
  );
}
