import type { Entity } from '@pawmanac/core/entities/entity';
import type { Feature } from '@/lib/features';
import type { IngredientChoice } from '@/lib/kitchen/foodChoices';
import { createLazyComponent } from '@/lib/lazyComponent';

declare module '@/lib/features' {
  interface ScreenParams {
    KitchenTaboos: undefined;
    KitchenCalculator: undefined;
    KitchenPantry: undefined;
    /** Adds the chosen food to the recipe, or to the pantry without `recipeId`. */
    KitchenFoods: { recipeId?: string } | undefined;
    KitchenRecipes: undefined;
    KitchenRecipe: { recipeId: string };
    KitchenShopping: undefined;
    KitchenBatches: undefined;
  }
  interface SheetProps {
    ingredient: { ingredient: IngredientChoice; onSaved?: () => void };
    purchase: { ingredient: Entity<'ingredient'>; grams?: number };
    recipe: { recipe?: Entity<'recipe'> };
    recipeLine: { recipe: Entity<'recipe'>; ingredient: IngredientChoice; onSaved: () => void };
    scaleRecipe: { recipe: Entity<'recipe'> };
    planBatch: { recipe: Entity<'recipe'> };
    rawTargets: { recipe: Entity<'recipe'> };
    cookBatch: { recipe: Entity<'recipe'> };
    batch: { batch: Entity<'batch'> };
  }
}

export const kitchenFeature: Feature = {
  tabs: [
    {
      name: 'Kitchen',
      path: 'kitchen',
      order: 40,
      labelKey: 'kitchen.title',
      icon: 'restaurant-outline',
      activeIcon: 'restaurant',
      component: createLazyComponent(async () => (await import('./KitchenView')).KitchenView),
    },
  ],
  screens: {
    KitchenTaboos: {
      path: 'kitchen/taboos',
      component: createLazyComponent(async () => (await import('./taboos/TaboosView')).TaboosView),
    },
    KitchenCalculator: {
      path: 'kitchen/calculator',
      component: createLazyComponent(
        async () => (await import('./calculator/CalculatorView')).CalculatorView,
      ),
    },
    KitchenPantry: {
      path: 'kitchen/ingredients',
      component: createLazyComponent(async () => (await import('./ingredients/PantryView')).PantryView),
    },
    KitchenFoods: {
      path: 'kitchen/foods',
      component: createLazyComponent(
        async () => (await import('./ingredients/FoodPickerView')).FoodPickerView,
      ),
    },
    KitchenRecipes: {
      path: 'kitchen/recipes',
      component: createLazyComponent(async () => (await import('./recipes/RecipesView')).RecipesView),
    },
    KitchenRecipe: {
      path: 'kitchen/recipes/:recipeId',
      component: createLazyComponent(async () => (await import('./recipes/RecipeView')).RecipeView),
    },
    KitchenShopping: {
      path: 'kitchen/shopping',
      component: createLazyComponent(async () => (await import('./stock/ShoppingView')).ShoppingView),
    },
    KitchenBatches: {
      path: 'kitchen/batches',
      component: createLazyComponent(async () => (await import('./stock/BatchesView')).BatchesView),
    },
  },
  sheets: {
    ingredient: createLazyComponent(
      async () => (await import('./ingredients/IngredientSheet')).IngredientSheet,
    ),
    purchase: createLazyComponent(async () => (await import('./stock/PurchaseSheet')).PurchaseSheet),
    recipe: createLazyComponent(async () => (await import('./recipes/RecipeSheet')).RecipeSheet),
    recipeLine: createLazyComponent(async () => (await import('./recipes/LineSheet')).LineSheet),
    scaleRecipe: createLazyComponent(async () => (await import('./recipes/ScaleSheet')).ScaleSheet),
    planBatch: createLazyComponent(async () => (await import('./recipes/PlanSheet')).PlanSheet),
    rawTargets: createLazyComponent(
      async () => (await import('./nutrition/RawTargetsSheet')).RawTargetsSheet,
    ),
    cookBatch: createLazyComponent(async () => (await import('./stock/CookSheet')).CookSheet),
    batch: createLazyComponent(async () => (await import('./stock/BatchSheet')).BatchSheet),
  },
};
