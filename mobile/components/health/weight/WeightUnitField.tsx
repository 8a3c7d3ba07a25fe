import { listUnique } from '@pawmanac/core/collections';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUnits } from '@/hooks/useUnits';
import { SegmentField } from '../../sheets/ChoiceFields';
import type { BoundFieldProps } from '../../sheets/Field';

/** Offers the user's unit and grams, and keeps the unit of a restored draft. */
export function WeightUnitField<Values extends FieldValues>({
  control,
  name,
}: Pick<BoundFieldProps<Values>, 'control' | 'name'>): ReactNode {
  const { t } = useTranslation();
  const selectedUnit: string = useWatch({ control, name });
  const units = listUnique([useUnits().weightUnit, 'g', selectedUnit]);
  return (
    <SegmentField
      control={control}
      name={name}
      label={t('records.fields.unit')}
      options={units.map((unit) => ({ value: unit, label: unit }))}
    />
  );
}
