import type { Entity } from '@pawmanac/core/entities/entity';
import type { Feature } from '@/lib/features';
import type { IngredientChoice } from '@/lib/kitchen/foodChoices';
import { deferComponent } from '../deferComponent';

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
      component: deferComponent('KitchenView'),
    },
  ],
  screens: {
    KitchenTaboos: {
      path: 'kitchen/taboos',
      component: deferComponent('TaboosView'),
    },
    KitchenCalculator: {
      path: 'kitchen/calculator',
      component: deferComponent('CalculatorView'),
    },
    KitchenPantry: {
      path: 'kitchen/ingredients',
      component: deferComponent('PantryView'),
    },
    KitchenFoods: {
      path: 'kitchen/foods',
      component: deferComponent('FoodPickerView'),
    },
    KitchenRecipes: {
      path: 'kitchen/recipes',
      component: deferComponent('RecipesView'),
    },
    KitchenRecipe: {
      path: 'kitchen/recipes/:recipeId',
      component: deferComponent('RecipeView'),
    },
    KitchenShopping: {
      path: 'kitchen/shopping',
      component: deferComponent('ShoppingView'),
    },
    KitchenBatches: {
      path: 'kitchen/batches',
      component: deferComponent('BatchesView'),
    },
  },
  sheets: {
    ingredient: deferComponent('IngredientSheet'),
    purchase: deferComponent('PurchaseSheet'),
    recipe: deferComponent('RecipeSheet'),
    recipeLine: deferComponent('LineSheet'),
    scaleRecipe: deferComponent('ScaleSheet'),
    planBatch: deferComponent('PlanSheet'),
    rawTargets: deferComponent('RawTargetsSheet'),
    cookBatch: deferComponent('CookSheet'),
    batch: deferComponent('BatchSheet'),
  },
};
