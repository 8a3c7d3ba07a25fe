import { toUtcDate } from '@pawmanac/core/dates/calendarDate';
import { sub } from 'date-fns/sub';
import { createAccount } from '../support/account';
import {
  CAT_PHOTO_PATH,
  chooseFiles,
  chooseOption,
  fillField,
  getButton,
  getGroup,
  getHeading,
  getSheet,
  getTextbox,
  getVisibleText,
  listAxeViolations,
  openTab,
  saveSheet,
} from './support/actions';
import { createReminder, getCareRow, getDateInDays, MIDDAY_TIME_ZONE } from './support/care';
import { CAMERA_ALLOWED, configureFakeCamera, lookUpCode, showBarcodeToCamera } from './support/drugs';
import { expect, test } from './support/fixtures';
import { addMeasurement, listPointCenters } from './support/health';
import { CHICKEN_BREAST, pickFood } from './support/kitchen';
import { addPet, dragPetToTop, listPetNames } from './support/pets';

configureFakeCamera();

test('1. a new account starts empty, and a new pet shows its age', async ({ account, openApp }) => {
  const page = await openApp(account);
  await expect(getVisibleText(page, 'No pets yet')).toBeVisible();

  const birthDate = toUtcDate(sub(Date.now(), { years: 3, days: 5 }));
  await addPet(page, 'Miso', { 'Birth date': birthDate });

  await expect(page.getByTestId('pet-card')).toContainText(/Miso.*3 years/);
});

test('2. a dragged order survives a restart', async ({ account, openApp }) => {
  const page = await openApp(account, 'premium');
  await getButton(page, 'Buy Premium').click();
  for (const name of ['A', 'B', 'C']) await addPet(page, name);

  await dragPetToTop(page, 'C');
  await expect
    .poll(async () => (await account.listItems('/pets')).find(({ name }) => name === 'C')?.sortIndex)
    .toBe(0);
  await page.reload();

  await expect.poll(() => listPetNames(page)).toEqual(['C', 'A', 'B']);
});

test('3. a deceased pet is greyed out and its reminders are paused', async ({ account, openApp }) => {
  const pet = await account.createPet();
  await createReminder(account, pet.id, { repeat: 'daily' });
  const page = await openApp(account, `pets/${pet.id}`, { timezoneId: MIDDAY_TIME_ZONE });

  await getButton(page, 'Edit pet').click();
  await chooseOption(getSheet(page), 'Deceased');
  await fillField(page, 'Date of death', getDateInDays(0));
  await saveSheet(page);
  await getButton(page, 'Back').click();

  await expect(page.getByTestId('pet-card')).toHaveCSS('opacity', '0.4');
  await getButton(page, 'Reminders').click();
  await expect(page.getByRole('heading')).toHaveText(['Reminders', 'Paused']);
  await expect(getCareRow(page, 'Brush')).toBeVisible();
});

test('4. a 30.00 expense for two pets shows 15.00 for each in the monthly statistics', async ({
  account,
  openApp,
}) => {
  await account.createPet();
  await account.createPet({ name: 'Biscuit' });
  const page = await openApp(account, 'expenses');
  await getButton(page, 'Add expense').click();
  await fillField(page, 'Amount', '30.00');
  await page.getByRole('checkbox', { name: 'Biscuit' }).click();
  await saveSheet(page);

  await getButton(page, 'Statistics').click();
  await expect(page.getByRole('tab', { name: 'Month' })).toHaveAttribute('aria-selected', 'true');
  await expect(getGroup(page, 'By pet').getByRole('button')).toHaveText([
    /Miso.*£15\.00/,
    /Biscuit.*£15\.00/,
  ]);
});

test('5. an item that expires in 5 days alerts at once and is due soon', async ({ account, openApp }) => {
  const page = await openApp(account, 'items', { timezoneId: MIDDAY_TIME_ZONE });
  await getButton(page, 'Add item').click();
  await fillField(page, 'Name', 'Kibble');
  await fillField(page, 'Expires', getDateInDays(5));
  await expect(page.getByLabel('Remind before')).toHaveValue('7');
  await saveSheet(page);

  await expect(page.getByRole('status')).toContainText(/Kibble\s+Expires/);
  await expect(getCareRow(page, 'Kibble')).toContainText('Due soon');
});

test('6. a record of a custom type dots the calendar and is found by search', async ({
  account,
  openApp,
}) => {
  await account.createPet();
  const page = await openApp(account, 'record-types');
  await getButton(page, 'Add type').click();
  await fillField(page, 'Name', 'Ear drops');
  await saveSheet(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Records');

  await getButton(page, 'Add record').click();
  await chooseOption(getSheet(page), 'Ear drops');
  await chooseFiles(page, 'Choose photo', [CAT_PHOTO_PATH, CAT_PHOTO_PATH]);
  await saveSheet(page);

  await getButton(page, 'Show calendar').click();
  await expect(getButton(page, new RegExp(`^${new Date().getUTCDate()} .*, has entries$`))).toBeVisible();
  await getButton(page, 'Show timeline').click();
  await page.getByLabel('Search records').fill('ear');
  await expect(page.getByTestId('timeline-entry')).toContainText('Ear drops');
  await expect(getButton(page, /^Open photo/)).toHaveCount(2);
});

test('7. three measurements show as three points in date order', async ({ account, openApp }) => {
  const pet = await account.createPet();
  const page = await openApp(account, `pets/${pet.id}`);
  await openTab(page, 'Weight');
  await addMeasurement(page, { Weight: '4.6', Date: '2026-01-31', Time: '09:00' });
  await addMeasurement(page, { Weight: '4.2', Date: '2026-01-01', Time: '09:00' });
  await addMeasurement(page, { Weight: '4,25', Date: '2026-01-02', Time: '09:00' });

  const points = await listPointCenters(page, 3);
  const [first, second, third] = points;
  expect(first.x).toBeLessThan(second.x);
  expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(29, 0);
  const expectedValues = [/^4\.2 kg1 Jan/, /^4\.25 kg2 Jan/, /^4\.6 kg31 Jan/];
  for (const [index, { x, y }] of points.entries()) {
    await page.mouse.click(x, y);
    await expect(page.getByTestId('chart-value')).toHaveText(expectedValues[index]);
  }
});

test('8. a neutered 4 kg cat on 380 kcal per 100 g gets 238 kcal and 63 g', async ({ openApp, account }) => {
  const page = await openApp(account);
  await openTab(page, 'Kitchen');
  await getButton(page, 'Calculator').click();
  await chooseOption(page, 'Cat');
  await chooseOption(page, 'Neutered adult');
  await getTextbox(page, 'Weight').fill('4');
  await getTextbox(page, 'Food energy').fill('380');
  await expect(getVisibleText(page, '238 kcal')).toBeVisible();
  await expect(getVisibleText(page, '63 g')).toBeVisible();
  await expect(getVisibleText(page, '198 kcal × 1.2')).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('9. 500 g of chicken at 20 per kg and 4 servings costs 10.00, or 2.50 a day', async ({
  openApp,
  account,
}) => {
  const page = await openApp(account, 'kitchen');
  await getButton(page, 'New recipe').click();
  await fillField(page, 'Name', 'Plain chicken');
  await fillField(page, 'Servings', '4');
  await saveSheet(page);
  await pickFood(page, CHICKEN_BREAST);
  await fillField(page, 'Amount', '500');
  await fillField(page, 'Price per kg', '20');
  await saveSheet(page, 'Add to recipe');
  await expect(getGroup(page, 'Batch cost')).toContainText(/Batch cost£10\.00Per day£2\.50/);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('10. scanning an unknown code shows "Product not found"', async ({ account, openApp }) => {
  await account.createPet();
  await showBarcodeToCamera('UNKNOWN-0001');
  const page = await openApp(account, '', CAMERA_ALLOWED);
  await getButton(page, 'Scan').click();
  await expect(getHeading(page, 'Product not found')).toBeVisible();
  await expect(getVisibleText(page, 'UNKNOWN-0001')).toBeVisible();
});

test('10. with camera access denied, a code can be entered manually', async ({ account, openApp }) => {
  await showBarcodeToCamera('UNKNOWN-0001');
  const page = await openApp(account, 'scan');
  await getButton(page, 'Allow camera').click();
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();
  await lookUpCode(page, 'nada 141-152');
  await expect(getHeading(page, 'Revolution')).toBeVisible();
});

test('11. a second account joins with a code and has no Delete', async ({ server, account, openApp }) => {
  const pet = await account.createPet();
  const ownerPage = await openApp(account, `pets/${pet.id}`);
  await getButton(ownerPage, 'Shared care').click();
  await getButton(ownerPage, 'Create invite code').click();
  await getSheet(ownerPage).getByRole('textbox').fill('Test owner');
  await saveSheet(ownerPage);
  const code = await ownerPage.getByTestId('invite-code').innerText();

  const page = await openApp(await createAccount(server, { displayName: 'Test carer' }));
  await getButton(page, /^Join with a code/).click();
  await page.getByLabel('Invite code').fill(code.toLowerCase());
  await getButton(page, 'Join').click();

  await getButton(page, /^Miso · Healthy/).click();
  await getButton(page, 'Edit pet').click();
  await expect(getButton(getSheet(page), 'Save')).toBeVisible();
  await expect(getButton(page, /Delete/)).toHaveCount(0);
});

test('12. a third pet needs the paywall, and can be added after buying', async ({ account, openApp }) => {
  await account.createPet({ name: 'A' });
  await account.createPet({ name: 'B' });
  const page = await openApp(account);

  await getButton(page, 'Add pet').click();
  await getButton(page, 'Buy Premium').click();
  await addPet(page, 'C');

  await expect(page.getByTestId('pet-card')).toHaveCount(3);
  await expect.poll(() => account.listItems('/pets')).toHaveLength(3);
});
