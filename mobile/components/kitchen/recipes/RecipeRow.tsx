import type { Entity } from '@pawmanac/core/entities/entity';
import { calculateRecipeBill, getRecipeSpecies } from '@pawmanac/core/kitchen/recipes';
import { sortToxicFirst, type Taboo } from '@pawmanac/core/kitchen/tabooMatcher';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResolvedLines } from '@/hooks/kitchen/useIngredients';
import { getTabooMatcher } from '@/hooks/kitchen/useTabooMatcher';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrency } from '@/hooks/useCurrency';
import { joinDetails } from '@/lib/format';
import { formatBillCost, KIND_ICONS } from '@/lib/kitchen/display';
import { describeHarm, getFlagTone } from '@/lib/kitchen/tabooDisplay';
import { ListRow } from '../../ui/ListRow';

interface RecipeRowProps {
  recipe: Entity<'recipe'>;
  taboos: readonly Taboo[] | undefined;
}

export function RecipeRow({ recipe, taboos }: RecipeRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const lines = useResolvedLines(recipe.lines);
  const dailyCost = formatBillCost(
    calculateRecipeBill(lines, recipe.servings, currency),
    'dailyCost',
    currency,
  );
  const species = getRecipeSpecies(recipe);
  const matchTaboos = taboos && getTabooMatcher(taboos, species);
  const [taboo] = sortToxicFirst(lines.flatMap(({ ingredient }) => matchTaboos?.(ingredient) ?? []));
  return (
    <ListRow
      icon={taboo ? 'alert' : KIND_ICONS[recipe.kind]}
      tone={taboo ? getFlagTone(taboo) : 'food'}
      title={recipe.name}
      caption={joinDetails([
        taboo && describeHarm(taboo, species),
        t(`kitchen.recipes.kinds.${recipe.kind}`),
        t('kitchen.days', { count: recipe.servings }),
        dailyCost && t('kitchen.bill.dailyCost', { cost: dailyCost }),
      ])}
      onPress={() => navigation.navigate('KitchenRecipe', { recipeId: recipe.id })}
    />
  );
}
