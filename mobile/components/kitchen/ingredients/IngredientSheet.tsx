import type { Entity } from '@pawmanac/core/entities/entity';
import { buildIngredientRemoval } from '@pawmanac/core/kitchen/ingredients';
import { FOOD_GROUPS } from '@pawmanac/core/kitchen/options';
import { LIMITS } from '@pawmanac/core/limits';
import { buildEdit, buildRestore } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIngredientForm } from '@/hooks/kitchen/useIngredientForm';
import { useEntities } from '@/hooks/useEntities';
import { useCloseSheet } from '@/hooks/useOverlays';
import { useUndoToast } from '@/hooks/useUndoToast';
import { useWrites } from '@/hooks/useWrites';
import type { SheetProps } from '@/lib/features';
import { GROUP_BADGES } from '@/lib/kitchen/display';
import { isSavedIngredient } from '@/lib/kitchen/foodChoices';
import { hasBoneShare } from '@/lib/kitchen/ingredientForm';
import { ChipField } from '../../sheets/ChoiceFields';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { NumberField, TextField } from '../../sheets/TextField';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { TabooWarnings } from '../taboos/TabooWarnings';
import { LabelFields } from './LabelFields';
import { PriceField } from './PriceField';

function RemovalControl({ ingredient }: { ingredient: Entity<'ingredient'> }): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { trySaveWrites } = useWrites();
  const showUndoToast = useUndoToast();
  const recipes = useEntities('recipe');

  async function removeIngredient(): Promise<void> {
    const { write, undoWrite } = buildIngredientRemoval(ingredient, recipes);
    closeSheet();
    if (await trySaveWrites([write])) showUndoToast(t('kitchen.ingredients.deleted'), [undoWrite]);
  }

  function restoreIngredient(): void {
    closeSheet();
    void trySaveWrites([buildRestore(ingredient), buildEdit(ingredient, { archived: false })]);
  }

  if (ingredient.archived || ingredient.deleted) {
    return (
      <Banner
        message={t('kitchen.ingredients.archivedNote')}
        action={{ label: t('kitchen.ingredients.unarchive'), onPress: restoreIngredient }}
      />
    );
  }
  return (
    <Button
      variant="dangerSoft"
      icon="trash-outline"
      label={t('kitchen.ingredients.delete')}
      onPress={() => void removeIngredient()}
    />
  );
}

export function IngredientSheet({ ingredient, onSaved }: SheetProps['ingredient']): ReactNode {
  const { t } = useTranslation();
  const form = useIngredientForm(ingredient, onSaved);
  const { control } = form;
  const [name, group] = useWatch({ control, name: ['name', 'group'] });
  const isSaved = isSavedIngredient(ingredient);
  const isReferenceSupplement = ingredient.foodKey !== null && ingredient.group === 'supplement';
  return (
    <FormSheet
      form={form}
      icon={GROUP_BADGES[group].icon}
      title={t(isSaved ? 'kitchen.ingredients.edit' : 'kitchen.ingredients.add')}
    >
      <TextField control={control} name="name" label={t('kitchen.ingredients.name')} />
      <TabooWarnings
        foods={[{ name: name.slice(0, LIMITS.nameLength), tabooKey: ingredient.tabooKey }]}
        species={undefined}
      />
      <FieldPair isCompact>
        <PriceField control={control} name="pricePerKg" ingredient={ingredient} />
        <NumberField control={control} name="stockG" label={t('kitchen.ingredients.stock')} unit="g" />
      </FieldPair>
      {ingredient.foodKey === null && (
        <ChipField
          control={control}
          name="group"
          label={t('kitchen.ingredients.group')}
          options={FOOD_GROUPS.map((value) => ({ value, label: t(`kitchen.groups.${value}`) }))}
        />
      )}
      {hasBoneShare(group, ingredient) && (
        <NumberField
          control={control}
          name="bonePercent"
          label={t('kitchen.ingredients.bonePercent')}
          unit="%"
          hint={t(
            ingredient.isMeasuredBoneless
              ? 'kitchen.ingredients.bonelessHint'
              : 'kitchen.ingredients.bonePercentHint',
          )}
        />
      )}
      {isReferenceSupplement && <Banner message={t('kitchen.ingredients.supplementHint')} />}
      <LabelFields control={control} />
      {isSaved && <RemovalControl ingredient={ingredient} />}
    </FormSheet>
  );
}
