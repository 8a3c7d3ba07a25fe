import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_TOUCH_SIZE, RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCatalog } from '@/hooks/useCatalog';
import { useEntities } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { createStyles } from '@/hooks/useTheme';
import { TabPage } from '../shell/TabPage';
import { ActionTile } from '../ui/ActionTile';
import { Button } from '../ui/Button';
import { HeroCard } from '../ui/HeroCard';
import { ControlIcon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { PageScroll } from '../ui/Page';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { NoRecipesNotice } from './Notices';
import { RecipeRow } from './recipes/RecipeRow';

const MAX_LISTED_RECIPES = 6;

const TOOLS = [
  { screen: 'KitchenCalculator', key: 'calculator', icon: 'calculator-variant', tone: 'measure' },
  { screen: 'KitchenPantry', key: 'ingredients', icon: 'fridge', tone: 'brand' },
  { screen: 'KitchenShopping', key: 'shopping', icon: 'cart', tone: 'care' },
  { screen: 'KitchenBatches', key: 'batches', icon: 'pot-steam', tone: 'food' },
] as const;

function TabooHero({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable label={t('kitchen.taboos.search')} onPress={onPress}>
      <HeroCard>
        <Column gap={SPACING.xxs}>
          <Typography variant="title" color="onHero">
            {t('kitchen.taboos.heroTitle')}
          </Typography>
          <Typography color="onHero">{t('kitchen.taboos.heroMessage')}</Typography>
        </Column>
        <Row style={styles.search}>
          <ControlIcon name="search" color="muted" size={18} />
          <Typography color="muted" style={styles.searchLabel}>
            {t('kitchen.taboos.search')}
          </Typography>
        </Row>
      </HeroCard>
    </Touchable>
  );
}

export function KitchenView(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { openSheet } = useOverlays();
  const recipes = useEntities('recipe');
  const taboos = useCatalog('taboos');
  return (
    <TabPage title={t('kitchen.title')}>
      <PageScroll>
        <TabooHero onPress={() => navigation.navigate('KitchenTaboos')} />
        <Row align="stretch" isWrapping>
          {[TOOLS.slice(0, 2), TOOLS.slice(2)].map((pair, index) => (
            <Row key={index} align="stretch" style={styles.toolPair}>
              {pair.map(({ screen, key, icon, tone }) => (
                <Column key={key} isFlexible>
                  <ActionTile
                    label={t(`kitchen.tools.${key}`)}
                    icon={icon}
                    tone={tone}
                    onPress={() => navigation.navigate(screen)}
                  />
                </Column>
              ))}
            </Row>
          ))}
        </Row>
        <Section
          title={t('kitchen.recipes.title')}
          actions={
            recipes.length > 0 && (
              <Button
                isCompact
                variant="secondary"
                icon="add"
                label={t('kitchen.recipes.add')}
                onPress={() => openSheet('recipe', {})}
              />
            )
          }
        >
          {recipes.length === 0 && <NoRecipesNotice />}
          {recipes.slice(0, MAX_LISTED_RECIPES).map((recipe) => (
            <RecipeRow key={recipe.id} recipe={recipe} taboos={taboos} />
          ))}
          {recipes.length > MAX_LISTED_RECIPES && (
            <Button
              variant="plain"
              label={t('kitchen.recipes.seeAll', { count: recipes.length })}
              onPress={() => navigation.navigate('KitchenRecipes')}
            />
          )}
        </Section>
      </PageScroll>
    </TabPage>
  );
}

const useStyles = createStyles(({ colors }) => ({
  search: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: ROW_GAP,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  searchLabel: { flexShrink: 1 },
  // Tiles wrap in pairs, so that a narrow screen gets two rows of two.
  toolPair: { flexGrow: 1, flexBasis: 166 },
}));
