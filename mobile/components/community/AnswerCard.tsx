import type { Post } from '@pawmanac/core/community/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestFeedback } from '@/hooks/community/useRequestFeedback';
import { useStoreSelector } from '@/hooks/useSession';
import { communityApi } from '@/redux/community/api';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { PostCard } from './PostCard';

interface AnswerCardProps {
  answer: Post;
  question: Post;
  isNew: boolean;
}

export function AnswerCard({ answer, question, isNew }: AnswerCardProps): ReactNode {
  const { t } = useTranslation();
  const showOutcome = useRequestFeedback();
  const isAsker = useStoreSelector((state) => state.account.user.id === question.authorId);
  const [acceptAnswer, { isLoading }] = communityApi.useAcceptAnswerMutation();
  const isAccepted = question.acceptedAnswerId === answer.id;

  function toggleAcceptance(): void {
    void showOutcome(acceptAnswer({ questionId: question.id, answerId: isAccepted ? null : answer.id }));
  }

  return (
    <PostCard
      post={answer}
      tags={
        (isAccepted || isNew) && (
          <Row isWrapping>
            {isAccepted && (
              <Tag tone="brand" icon="checkmark-circle" label={t('community.answers.accepted')} />
            )}
            {isNew && <Tag tone="measure" icon="notifications" label={t('community.answers.new')} />}
          </Row>
        )
      }
      action={
        isAsker && (
          <Button
            variant={isAccepted ? 'plain' : 'secondary'}
            icon={isAccepted ? undefined : 'checkmark'}
            label={t(isAccepted ? 'community.answers.unaccept' : 'community.answers.accept')}
            onPress={toggleAcceptance}
            isBusy={isLoading}
            isCompact
          />
        )
      }
    />
  );
}
