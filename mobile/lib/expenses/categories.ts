import {
  isBuiltInCategory,
  normalizeCategory,
  type BuiltInCategory,
} from '@pawmanac/core/expenses/categories';
import { normalizeText } from '@pawmanac/core/text/search';
import type { TFunction } from 'i18next';
import type { Tone } from '@/constants/themes';
import type { SubjectIconName } from '../icons';

interface CategoryAppearance {
  icon: SubjectIconName;
  tone: Tone;
}

const APPEARANCE_BY_CATEGORY: Record<BuiltInCategory, CategoryAppearance> = {
  food: { icon: 'bowl-mix', tone: 'food' },
  treats: { icon: 'bone', tone: 'food' },
  litter: { icon: 'shovel', tone: 'care' },
  vet: { icon: 'stethoscope', tone: 'care' },
  medicine: { icon: 'pill', tone: 'medicine' },
  grooming: { icon: 'content-cut', tone: 'care' },
  toys: { icon: 'tennis-ball', tone: 'brand' },
  insurance: { icon: 'shield-check', tone: 'measure' },
  vaccines: { icon: 'needle', tone: 'vaccine' },
  parasites: { icon: 'shield-bug', tone: 'medicine' },
  surgery: { icon: 'hospital-box', tone: 'medicine' },
  dental: { icon: 'tooth', tone: 'care' },
  supplements: { icon: 'bottle-tonic-plus', tone: 'medicine' },
  ingredients: { icon: 'food-drumstick', tone: 'food' },
  supplies: { icon: 'basket', tone: 'brand' },
  clothing: { icon: 'tshirt-crew', tone: 'brand' },
  boarding: { icon: 'home-heart', tone: 'measure' },
  training: { icon: 'school', tone: 'measure' },
  travel: { icon: 'car', tone: 'measure' },
  adoption: { icon: 'heart', tone: 'vaccine' },
  other: { icon: 'shape', tone: 'neutral' },
};

export function getCategoryAppearance(category: string): CategoryAppearance {
  return isBuiltInCategory(category) ? APPEARANCE_BY_CATEGORY[category] : { icon: 'tag', tone: 'neutral' };
}

export function getCategoryName(t: TFunction, category: string): string {
  return isBuiltInCategory(category) ? t(`expenses.categories.${category}`) : category;
}

/** The one of `categories` whose name is `text` in any letter case, else `text` as a new category. */
export function resolveCategory(t: TFunction, categories: readonly string[], text: string): string {
  const normalizedText = normalizeText(text.trim());
  const existing = categories.find(
    (category) => normalizeText(getCategoryName(t, category)) === normalizedText,
  );
  return existing ?? normalizeCategory(text.trim());
}
