import {
  chooseOption,
  disconnectApi,
  getButton,
  getTextbox,
  getVisibleText,
  listAxeViolations,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { CHICKEN_BREAST, createRecipe } from './support/kitchen';

test('the taboo list is searched by a Chinese alias while offline', async ({ openApp, account, server }) => {
  const page = await openApp(account, 'kitchen/taboos');
  await getVisibleText(page, 'Onion').waitFor();
  disconnectApi(server);
  await page.reload();
  await page.getByRole('searchbox').fill('木糖醇');
  await expect(getVisibleText(page, /^Can crash a dog/)).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('a food that is not listed for the species is not called safe', async ({ openApp, account }) => {
  const page = await openApp(account, 'kitchen/taboos');
  await page.getByRole('searchbox').fill('xylitol');
  await chooseOption(page, 'Cat');
  await expect(getVisibleText(page, /^That doesn’t make it safe/)).toBeVisible();
});

test('the calculator prefills a pet and sets its daily feed from a recipe', async ({ openApp, account }) => {
  const pet = await account.createPet({ neutered: true });
  await account.createResource('/measurements', { petId: pet.id, date: '2025-01-01', weightKg: 4 });
  await createRecipe(account, [{ name: CHICKEN_BREAST, grams: 500 }]);
  const page = await openApp(account, 'kitchen/calculator');
  await chooseOption(page, 'By a recipe');
  await getButton(page, 'Set as Miso’s daily feed').click();
  // 237.6 kcal at 151 kcal per 100 g
  await expect.poll(async () => (await account.listItems('/pets'))[0].dailyFeedG).toBe(157);
});

test('the calculator takes pounds and energy per kg', async ({ openApp, account }) => {
  const page = await openApp(account, 'kitchen/calculator', { locale: 'en-US' });
  await getTextbox(page, 'Weight').fill('8.82');
  await chooseOption(page, 'Per kg');
  await getTextbox(page, 'Food energy').fill('3,800');
  await expect(getVisibleText(page, '63 g')).toBeVisible();
});

test('a bad weight or zero kcal is an error at the field, with no result', async ({ openApp, account }) => {
  const page = await openApp(account, 'kitchen/calculator');
  await getTextbox(page, 'Food energy').fill('0');
  for (const weight of ['0', '0.05', '101', 'heavy']) {
    await getTextbox(page, 'Weight').fill(weight);
    await expect(page.getByRole('alert')).toHaveText([
      'Enter a weight from 0.1 to 100 kg.',
      'Enter 1 or more.',
    ]);
    await expect(page.getByRole('main')).not.toContainText(/NaN|∞|\d kcal/);
  }
});

test('the calculator has no factor for a pregnant pet', async ({ openApp, account }) => {
  await account.createPet({ status: 'pregnant' });
  const page = await openApp(account, 'kitchen/calculator');
  await expect(getVisibleText(page, /^There is no feeding factor for a pregnant pet/)).toBeVisible();
});

test('narrowing the food search in the frame after its rows appear raises no error', async ({
  openApp,
  account,
}) => {
  const page = await openApp(account, 'kitchen/foods');
  await getVisibleText(page, CHICKEN_BREAST).waitFor();
  // Typed in the page, so that each query lands between the rows' resize and their layout events.
  await page.getByRole('searchbox').evaluate(async (input) => {
    for (const query of ['kelp', 'ground beef', 'grass-fed', 'pork', 'pork loin', 'kelp']) {
      Reflect.set(Object.getPrototypeOf(input), 'value', query, input);
      input.dispatchEvent(new Event('input', { bubbles: true }));
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    }
  });
  await expect(getVisibleText(page, 'Kelp (raw)')).toBeVisible();
});
