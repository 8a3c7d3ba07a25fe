import { randomUUID } from 'node:crypto';
import { kitchenCatalogSchemas } from '@pawmanac/core/kitchen/catalogs';
import { screen } from '@testing-library/react-native';
import { buildPetWrite } from '../support/writes';
import { enterText, pressLabel, renderApp, TEST_USER } from './support/renderApp';

const buildWrite = (type, set) => ({ type, space: TEST_USER.id, row: randomUUID(), set });
const createCatalog = (name, input) => [{ id: randomUUID(), ...kitchenCatalogSchemas[name].parse(input) }];

const chicken = buildWrite('ingredient', {
  name: 'Chicken',
  group: 'muscle',
  pricePerKg: 20,
  kcalPer100g: 120,
  nutrients: { calcium: 5, phosphorus: 213 },
});
const recipe = buildWrite('recipe', {
  name: 'Dinner',
  kind: 'rawBones',
  species: 'dog',
  servings: 4,
  lines: [{ ingredientId: chicken.row, grams: 500 }],
});
const batch = buildWrite('batch', {
  recipeId: recipe.row,
  name: 'Dinner',
  at: new Date().toISOString(),
  servings: 4,
  currency: 'GBP',
  lines: [{ ingredientId: chicken.row, name: 'Chicken', grams: 500, pricePerKg: 16 }],
});
const RECIPE_PATH = `kitchen/recipes/${recipe.row}`;

function renderKitchen(screenPath) {
  return renderApp(screenPath, {
    writes: [buildPetWrite({ species: 'dog', neutered: true }), chicken, recipe, batch],
    catalogs: {
      taboos: createCatalog('taboos', {
        food: 'Onion',
        species: ['dog'],
        severity: 'toxic',
        reason: 'Causes anaemia.',
      }),
      foods: createCatalog('foods', { key: 'usda:11282', name: 'Onion (raw)', group: 'vegetable' }),
      'nutrient-profiles': createCatalog('nutrient-profiles', {
        species: 'dog',
        lifeStage: 'adult',
        nutrient: 'calcium',
        unit: 'mg',
        min: 1250,
        fields: ['calcium'],
      }),
    },
  });
}

test.each([
  ['kitchen', /2\.50 a day/],
  ['kitchen/recipes', /2\.50 a day/],
  ['kitchen/taboos', 'Causes anaemia.'],
])('/app/%s shows %s', async (screenPath, text) => {
  await renderKitchen(screenPath);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each([
  ['Nutrition', 'Low', RECIPE_PATH],
  ['Cook batch', '500 g short', RECIPE_PATH],
  ['Scale', 'For the batch', RECIPE_PATH],
  ['Fit to pets', 'Daily portions', RECIPE_PATH],
  ['Edit targets', /rule of thumb/, RECIPE_PATH],
  [/^Chicken/, 'Nutrition label', 'kitchen/ingredients'],
  ['Record a purchase of Chicken', 'Total paid', 'kitchen/shopping'],
  [/^Dinner/, 'Undo this batch', 'kitchen/batches'],
])('pressing %s shows %s', async (label, text, screenPath) => {
  await renderKitchen(screenPath);
  await pressLabel(label);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a taboo food that is added stays flagged on the recipe', async () => {
  await renderKitchen(RECIPE_PATH);
  await pressLabel('Add ingredient');
  await pressLabel(/^Onion \(raw\)/);
  await enterText('Amount', '50');
  await pressLabel('Add anyway');
  expect(await screen.findByLabelText('Onion (raw) · No price · Toxic to dogs')).toBeOnTheScreen();
});

test('the calculator offers to set the daily feed once it has a weight and an energy', async () => {
  await renderKitchen('kitchen/calculator');
  await enterText('Weight', '16');
  await enterText('Food energy', '400');
  expect(await screen.findByText('Set as Miso’s daily feed')).toBeOnTheScreen();
});
