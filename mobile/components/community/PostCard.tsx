import type { Post } from '@pawmanac/core/community/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useCurrentMinute } from '@/hooks/useClock';
import { useOverlays } from '@/hooks/useOverlays';
import { formatMemberName, formatPostAge } from '@/lib/community/display';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { Typography } from '../ui/Typography';
import { LikeButton } from './LikeButton';
import { MemberAvatar } from './MemberAvatar';
import { PostImages } from './PostImages';
import { PostText } from './PostText';

interface PostCardProps {
  post: Post;
  /** Shown above the text. */
  tags?: ReactNode;
  /** Shown opposite the like button. */
  action?: ReactNode;
}

export function PostCard({ post, tags, action }: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const now = useCurrentMinute();
  const name = formatMemberName(post.authorName);
  return (
    <Card role="article" style={styles.card}>
      <Row gap={ROW_GAP} style={styles.header}>
        <MemberAvatar userId={post.authorId} name={name} />
        <Column gap={0} isFlexible>
          <Typography variant="strong" numberOfLines={1}>
            {name}
          </Typography>
          <Typography variant="caption" color="muted">
            {formatPostAge(post, now)}
          </Typography>
        </Column>
        <RoundButton
          // Not recycled: the focus returns here when the menu closes, and must not land on another post.
          key={post.id}
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('community.menu.title')}
          onPress={() => openSheet('postMenu', { post })}
        />
      </Row>
      {post.hidden && <Banner tone="warning" message={t('community.underReviewMessage')} />}
      {tags}
      {post.text ? <PostText post={post} /> : null}
      {post.mediaKeys.length > 0 && <PostImages mediaKeys={post.mediaKeys} />}
      <Row isWrapping style={styles.footer}>
        <LikeButton post={post} />
        {action}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: ROW_GAP, paddingBottom: SPACING.sm },
  header: { marginRight: -SPACING.sm },
  footer: { justifyContent: 'space-between' },
});
