export const RECIPE_KINDS = ['cooked', 'rawBones', 'catRice', 'dogRice'] as const;
/** The species that have feeding factors and nutrient profiles. */
export const DIET_SPECIES = ['cat', 'dog'] as const;
export const PROFILE_LIFE_STAGES = ['adult', 'growth'] as const;
export const TABOO_SEVERITIES = ['mild', 'toxic'] as const;
export const TABOO_CONDITIONS = ['any', 'raw', 'part', 'excess'] as const;
export const PRICE_UNITS = ['kg', 'lb', 'jin'] as const;

export const FOOD_GROUPS = [
  'muscle',
  'organ-muscular',
  'organ-liver',
  'organ-other',
  'meaty-bone',
  'gristle',
  'fish',
  'shellfish',
  'egg',
  'dairy',
  'grain',
  'legume',
  'vegetable',
  'fruit',
  'fat',
  'seed-nut',
  'supplement',
  'other',
] as const;

export const KITCHEN_LIMITS = {
  recipeLines: 100,
  servings: 1000,
  /** For a recipe line, a stock count or a purchase. Stock is exact to `minGrams`. */
  minGrams: 0.001,
  maxGrams: 10_000_000,
  pricePerKg: 99_999_999,
  minPetKg: 0.1,
  maxPetKg: 100,
  kcalPer100g: 1000,
} as const;

export type RecipeKind = (typeof RECIPE_KINDS)[number];
export type DietSpecies = (typeof DIET_SPECIES)[number];
export type FoodGroup = (typeof FOOD_GROUPS)[number];
export type PriceUnit = (typeof PRICE_UNITS)[number];
