import type { RecipeKind } from '@pawmanac/core/kitchen/options';
import { searchItems } from '@pawmanac/core/text/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getNormalizedName } from '@/hooks/kitchen/useIngredients';
import { useCatalog } from '@/hooks/useCatalog';
import { useEntities } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { listKindOptions } from '@/lib/kitchen/display';
import { ChipFilter } from '../../ui/Chip';
import { SearchInput } from '../../ui/Input';
import { StackPage } from '../../ui/Page';
import { RoundButton } from '../../ui/RoundButton';
import { KitchenList } from '../KitchenList';
import { NoMatchNotice, NoRecipesNotice } from '../Notices';
import { RecipeRow } from './RecipeRow';

export function RecipesView(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const recipes = useEntities('recipe');
  const taboos = useCatalog('taboos');
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<RecipeKind>();
  const results = useMemo(
    () =>
      searchItems(
        kind ? recipes.filter((recipe) => recipe.kind === kind) : recipes,
        query,
        getNormalizedName,
      ),
    [recipes, kind, query],
  );
  const hasRecipes = recipes.length > 0;
  return (
    <StackPage title={t('kitchen.recipes.title')}>
      <KitchenList
        items={results}
        renderRow={(recipe) => <RecipeRow recipe={recipe} taboos={taboos} />}
        scrollResetKey={`${kind}/${query}`}
        controls={
          hasRecipes && (
            <>
              <SearchInput label={t('kitchen.recipes.search')} value={query} onChange={setQuery} />
              <ChipFilter<RecipeKind | undefined>
                label={t('kitchen.recipes.kind')}
                options={[{ value: undefined, label: t('labels.all') }, ...listKindOptions()]}
                value={kind}
                onChange={setKind}
              />
            </>
          )
        }
        emptyNotice={hasRecipes ? <NoMatchNotice /> : <NoRecipesNotice />}
      />
      {hasRecipes && (
        <RoundButton
          variant="floating"
          icon="add"
          label={t('kitchen.recipes.add')}
          onPress={() => openSheet('recipe', {})}
        />
      )}
    </StackPage>
  );
}
