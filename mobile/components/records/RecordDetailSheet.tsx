import type { Entity } from '@pawmanac/core/entities/entity';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordTypes } from '@/hooks/records/useRecordTypes';
import { useEntities } from '@/hooks/useEntities';
import { useAuthorName, useCanChange } from '@/hooks/useMembers';
import { useCloseSheet, useOverlays } from '@/hooks/useOverlays';
import { useWrites } from '@/hooks/useWrites';
import type { SheetProps } from '@/lib/features';
import { formatInstant, joinDetails } from '@/lib/format';
import { formatRecordValue } from '@/lib/records/display';
import { MediaGrid } from '../media/MediaGrid';
import { Sheet } from '../sheets/Sheet';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Slot } from '../ui/Slot';
import { Typography } from '../ui/Typography';

function RecordDetail({ record }: { record: Entity<'record'> }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { deleteWithUndo } = useWrites();
  const type = useRecordTypes().getType(record.typeId);
  const [pet] = useEntities('pet', record.space);
  const authorName = useAuthorName(record.authorId);
  const canChange = useCanChange(record);
  const value = formatRecordValue(record, type);

  const actions = (
    <Row>
      <Button
        variant="dangerSoft"
        icon="trash-outline"
        label={t('actions.delete')}
        onPress={() => void deleteWithUndo([record], t('records.deleted'))}
        isFlexible
      />
      <Button
        icon="pencil"
        label={t('actions.edit')}
        onPress={() => openSheet('record', { record })}
        isFlexible
      />
    </Row>
  );

  return (
    <Sheet icon={type.icon} title={type.name} footer={canChange && actions}>
      <Column gap={0}>
        <Typography variant="strong">
          {joinDetails([pet?.name, formatInstant(record.at, 'dateTime')])}
        </Typography>
        <Typography variant="caption" color="muted">
          {t('records.addedBy', { name: authorName })}
        </Typography>
      </Column>
      {value ? (
        <Typography variant="title" tone={type.tone}>
          {value}
        </Typography>
      ) : null}
      {record.text ? <Typography selectable>{record.text}</Typography> : null}
      <MediaGrid mediaKeys={record.mediaKeys} documentNames={record.documentNames} size={92} />
      <Slot name="recordDetail" props={{ record }} />
    </Sheet>
  );
}

/** Follows the live record, and closes when it is deleted or moved. */
export function RecordDetailSheet({ petId, recordId }: SheetProps['recordDetail']): ReactNode {
  const closeSheet = useCloseSheet();
  const record = useEntities('record', petId).find(({ id }) => id === recordId);
  useEffect(() => {
    if (!record) closeSheet();
  }, [record, closeSheet]);
  return record && <RecordDetail record={record} />;
}
