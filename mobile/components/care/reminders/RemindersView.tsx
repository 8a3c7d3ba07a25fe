import { getReminderSchedule } from '@pawmanac/core/care/tasks';
import type { Entity } from '@pawmanac/core/entities/entity';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useAgenda } from '@/hooks/care/useAgenda';
import { usePetFilter } from '@/hooks/pets/usePetFilter';
import { useCurrentMinute } from '@/hooks/useClock';
import { useEntities } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { describeSchedule } from '@/lib/care/display';
import { listReminderRows, type ReminderRow } from '@/lib/care/listReminderRows';
import { joinDetails } from '@/lib/format';
import { PageList } from '../../lists/PageList';
import { PetFilter } from '../../pets/PetFilter';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { LoadingRows } from '../../ui/LoadingRows';
import { StackPage } from '../../ui/Page';
import { RoundButton } from '../../ui/RoundButton';
import { Typography } from '../../ui/Typography';
import { DueRow } from '../agenda/DueRow';
import { CareRow } from '../CareRow';
import { MedicineRow } from '../medicines/MedicineRow';
import { AlertsBanner, ExactAlarmsBanner } from './AlertsBanner';

function InactiveReminderRow({ reminder }: { reminder: Entity<'reminder'> }): ReactNode {
  const { openSheet } = useOverlays();
  const now = useCurrentMinute();
  const [pet] = useEntities('pet', reminder.space);
  return (
    <CareRow
      icon="bell-off"
      tone="neutral"
      title={reminder.title}
      caption={joinDetails([pet?.name, describeSchedule(getReminderSchedule(reminder))])}
      onPress={() => openSheet('occurrence', { occurrences: [{ taskId: reminder.id, dueAt: now }] })}
    />
  );
}

function SectionedRow({ row: { section, isFirstInSection, task, entry } }: { row: ReminderRow }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {isFirstInSection && (
        <Typography role="heading" variant="heading" color="heading" style={styles.heading}>
          {t(`agenda.${section}`)}
        </Typography>
      )}
      {entry && <DueRow entry={entry} hasButtons={section !== 'upcoming'} />}
      {!entry && task.type === 'reminder' && <InactiveReminderRow reminder={task} />}
      {!entry && task.type === 'medicine' && <MedicineRow medicine={task} />}
    </>
  );
}

export function RemindersView(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const agenda = useAgenda();
  const now = useCurrentMinute();
  const [petId, setPetId] = usePetFilter();
  const rows = useMemo(() => (agenda ? listReminderRows(agenda, petId, now) : []), [agenda, petId, now]);
  return (
    <StackPage title={t('reminders.title')}>
      <PageList
        items={rows}
        getKey={({ key }) => key}
        renderRow={(row) => <SectionedRow row={row} />}
        header={
          <>
            <AlertsBanner />
            <PetFilter petId={petId} onChange={setPetId} />
          </>
        }
        footer={<ExactAlarmsBanner />}
        emptyNotice={
          agenda ? (
            <EmptyNotice
              icon="bell-plus"
              title={t('reminders.emptyTitle')}
              message={t('reminders.emptyMessage')}
            />
          ) : (
            <LoadingRows />
          )
        }
      />
      <RoundButton
        variant="floating"
        icon="add"
        label={t('reminders.add')}
        onPress={() => openSheet('reminder', { petId })}
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: SPACING.sm } });
