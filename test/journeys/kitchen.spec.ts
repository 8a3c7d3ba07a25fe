import {
  chooseOption,
  disconnectApi,
  fillField,
  getButton,
  getGroup,
  getSheet,
  getTextbox,
  getVisibleText,
  listAxeViolations,
  openTab,
  reconnectApi,
  saveSheet,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { CHICKEN_BREAST, createRecipe, enterTypedFood, pickFood, WHITE_RICE } from './support/kitchen';

// The nutrition figures are worked out from the tables in server/kitchen/nutrition.test.ts.
const CHICKEN_AND_RICE = [
  { name: CHICKEN_BREAST, grams: 500, pricePerKg: 20 },
  { name: WHITE_RICE, grams: 500, pricePerKg: 2 },
];

function listLineGrams(page) {
  return page
    .getByRole('textbox', { name: /^Grams of/ })
    .evaluateAll((inputs) => inputs.map(({ value }) => value));
}

test('chicken and rice for an adult dog is low in calcium, with the ratio inverted', async ({
  openApp,
  account,
}) => {
  const page = await openApp(account, (await createRecipe(account, CHICKEN_AND_RICE)).screenPath);
  await openTab(page, 'Nutrition');
  await expect(getVisibleText(page, '1,405 kcal')).toBeVisible();
  await expect(getGroup(page, 'Calcium')).toContainText('Low81.9 mg');
  await expect(getGroup(page, 'The calcium to phosphorus ratio is inverted')).toContainText('0.11 : 1');
  await expect(getGroup(page, 'Can’t be assessed')).toContainText('Iodine');
  await expect(getVisibleText(page, 'Ask a vet to check a long-term diet.')).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('mostly beef liver is high in vitamin A', async ({ openApp, account }) => {
  const recipe = await createRecipe(account, [
    { name: 'Beef liver (raw)', grams: 800 },
    { name: WHITE_RICE, grams: 200 },
  ]);
  const page = await openApp(account, recipe.screenPath);
  await openTab(page, 'Nutrition');
  await expect(getGroup(page, 'Vitamin A')).toContainText('High98,856 IU');
  await expect(getGroup(page, 'Too high')).toContainText('Vitamin A');
});

test('onion is flagged as it is added, on the recipe and at Cook batch', async ({ openApp, account }) => {
  const warning = /Onion \(raw\): Toxic to dogs/;
  const page = await openApp(account, (await createRecipe(account, CHICKEN_AND_RICE)).screenPath);
  await pickFood(page, 'Onion (raw)');
  await expect(getSheet(page).getByRole('alert')).toHaveText(warning);
  await fillField(page, 'Amount', '50');
  await saveSheet(page, 'Add anyway');
  await expect(page.getByRole('alert')).toHaveText(warning);
  await getButton(page, 'Cook batch').click();
  await expect(getSheet(page).getByRole('alert')).toHaveText(warning);
});

test('a typed name is flagged, but “Steak” does not match “tea”', async ({ openApp, account }) => {
  const page = await openApp(account, (await createRecipe(account, [])).screenPath);
  await enterTypedFood(page, 'Leftover tea', '50');
  await expect(getSheet(page).getByRole('alert')).toContainText('Toxic to dogs');
  await fillField(page, 'Name', 'Steak');
  await expect(getSheet(page).getByRole('alert')).toHaveCount(0);
});

test('zero servings is an error at the field', async ({ openApp, account }) => {
  const page = await openApp(account, 'kitchen/recipes');
  await getButton(page, 'New recipe').click();
  await fillField(page, 'Name', 'Stew');
  await fillField(page, 'Servings', '0');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Enter 1 or more.')).toBeVisible();
});

test('cat rice defaults to a cat', async ({ openApp, account }) => {
  const page = await openApp(account, 'kitchen/recipes');
  await getButton(page, 'New recipe').click();
  await chooseOption(page, 'Cat rice');
  await expect(page.getByRole('radio', { name: 'Cat', exact: true })).toBeChecked();
});

test('editing a line updates bill, shares and nutrition, and is saved', async ({ openApp, account }) => {
  const page = await openApp(account, (await createRecipe(account, CHICKEN_AND_RICE)).screenPath);
  await getTextbox(page, `Grams of ${CHICKEN_BREAST}`).focus();
  // react-native-web selects the text in a zero-delay timer, which must run before the first key.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await page.keyboard.type('1500');
  await expect(getGroup(page, 'Batch cost')).toContainText('£31.00');
  await expect(getGroup(page, 'Meat')).toContainText('75%');
  await expect(getVisibleText(page, '2,915 kcal')).toBeVisible();
  await expect.poll(async () => (await account.listItems('/recipes'))[0].lines[0].grams).toBe(1500);
});

test('offline edits to different lines on two devices both survive', async ({ openApp, account, server }) => {
  const { screenPath } = await createRecipe(account, [...CHICKEN_AND_RICE, { name: 'Egg', grams: 50 }]);
  const pages = [await openApp(account, screenPath), await openApp(account, screenPath)];
  for (const page of pages) await expect(getTextbox(page, 'Grams of Egg')).toBeVisible();
  disconnectApi(server);
  await getTextbox(pages[0], `Grams of ${WHITE_RICE}`).fill('250');
  await getButton(pages[1], `Remove ${CHICKEN_BREAST}`).click();
  await getTextbox(pages[1], 'Grams of Egg').fill('60');
  for (const page of pages) await reconnectApi(server, page);
  for (const page of pages) await expect.poll(() => listLineGrams(page)).toEqual(['250', '60']);
});

test('Undo puts a removed line back in its position', async ({ openApp, account }) => {
  const recipe = await createRecipe(account, CHICKEN_AND_RICE);
  const page = await openApp(account, recipe.screenPath);
  const readLines = async () => (await account.listItems('/recipes'))[0].lines;
  await getButton(page, `Remove ${CHICKEN_BREAST}`).click();
  await expect.poll(readLines).toHaveLength(1);
  await getButton(page, 'Undo').click();
  await expect.poll(readLines).toEqual(recipe.lines);
});

test('clearing a line digit by digit shows an error and keeps its weight', async ({ openApp, account }) => {
  const page = await openApp(account, (await createRecipe(account, CHICKEN_AND_RICE)).screenPath);
  for (const text of ['50', '5', '']) await getTextbox(page, `Grams of ${CHICKEN_BREAST}`).fill(text);
  await expect(page.getByRole('alert')).toHaveText('Fill this in.');
  await expect(getGroup(page, 'Batch cost')).toContainText('£11.00');
});

test('a removed line comes back with Undo', async ({ openApp, account }) => {
  const page = await openApp(account, (await createRecipe(account, CHICKEN_AND_RICE)).screenPath);
  await getButton(page, `Remove ${CHICKEN_BREAST}`).click();
  await expect(getGroup(page, 'Batch cost')).toContainText('£1.00');
  await getButton(page, 'Undo').click();
  await expect(getGroup(page, 'Batch cost')).toContainText('£11.00');
});

test('a missing price makes the bill a lower bound', async ({ openApp, account }) => {
  const recipe = await createRecipe(account, [...CHICKEN_AND_RICE, { name: 'Broth', grams: 100 }]);
  const page = await openApp(account, recipe.screenPath);
  await expect(getGroup(page, 'Batch cost')).toContainText('1 price missingat least £11.00');
  await expect(getButton(page, 'Broth · No price')).toBeVisible();
});

test('scaling a duplicate leaves the original as it was', async ({ openApp, account }) => {
  const page = await openApp(account, (await createRecipe(account, CHICKEN_AND_RICE)).screenPath);
  await getButton(page, 'Duplicate').click();
  await page.getByRole('heading', { name: 'Dinner (copy)' }).waitFor();
  await getButton(page, 'Scale').click();
  await fillField(page, 'Servings', '6');
  await saveSheet(page, 'Use these amounts');
  const readGramsByName = async () =>
    Object.fromEntries(
      (await account.listItems('/recipes')).map(({ name, lines }) => [name, lines[0].grams]),
    );
  await expect.poll(readGramsByName).toEqual({ Dinner: 500, 'Dinner (copy)': 750 });
});

test('choosing pets and days gives daily portions and the batch amounts', async ({ openApp, account }) => {
  for (const [name, neutered] of [
    ['Biscuit', true],
    ['Pepper', false],
  ]) {
    const pet = await account.createPet({ name, neutered, species: 'dog' });
    await account.createResource('/measurements', { petId: pet.id, date: '2025-01-01', weightKg: 16 });
  }
  const page = await openApp(account, (await createRecipe(account, CHICKEN_AND_RICE)).screenPath);
  await getButton(page, 'Fit to pets').click();
  await fillField(page, 'Days', '5');
  // 70 × 16^0.75 = 560 kcal, × 1.6 and × 1.8, at 1.405 kcal per gram.
  await expect(getSheet(page)).toContainText('Biscuit896 kcal638 g');
  await expect(getSheet(page)).toContainText('Pepper1,008 kcal717 g');
  await saveSheet(page, 'Use these amounts');
  await expect(getTextbox(page, `Grams of ${WHITE_RICE}`)).toHaveValue('3388');
});

test('a raw recipe follows its edited bone share and targets', async ({ openApp, account }) => {
  const lines = [
    { name: 'Chicken neck with skin, bone in (raw)', grams: 250 },
    { name: 'Beef heart (raw)', grams: 750 },
  ];
  const page = await openApp(
    account,
    (await createRecipe(account, lines, { kind: 'rawBones', species: 'dog' })).screenPath,
  );
  await expect(getGroup(page, 'Bone')).toHaveText('Bone9%Target 10%');
  await getButton(page, /^Chicken neck/).click();
  await fillField(page, 'Bone share', '48');
  await saveSheet(page);
  await getButton(page, 'Edit targets').click();
  await fillField(page, 'Meat', '78');
  await fillField(page, 'Bone', '12');
  await saveSheet(page);
  await expect(getGroup(page, 'Bone')).toHaveText('Bone12%Target 12%');
});

test('a deleted recipe comes back with Undo', async ({ openApp, account }) => {
  await createRecipe(account, CHICKEN_AND_RICE);
  const page = await openApp(account, 'kitchen');
  await getButton(page, /^Dinner/).click();
  await getButton(page, 'Edit recipe').click();
  await getButton(page, 'Delete recipe').click();
  await expect(getVisibleText(page, 'No recipes yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, /^Dinner/)).toBeVisible();
});
