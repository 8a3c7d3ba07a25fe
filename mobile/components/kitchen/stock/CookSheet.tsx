import { calculateRecipeBill, createBatch, getRecipeSpecies } from '@pawmanac/core/kitchen/recipes';
import { listRequirements } from '@pawmanac/core/kitchen/stock';
import { buildCreate, buildDelete } from '@pawmanac/core/sync/writes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIngredientLookup, useResolvedLines } from '@/hooks/kitchen/useIngredients';
import { useStock, useStockClock } from '@/hooks/kitchen/useStock';
import { useTabooMatcher } from '@/hooks/kitchen/useTabooMatcher';
import { useCurrency } from '@/hooks/useCurrency';
import { useCloseSheet } from '@/hooks/useOverlays';
import { useUndoToast } from '@/hooks/useUndoToast';
import { useWrites } from '@/hooks/useWrites';
import type { SheetProps } from '@/lib/features';
import { describeRequirement, formatBillCost, formatGrams } from '@/lib/kitchen/display';
import { Sheet } from '../../sheets/Sheet';
import { HistoryBanner } from '../../sync/HistoryBanner';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ControlIcon } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { FigureRow } from '../FigureRow';
import { TabooWarnings } from '../taboos/TabooWarnings';

export function CookSheet({ recipe }: SheetProps['cookBatch']): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { createId, trySaveWrites } = useWrites();
  const showUndoToast = useUndoToast();
  const getEventTime = useStockClock();
  const getIngredient = useIngredientLookup();
  const currency = useCurrency();
  const lines = useResolvedLines(recipe.lines);
  const requirements = listRequirements(recipe.lines, useStock());
  const species = getRecipeSpecies(recipe);
  const matchTaboos = useTabooMatcher(species);
  // Fixed in advance, so that a double tap cooks one batch.
  const [batchId] = useState(createId);
  const foods = lines.map(({ ingredient }) => ingredient);
  const isShort = requirements.some(({ shortGrams }) => shortGrams > 0);
  const isFlagged = foods.some((food) => matchTaboos?.(food).length);

  async function cookBatch(): Promise<void> {
    const batch = { type: 'batch', space: recipe.space, id: batchId } as const;
    if (
      !(await trySaveWrites([
        buildCreate(batch, createBatch(recipe, lines, { at: getEventTime(), currency })),
      ]))
    )
      return;
    closeSheet();
    showUndoToast(t('kitchen.cook.cooked'), [buildDelete(batch)]);
  }

  return (
    <Sheet
      icon="pot-steam"
      title={recipe.name}
      footer={
        <Button
          label={t(isShort || isFlagged ? 'kitchen.cook.anyway' : 'kitchen.cook.action')}
          onPress={() => void cookBatch()}
        />
      }
    >
      <HistoryBanner />
      <TabooWarnings foods={foods} species={species} />
      {isShort && <Banner tone="warning" message={t('kitchen.cook.shortWarning')} />}
      <Column>
        {requirements.map((requirement) => (
          <FigureRow
            key={requirement.ingredientId}
            label={getIngredient(requirement.ingredientId).name}
            caption={describeRequirement(requirement)}
          >
            {requirement.shortGrams > 0 ? (
              <Tag
                tone="warning"
                label={t('kitchen.cook.short', { grams: formatGrams(requirement.shortGrams) })}
              />
            ) : (
              <ControlIcon name="checkmark-circle" tone="brand" size={22} />
            )}
          </FigureRow>
        ))}
        <FigureRow
          isTotal
          label={t('kitchen.bill.batchCost')}
          value={
            formatBillCost(calculateRecipeBill(lines, recipe.servings, currency), 'batchCost', currency) ??
            t('kitchen.ingredients.noPrice')
          }
        />
      </Column>
    </Sheet>
  );
}
