import type { Post } from '@pawmanac/core/community/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useNewAnswerIds } from '@/hooks/community/useNewAnswerIds';
import { useOpenComposer } from '@/hooks/community/useOpenComposer';
import { Button } from '../ui/Button';
import { EmptyNotice } from '../ui/EmptyNotice';
import { Column } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';
import { AnswerCard } from './AnswerCard';
import { PostCard } from './PostCard';
import { PostList } from './PostList';

export function QuestionThread({ question }: { question: Post }): ReactNode {
  const { t } = useTranslation();
  const openComposer = useOpenComposer();
  const newAnswerIds = useNewAnswerIds(question);
  return (
    <>
      <PostList
        selection={{ parentId: question.id }}
        header={
          <Column gap={SPACING.md} style={styles.header}>
            <PostCard post={question} />
            <Section title={t('community.answers.title')}>
              <Typography variant="caption" color="muted">
                {t('community.vetNote')}
              </Typography>
            </Section>
          </Column>
        }
        renderItem={(answer) => (
          <AnswerCard answer={answer} question={question} isNew={newAnswerIds.includes(answer.id)} />
        )}
        emptyNotice={
          <EmptyNotice
            icon="comment-text-outline"
            title={t('community.answers.emptyTitle')}
            message={t('community.answers.emptyMessage')}
          />
        }
      />
      <View style={styles.footer}>
        <Button
          icon="create-outline"
          label={t('community.composer.answer.title')}
          onPress={() => openComposer({ kind: 'answer', parentId: question.id })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: ROW_GAP },
  footer: { paddingHorizontal: SPACING.md, paddingVertical: ROW_GAP },
});
