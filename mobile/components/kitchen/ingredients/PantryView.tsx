import type { Entity } from '@pawmanac/core/entities/entity';
import { PRICE_UNITS } from '@pawmanac/core/kitchen/options';
import { searchItems } from '@pawmanac/core/text/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getNormalizedName, usePantry } from '@/hooks/kitchen/useIngredients';
import { usePricePreferences } from '@/hooks/kitchen/usePricePreferences';
import { useStock } from '@/hooks/kitchen/useStock';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOverlays } from '@/hooks/useOverlays';
import { useUpdateSettings } from '@/hooks/useSettings';
import { joinDetails } from '@/lib/format';
import { formatGrams, formatUnitPrice, GROUP_BADGES } from '@/lib/kitchen/display';
import type { PricePreferences } from '@/lib/kitchen/priceField';
import { HistoryBanner } from '../../sync/HistoryBanner';
import { ChipFilter } from '../../ui/Chip';
import { SearchInput } from '../../ui/Input';
import { ListRow } from '../../ui/ListRow';
import { StackPage } from '../../ui/Page';
import { RoundButton } from '../../ui/RoundButton';
import { KitchenList } from '../KitchenList';
import { NoMatchNotice, SyncedEmptyNotice } from '../Notices';

interface PantryRowProps {
  ingredient: Entity<'ingredient'>;
  stockGrams: number;
  preferences: PricePreferences;
}

function PantryRow({ ingredient, stockGrams, preferences }: PantryRowProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { name, group, pricePerKg, currency } = ingredient;
  const price =
    pricePerKg === null
      ? t('kitchen.ingredients.noPrice')
      : formatUnitPrice(pricePerKg, currency ?? preferences.currency, preferences.priceUnit);
  return (
    <ListRow
      {...GROUP_BADGES[group]}
      title={name}
      caption={joinDetails([t('kitchen.ingredients.inStock', { grams: formatGrams(stockGrams) }), price])}
      onPress={() => openSheet('ingredient', { ingredient })}
    >
      <RoundButton
        icon="cart-outline"
        label={t('kitchen.purchase.action', { name })}
        onPress={() => openSheet('purchase', { ingredient })}
      />
    </ListRow>
  );
}

export function PantryView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateSettings = useUpdateSettings();
  const preferences = usePricePreferences();
  const ingredients = usePantry();
  const stock = useStock();
  const [query, setQuery] = useState('');
  const results = useMemo(() => searchItems(ingredients, query, getNormalizedName), [ingredients, query]);
  const hasIngredients = ingredients.length > 0;
  const addAction = {
    label: t('kitchen.ingredients.add'),
    onPress: () => navigation.navigate('KitchenFoods'),
  };

  return (
    <StackPage title={t('kitchen.ingredients.title')}>
      <KitchenList
        items={results}
        renderRow={(ingredient) => (
          <PantryRow
            ingredient={ingredient}
            stockGrams={stock.get(ingredient.id) ?? 0}
            preferences={preferences}
          />
        )}
        scrollResetKey={query}
        controls={
          hasIngredients && (
            <>
              <SearchInput label={t('kitchen.ingredients.search')} value={query} onChange={setQuery} />
              <ChipFilter
                label={t('kitchen.ingredients.priceUnit')}
                options={PRICE_UNITS.map((value) => ({
                  value,
                  label: t('kitchen.ingredients.per', { unit: t(`kitchen.units.${value}`) }),
                }))}
                value={preferences.priceUnit}
                onChange={(priceUnit) => updateSettings({ priceUnit })}
              />
              <HistoryBanner />
            </>
          )
        }
        emptyNotice={
          hasIngredients ? (
            <NoMatchNotice />
          ) : (
            <SyncedEmptyNotice
              icon="fridge"
              title={t('kitchen.ingredients.emptyTitle')}
              message={t('kitchen.ingredients.emptyMessage')}
              action={addAction}
            />
          )
        }
      />
      {hasIngredients && <RoundButton variant="floating" icon="add" {...addAction} />}
    </StackPage>
  );
}
