import { lineFormDefinition } from '@pawmanac/core/kitchen/forms';
import { getRecipeSpecies } from '@pawmanac/core/kitchen/recipes';
import { LIMITS } from '@pawmanac/core/limits';
import { buildEdit } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useIngredientWriter } from '@/hooks/kitchen/useIngredientWriter';
import { usePricePreferences } from '@/hooks/kitchen/usePricePreferences';
import { useTabooMatcher } from '@/hooks/kitchen/useTabooMatcher';
import { useEntities } from '@/hooks/useEntities';
import { useWrites } from '@/hooks/useWrites';
import type { SheetProps } from '@/lib/features';
import { parseNumberField } from '@/lib/forms/numberField';
import { GROUP_BADGES } from '@/lib/kitchen/display';
import { isSavedIngredient } from '@/lib/kitchen/foodChoices';
import { formatPriceField, parsePriceField, resolvePrice } from '@/lib/kitchen/priceField';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { NumberField, TextField } from '../../sheets/TextField';
import { PriceField } from '../ingredients/PriceField';
import { TabooWarnings } from '../taboos/TabooWarnings';

/** Adds a line to the recipe, and its ingredient to the pantry if it is new. */
export function LineSheet({
  recipe: openedRecipe,
  ingredient,
  onSaved,
}: SheetProps['recipeLine']): ReactNode {
  const { t } = useTranslation();
  const { saveWrites } = useWrites();
  const preferences = usePricePreferences();
  const { draftKey, buildIngredientWrite } = useIngredientWriter(ingredient);
  // The current row, so that a line synced while this sheet is open is kept.
  const recipe = useEntities('recipe').find(({ id }) => id === openedRecipe.id) ?? openedRecipe;
  const form = useSheetForm({
    draftKey: `recipeLine/${recipe.id}/${draftKey}`,
    defaultValues: {
      name: ingredient.name,
      grams: '',
      pricePerKg: formatPriceField(ingredient, preferences),
    },
    definition: lineFormDefinition,
    toInput: (values) => ({
      name: values.name,
      grams: parseNumberField(values.grams),
      pricePerKg: parsePriceField(values.pricePerKg, preferences),
    }),
    async onSubmit({ name, grams, pricePerKg }, values) {
      const price = resolvePrice(ingredient, { text: values.pricePerKg, pricePerKg }, preferences);
      const ingredientWrite = buildIngredientWrite({ name, ...price });
      const lines = [...recipe.lines, { ingredientId: ingredientWrite.row, grams }];
      await saveWrites([ingredientWrite, buildEdit(recipe, { lines })], { isAtomic: true });
      onSaved();
    },
  });
  const { control } = form;
  const species = getRecipeSpecies(recipe);
  const food = {
    name: useWatch({ control, name: 'name' }).slice(0, LIMITS.nameLength),
    tabooKey: ingredient.tabooKey,
  };
  const isFlagged = Boolean(useTabooMatcher(species)?.(food).length);
  const isTypedIn = !isSavedIngredient(ingredient) && ingredient.foodKey === null;

  return (
    <FormSheet
      form={form}
      icon={GROUP_BADGES[ingredient.group].icon}
      title={isTypedIn ? t('kitchen.ingredients.add') : ingredient.name}
      submitLabel={t(isFlagged ? 'kitchen.recipes.addAnyway' : 'kitchen.recipes.addLine')}
    >
      {isTypedIn && (
        <TextField
          control={control}
          name="name"
          label={t('kitchen.ingredients.name')}
          hint={t('kitchen.recipes.noFiguresHint')}
        />
      )}
      <TabooWarnings foods={[food]} species={species} />
      <FieldPair isCompact>
        <NumberField
          control={control}
          name="grams"
          label={t('kitchen.recipes.amount')}
          unit="g"
          autoFocus={ingredient.name !== ''}
          onSubmitEditing={form.submit}
        />
        <PriceField control={control} name="pricePerKg" ingredient={ingredient} />
      </FieldPair>
    </FormSheet>
  );
}
