import type { Post } from '@pawmanac/core/community/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useRequestFeedback } from '@/hooks/community/useRequestFeedback';
import { formatNumber, joinDetails } from '@/lib/format';
import { communityApi } from '@/redux/community/api';
import { playTapFeedback } from '@/services/haptics/playTapFeedback';
import { ControlIcon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

export function LikeButton({ post: { id, isLiked, likeCount } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const showOutcome = useRequestFeedback();
  const [setLike] = communityApi.useSetLikeMutation();
  const color = isLiked ? 'error' : 'muted';
  const countLabel = likeCount > 0 ? formatNumber(likeCount) : undefined;

  function toggleLike(): void {
    playTapFeedback();
    void showOutcome(setLike({ id, isLiked: !isLiked }));
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isLiked}
      label={joinDetails([t('community.like'), countLabel])}
      onPress={toggleLike}
      style={styles.button}
    >
      <ControlIcon name={isLiked ? 'heart' : 'heart-outline'} color={color} size={22} />
      <Typography variant="label" color={color}>
        {countLabel ?? t('community.like')}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.lg,
  },
});
