import { sumGramsOnDate } from '@pawmanac/core/care/feeding';
import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { useRepeatMeal } from '@/hooks/care/useRepeatMeal';
import { useStaleNotice } from '@/hooks/care/useSyncCheck';
import { useToday } from '@/hooks/useClock';
import { useEntities } from '@/hooks/useEntities';
import { useAuthorName } from '@/hooks/useMembers';
import { useOverlays } from '@/hooks/useOverlays';
import { useStoreSelector } from '@/hooks/useSession';
import { createStyles } from '@/hooks/useTheme';
import { formatDayAndTime } from '@/lib/care/display';
import type { SlotProps } from '@/lib/features';
import { formatNumber, formatQuantity, joinDetails } from '@/lib/format';
import { selectIsShared } from '@/redux/selectors/sharing';
import { ControlIcon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';

interface FeedingSummaryProps {
  pet: Entity<'pet'>;
  lastMeal: Entity<'feedLog'>;
  todayGrams: number;
}

function FeedingSummary({ pet, lastMeal, todayGrams }: FeedingSummaryProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const repeatMeal = useRepeatMeal(lastMeal);
  const staleNotice = useStaleNotice();
  const isShared = useStoreSelector((state) => selectIsShared(state, pet.id));
  const lastFed = joinDetails([
    t('feedLogs.lastFed', { time: formatDayAndTime(lastMeal.at, useToday()) }),
    useAuthorName(lastMeal.authorId),
  ]);
  const grams = formatNumber(todayGrams);
  const total = pet.dailyFeedG
    ? t('feedLogs.todayOfDaily', { grams, daily: formatNumber(pet.dailyFeedG) })
    : t('feedLogs.today', { grams });
  const amount = formatQuantity({ value: lastMeal.grams, unit: 'g' });
  const caption = joinDetails([lastFed, isShared && staleNotice]);

  return (
    <Row gap={ROW_GAP}>
      <Touchable
        label={joinDetails([t('feedLogs.feedPet', { name: pet.name }), total, caption])}
        onPress={() => openSheet('feedLog', { petId: pet.id })}
        style={styles.summary}
      >
        <Row>
          <Typography variant="label" color="onHero" style={styles.total}>
            {total}
          </Typography>
          {pet.dailyFeedG ? (
            <View style={styles.track}>
              <View
                style={[styles.progress, { width: `${Math.min(100, (100 * todayGrams) / pet.dailyFeedG)}%` }]}
              />
            </View>
          ) : null}
        </Row>
        <Typography variant="caption" color="onHero" numberOfLines={3}>
          {caption}
        </Typography>
      </Touchable>
      <Touchable
        label={joinDetails([t('feedLogs.repeat', { name: pet.name }), lastMeal.food, amount])}
        onPress={repeatMeal}
        style={styles.repeat}
      >
        <ControlIcon name="add" color="onHero" size={18} />
        <Typography variant="label" color="onHero">
          {amount}
        </Typography>
      </Touchable>
    </Row>
  );
}

/** Today's grams, who fed last, and a button that repeats that meal. Shown once a meal has been logged. */
export function FeedingFooter({ pet }: SlotProps['petCardFooter']): ReactNode {
  const today = useToday();
  const feedLogs = useEntities('feedLog', pet.id);
  const [lastMeal] = feedLogs;
  if (!lastMeal || pet.status === 'deceased') return null;
  return <FeedingSummary pet={pet} lastMeal={lastMeal} todayGrams={sumGramsOnDate(feedLogs, today)} />;
}

const useStyles = createStyles(({ colors }) => ({
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  total: { flexShrink: 1 },
  track: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.heroLine },
  progress: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.onHero },
  repeat: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: ROW_GAP,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.heroLine,
    backgroundColor: colors.heroTile,
  },
}));
