import { ITEM_CATEGORIES } from '@pawmanac/core/care/options';
import { listUnique } from '@pawmanac/core/collections';
import type { Entity } from '@pawmanac/core/entities/entity';
import { buildCreate, buildEdit } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestAlertPermission } from '@/hooks/care/useAlertPermission';
import { useSaveItemQuantity } from '@/hooks/care/useSaveItemQuantity';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useEntities } from '@/hooks/useEntities';
import { useCloseSheet, useOverlays } from '@/hooks/useOverlays';
import { useStoreSelector } from '@/hooks/useSession';
import { useWrites } from '@/hooks/useWrites';
import { CARE_APPEARANCE } from '@/lib/care/display';
import { toCategoryOption } from '@/lib/care/itemDisplay';
import { createItemFormValues, itemFormDefinition, toItemInput } from '@/lib/care/itemForm';
import type { SheetProps } from '@/lib/features';
import { ChipField } from '../../sheets/ChoiceFields';
import { DateField } from '../../sheets/DateField';
import { DeleteEntryButton } from '../../sheets/DeleteEntryButton';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { NumberField, TextField } from '../../sheets/TextField';
import { Button } from '../../ui/Button';
import type { Option } from '../../ui/Chip';

function UsedUpButton({ item }: { item: Entity<'item'> }): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const saveQuantity = useSaveItemQuantity();

  function markUsedUp(): void {
    closeSheet();
    void saveQuantity(item, 0);
  }

  return (
    <Button
      variant="secondary"
      icon="checkmark-done"
      label={t('items.markUsedUp')}
      onPress={markUsedUp}
      isCompact
    />
  );
}

export function ItemSheet({ item, prefill }: SheetProps['item']): ReactNode {
  const { t } = useTranslation();
  const items = useEntities('item');
  const userId = useStoreSelector((state) => state.account.user.id);
  const { createId, saveWrites } = useWrites();
  const { showToast } = useOverlays();
  const requestAlertPermission = useRequestAlertPermission();

  const form = useSheetForm({
    draftKey: `item/${item?.id ?? prefill?.name ?? 'new'}`,
    defaultValues: createItemFormValues({ item, prefill }),
    definition: itemFormDefinition,
    toInput: toItemInput,
    async onSubmit(data) {
      await saveWrites([
        item ? buildEdit(item, data) : buildCreate({ type: 'item', space: userId, id: createId() }, data),
      ]);
      showToast({ message: t('items.saved') });
      if (data.expiresAt !== null || data.useWithinDays !== null) requestAlertPermission();
    },
  });
  const { control } = form;
  const isNewCategory = useWatch({ control, name: 'categoryChoice' }) === null;
  const categoryOptions: Option<string | null>[] = [
    ...listUnique([...ITEM_CATEGORIES, ...items.map(({ category }) => category).filter(Boolean)]).map(
      toCategoryOption,
    ),
    { value: null, label: t('items.newCategory'), icon: 'plus' },
  ];

  return (
    <FormSheet form={form} icon={CARE_APPEARANCE.item.icon} title={t(item ? 'items.edit' : 'items.add')}>
      <TextField control={control} name="name" label={t('items.name')} />
      <FieldPair isCompact>
        <NumberField control={control} name="qty" label={t('items.quantity')} />
        <TextField
          control={control}
          name="unit"
          label={t('items.unit')}
          placeholder={t('items.unitExample')}
          autoCapitalize="none"
        />
      </FieldPair>
      {item && item.qty > 0 && <UsedUpButton item={item} />}
      <FieldPair>
        <DateField control={control} name="expiresAt" label={t('items.expires')} isOptional />
        <NumberField
          control={control}
          name="remindDaysBefore"
          label={t('items.remindBefore')}
          unit={t('schedule.units.daily_other')}
          inputMode="numeric"
        />
      </FieldPair>
      <FieldPair>
        <DateField control={control} name="openedAt" label={t('items.opened')} isOptional />
        <NumberField
          control={control}
          name="useWithinDays"
          label={t('items.useWithin')}
          unit={t('schedule.units.daily_other')}
          inputMode="numeric"
        />
      </FieldPair>
      <ChipField
        control={control}
        name="categoryChoice"
        label={t('items.category')}
        options={categoryOptions}
      />
      {isNewCategory && (
        <TextField control={control} name="category" label={t('items.categoryName')} autoFocus />
      )}
      {item && <DeleteEntryButton entity={item} label={t('items.delete')} message={t('items.deleted')} />}
    </FormSheet>
  );
}
