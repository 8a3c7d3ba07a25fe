/** The stored keys of the built-in categories, in display order. */
export const BUILT_IN_CATEGORIES = [
  'food',
  'treats',
  'litter',
  'vet',
  'medicine',
  'grooming',
  'toys',
  'insurance',
  'vaccines',
  'parasites',
  'surgery',
  'dental',
  'supplements',
  'ingredients',
  'supplies',
  'clothing',
  'boarding',
  'training',
  'travel',
  'adoption',
  'other',
] as const;

export type BuiltInCategory = (typeof BUILT_IN_CATEGORIES)[number];

const builtInCategorySet = new Set<string>(BUILT_IN_CATEGORIES);

export function isBuiltInCategory(category: string): category is BuiltInCategory {
  return builtInCategorySet.has(category);
}

/** Maps a built-in key in any letter case, as API clients send it, to the key. */
export function normalizeCategory(category: string): string {
  const lowerCased = category.toLowerCase();
  return isBuiltInCategory(lowerCased) ? lowerCased : category;
}
