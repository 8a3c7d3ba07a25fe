import type { Ingredient } from '@pawmanac/core/kitchen/ingredients';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePricePreferences } from '@/hooks/kitchen/usePricePreferences';
import { formatUnitPrice } from '@/lib/kitchen/display';
import type { BoundFieldProps } from '../../sheets/Field';
import { NumberField } from '../../sheets/TextField';

interface PriceFieldProps<Values extends FieldValues> extends Pick<
  BoundFieldProps<Values>,
  'control' | 'name'
> {
  ingredient: Ingredient;
}

/** Holds the price per the user's price unit; the form reads it with `parsePriceField`. */
export function PriceField<Values extends FieldValues>({
  control,
  name,
  ingredient,
}: PriceFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { currency, priceUnit } = usePricePreferences();
  const foreignPrice =
    ingredient.pricePerKg && ingredient.currency && ingredient.currency !== currency
      ? formatUnitPrice(ingredient.pricePerKg, ingredient.currency, priceUnit)
      : undefined;
  return (
    <NumberField
      control={control}
      name={name}
      label={t('kitchen.ingredients.pricePer', { unit: t(`kitchen.units.${priceUnit}`) })}
      unit={currency}
      hint={foreignPrice && t('kitchen.ingredients.otherCurrency', { price: foreignPrice, currency })}
    />
  );
}
