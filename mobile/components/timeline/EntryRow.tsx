import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useIsPossibleDouble } from '@/hooks/care/useDoseStatus';
import type { EntryContext } from '@/hooks/timeline/useEntryContext';
import { useOpenEntry } from '@/hooks/timeline/useOpenEntry';
import { joinDetails } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import type { RecordTypes } from '@/lib/records/recordTypes';
import { describeEntry } from '@/lib/timeline/describeEntry';
import type { TimelineEntry } from '@/lib/timeline/entries';
import { MediaGrid } from '../media/MediaGrid';
import { PlainView } from '../plain/PlainView';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { TimelineRow } from './TimelineRow';

interface EntryRowProps {
  entry: TimelineEntry;
  types: RecordTypes;
  context: EntryContext;
}

/** One component for every kind of entry, so that the list can recycle any row for any other. */
export const EntryRow = memo(function EntryRow({ entry, types, context }: EntryRowProps): ReactNode {
  const record = entry.type === 'record' ? entry : undefined;
  const isPossibleDouble = useIsPossibleDouble(entry.type === 'completion' ? entry : undefined);
  const openEntry = useOpenEntry(entry, context.canChange(entry));
  const caption = context.getCaption(entry);
  const { icon, tone, title, value } = describeEntry(entry, types);
  const status = joinDetails([value, isPossibleDouble && i18n.t('medicines.possibleDouble')]);

  const summary = (
    <>
      <Typography variant="strong">{title}</Typography>
      {status ? (
        <Typography variant={record ? 'strong' : 'label'} tone={isPossibleDouble ? 'danger' : tone}>
          {status}
        </Typography>
      ) : null}
      {record?.text ? <Typography numberOfLines={3}>{record.text}</Typography> : null}
      {caption ? (
        <Typography variant="caption" color="muted" numberOfLines={1}>
          {caption}
        </Typography>
      ) : null}
    </>
  );
  return (
    <TimelineRow at={entry.at} icon={icon} tone={tone}>
      {openEntry ? (
        <Touchable
          label={joinDetails([title, status, record?.text, caption])}
          onPress={openEntry}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <PlainView style={styles.summary}>{summary}</PlainView>
      )}
      {record && record.mediaKeys.length > 0 && (
        <MediaGrid mediaKeys={record.mediaKeys} documentNames={record.documentNames} />
      )}
    </TimelineRow>
  );
});

const styles = StyleSheet.create({ summary: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
