import { buildWritesForPets } from '@pawmanac/core/sync/writes';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestAlertPermission } from '@/hooks/care/useAlertPermission';
import { useSupply } from '@/hooks/care/useDoseStatus';
import { useLivingPets } from '@/hooks/care/useLivingPets';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useOverlays } from '@/hooks/useOverlays';
import { useWrites } from '@/hooks/useWrites';
import {
  createMedicineFormValues,
  medicineFormDefinition,
  toMedicineData,
  toMedicineInput,
} from '@/lib/care/medicineForm';
import type { SheetProps } from '@/lib/features';
import { toPetOption } from '@/lib/pets/display';
import { ChipField, SegmentField } from '../../sheets/ChoiceFields';
import { DateField } from '../../sheets/DateField';
import { DeleteEntryButton } from '../../sheets/DeleteEntryButton';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { NumberField, TextField } from '../../sheets/TextField';
import { Banner } from '../../ui/Banner';
import { RepeatFields, TimeZoneField } from '../ScheduleFields';
import { DoseTimesField } from './DoseTimesField';

const MEDICINE_REPEATS = ['hourly', 'daily', 'weekly', 'monthly'] as const;

export function MedicineSheet({ medicine, petId, prefill }: SheetProps['medicine']): ReactNode {
  const { t } = useTranslation();
  const pets = useLivingPets();
  const { createId, saveWrites } = useWrites();
  const { showToast } = useOverlays();
  const requestAlertPermission = useRequestAlertPermission();
  const [remainingDoseCount] = useState(useSupply(medicine)?.remainingDoseCount ?? null);

  const form = useSheetForm({
    draftKey: `medicine/${medicine?.id ?? prefill?.name ?? 'new'}`,
    defaultValues: createMedicineFormValues(medicine, {
      petId: medicine?.space ?? petId ?? pets[0]?.id,
      name: prefill?.name,
      remainingDoseCount,
    }),
    definition: medicineFormDefinition,
    toInput: toMedicineInput,
    async onSubmit({ petIds, ...fields }) {
      const data = toMedicineData(fields, medicine, remainingDoseCount);
      await saveWrites(buildWritesForPets({ type: 'medicine', existing: medicine, petIds, data, createId }));
      showToast({ message: t('medicines.saved') });
      if (data.times.length > 0) requestAlertPermission();
    },
  });
  const { control } = form;
  const [isAsNeeded, repeat] = useWatch({ control, name: ['isAsNeeded', 'repeat'] });
  const timingOptions = [
    { value: false, label: t('medicines.scheduled') },
    { value: true, label: t('schedule.asNeeded') },
  ];

  return (
    <FormSheet form={form} icon="pill" title={t(medicine ? 'medicines.edit' : 'medicines.add')}>
      {medicine && <Banner message={t('medicines.editHint')} />}
      {!medicine && pets.length !== 1 && (
        <ChipField
          control={control}
          name="petIds"
          label={t('labels.pets')}
          options={pets.map(toPetOption)}
          isCollapsible
          selection="multiple"
        />
      )}
      <TextField control={control} name="name" label={t('medicines.name')} />
      <TextField control={control} name="dose" label={t('medicines.dose')} hint={t('medicines.doseHint')} />
      <SegmentField
        control={control}
        name="isAsNeeded"
        label={t('medicines.timing')}
        options={timingOptions}
      />
      {!isAsNeeded && (
        <>
          <DoseTimesField control={control} isHourly={repeat === 'hourly'} />
          {medicine && <TimeZoneField control={control} savedTimeZone={medicine.timeZone} />}
          <RepeatFields control={control} repeat={repeat} repeats={MEDICINE_REPEATS} />
        </>
      )}
      <FieldPair>
        <DateField control={control} name="startDate" label={t('schedule.startDate')} />
        <DateField control={control} name="endDate" label={t('schedule.endDate')} isOptional />
      </FieldPair>
      <FieldPair>
        <NumberField
          control={control}
          name="minGapHours"
          label={t('medicines.gapField')}
          hint={t('medicines.gapHint')}
          unit={t('schedule.units.hourly_other')}
        />
        <NumberField
          control={control}
          name="supply"
          label={t('medicines.supply')}
          hint={t('medicines.supplyHint')}
          inputMode="numeric"
        />
      </FieldPair>
      <TextField control={control} name="instructions" label={t('medicines.instructions')} multiline />
      {medicine && (
        <DeleteEntryButton entity={medicine} label={t('medicines.delete')} message={t('medicines.deleted')} />
      )}
    </FormSheet>
  );
}
