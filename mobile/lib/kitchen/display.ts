import type { EntityData } from '@pawmanac/core/entities/schemas';
import {
  RECIPE_KINDS,
  type FoodGroup,
  type PriceUnit,
  type RecipeKind,
} from '@pawmanac/core/kitchen/options';
import { toUnitPrice, type Bill } from '@pawmanac/core/kitchen/prices';
import { getRecipeSpecies } from '@pawmanac/core/kitchen/recipes';
import type { Requirement } from '@pawmanac/core/kitchen/stock';
import type { Tone } from '@/constants/themes';
import { formatQuantity } from '../format';
import { getLanguage, i18n } from '../i18n';
import type { SubjectIconName } from '../icons';
import { formatMoney } from '../money';

export const NO_VALUE = '–';

export const KIND_ICONS: Record<RecipeKind, SubjectIconName> = {
  cooked: 'pot-steam',
  rawBones: 'food-drumstick',
  catRice: 'cat',
  dogRice: 'dog',
};

export const GROUP_BADGES: Record<FoodGroup, { icon: SubjectIconName; tone: Tone }> = {
  muscle: { icon: 'food-steak', tone: 'food' },
  'organ-muscular': { icon: 'food-steak', tone: 'food' },
  'organ-liver': { icon: 'food-steak', tone: 'food' },
  'organ-other': { icon: 'food-steak', tone: 'food' },
  'meaty-bone': { icon: 'food-drumstick', tone: 'food' },
  gristle: { icon: 'bone', tone: 'food' },
  fish: { icon: 'fish', tone: 'food' },
  shellfish: { icon: 'waves', tone: 'food' },
  egg: { icon: 'egg', tone: 'food' },
  dairy: { icon: 'cheese', tone: 'food' },
  grain: { icon: 'rice', tone: 'brand' },
  legume: { icon: 'seed', tone: 'brand' },
  vegetable: { icon: 'carrot', tone: 'brand' },
  fruit: { icon: 'food-apple', tone: 'brand' },
  fat: { icon: 'water', tone: 'food' },
  'seed-nut': { icon: 'peanut', tone: 'brand' },
  supplement: { icon: 'shaker', tone: 'neutral' },
  other: { icon: 'food-variant', tone: 'neutral' },
};

/** A catalogue's Chinese text in Chinese, if it has one; otherwise the English. */
export function chooseCatalogText(english: string, chinese: string): string {
  return (getLanguage() === 'zh' && chinese) || english;
}

export function joinNames(names: readonly string[]): string {
  return names.join(i18n.t('kitchen.listSeparator'));
}

export function formatGrams(grams: number): string {
  return formatQuantity({ value: grams, unit: 'g' }, grams < 10 ? 3 : 1);
}

/** A daily amount, to the precision of a kitchen scale. */
export function formatPortion(grams: number): string {
  return formatQuantity({ value: grams, unit: 'g' }, 0);
}

export function formatKcal(kcal: number): string {
  return formatQuantity({ value: kcal, unit: 'kcal' }, 0);
}

function formatLowerBound(value: string, isLowerBound: boolean): string {
  return isLowerBound ? i18n.t('kitchen.atLeast', { value }) : value;
}

/** `text` is the formatted `amount`. A lower bound of zero says nothing, so it reads as unknown. */
export function formatKnownAmount(text: string, amount: number, isLowerBound: boolean): string {
  return isLowerBound && amount === 0 ? i18n.t('kitchen.unknown') : formatLowerBound(text, isLowerBound);
}

export function formatLineCost(hundredths: number | null | undefined, currency: string): string {
  return typeof hundredths === 'number'
    ? formatMoney(hundredths, currency)
    : i18n.t('kitchen.ingredients.noPrice');
}

/** Undefined if no line has a price, so that an unpriced recipe never reads as free. */
export function formatBillCost(
  bill: Bill,
  field: 'batchCost' | 'dailyCost',
  currency: string,
): string | undefined {
  if (bill.missingPriceCount === bill.lineCosts.length) return undefined;
  return formatLowerBound(formatMoney(bill[field], currency), bill.missingPriceCount > 0);
}

export function formatUnitPrice(pricePerKg: string, currency: string, unit: PriceUnit): string {
  const hundredths = Math.round(toUnitPrice(pricePerKg, unit) * 100);
  return `${formatMoney(hundredths, currency)}/${i18n.t(`kitchen.units.${unit}`)}`;
}

/** "Adult dog", "Kitten" and so on. */
export function describeAudience(recipe: EntityData<'recipe'>): string | undefined {
  const species = getRecipeSpecies(recipe);
  return species && i18n.t(`kitchen.recipes.audiences.${species}.${recipe.lifeStage}`);
}

export function listKindOptions(): { value: RecipeKind; label: string; icon: SubjectIconName }[] {
  return RECIPE_KINDS.map((kind) => ({
    value: kind,
    label: i18n.t(`kitchen.recipes.kinds.${kind}`),
    icon: KIND_ICONS[kind],
  }));
}

export function describeRequirement({ requiredGrams, stockGrams }: Requirement): string {
  return i18n.t('kitchen.cook.requirement', {
    required: formatGrams(requiredGrams),
    stock: formatGrams(stockGrams),
  });
}
