import { memo, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePets } from '@/hooks/useEntities';
import { toPetOption } from '@/lib/pets/display';
import type { RecordFormValues } from '@/lib/records/recordForm';
import type { RecordTypeOption } from '@/lib/records/recordTypes';
import { ChipField } from '../sheets/ChoiceFields';
import { DateField } from '../sheets/DateField';
import { FieldPair } from '../sheets/Field';
import { TextField } from '../sheets/TextField';
import { RecordTypeField } from './RecordTypeField';
import { RecordValueFields } from './RecordValueFields';

interface RecordFieldsProps {
  control: Control<RecordFormValues>;
  selectedType: RecordTypeOption;
  onSelectType: (typeId: string) => void;
}

/** Memoized, because the sheet renders at each step of a save. */
export const RecordFields = memo(function RecordFields({
  control,
  selectedType,
  onSelectType,
}: RecordFieldsProps): ReactNode {
  const { t } = useTranslation();
  const pets = usePets();
  return (
    <>
      {pets.length > 1 && (
        <ChipField
          control={control}
          name="petIds"
          label={t('labels.pets')}
          options={pets.map(toPetOption)}
          isCollapsible
          selection="multiple"
        />
      )}
      <RecordTypeField control={control} selectedType={selectedType} onSelect={onSelectType} />
      <RecordValueFields control={control} type={selectedType} />
      <TextField control={control} name="text" label={t('records.fields.text')} multiline />
      <FieldPair>
        <DateField control={control} name="date" label={t('labels.date')} />
        <DateField control={control} name="time" label={t('labels.time')} mode="time" />
      </FieldPair>
    </>
  );
});
