import { REPEATS } from '@pawmanac/core/care/options';
import { buildWritesForPets } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestAlertPermission } from '@/hooks/care/useAlertPermission';
import { useLivingPets } from '@/hooks/care/useLivingPets';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useOverlays } from '@/hooks/useOverlays';
import { useStoreSelector } from '@/hooks/useSession';
import { useWrites } from '@/hooks/useWrites';
import { CARE_APPEARANCE } from '@/lib/care/display';
import {
  createReminderFormValues,
  reminderFormDefinition,
  toReminderData,
  toReminderInput,
} from '@/lib/care/reminderForm';
import type { SheetProps } from '@/lib/features';
import { toPetOption } from '@/lib/pets/display';
import { ChipField } from '../../sheets/ChoiceFields';
import { DateField } from '../../sheets/DateField';
import { DeleteEntryButton } from '../../sheets/DeleteEntryButton';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { TextField } from '../../sheets/TextField';
import { RepeatFields, TimeZoneField } from '../ScheduleFields';

export function ReminderSheet({ reminder, petId, prefill }: SheetProps['reminder']): ReactNode {
  const { t } = useTranslation();
  const pets = useLivingPets();
  const userId = useStoreSelector((state) => state.account.user.id);
  const { createId, saveWrites } = useWrites();
  const { showToast } = useOverlays();
  const requestAlertPermission = useRequestAlertPermission();

  const form = useSheetForm({
    draftKey: `reminder/${reminder?.id ?? prefill?.recordId ?? 'new'}`,
    defaultValues: createReminderFormValues(reminder ?? prefill, reminder?.space ?? petId ?? pets[0]?.id),
    definition: reminderFormDefinition,
    toInput: toReminderInput,
    async onSubmit(fields, { petIds }) {
      const spaceIds = petIds.length > 0 ? petIds : [userId];
      const data = toReminderData(fields, reminder);
      await saveWrites(
        buildWritesForPets({ type: 'reminder', existing: reminder, petIds: spaceIds, data, createId }),
      );
      showToast({ message: t('reminders.saved') });
      requestAlertPermission();
    },
  });
  const { control } = form;
  const repeat = useWatch({ control, name: 'repeat' });

  return (
    <FormSheet
      form={form}
      icon={CARE_APPEARANCE.reminder.icon}
      title={t(reminder ? 'reminders.edit' : 'reminders.add')}
    >
      <TextField
        control={control}
        name="title"
        label={t('reminders.titleField')}
        placeholder={t('reminders.titleExample')}
      />
      {!reminder && pets.length > 0 && (
        <ChipField
          control={control}
          name="petIds"
          label={t('labels.pets')}
          hint={t('reminders.petHint')}
          options={pets.map(toPetOption)}
          isCollapsible
          selection="multiple"
        />
      )}
      <FieldPair>
        <DateField control={control} name="startDate" label={t('labels.date')} />
        <DateField control={control} name="wallTime" label={t('labels.time')} mode="time" />
      </FieldPair>
      {reminder && <TimeZoneField control={control} savedTimeZone={reminder.timeZone} />}
      <RepeatFields control={control} repeat={repeat} repeats={REPEATS} />
      {repeat !== 'none' && (
        <DateField control={control} name="endDate" label={t('schedule.endDate')} isOptional />
      )}
      {reminder && (
        <DeleteEntryButton entity={reminder} label={t('reminders.delete')} message={t('reminders.deleted')} />
      )}
    </FormSheet>
  );
}
