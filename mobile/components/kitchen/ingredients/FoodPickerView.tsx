import { createBlankIngredient } from '@pawmanac/core/kitchen/ingredients';
import { FOOD_GROUPS, type DietSpecies, type FoodGroup } from '@pawmanac/core/kitchen/options';
import { getRecipeSpecies } from '@pawmanac/core/kitchen/recipes';
import type { Taboo } from '@pawmanac/core/kitchen/tabooMatcher';
import { LIMITS } from '@pawmanac/core/limits';
import { cleanText } from '@pawmanac/core/text/clean';
import { searchItems } from '@pawmanac/core/text/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePantry } from '@/hooks/kitchen/useIngredients';
import { useTabooMatcher } from '@/hooks/kitchen/useTabooMatcher';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCatalog } from '@/hooks/useCatalog';
import { useEntities } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import type { ScreenProps } from '@/lib/features';
import { joinDetails } from '@/lib/format';
import { GROUP_BADGES } from '@/lib/kitchen/display';
import { describeFood, listFoodChoices, type IngredientChoice } from '@/lib/kitchen/foodChoices';
import { describeHarm, getFlagTone } from '@/lib/kitchen/tabooDisplay';
import { ChipFilter } from '../../ui/Chip';
import { SearchInput } from '../../ui/Input';
import { ListRow } from '../../ui/ListRow';
import { StackPage } from '../../ui/Page';
import { Tag } from '../../ui/Tag';
import { KitchenList } from '../KitchenList';
import { CatalogPendingNotice } from '../Notices';

interface FoodRowProps {
  ingredient: IngredientChoice;
  taboo: Taboo | undefined;
  species: DietSpecies | undefined;
  onPress: () => void;
}

function FoodRow({ ingredient, taboo, species, onPress }: FoodRowProps): ReactNode {
  const badge = taboo
    ? ({ icon: 'alert', tone: getFlagTone(taboo) } as const)
    : GROUP_BADGES[ingredient.group];
  return (
    <ListRow
      {...badge}
      title={ingredient.name}
      caption={joinDetails([taboo && describeHarm(taboo, species), describeFood(ingredient)])}
      onPress={onPress}
    />
  );
}

export function FoodPickerView({ route }: ScreenProps<'KitchenFoods'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet } = useOverlays();
  const recipe = useEntities('recipe').find(({ id }) => id === route.params?.recipeId);
  const species = recipe && getRecipeSpecies(recipe);
  const matchTaboos = useTabooMatcher(species);
  const foods = useCatalog('foods');
  const pantry = usePantry();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<FoodGroup>();
  const choices = useMemo(() => listFoodChoices(pantry, foods ?? []), [pantry, foods]);
  const results = useMemo(() => {
    const groupChoices = group ? choices.filter(({ ingredient }) => ingredient.group === group) : choices;
    return searchItems(groupChoices, query, ({ normalizedText }) => normalizedText);
  }, [choices, group, query]);

  function chooseIngredient(ingredient: IngredientChoice): void {
    const onSaved = (): void => navigation.goBack();
    if (recipe) openSheet('recipeLine', { recipe, ingredient, onSaved });
    else openSheet('ingredient', { ingredient, onSaved });
  }

  const typedName = cleanText(query.trim().slice(0, LIMITS.nameLength));
  const ownFoodRow = (
    <ListRow
      icon="pencil-plus"
      tone="measure"
      title={typedName ? t('kitchen.foods.addTyped', { name: typedName }) : t('kitchen.foods.enterOwn')}
      caption={t('kitchen.foods.enterOwnHint')}
      onPress={() => chooseIngredient({ ...createBlankIngredient(typedName), group: group ?? 'other' })}
    />
  );

  return (
    <StackPage title={t('kitchen.ingredients.add')} details={recipe && <Tag label={recipe.name} />}>
      <KitchenList
        items={results}
        renderRow={({ ingredient }) => (
          <FoodRow
            ingredient={ingredient}
            taboo={matchTaboos?.(ingredient)[0]}
            species={species}
            onPress={() => chooseIngredient(ingredient)}
          />
        )}
        scrollResetKey={`${group}/${query}`}
        controls={
          <>
            <SearchInput label={t('kitchen.foods.search')} value={query} onChange={setQuery} />
            <ChipFilter<FoodGroup | undefined>
              label={t('kitchen.ingredients.group')}
              options={[
                { value: undefined, label: t('labels.all') },
                ...FOOD_GROUPS.map((value) => ({
                  value,
                  label: t(`kitchen.groups.${value}`),
                  ...GROUP_BADGES[value],
                })),
              ]}
              value={group}
              onChange={setGroup}
            />
          </>
        }
        // While searching, reference foods come first, since they bring their nutrients with them.
        header={typedName ? undefined : ownFoodRow}
        footer={typedName ? ownFoodRow : undefined}
        emptyNotice={foods ? undefined : <CatalogPendingNotice />}
      />
    </StackPage>
  );
}
