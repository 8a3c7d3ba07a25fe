import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMeasurementForm } from '@/hooks/health/useMeasurementForm';
import { usePets } from '@/hooks/useEntities';
import type { SheetProps } from '@/lib/features';
import { toPetOption } from '@/lib/pets/display';
import { ChipField } from '../../sheets/ChoiceFields';
import { DateField } from '../../sheets/DateField';
import { DeleteEntryButton } from '../../sheets/DeleteEntryButton';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { NumberField } from '../../sheets/TextField';
import { GramsSuggestion } from './GramsSuggestion';
import { WeightUnitField } from './WeightUnitField';

const LENGTH_MEASURES = ['lengthCm', 'widthCm', 'shoulderCm'] as const;

export function MeasurementSheet(props: SheetProps['measurement']): ReactNode {
  const { t } = useTranslation();
  const pets = usePets();
  const { form, species, selectPet } = useMeasurementForm(props);
  const { control } = form;
  const [weightText, weightUnit, lengthUnit] = useWatch({
    control,
    name: ['weightKg', 'weightUnit', 'lengthUnit'],
  });

  function switchToGrams(): void {
    // Unlike setValue, reset also clears the weight's error.
    form.reset({ ...form.getValues(), weightUnit: 'g' });
  }

  return (
    <FormSheet
      form={form}
      icon="scale-bathroom"
      title={t(props.measurement ? 'measurements.edit' : 'measurements.add')}
    >
      {pets.length > 1 && (
        <ChipField
          control={control}
          name="petId"
          label={t('labels.pet')}
          options={pets.map(toPetOption)}
          isCollapsible
          onSelect={selectPet}
        />
      )}
      <FieldPair isCompact>
        <NumberField
          control={control}
          name="weightKg"
          label={t('measurements.measures.weightKg')}
          unit={weightUnit}
        />
        <WeightUnitField control={control} name="weightUnit" />
      </FieldPair>
      <GramsSuggestion text={weightText} unit={weightUnit} species={species} onAccept={switchToGrams} />
      <FieldPair>
        <DateField control={control} name="date" label={t('labels.date')} />
        <DateField control={control} name="time" label={t('labels.time')} mode="time" isOptional />
      </FieldPair>
      <FieldPair isCompact>
        {LENGTH_MEASURES.map((measure) => (
          <NumberField
            key={measure}
            control={control}
            name={measure}
            label={t(`measurements.measures.${measure}`)}
            unit={lengthUnit}
          />
        ))}
      </FieldPair>
      {props.measurement && (
        <DeleteEntryButton
          entity={props.measurement}
          label={t('measurements.delete')}
          message={t('measurements.deleted')}
        />
      )}
    </FormSheet>
  );
}
