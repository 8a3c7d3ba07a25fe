import { subYears } from 'date-fns/subYears';
import {
  CAT_PHOTO_PATH,
  chooseFiles,
  chooseOption,
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  openTab,
  saveSheet,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { addPet, dragPetToTop, listPetNames } from './support/pets';

test('1. a new account starts empty, and a new pet shows its age', async ({ account, openApp }) => {
  const page = await openApp(account);
  await expect(getVisibleText(page, 'No pets yet')).toBeVisible();

  await addPet(page, 'Miso', {
    'Birth date': subYears(Date.now() - 5 * 86_400_000, 3)
      .toISOString()
      .slice(0, 10),
  });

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
