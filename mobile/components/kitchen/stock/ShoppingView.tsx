import { listShoppingItems, type Requirement } from '@pawmanac/core/kitchen/stock';
import { buildEdit } from '@pawmanac/core/sync/writes';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIngredientLookup } from '@/hooks/kitchen/useIngredients';
import { useStock } from '@/hooks/kitchen/useStock';
import { useEntities } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { useWrites } from '@/hooks/useWrites';
import { joinDetails } from '@/lib/format';
import { formatGrams, GROUP_BADGES, KIND_ICONS } from '@/lib/kitchen/display';
import { isSavedIngredient, type IngredientChoice } from '@/lib/kitchen/foodChoices';
import { Field } from '../../sheets/Field';
import { HistoryBanner } from '../../sync/HistoryBanner';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { PageScroll, StackPage } from '../../ui/Page';
import { RoundButton } from '../../ui/RoundButton';
import { Section } from '../../ui/Section';
import { SyncedEmptyNotice } from '../Notices';

function ShoppingRow({ item, ingredient }: { item: Requirement; ingredient: IngredientChoice }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { name, group } = ingredient;
  return (
    <ListRow
      {...GROUP_BADGES[group]}
      title={name}
      caption={joinDetails([
        t('kitchen.cook.short', { grams: formatGrams(item.shortGrams) }),
        t('kitchen.ingredients.inStock', { grams: formatGrams(item.stockGrams) }),
      ])}
    >
      {isSavedIngredient(ingredient) && (
        <RoundButton
          icon="cart-outline"
          label={t('kitchen.purchase.action', { name })}
          onPress={() => openSheet('purchase', { ingredient, grams: item.shortGrams })}
        />
      )}
    </ListRow>
  );
}

export function ShoppingView(): ReactNode {
  const { t } = useTranslation();
  const { openSheet, showToast } = useOverlays();
  const { trySaveWrites } = useWrites();
  const getIngredient = useIngredientLookup();
  const recipes = useEntities('recipe');
  const items = listShoppingItems(recipes, useStock());
  const addRecipeAction = { label: t('kitchen.recipes.add'), onPress: () => openSheet('recipe', {}) };

  async function copyList(): Promise<void> {
    const text = items
      .map(({ ingredientId, shortGrams }) =>
        joinDetails([getIngredient(ingredientId).name, formatGrams(shortGrams)]),
      )
      .join('\n');
    const isCopied = await setStringAsync(text);
    showToast({
      message: t(isCopied ? 'kitchen.shopping.copied' : 'kitchen.shopping.notCopied'),
      isError: !isCopied,
    });
  }

  return (
    <StackPage title={t('kitchen.shopping.title')}>
      <PageScroll>
        <HistoryBanner />
        {recipes.length > 0 && (
          <Field label={t('kitchen.shopping.recipes')}>
            <ChipGroup label={t('kitchen.shopping.recipes')}>
              {recipes.map((recipe) => (
                <Chip
                  key={recipe.id}
                  role="checkbox"
                  label={recipe.name}
                  icon={KIND_ICONS[recipe.kind]}
                  isSelected={recipe.isOnShoppingList}
                  onPress={() =>
                    void trySaveWrites([buildEdit(recipe, { isOnShoppingList: !recipe.isOnShoppingList })])
                  }
                />
              ))}
            </ChipGroup>
          </Field>
        )}
        {items.length === 0 ? (
          <SyncedEmptyNotice
            icon="cart-check"
            title={t('kitchen.shopping.emptyTitle')}
            message={t('kitchen.shopping.emptyMessage')}
            action={recipes.length === 0 ? addRecipeAction : undefined}
          />
        ) : (
          <Section
            title={t('kitchen.shopping.toBuy')}
            actions={
              <Button
                isCompact
                variant="secondary"
                icon="copy-outline"
                label={t('kitchen.shopping.copy')}
                onPress={() => void copyList()}
              />
            }
          >
            {items.map((item) => (
              <ShoppingRow
                key={item.ingredientId}
                item={item}
                ingredient={getIngredient(item.ingredientId)}
              />
            ))}
          </Section>
        )}
      </PageScroll>
    </StackPage>
  );
}
