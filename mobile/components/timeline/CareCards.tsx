import type { Entity } from '@pawmanac/core/entities/entity';
import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/themes';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useIsPossibleDouble } from '@/hooks/care/useDoseStatus';
import { useEntities } from '@/hooks/useEntities';
import { useAuthorName, useCanChange, useHasOtherAuthors } from '@/hooks/useMembers';
import { useOverlays } from '@/hooks/useOverlays';
import { describeOutcome } from '@/lib/care/completionDisplay';
import { CARE_APPEARANCE, formatDayAndTime } from '@/lib/care/display';
import { formatQuantity, joinDetails } from '@/lib/format';
import { Column } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface CareCardProps {
  entry: Entity<'completion' | 'feedLog'>;
  title: string;
  value: string;
  tone: Tone;
  showsPetName: boolean;
  onEdit: () => void;
}

/** Pressable only for a member who may change the entry. */
function CareCard({ entry, title, value, tone, showsPetName, onEdit }: CareCardProps): ReactNode {
  const [pet] = useEntities('pet', entry.space);
  const authorName = useAuthorName(entry.authorId);
  const caption = joinDetails([showsPetName && pet?.name, useHasOtherAuthors(entry.space) && authorName]);
  const content = (
    <Column gap={0} style={styles.summary}>
      <Typography variant="strong" numberOfLines={2}>
        {title}
      </Typography>
      <Typography variant="label" tone={tone}>
        {value}
      </Typography>
      {caption ? (
        <Typography variant="caption" color="muted" numberOfLines={1}>
          {caption}
        </Typography>
      ) : null}
    </Column>
  );
  if (!useCanChange(entry)) return content;
  return (
    <Touchable label={joinDetails([title, value, caption])} onPress={onEdit}>
      {content}
    </Touchable>
  );
}

export function FeedLogCard({
  feedLog,
  showsPetName,
}: {
  feedLog: Entity<'feedLog'>;
  showsPetName: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <CareCard
      entry={feedLog}
      title={feedLog.food || t('feedLogs.meal')}
      value={formatQuantity({ value: feedLog.grams, unit: 'g' })}
      tone={CARE_APPEARANCE.feedLog.tone}
      showsPetName={showsPetName}
      onEdit={() => openSheet('feedLog', { feedLog })}
    />
  );
}

export function CompletionCard({
  completion,
  showsPetName,
}: {
  completion: Entity<'completion'>;
  showsPetName: boolean;
}): ReactNode {
  const { title, dose, dueAt, at, taskType } = completion;
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const isPossibleDouble = useIsPossibleDouble(completion);
  const value = joinDetails([
    describeOutcome(completion),
    dueAt && t('agenda.dueAt', { time: formatDayAndTime(dueAt, toCalendarDate(at)) }),
    isPossibleDouble && t('medicines.possibleDouble'),
  ]);
  return (
    <CareCard
      entry={completion}
      title={joinDetails([title, dose])}
      value={value}
      tone={isPossibleDouble ? 'danger' : CARE_APPEARANCE[taskType].tone}
      showsPetName={showsPetName}
      onEdit={() => openSheet('completion', { completion })}
    />
  );
}

const styles = StyleSheet.create({ summary: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
