import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useEntities } from '@/hooks/useEntities';
import { useAuthorName, useHasOtherAuthors } from '@/hooks/useMembers';
import { useOverlays } from '@/hooks/useOverlays';
import { joinDetails } from '@/lib/format';
import { formatRecordValue } from '@/lib/records/display';
import type { RecordTypeOption } from '@/lib/records/recordTypes';
import { MediaGrid } from '../media/MediaGrid';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface RecordCardProps {
  record: Entity<'record'>;
  type: RecordTypeOption;
  showsPetName: boolean;
}

export function RecordCard({ record, type, showsPetName }: RecordCardProps): ReactNode {
  const { openSheet } = useOverlays();
  const [pet] = useEntities('pet', record.space);
  const authorName = useAuthorName(record.authorId);
  const hasOtherAuthors = useHasOtherAuthors(record.space);
  const value = formatRecordValue(record, type);
  const caption = joinDetails([showsPetName && pet?.name, hasOtherAuthors && authorName]);
  return (
    <>
      <Touchable
        label={joinDetails([type.name, value, record.text, caption])}
        onPress={() => openSheet('recordDetail', { petId: record.space, recordId: record.id })}
        style={styles.summary}
      >
        <Typography variant="strong" numberOfLines={2}>
          {type.name}
        </Typography>
        {value ? (
          <Typography variant="strong" tone={type.tone}>
            {value}
          </Typography>
        ) : null}
        {record.text ? <Typography numberOfLines={3}>{record.text}</Typography> : null}
        {caption ? (
          <Typography variant="caption" color="muted" numberOfLines={1}>
            {caption}
          </Typography>
        ) : null}
      </Touchable>
      <MediaGrid mediaKeys={record.mediaKeys} documentNames={record.documentNames} />
    </>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
