import type { Entity } from '@pawmanac/core/entities/entity';
import { recipeFormDefinition } from '@pawmanac/core/kitchen/forms';
import { DIET_SPECIES, PROFILE_LIFE_STAGES, type RecipeKind } from '@pawmanac/core/kitchen/options';
import { getRecipeSpecies, SPECIES_BY_KIND } from '@pawmanac/core/kitchen/recipes';
import { kitchenDefinitions } from '@pawmanac/core/kitchen/schemas';
import { buildCreate, buildEdit } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePets } from '@/hooks/useEntities';
import { useCloseSheet } from '@/hooks/useOverlays';
import { useStoreSelector } from '@/hooks/useSession';
import { useWrites } from '@/hooks/useWrites';
import type { SheetProps } from '@/lib/features';
import { formatNumberField, parseNumberField } from '@/lib/forms/numberField';
import { listKindOptions } from '@/lib/kitchen/display';
import { ChipField, SegmentField } from '../../sheets/ChoiceFields';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { NumberField, TextField } from '../../sheets/TextField';
import { Button } from '../../ui/Button';

const DEFAULT_SERVINGS = 3;

function DeleteRecipeButton({ recipe }: { recipe: Entity<'recipe'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const closeSheet = useCloseSheet();
  const { deleteWithUndo } = useWrites();

  function deleteRecipe(): void {
    closeSheet();
    navigation.goBack();
    void deleteWithUndo([recipe], t('kitchen.recipes.deleted'));
  }

  return (
    <Button
      variant="dangerSoft"
      icon="trash-outline"
      label={t('kitchen.recipes.delete')}
      onPress={deleteRecipe}
    />
  );
}

export function RecipeSheet({ recipe }: SheetProps['recipe']): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { createId, saveWrites } = useWrites();
  const userId = useStoreSelector((state) => state.account.user.id);
  const firstPet = usePets().find(({ status, species }) => status !== 'deceased' && species !== 'other');
  const form = useSheetForm({
    draftKey: `recipe/${recipe?.id ?? 'new'}`,
    defaultValues: {
      name: recipe?.name ?? '',
      kind: recipe?.kind ?? 'cooked',
      species: (recipe && getRecipeSpecies(recipe)) ?? firstPet?.species ?? 'dog',
      lifeStage: recipe?.lifeStage ?? 'adult',
      servings: formatNumberField(recipe?.servings ?? DEFAULT_SERVINGS),
    },
    definition: recipeFormDefinition,
    toInput: (values) => ({ ...values, servings: parseNumberField(values.servings) }),
    async onSubmit(data) {
      if (recipe) return saveWrites([buildEdit(recipe, data)]);
      const id = createId();
      await saveWrites([
        buildCreate({ type: 'recipe', space: userId, id }, kitchenDefinitions.recipe.schema.parse(data)),
      ]);
      navigation.navigate('KitchenRecipe', { recipeId: id });
    },
  });
  const { control } = form;

  function applyKindSpecies(kind: RecipeKind): void {
    const species = SPECIES_BY_KIND[kind];
    if (species) form.setValue('species', species);
  }

  return (
    <FormSheet form={form} icon="chef-hat" title={t(recipe ? 'kitchen.recipes.edit' : 'kitchen.recipes.add')}>
      <TextField control={control} name="name" label={t('kitchen.recipes.name')} />
      <ChipField
        control={control}
        name="kind"
        label={t('kitchen.recipes.kind')}
        options={listKindOptions()}
        onSelect={applyKindSpecies}
      />
      <FieldPair>
        <SegmentField
          control={control}
          name="species"
          label={t('kitchen.recipes.species')}
          options={DIET_SPECIES.map((value) => ({ value, label: t(`pets.species.${value}`) }))}
        />
        <NumberField
          control={control}
          name="servings"
          inputMode="numeric"
          label={t('kitchen.recipes.servings')}
          hint={t('kitchen.recipes.servingsHint')}
        />
      </FieldPair>
      <SegmentField
        control={control}
        name="lifeStage"
        label={t('kitchen.calculator.lifeStage')}
        options={PROFILE_LIFE_STAGES.map((value) => ({
          value,
          label: t(`kitchen.recipes.lifeStages.${value}`),
        }))}
      />
      {recipe && <DeleteRecipeButton recipe={recipe} />}
    </FormSheet>
  );
}
