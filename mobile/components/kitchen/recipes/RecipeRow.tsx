import type { Entity } from '@pawmanac/core/entities/entity';
import { calculateRecipeBill } from '@pawmanac/core/kitchen/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrency } from '@/hooks/expenses/useCurrency';
import { useResolvedLines } from '@/hooks/kitchen/useIngredients';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { joinDetails } from '@/lib/format';
import { formatBillCost, KIND_ICONS } from '@/lib/kitchen/display';
import { ListRow } from '../../ui/ListRow';

export function RecipeRow({ recipe }: { recipe: Entity<'recipe'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const lines = useResolvedLines(recipe.lines);
  const dailyCost = formatBillCost(
    calculateRecipeBill(lines, recipe.servings, currency),
    'dailyCost',
    currency,
  );
  return (
    <ListRow
      icon={KIND_ICONS[recipe.kind]}
      tone="food"
      title={recipe.name}
      caption={joinDetails([
        t(`kitchen.recipes.kinds.${recipe.kind}`),
        t('kitchen.days', { count: recipe.servings }),
        dailyCost && t('kitchen.bill.dailyCost', { cost: dailyCost }),
      ])}
      onPress={() => navigation.navigate('KitchenRecipe', { recipeId: recipe.id })}
    />
  );
}
