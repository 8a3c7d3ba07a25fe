import type { Entity } from '@pawmanac/core/entities/entity';
import { classifyReading, type VitalRanges } from '@pawmanac/core/health/vitals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/useOverlays';
import { formatInstant, joinDetails } from '@/lib/format';
import { formatRecordValue } from '@/lib/records/display';
import type { RecordTypeOption } from '@/lib/records/recordTypes';
import { ListRow } from '../../ui/ListRow';
import { Tag } from '../../ui/Tag';

interface ReadingRowProps {
  reading: Entity<'record'>;
  type: RecordTypeOption;
  ranges: VitalRanges | undefined;
}

export function ReadingRow({ reading, type, ranges }: ReadingRowProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const position = classifyReading(reading, type, ranges);
  return (
    <ListRow
      title={formatRecordValue(reading, type)}
      caption={joinDetails([formatInstant(reading.at, 'dateTime'), reading.text])}
      onPress={() => openSheet('recordDetail', { petId: reading.space, recordId: reading.id })}
    >
      {position !== 'within' && (
        <Tag
          label={t(`vitals.positions.${position}`)}
          tone={position === 'incomparable' ? 'neutral' : 'danger'}
        />
      )}
    </ListRow>
  );
}
