import { isOpen, type DueEntry } from '@pawmanac/core/care/careState';
import { getReminderSchedule, getTaskTitle, type Task } from '@pawmanac/core/care/tasks';
import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { HOUR_MS } from '@pawmanac/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useSnooze } from '@/hooks/care/useSnooze';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useCanChange } from '@/hooks/useMembers';
import { useCloseSheet, useOverlays } from '@/hooks/useOverlays';
import { CARE_APPEARANCE, describeSchedule, formatDayAndTime } from '@/lib/care/display';
import { describeExpiry } from '@/lib/care/itemDisplay';
import { joinDetails } from '@/lib/format';
import { Field } from '../../sheets/Field';
import { Sheet } from '../../sheets/Sheet';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { Typography } from '../../ui/Typography';
import { MuteSwitch } from '../MuteSwitch';
import { StatusLine } from '../StatusLine';
import { AnswerButtons } from './AnswerButtons';
import { EntryStatus } from './EntryStatus';

const SNOOZE_MINUTES = [15, 60, 180, 1440] as const;

/** A dose of a later day can be answered only this long ahead, so that it is not mistaken for today's. */
const EARLY_DOSE_MS = 3 * HOUR_MS;

function SnoozeChips({ entry }: { entry: DueEntry }): ReactNode {
  const { t } = useTranslation();
  const snoozeEntry = useSnooze();
  const closeSheet = useCloseSheet();

  function snoozeAndClose(minuteCount: number): void {
    closeSheet();
    void snoozeEntry(entry, minuteCount);
  }

  return (
    <Field label={t('agenda.snooze')}>
      <ChipGroup label={t('agenda.snooze')}>
        {SNOOZE_MINUTES.map((minuteCount) => (
          <Chip
            key={minuteCount}
            label={t(`agenda.snoozeOptions.${minuteCount}`)}
            onPress={() => snoozeAndClose(minuteCount)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

function OpenTaskButton({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet } = useOverlays();
  const closeSheet = useCloseSheet();
  if (!useCanChange(task) && task.type === 'reminder') return null;

  function openTask(): void {
    closeSheet();
    if (task.type === 'medicine') navigation.navigate('Medicine', { medicineId: task.id });
    else if (task.type === 'item') openSheet('item', { item: task });
    else openSheet('reminder', { reminder: task });
  }

  return <Button variant="secondary" label={t(`agenda.openTask.${task.type}`)} onPress={openTask} />;
}

function describeTiming(task: Task, today: string): string | undefined {
  if (task.type === 'item') return describeExpiry(task, today);
  return describeSchedule(task.type === 'medicine' ? task : getReminderSchedule(task));
}

interface EntrySheetProps {
  entry: DueEntry;
  isChecking: boolean;
  isCheckFailed: boolean;
}

export function EntrySheet({ entry, isChecking, isCheckFailed }: EntrySheetProps): ReactNode {
  const { task, pet, occurrence } = entry;
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const today = useToday();
  const isPaused = pet?.status === 'deceased';
  const isFutureDose =
    task.type === 'medicine' &&
    toCalendarDate(occurrence.dueAt) > today &&
    occurrence.dueAt > now + EARLY_DOSE_MS;
  const canAnswer = !isPaused && !isFutureDose;
  const footer = isChecking ? (
    <Banner message={t('agenda.checking')} />
  ) : (
    <Row>
      <AnswerButtons entry={entry} />
    </Row>
  );

  return (
    <Sheet icon={CARE_APPEARANCE[task.type].icon} title={getTaskTitle(task)} footer={canAnswer && footer}>
      <Column gap={SPACING.xs}>
        <Typography variant="heading">
          {joinDetails([
            formatDayAndTime(occurrence.dueAt, today),
            task.type === 'medicine' && task.dose,
            pet?.name,
          ])}
        </Typography>
        <Typography color="muted">{describeTiming(task, today)}</Typography>
        {isPaused && <StatusLine tone="neutral" text={t('agenda.paused')} />}
        {!isPaused && !isChecking && <EntryStatus entry={entry} isCheckFailed={isCheckFailed} />}
      </Column>
      {task.type === 'medicine' && task.instructions ? (
        <Typography selectable>{task.instructions}</Typography>
      ) : null}
      {canAnswer && isOpen(entry) && <SnoozeChips entry={entry} />}
      {task.type !== 'item' && !isPaused && <MuteSwitch targetId={task.id} label={t('alerts.alertMe')} />}
      <OpenTaskButton task={task} />
    </Sheet>
  );
}
