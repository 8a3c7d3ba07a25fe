import type { Repeat } from '@pawmanac/core/care/options';
import { useState, type ReactNode } from 'react';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDeviceTimeZone } from '@/lib/care/deviceTimeZone';
import { formatTimeZone } from '@/lib/care/display';
import type { ScheduleFormValues } from '@/lib/care/scheduleForm';
import { parseNumberField } from '@/lib/forms/numberField';
import { ChipField, SegmentField } from '../sheets/ChoiceFields';
import { NumberField } from '../sheets/TextField';

interface RepeatFieldsProps<Values extends ScheduleFormValues> {
  control: Control<Values>;
  repeat: Repeat;
  repeats: readonly Repeat[];
}

export function RepeatFields<Values extends ScheduleFormValues>({
  control,
  repeat,
  repeats,
}: RepeatFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  const interval = parseNumberField(useWatch({ control, name: 'interval' as FieldPath<Values> }));
  return (
    <>
      <ChipField
        control={control}
        name={'repeat' as FieldPath<Values>}
        label={t('schedule.repeat')}
        options={repeats.map((value) => ({ value, label: t(`schedule.repeats.${value}`) }))}
      />
      {repeat !== 'none' && (
        <NumberField
          control={control}
          name={'interval' as FieldPath<Values>}
          label={t('schedule.interval')}
          unit={t(`schedule.units.${repeat}`, { count: interval ?? 0 })}
          inputMode="numeric"
        />
      )}
    </>
  );
}

/** Shown only for a schedule that was made in another time zone than the device's. */
export function TimeZoneField<Values extends ScheduleFormValues>({
  control,
  savedTimeZone,
}: {
  control: Control<Values>;
  savedTimeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const [deviceTimeZone] = useState(getDeviceTimeZone);
  if (savedTimeZone === deviceTimeZone) return null;
  return (
    <SegmentField
      control={control}
      name={'timeZone' as FieldPath<Values>}
      label={t('schedule.timeZone')}
      options={[savedTimeZone, deviceTimeZone].map((value) => ({ value, label: formatTimeZone(value) }))}
    />
  );
}
