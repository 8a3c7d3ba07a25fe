import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useExpenseForm } from '@/hooks/expenses/useExpenseForm';
import { usePetNameLookup } from '@/hooks/expenses/useLedger';
import { usePets } from '@/hooks/useEntities';
import type { SheetProps } from '@/lib/features';
import { toPetOption } from '@/lib/pets/display';
import { ChipField } from '../sheets/ChoiceFields';
import { DateField } from '../sheets/DateField';
import { FormSheet } from '../sheets/FormSheet';
import { TextField } from '../sheets/TextField';
import { AmountField } from './AmountField';
import { AudienceNotice } from './AudienceNotice';
import { CategoryField } from './CategoryField';

export function ExpenseSheet(props: SheetProps['expense']): ReactNode {
  const { expense, template } = props;
  const { t } = useTranslation();
  const pets = usePets();
  const getPetName = usePetNameLookup();
  const form = useExpenseForm(props);
  const { control } = form;
  const petIds = useWatch({ control, name: 'petIds' });
  const formerPetIds = (expense?.petIds ?? []).filter((petId) => !pets.some(({ id }) => id === petId));
  const petOptions = [
    ...pets.map(toPetOption),
    ...formerPetIds.map((petId) => ({ value: petId, label: getPetName(petId) })),
  ];

  return (
    <FormSheet form={form} icon="wallet" title={t(expense ? 'expenses.edit' : 'expenses.add')}>
      <AmountField
        control={control}
        name="amount"
        currencyName="currency"
        label={t('expenses.fields.amount')}
        autoFocus={!expense && !template}
      />
      <CategoryField control={control} />
      {petOptions.length !== 1 && (
        <ChipField
          control={control}
          name="petIds"
          label={t('labels.pets')}
          hint={petIds.length > 1 ? t('expenses.fields.splitHint', { petCount: petIds.length }) : undefined}
          options={petOptions}
          isCollapsible
          selection="multiple"
        />
      )}
      <AudienceNotice petIds={petIds} />
      <DateField control={control} name="date" label={t('labels.date')} />
      <TextField control={control} name="note" label={t('expenses.fields.note')} multiline />
    </FormSheet>
  );
}
