import { ingredientFormDefinition, scaleLabelTo100g } from '@pawmanac/core/kitchen/forms';
import { buildCreate } from '@pawmanac/core/sync/writes';
import { useState } from 'react';
import { isSavedIngredient, type IngredientChoice } from '@/lib/kitchen/foodChoices';
import {
  toIngredientFormValues,
  toIngredientInput,
  type IngredientFormValues,
} from '@/lib/kitchen/ingredientForm';
import { resolvePrice } from '@/lib/kitchen/priceField';
import { useSheetForm, type SheetSubmission } from '../forms/useSheetForm';
import type { ValidatedForm } from '../forms/useValidatedForm';
import { useWrites } from '../useWrites';
import { useIngredientWriter } from './useIngredientWriter';
import { usePricePreferences } from './usePricePreferences';
import { useStock, useStockClock } from './useStock';

export function useIngredientForm(
  ingredient: IngredientChoice,
  onSaved: (() => void) | undefined,
): ValidatedForm<IngredientFormValues> & SheetSubmission {
  const { createId, saveWrites } = useWrites();
  const preferences = usePricePreferences();
  const { draftKey, buildIngredientWrite } = useIngredientWriter(ingredient);
  const getEventTime = useStockClock();
  const stock = useStock();
  const [initialStockGrams] = useState(isSavedIngredient(ingredient) ? stock.get(ingredient.id) : undefined);

  return useSheetForm({
    draftKey: `ingredient/${draftKey}`,
    defaultValues: toIngredientFormValues(ingredient, initialStockGrams, preferences),
    definition: ingredientFormDefinition,
    toInput: (values) => toIngredientInput(values, ingredient, preferences),
    async onSubmit({ name, group, bonePercent, pricePerKg, stockG, ...label }, values) {
      const price = resolvePrice(ingredient, { text: values.pricePerKg, pricePerKg }, preferences);
      const write = buildIngredientWrite({ name, group, bonePercent, ...price, ...scaleLabelTo100g(label) });
      const writes = [write];
      // An untouched stock field records no count, which would override another device's batches.
      if (stockG !== null && stockG !== initialStockGrams) {
        writes.push(
          buildCreate(
            { type: 'stockMovement', space: write.space, id: createId() },
            { ingredientId: write.row, at: getEventTime(), kind: 'count', grams: stockG },
          ),
        );
      }
      await saveWrites(writes, { isAtomic: true });
      onSaved?.();
    },
  });
}
