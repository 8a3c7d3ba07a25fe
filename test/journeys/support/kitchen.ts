import { createIngredientFromFood } from '@pawmanac/core/kitchen/ingredients';
import type { Page } from '@playwright/test';
import type { TestAccount } from '../../support/account';
import { fillField, getButton } from './actions';

export const CHICKEN_BREAST = 'Chicken breast, skinless (stewed)';
export const WHITE_RICE = 'White rice, long grain (cooked)';

/** Creates an ingredient for each line, copied from the reference food of that name if there is one. */
export async function createRecipe(
  account: TestAccount,
  lineInputs: { name: string; grams: number; pricePerKg?: number; stockG?: number }[],
  fields = {},
) {
  const foods = await account.listItems('/foods');
  const lines = [];
  for (const { grams, ...input } of lineInputs) {
    const food = foods.find(({ name }) => name === input.name);
    const ingredient = await account.createResource('/ingredients', {
      ...(food && createIngredientFromFood(food, food.name)),
      ...input,
    });
    lines.push({ ingredientId: ingredient.id, grams });
  }
  const recipe = await account.createResource('/recipes', {
    name: 'Dinner',
    kind: 'dogRice',
    servings: 4,
    lines,
    ...fields,
  });
  return { ...recipe, screenPath: `kitchen/recipes/${recipe.id}` };
}

/** Opens the form of the food named `query`. */
export async function pickFood(page: Page, query: string) {
  await getButton(page, 'Add ingredient').click();
  await page.getByRole('searchbox', { name: 'Search or type a food' }).fill(query);
  await page
    .getByRole('button')
    .filter({ has: page.getByText(query, { exact: true }) })
    .click();
}

/** Opens the line form for a name that is in no food table. */
export async function enterTypedFood(page: Page, name: string, grams: string) {
  await getButton(page, 'Add ingredient').click();
  await page.getByRole('searchbox', { name: 'Search or type a food' }).fill(name);
  await page.getByRole('button', { name: `Add “${name}”` }).click();
  await fillField(page, 'Amount', grams);
}
