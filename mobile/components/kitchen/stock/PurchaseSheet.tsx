import { purchaseFormDefinition } from '@pawmanac/core/kitchen/forms';
import { PRICE_UNITS } from '@pawmanac/core/kitchen/options';
import { GRAMS_PER_UNIT } from '@pawmanac/core/kitchen/prices';
import { buildPurchaseWrites } from '@pawmanac/core/kitchen/purchase';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useStockClock } from '@/hooks/kitchen/useStock';
import { useToday } from '@/hooks/useClock';
import { useCurrency } from '@/hooks/useCurrency';
import { usePets } from '@/hooks/useEntities';
import { useUndoToast } from '@/hooks/useUndoToast';
import { useWrites } from '@/hooks/useWrites';
import type { SheetProps } from '@/lib/features';
import { formatNumberField, parseNumberField } from '@/lib/forms/numberField';
import { toPetOption } from '@/lib/pets/display';
import { ChipField, SegmentField } from '../../sheets/ChoiceFields';
import { DateField } from '../../sheets/DateField';
import { FormSheet } from '../../sheets/FormSheet';
import { SwitchField } from '../../sheets/SwitchField';
import { NumberField } from '../../sheets/TextField';
import { Typography } from '../../ui/Typography';

const WEIGHT_UNITS = ['g', ...PRICE_UNITS] as const;

interface PurchaseValues {
  /** The text of the weight field, which is in `unit`. */
  grams: string;
  unit: (typeof WEIGHT_UNITS)[number];
  amount: string;
  addsExpense: boolean;
  petIds: string[];
  date: string;
}

function toPurchaseInput({ grams, unit, amount, ...values }: PurchaseValues): unknown {
  const weight = parseNumberField(grams);
  return {
    ...values,
    grams: weight === null ? null : weight * GRAMS_PER_UNIT[unit],
    amount: parseNumberField(amount),
  };
}

export function PurchaseSheet({ ingredient, grams }: SheetProps['purchase']): ReactNode {
  const { t } = useTranslation();
  const { createId, saveWrites } = useWrites();
  const showUndoToast = useUndoToast();
  const getEventTime = useStockClock();
  const currency = useCurrency();
  const today = useToday();
  const pets = usePets().filter(({ status }) => status !== 'deceased');
  const defaultValues: PurchaseValues = {
    grams: formatNumberField(grams),
    unit: 'g',
    amount: '',
    addsExpense: false,
    petIds: pets.map(({ id }) => id),
    date: today,
  };
  const form = useSheetForm({
    draftKey: `purchase/${ingredient.id}`,
    defaultValues,
    definition: purchaseFormDefinition,
    toInput: toPurchaseInput,
    async onSubmit(purchase) {
      const { writes, undoWrites } = buildPurchaseWrites(ingredient, purchase, {
        at: getEventTime(),
        currency,
        pets,
        createId,
      });
      await saveWrites(writes, { isAtomic: true });
      showUndoToast(t('kitchen.purchase.saved'), undoWrites);
    },
  });
  const { control } = form;
  const [unit, addsExpense] = useWatch({ control, name: ['unit', 'addsExpense'] });

  return (
    <FormSheet form={form} icon="cart" title={t('kitchen.purchase.title')}>
      <Typography variant="heading" color="heading">
        {ingredient.name}
      </Typography>
      <NumberField
        control={control}
        name="grams"
        label={t('kitchen.purchase.weight')}
        unit={t(`kitchen.units.${unit}`)}
        autoFocus={grams === undefined}
      />
      <SegmentField
        control={control}
        name="unit"
        label={t('kitchen.purchase.unit')}
        options={WEIGHT_UNITS.map((value) => ({ value, label: t(`kitchen.units.${value}`) }))}
      />
      <NumberField
        control={control}
        name="amount"
        label={t('kitchen.purchase.amount')}
        unit={currency}
        hint={t('kitchen.purchase.amountHint')}
      />
      {pets.length > 0 && (
        <SwitchField control={control} name="addsExpense" label={t('kitchen.purchase.addsExpense')} />
      )}
      {addsExpense && (
        <>
          <ChipField
            control={control}
            name="petIds"
            selection="multiple"
            label={t('labels.pets')}
            options={pets.map(toPetOption)}
          />
          <DateField control={control} name="date" label={t('labels.date')} />
        </>
      )}
    </FormSheet>
  );
}
