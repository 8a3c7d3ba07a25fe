import { scaleLines } from '@pawmanac/core/kitchen/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResolvedLines } from '@/hooks/kitchen/useIngredients';
import { useServingsInput } from '@/hooks/kitchen/useServingsInput';
import type { SheetProps } from '@/lib/features';
import { BatchAmounts } from './BatchAmounts';
import { ResizeSheet, ServingsInput } from './ResizeSheet';

export function ScaleSheet({ recipe }: SheetProps['scaleRecipe']): ReactNode {
  const { t } = useTranslation();
  const lines = useResolvedLines(recipe.lines);
  const { servings, ...inputProps } = useServingsInput(recipe.servings);
  const scaledLines = servings ? scaleLines(lines, servings / recipe.servings) : undefined;
  return (
    <ResizeSheet
      icon="scale"
      title={t('kitchen.recipes.scaleTitle')}
      recipe={recipe}
      lines={scaledLines}
      servings={servings}
    >
      <ServingsInput
        {...inputProps}
        label={t('kitchen.recipes.servings')}
        hint={t('kitchen.recipes.servingsHint')}
      />
      {servings !== undefined && <BatchAmounts lines={scaledLines} servings={servings} />}
    </ResizeSheet>
  );
}
