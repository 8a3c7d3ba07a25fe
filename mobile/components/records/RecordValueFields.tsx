import { EXCRETION_COLORS, EXCRETION_CONSISTENCIES, EXCRETION_KINDS } from '@pawmanac/core/records/excretion';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RecordFormValues } from '@/lib/records/recordForm';
import type { RecordTypeOption } from '@/lib/records/recordTypes';
import { ChipField, SegmentField } from '../sheets/ChoiceFields';
import { FieldPair } from '../sheets/Field';
import { NumberField } from '../sheets/TextField';

const EXCRETION_FIELDS = [
  { name: 'kind', values: EXCRETION_KINDS },
  { name: 'consistency', values: EXCRETION_CONSISTENCIES },
  { name: 'color', values: EXCRETION_COLORS },
] as const;

/** The fields that depend on the record's type. */
export function RecordValueFields({
  control,
  type,
}: {
  control: Control<RecordFormValues>;
  type: RecordTypeOption;
}): ReactNode {
  const { t } = useTranslation();
  const unit = useWatch({ control, name: 'unit' }) || type.units[0];
  const isPressure = type.builtInKey === 'bloodPressure';

  if (type.builtInKey === 'excretion') {
    return EXCRETION_FIELDS.map(({ name, values }) => (
      <ChipField
        key={name}
        control={control}
        name={`excretion.${name}`}
        label={t(`records.fields.${name}`)}
        options={values.map((value) => ({ value, label: t(`records.excretion.${value}`) }))}
        selection="optional"
      />
    ));
  }
  if (!type.hasValue) return null;
  return (
    <FieldPair>
      <NumberField
        control={control}
        name="value"
        label={t(isPressure ? 'records.fields.systolic' : 'records.fields.value')}
        unit={unit}
      />
      {isPressure && (
        <NumberField control={control} name="diastolic" label={t('records.fields.diastolic')} unit={unit} />
      )}
      {type.units.length > 1 && (
        <SegmentField
          control={control}
          name="unit"
          label={t('records.fields.unit')}
          options={type.units.map((value) => ({ value, label: value }))}
        />
      )}
    </FieldPair>
  );
}
