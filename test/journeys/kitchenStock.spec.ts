import {
  chooseOption,
  disconnectApi,
  fillField,
  getButton,
  getGroup,
  getSheet,
  getVisibleText,
  listAxeViolations,
  reconnectApi,
  saveSheet,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createRecipe } from './support/kitchen';

const CHICKEN = { name: 'Chicken', grams: 600, pricePerKg: 20, stockG: 500 };

async function readIngredient(account) {
  return (await account.listItems('/ingredients'))[0];
}

test('cooking with too little stock warns, and stock stops at zero', async ({ openApp, account }) => {
  const page = await openApp(account, (await createRecipe(account, [CHICKEN])).screenPath);
  await getButton(page, 'Cook batch').click();
  await expect(getVisibleText(getSheet(page), '100 g short')).toBeVisible();
  await saveSheet(page, 'Cook anyway');
  await expect.poll(() => readIngredient(account)).toMatchObject({ stockG: 0 });
});

test('batches cooked offline on two devices both count', async ({ openApp, account, server }) => {
  const { screenPath } = await createRecipe(account, [{ ...CHICKEN, stockG: 2000 }]);
  const pages = [await openApp(account, screenPath), await openApp(account, screenPath)];
  for (const page of pages) await getButton(page, 'Cook batch').click();
  disconnectApi(server);
  for (const page of pages) await saveSheet(page, 'Cook batch');
  for (const page of pages) await reconnectApi(server, page);
  await expect.poll(() => readIngredient(account)).toMatchObject({ stockG: 800 });
});

test('a batch keeps the price of its day, and undoing it restores stock', async ({ openApp, account }) => {
  await createRecipe(account, [CHICKEN]);
  const page = await openApp(account, 'kitchen');
  await getButton(page, /^Dinner/).click();
  await getButton(page, 'Cook batch').click();
  await saveSheet(page, 'Cook anyway');
  await expect.poll(() => readIngredient(account)).toMatchObject({ stockG: 0 });
  await account.request('PATCH', `/ingredients/${(await readIngredient(account)).id}`, { pricePerKg: 50 });
  await expect(getGroup(page, 'Batch cost')).toContainText('£30.00');
  await page.goBack();
  await getButton(page, 'Batches').click();
  await getButton(page, /^Dinner.*£12\.00$/).click();
  await getButton(page, 'Undo this batch').click();
  await expect.poll(() => readIngredient(account)).toMatchObject({ stockG: 500 });
});

test('a purchase from the shopping list updates stock and price and adds the expense', async ({
  openApp,
  account,
}) => {
  const pet = await account.createPet();
  await createRecipe(account, [CHICKEN]);
  const page = await openApp(account, 'kitchen/shopping');
  await expect(getVisibleText(page, '100 g short · 500 g in stock')).toBeVisible();
  await getButton(page, 'Record a purchase of Chicken').click();
  await fillField(page, 'Amount bought', '3');
  await chooseOption(page, '斤');
  await fillField(page, 'Total paid', '24');
  await page.getByRole('switch', { name: 'Add to expenses' }).click();
  await saveSheet(page);
  await expect(getVisibleText(page, 'Nothing to buy')).toBeVisible();
  await expect.poll(() => readIngredient(account)).toMatchObject({ stockG: 2000, pricePerKg: '16.00' });
  expect(await account.listItems('/expenses')).toMatchObject([
    { amount: '24.00', petIds: [pet.id], note: 'Chicken' },
  ]);
});

test('a price entered per pound is stored per kilogram', async ({ openApp, account }) => {
  await createRecipe(account, [CHICKEN]);
  const page = await openApp(account, 'kitchen/ingredients');
  await chooseOption(page, 'Per lb');
  await getButton(page, /^Chicken.*£9\.07\/lb$/).click();
  await fillField(page, 'Price per lb', '4.99');
  await saveSheet(page);
  await expect(getButton(page, /^Chicken.*£4\.99\/lb$/)).toBeVisible();
  await expect.poll(() => readIngredient(account)).toMatchObject({ pricePerKg: '11.001067' });
  expect(await listAxeViolations(page)).toEqual([]);
});

test('a supplement is entered from a label that is per scoop', async ({ openApp, account }) => {
  const page = await openApp(account, 'kitchen/ingredients');
  await getButton(page, 'Add ingredient').click();
  await getButton(page, /^Enter your own/).click();
  await fillField(page, 'Name', 'Calcium powder');
  await fillField(page, 'In stock', '200');
  await fillField(page, 'Figures are for', '2.5');
  await getButton(page, 'Minerals and vitamins').click();
  await fillField(page, 'Calcium', '900');
  expect(await listAxeViolations(page)).toEqual([]);
  await saveSheet(page);
  await expect
    .poll(() => readIngredient(account))
    .toMatchObject({ stockG: 200, kcalPer100g: null, nutrients: { calcium: 36_000 } });
});

test('a recipe keeps its bill after its ingredient is deleted', async ({ openApp, account }) => {
  await createRecipe(account, [CHICKEN]);
  const page = await openApp(account, 'kitchen');
  await getButton(page, 'Pantry').click();
  await getButton(page, /^Chicken/).click();
  await getButton(page, 'Delete ingredient').click();
  await expect(getVisibleText(page, 'Your pantry is empty')).toBeVisible();
  await page.goBack();
  await getButton(page, /^Dinner/).click();
  await expect(getButton(page, 'Chicken · £12.00')).toBeVisible();
});

test('a shopping list without recipes offers to create one', async ({ account, openApp }) => {
  const page = await openApp(account, 'kitchen/shopping');
  await getButton(page, 'New recipe').click();
  await fillField(page, 'Name', 'Dinner');
  await saveSheet(page);
  await expect(page.getByRole('heading', { name: 'Dinner' })).toBeVisible();
});

test('an empty batch list leads to the recipes', async ({ account, openApp }) => {
  await createRecipe(account, [CHICKEN]);
  const page = await openApp(account, 'kitchen/batches');
  await getButton(page, 'Choose a recipe').click();
  await expect(getButton(page, /^Dinner/)).toBeVisible();
});
