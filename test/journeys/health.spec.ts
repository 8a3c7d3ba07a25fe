import {
  chooseOption,
  disconnectApi,
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  listAxeViolations,
  reconnectApi,
  saveSheet,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { addMeasurement, getChartPoints, listPointCenters } from './support/health';

async function createWeighedPet(account, weightKgByDate, fields = {}) {
  const pet = await account.createPet(fields);
  for (const [date, weightKg] of Object.entries(weightKgByDate))
    await account.createResource('/measurements', { petId: pet.id, date, weightKg });
  return pet;
}

test('the line is drawn in the coordinates of the axes', async ({ account, openApp }) => {
  const pet = await createWeighedPet(
    account,
    { '2026-01-01': 3, '2026-02-01': 5 },
    { breed: 'Domestic (mixed breed)' },
  );
  const page = await openApp(account, `pets/${pet.id}/weight`);
  await expect(getVisibleText(page, 'Adult range: 3–5 kg')).toBeVisible();
  await expect(async () => {
    const [first, last] = await listPointCenters(page, 2);
    const band = await page.getByTestId('chart-band').boundingBox();
    expect(Math.hypot(first.x - band.x, first.y - band.y - band.height)).toBeLessThan(1.5);
    expect(Math.hypot(last.x - band.x - band.width, last.y - band.y)).toBeLessThan(1.5);
  }).toPass({ timeout: 20_000 });
});

test('the Weight tab has no accessibility violations', async ({ account, openApp }) => {
  const pet = await createWeighedPet(account, { '2026-01-01': 4, '2026-02-01': 5 }, { breed: 'Bengal' });
  const page = await openApp(account, `pets/${pet.id}/weight`);
  await expect(page.getByTestId('chart-band')).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('each measure has its own chart', async ({ account, openApp }) => {
  const page = await openApp(account, `pets/${(await account.createPet()).id}/weight`);
  const lengths = { Length: '46', Width: '14', 'Shoulder height': '25' };
  await addMeasurement(page, lengths);
  for (const [measure, value] of Object.entries(lengths)) {
    await chooseOption(page, measure);
    await expect(page.getByRole('img', { name: `${measure} chart` })).toBeVisible();
    await expect(page.getByTestId('chart-value')).toContainText(`${value} cm`);
  }
});

test('a weight entered offline reaches the server later', async ({ server, account, openApp }) => {
  const pet = await account.createPet();
  const page = await openApp(account);
  await getButton(page, 'Weight').click();
  disconnectApi(server);
  await fillField(page, 'Weight', '4.2');
  await saveSheet(page);
  await expect(getVisibleText(page, '4.2 kg')).toBeVisible();
  await reconnectApi(server, page);
  await expect
    .poll(() => account.listItems(`/measurements?petId=${pet.id}`))
    .toMatchObject([{ weightKg: 4.2 }]);
});

test('an edit in pounds leaves an untouched weight at full precision', async ({ account, openApp }) => {
  const pet = await createWeighedPet(account, { '2026-01-01': 4.26 });
  const page = await openApp(account, `pets/${pet.id}/weight`, { locale: 'en-US' });
  await getButton(page, /9\.39 lb$/).click();
  await fillField(page, 'Length', '10');
  await saveSheet(page);
  await expect
    .poll(() => account.listItems(`/measurements?petId=${pet.id}`))
    .toMatchObject([{ weightKg: 4.26, lengthCm: 25.4 }]);
});

test('9.4 lb opens for editing as 9.4 lb', async ({ account, openApp }) => {
  const page = await openApp(account, `pets/${(await account.createPet()).id}/weight`, { locale: 'en-US' });
  await addMeasurement(page, { Weight: '9.4' });
  await getButton(page, /9\.4 lb$/).click();
  await expect(getSheet(page).getByLabel('Weight', { exact: true })).toHaveValue('9.4');
});

test('the weight unit chosen in Profile applies on Home', async ({ account, openApp }) => {
  await createWeighedPet(account, { '2026-01-01': 4.536 });
  const page = await openApp(account, 'profile');
  await chooseOption(page, 'lb');
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, '10 lb')).toBeVisible();
});

test('95 kg for a cat is refused and offered as 95 g', async ({ account, openApp }) => {
  const page = await openApp(account, `pets/${(await account.createPet()).id}/weight`);
  await getButton(page, 'Add measurement').click();
  await fillField(page, 'Weight', '95');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, /^That’s too heavy/)).toBeVisible();
  await expect(getVisibleText(page, 'Did you mean 95 g?')).toBeVisible();
  await getButton(page, 'Use grams').click();
  await saveSheet(page);
  await expect(page.getByTestId('chart-value')).toContainText('95 g');
});

test('a deleted measurement comes back with Undo', async ({ account, openApp }) => {
  const pet = await createWeighedPet(account, { '2026-01-01': 4.2, '2026-02-01': 4.4 });
  const page = await openApp(account, `pets/${pet.id}/weight`);
  await getButton(page, /4\.4 kg$/).click();
  await getButton(page, 'Delete measurement').click();
  await expect(getChartPoints(page)).toHaveCount(1);
  await getButton(page, 'Undo').click();
  await expect(getChartPoints(page)).toHaveCount(2);
});

test('a litter is weighed in a row and shows each gain per day', async ({ account, openApp }) => {
  await createWeighedPet(account, { '2026-01-01': 0.096 }, { name: 'Ash' });
  await createWeighedPet(account, { '2025-12-31': 0.11 }, { name: 'Bean' });
  const page = await openApp(account, 'litter');
  await waitUntilSynced(page);
  await expect(getButton(page, /^Bean · 110 g/)).toBeVisible();
  await getButton(page, 'Weigh pets').click();
  await fillField(page, 'Date', '2026-01-02');
  await fillField(page, 'Weight of Ash', '104');
  await page.keyboard.press('Enter');
  await page.keyboard.type('104');
  await saveSheet(page);
  await expect(getVisibleText(page, /a day$/)).toHaveText(['+8 g a day', '−3 g a day']);
});

test('the breed list is searched by name and gives weights by sex', async ({ account, openApp }) => {
  const page = await openApp(account, `pets/${(await account.createPet({ species: 'dog' })).id}/weight`);
  await getButton(page, 'Breeds').click();
  await page.getByRole('searchbox', { name: 'Search breeds' }).fill('labrador');
  await expect(getVisibleText(page, /^Male /)).toHaveText(['Male 29.5–36.3 kg\nFemale 24.9–31.8 kg']);
});
