import { getExpiryDate } from '@pawmanac/core/care/items';
import { ITEM_CATEGORIES, type ItemCategory } from '@pawmanac/core/care/options';
import type { EntityData } from '@pawmanac/core/entities/schemas';
import type { Tone } from '@/constants/themes';
import { formatCalendarDate, formatQuantity, joinDetails } from '../format';
import { i18n } from '../i18n';
import type { SubjectIconName } from '../icons';

interface CategoryOption {
  value: string;
  label: string;
  icon: SubjectIconName;
  tone: Tone;
}

const CATEGORY_APPEARANCE: Record<ItemCategory, Pick<CategoryOption, 'icon' | 'tone'>> = {
  dryFood: { icon: 'sack', tone: 'food' },
  wetFood: { icon: 'fish', tone: 'food' },
  treats: { icon: 'bone', tone: 'food' },
  medicine: { icon: 'pill', tone: 'medicine' },
  supplements: { icon: 'bottle-tonic-plus', tone: 'medicine' },
  parasiteControl: { icon: 'shield-bug', tone: 'vaccine' },
  litter: { icon: 'tray-full', tone: 'care' },
  grooming: { icon: 'content-cut', tone: 'care' },
  dental: { icon: 'toothbrush', tone: 'care' },
  cleaning: { icon: 'spray-bottle', tone: 'measure' },
  toys: { icon: 'tennis-ball', tone: 'brand' },
  gear: { icon: 'bag-personal', tone: 'measure' },
  other: { icon: 'package-variant', tone: 'neutral' },
};

export const ITEM_STATUS_TONES = {
  good: 'neutral',
  usedUp: 'neutral',
  dueSoon: 'warning',
  expired: 'danger',
} as const;

export function toCategoryOption(category: string): CategoryOption {
  const builtInKey = ITEM_CATEGORIES.find((key) => key === (category || 'other'));
  return builtInKey
    ? { value: category, label: i18n.t(`items.categories.${builtInKey}`), ...CATEGORY_APPEARANCE[builtInKey] }
    : { value: category, label: category, icon: 'tag', tone: 'brand' };
}

export function describeExpiry(item: EntityData<'item'>, today: string): string | undefined {
  const expiryDate = getExpiryDate(item);
  if (!expiryDate) return undefined;
  return i18n.t(expiryDate < today ? 'items.expiredOn' : 'items.expiresOn', {
    date: formatCalendarDate(expiryDate),
  });
}

export function describeItem({ qty, unit, category, openedAt }: EntityData<'item'>): string {
  const quantity = formatQuantity({ value: qty, unit });
  return joinDetails([
    unit ? quantity : i18n.t('items.count', { quantity }),
    toCategoryOption(category).label,
    openedAt && i18n.t('items.openedOn', { date: formatCalendarDate(openedAt) }),
  ]);
}
