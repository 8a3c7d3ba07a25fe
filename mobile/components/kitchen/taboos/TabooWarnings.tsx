import type { Ingredient } from '@pawmanac/core/kitchen/ingredients';
import type { DietSpecies } from '@pawmanac/core/kitchen/options';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTabooMatcher } from '@/hooks/kitchen/useTabooMatcher';
import { chooseCatalogText } from '@/lib/kitchen/display';
import { describeHarm, getFlagTone } from '@/lib/kitchen/tabooDisplay';
import { Banner } from '../../ui/Banner';

interface TabooWarningsProps {
  foods: readonly Pick<Ingredient, 'name' | 'tabooKey'>[];
  /** Undefined checks against every species. */
  species: DietSpecies | undefined;
}

/** One banner for each taboo that one of `foods` is or names. */
export const TabooWarnings = memo(function TabooWarnings({ foods, species }: TabooWarningsProps): ReactNode {
  const { t } = useTranslation();
  const matchTaboos = useTabooMatcher(species);
  if (foods.length === 0) return null;
  if (!matchTaboos) return <Banner message={t('kitchen.taboos.unchecked')} />;
  const toneByMessage = new Map(
    foods.flatMap((food) =>
      matchTaboos(food).map((taboo) => {
        const message = t('kitchen.taboos.warning', {
          name: food.name,
          harm: describeHarm(taboo, species),
          reason: chooseCatalogText(taboo.reason, taboo.reasonZh),
        });
        return [message, getFlagTone(taboo)] as const;
      }),
    ),
  );
  return [...toneByMessage].map(([message, tone]) => <Banner key={message} tone={tone} message={message} />);
});
