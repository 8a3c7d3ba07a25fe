import { DEFAULT_REMIND_DAYS_BEFORE } from '@pawmanac/core/care/options';
import { careDefinitions } from '@pawmanac/core/care/schemas';
import { defineInput } from '@pawmanac/core/entities/definition';
import { nameField } from '@pawmanac/core/entities/fields';
import type { SheetProps } from '../features';
import { formatNumberField, parseNumberField } from '../forms/numberField';

interface ItemFormValues {
  name: string;
  /** Null while the user is naming a new category. */
  categoryChoice: string | null;
  /** The new category's name. */
  category: string;
  qty: string;
  unit: string;
  openedAt: string;
  expiresAt: string;
  useWithinDays: string;
  remindDaysBefore: string;
}

export const itemFormDefinition = defineInput({
  schema: careDefinitions.item.schema.extend({ category: nameField }),
});

export function createItemFormValues({ item, prefill }: SheetProps['item']): ItemFormValues {
  return {
    name: item?.name ?? prefill?.name ?? '',
    categoryChoice: item?.category || (prefill ? 'medicine' : 'other'),
    category: '',
    qty: formatNumberField(item?.qty ?? 1),
    unit: item?.unit ?? '',
    openedAt: item?.openedAt ?? '',
    expiresAt: item?.expiresAt ?? prefill?.expiresAt ?? '',
    useWithinDays: formatNumberField(item?.useWithinDays),
    remindDaysBefore: formatNumberField(item?.remindDaysBefore ?? DEFAULT_REMIND_DAYS_BEFORE),
  };
}

export function toItemInput(values: ItemFormValues): object {
  return {
    ...values,
    category: values.categoryChoice ?? values.category,
    qty: parseNumberField(values.qty),
    openedAt: values.openedAt || null,
    expiresAt: values.expiresAt || null,
    useWithinDays: parseNumberField(values.useWithinDays),
    remindDaysBefore: parseNumberField(values.remindDaysBefore),
  };
}
