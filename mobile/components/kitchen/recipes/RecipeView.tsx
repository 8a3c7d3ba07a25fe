import type { Entity } from '@pawmanac/core/entities/entity';
import { calculateRecipeBill, getRecipeSpecies, sumGrams } from '@pawmanac/core/kitchen/recipes';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssessment } from '@/hooks/kitchen/useAssessment';
import { useDuplicateRecipe } from '@/hooks/kitchen/useDuplicateRecipe';
import { useResolvedLines } from '@/hooks/kitchen/useIngredients';
import { useLineEditor } from '@/hooks/kitchen/useLineEditor';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrency } from '@/hooks/useCurrency';
import { useEntities } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import type { ScreenProps } from '@/lib/features';
import { joinDetails } from '@/lib/format';
import { describeAudience } from '@/lib/kitchen/display';
import { ActionTile } from '../../ui/ActionTile';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Column, Row } from '../../ui/Layout';
import { PageScroll, StackPage } from '../../ui/Page';
import { RoundButton } from '../../ui/RoundButton';
import { Segments } from '../../ui/Segments';
import { Tag } from '../../ui/Tag';
import { SyncedEmptyNotice } from '../Notices';
import { GapsSection } from '../nutrition/GapsSection';
import { NutrientsSection } from '../nutrition/NutrientsSection';
import { SharesSection } from '../nutrition/SharesSection';
import { TotalsSection } from '../nutrition/TotalsSection';
import { TabooWarnings } from '../taboos/TabooWarnings';
import { BillCard } from './BillCard';
import { LinesCard } from './LinesCard';

const TABS = ['lines', 'nutrition'] as const;

type RecipeTab = (typeof TABS)[number];

interface RecipeControlsProps {
  recipe: Entity<'recipe'>;
  tab: RecipeTab;
  onChangeTab: (tab: RecipeTab) => void;
}

const RecipeControls = memo(function RecipeControls({
  recipe,
  tab,
  onChangeTab,
}: RecipeControlsProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <>
      <Row align="stretch">
        <Column isFlexible>
          <ActionTile
            icon="pot-steam"
            tone="food"
            label={t('kitchen.cook.action')}
            onPress={() => openSheet('cookBatch', { recipe })}
          />
        </Column>
        <Column isFlexible>
          <ActionTile
            icon="paw"
            tone="care"
            label={t('kitchen.plan.action')}
            onPress={() => openSheet('planBatch', { recipe })}
          />
        </Column>
        <Column isFlexible>
          <ActionTile
            icon="scale"
            tone="measure"
            label={t('kitchen.recipes.scale')}
            onPress={() => openSheet('scaleRecipe', { recipe })}
          />
        </Column>
      </Row>
      <Segments
        isTabList
        label={recipe.name}
        options={TABS.map((value) => ({ value, label: t(`kitchen.recipes.tabs.${value}`) }))}
        value={tab}
        onChange={onChangeTab}
      />
    </>
  );
});

function RecipeContent({ recipe }: { recipe: Entity<'recipe'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const [tab, setTab] = useState<RecipeTab>('lines');
  const editor = useLineEditor(recipe);
  const lines = useResolvedLines(editor.lines);
  // Taboos depend on the ingredients alone, so they follow the saved lines and not each keystroke.
  const savedLines = useResolvedLines(recipe.lines);
  const foods = useMemo(() => savedLines.map(({ ingredient }) => ingredient), [savedLines]);
  const assessment = useAssessment(recipe, lines);
  const bill = calculateRecipeBill(lines, recipe.servings, currency);
  const species = getRecipeSpecies(recipe);
  const addLine = (): void => navigation.navigate('KitchenFoods', { recipeId: recipe.id });

  if (lines.length === 0) {
    return (
      <EmptyNotice
        icon="pot-outline"
        title={t('kitchen.recipes.noLinesTitle')}
        message={t('kitchen.recipes.noLinesMessage')}
        action={{ label: t('kitchen.ingredients.add'), onPress: addLine }}
      />
    );
  }
  return (
    <>
      <TabooWarnings foods={foods} species={species} />
      <BillCard bill={bill} currency={currency} servings={recipe.servings} totalGrams={sumGrams(lines)} />
      <RecipeControls recipe={recipe} tab={tab} onChangeTab={setTab} />
      {tab === 'lines' ? (
        <>
          <LinesCard
            lines={lines}
            bill={bill}
            currency={currency}
            species={species}
            actions={editor.actions}
            onAddLine={addLine}
          />
          <SharesSection recipe={recipe} lines={lines} />
          <GapsSection recipe={recipe} assessment={assessment} />
          <TotalsSection lines={lines} />
        </>
      ) : (
        <>
          <TotalsSection lines={lines} />
          <GapsSection recipe={recipe} assessment={assessment} />
          {assessment?.hasEnergy && <NutrientsSection recipe={recipe} assessment={assessment} />}
        </>
      )}
    </>
  );
}

function RecipePage({ recipe }: { recipe: Entity<'recipe'> }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const duplicateRecipe = useDuplicateRecipe(recipe);
  return (
    <StackPage
      title={recipe.name}
      details={
        <Tag label={joinDetails([describeAudience(recipe), t(`kitchen.recipes.kinds.${recipe.kind}`)])} />
      }
      actions={
        <>
          <RoundButton
            variant="hero"
            icon="copy-outline"
            label={t('kitchen.recipes.duplicate')}
            onPress={() => void duplicateRecipe()}
          />
          <RoundButton
            variant="hero"
            icon="pencil"
            label={t('kitchen.recipes.edit')}
            onPress={() => openSheet('recipe', { recipe })}
          />
        </>
      }
    >
      <PageScroll>
        <RecipeContent recipe={recipe} />
      </PageScroll>
    </StackPage>
  );
}

export function RecipeView({ route }: ScreenProps<'KitchenRecipe'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recipe = useEntities('recipe').find(({ id }) => id === route.params.recipeId);
  if (recipe) return <RecipePage key={recipe.id} recipe={recipe} />;
  return (
    <StackPage title={t('kitchen.recipes.recipe')}>
      <PageScroll>
        <SyncedEmptyNotice
          icon="chef-hat"
          title={t('kitchen.recipes.missingTitle')}
          message={t('kitchen.recipes.missingMessage')}
          action={{ label: t('kitchen.recipes.title'), onPress: () => navigation.navigate('KitchenRecipes') }}
        />
      </PageScroll>
    </StackPage>
  );
}
