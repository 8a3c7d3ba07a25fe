import { findFollowUpKind } from '@pawmanac/core/care/nextDue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildFollowUpReminder, useNextDue } from '@/hooks/care/useNextDue';
import { useSingleTap } from '@/hooks/care/useSingleTap';
import { useToday } from '@/hooks/useClock';
import { useEntities } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { CARE_APPEARANCE } from '@/lib/care/display';
import type { SlotProps } from '@/lib/features';
import { formatCalendarDate, formatInstant } from '@/lib/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Typography } from '../../ui/Typography';

function NextDueOffer({ record }: SlotProps['recordDetail']): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { openSheet } = useOverlays();
  const { suggestFollowUp, saveFollowUps } = useNextDue();
  const followUp = suggestFollowUp(record);
  const acceptOffer = useSingleTap(() => followUp && void saveFollowUps([followUp]));

  function openReminderForm(): void {
    openSheet('reminder', {
      petId: record.space,
      prefill: buildFollowUpReminder(followUp ?? { record, dueDate: today }),
    });
  }

  if (!followUp)
    return (
      <Button
        variant="secondary"
        icon="notifications-outline"
        label={t('nextDue.setNext')}
        onPress={openReminderForm}
      />
    );
  return (
    <Card>
      <Column gap={0}>
        <Typography variant="strong">
          {t('nextDue.offer', { date: formatCalendarDate(followUp.dueDate) })}
        </Typography>
        <Typography variant="caption" color="muted">
          {t('nextDue.hint')}
        </Typography>
      </Column>
      <Row>
        <Button
          variant="neutral"
          label={t('nextDue.change')}
          onPress={openReminderForm}
          isCompact
          isFlexible
        />
        <Button
          variant="secondary"
          label={t('nextDue.remindMe')}
          onPress={acceptOffer}
          isCompact
          isFlexible
        />
      </Row>
    </Card>
  );
}

/** On a vaccine or deworming record: its reminder, or the offer to set one. */
export function NextDueSection({ record }: SlotProps['recordDetail']): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const [pet] = useEntities('pet', record.space);
  const reminder = useEntities('reminder', record.space).find(({ recordId }) => recordId === record.id);
  if (!findFollowUpKind(record.typeId) || pet?.status === 'deceased') return null;
  if (!reminder) return <NextDueOffer record={record} />;
  return (
    <ListRow
      {...CARE_APPEARANCE.reminder}
      title={t('nextDue.reminderSet')}
      caption={formatInstant(reminder.fireAt, 'dateTime')}
      onPress={() =>
        openSheet('occurrence', {
          occurrences: [{ taskId: reminder.id, dueAt: Date.parse(reminder.fireAt) }],
        })
      }
    />
  );
}
