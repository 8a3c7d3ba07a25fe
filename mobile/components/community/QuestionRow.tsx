import type { Post } from '@pawmanac/core/community/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentMinute } from '@/hooks/useClock';
import { formatMemberName, formatPostAge } from '@/lib/community/display';
import { joinDetails } from '@/lib/format';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

export function QuestionRow({ question }: { question: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const { id, text, answerCount, newAnswerIds } = question;
  const answersLabel =
    answerCount > 0
      ? t('community.answers.count', { count: answerCount })
      : t('community.answers.emptyTitle');
  const newLabel =
    newAnswerIds.length > 0 && t('community.questions.newCount', { count: newAnswerIds.length });
  const solvedLabel = question.acceptedAnswerId !== null && t('community.questions.solved');
  const reviewLabel = question.hidden && t('community.underReview');

  return (
    <Touchable
      label={joinDetails([text, answersLabel, newLabel, solvedLabel, reviewLabel])}
      onPress={() => navigation.navigate('Question', { questionId: id })}
    >
      <Card>
        <Row gap={ROW_GAP} align="flex-start">
          <IconBadge
            icon={solvedLabel ? 'comment-check' : 'comment-question'}
            tone={solvedLabel ? 'brand' : 'food'}
          />
          <Column gap={SPACING.xs} isFlexible>
            <Typography variant="strong" numberOfLines={3}>
              {text}
            </Typography>
            <Typography variant="caption" color="muted" numberOfLines={2}>
              {joinDetails([formatMemberName(question.authorName), formatPostAge(question, now)])}
            </Typography>
            <Row gap={SPACING.xs} isWrapping>
              <Tag tone="neutral" label={answersLabel} />
              {newLabel ? <Tag tone="measure" icon="notifications" label={newLabel} /> : null}
              {solvedLabel ? <Tag tone="brand" icon="checkmark" label={solvedLabel} /> : null}
              {reviewLabel ? <Tag tone="warning" icon="eye-off" label={reviewLabel} /> : null}
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}
