import { getChartUnit } from '@pawmanac/core/health/vitals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVetRangeForm } from '@/hooks/health/useVetRangeForm';
import type { SheetProps } from '@/lib/features';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { NumberField } from '../../sheets/TextField';
import { Button } from '../../ui/Button';
import { Typography } from '../../ui/Typography';

const VALUE_FIELDS = [
  { name: 'low', labelKey: 'low' },
  { name: 'high', labelKey: 'high' },
] as const;
const PRESSURE_FIELDS = [
  { name: 'low', labelKey: 'systolicLow' },
  { name: 'high', labelKey: 'systolicHigh' },
  { name: 'diastolicLow', labelKey: 'diastolicLow' },
  { name: 'diastolicHigh', labelKey: 'diastolicHigh' },
] as const;

export function VetRangeSheet({ pet, type }: SheetProps['vetRange']): ReactNode {
  const { t } = useTranslation();
  const { form, removeRange } = useVetRangeForm({ pet, type });
  const fields = type.builtInKey === 'bloodPressure' ? PRESSURE_FIELDS : VALUE_FIELDS;
  return (
    <FormSheet form={form} icon="stethoscope" title={t('vitals.range.title', { type: type.name })}>
      <Typography color="muted">{t('vitals.range.instructions', { name: pet.name })}</Typography>
      <FieldPair isCompact>
        {fields.map(({ name, labelKey }) => (
          <NumberField
            key={name}
            control={form.control}
            name={name}
            label={t(`vitals.range.fields.${labelKey}`)}
            unit={getChartUnit(type)}
          />
        ))}
      </FieldPair>
      {removeRange && (
        <Button
          variant="dangerSoft"
          icon="trash-outline"
          label={t('vitals.range.remove')}
          onPress={() => void removeRange()}
        />
      )}
    </FormSheet>
  );
}
