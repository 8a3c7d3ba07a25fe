import { createAccount, createEmail } from '../support/account';
import {
  CAT_PHOTO_PATH,
  chooseFiles,
  chooseOption,
  disconnectApi,
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  listAxeViolations,
  reconnectApi,
  saveSheet,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { addPet, listPetNames } from './support/pets';

test('a deceased pet’s card is grey at 40% opacity', async ({ account, openApp }) => {
  const pet = await account.createPet();
  const page = await openApp(account, `pets/${pet.id}`);
  await getButton(page, 'Edit pet').click();
  await chooseFiles(page, 'Choose photo', CAT_PHOTO_PATH);
  await chooseOption(page, 'Deceased');
  await fillField(page, 'Date of death', '2025-05-01');
  await saveSheet(page);
  await getButton(page, 'Back').click();

  await expect(page.getByTestId('pet-card')).toHaveCSS('opacity', '0.4');
  await expect(page.getByTestId('pet-card').locator('img')).toHaveCSS('filter', 'grayscale(1)');
});

test('the form names a missing name at its field', async ({ account, openApp }) => {
  const page = await openApp(account);
  await getButton(page, 'Add pet').click();
  await getButton(page, 'Save').click();

  await expect(getSheet(page).getByText('Fill this in.')).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('typing part of a breed suggests it', async ({ account, openApp }) => {
  const page = await openApp(account);
  await getButton(page, 'Add pet').click();
  await fillField(page, 'Breed', 'siam');
  await getButton(page, 'Siamese').click();

  await expect(page.getByLabel('Breed')).toHaveValue('Siamese');
});

test('a sheet closed by accident keeps what was typed', async ({ account, openApp }) => {
  const page = await openApp(account);
  await getButton(page, 'Add pet').click();
  await fillField(page, 'Name', 'Half typed');
  await page.keyboard.press('Escape');
  await getButton(page, 'Add pet').click();

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Half typed');
});

test('a double tap on Save makes one pet', async ({ account, openApp }) => {
  const page = await openApp(account);
  await getButton(page, 'Add pet').click();
  await fillField(page, 'Name', 'Miso');
  await getButton(page, 'Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect.poll(() => account.listItems('/pets')).toHaveLength(1);
  await expect(page.getByTestId('pet-card')).toHaveCount(1);
});

test('deleting a pet asks first and can be undone', async ({ account, openApp }) => {
  const pet = await account.createPet();
  const page = await openApp(account, `pets/${pet.id}`);
  await getButton(page, 'Edit pet').click();
  await getButton(page, 'Delete pet').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No pets yet')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(page.getByTestId('pet-card')).toContainText('Miso');
});

test('pets can be reordered without dragging', async ({ account, openApp }) => {
  await account.createPet({ name: 'A' });
  await account.createPet({ name: 'B' });
  const page = await openApp(account);
  await getButton(page, 'Reorder pets').click();
  await getButton(page, 'Move B up').click();

  await expect.poll(() => listPetNames(page)).toEqual(['B', 'A']);
});

for (const [tag, message] of [
  ['+cancel', 'Purchase cancelled.'],
  ['+fail', 'That didn’t go through.'],
]) {
  test(`an unfinished purchase says "${message}" and leaves the tier`, async ({ server, openApp }) => {
    const account = await createAccount(server, { email: createEmail(tag) });
    const page = await openApp(account, 'premium');
    await getButton(page, 'Buy Premium').click();

    await expect(page.getByText(message)).toBeVisible();
    expect((await account.request('GET', '/me')).body.isPremium).toBe(false);
  });
}

test('a pet that the server refuses waits in "Not saved" until it is retried', async ({
  server,
  account,
  openApp,
}) => {
  disconnectApi(server);
  const page = await openApp(account);
  await addPet(page, 'Third');
  server.setFault(({ path }) => (path === '/sync' ? { kind: 'fail' } : undefined));
  await account.createPet({ name: 'A' });
  await account.createPet({ name: 'B' });
  await reconnectApi(server, page);

  await getButton(page, '1 not saved').click();
  await expect(getVisibleText(page, 'This needs Premium.')).toBeVisible();
  await expect(getVisibleText(page, 'Third')).toBeVisible();
  await account.request('POST', '/dev/premium');
  await getButton(page, 'Try again').click();

  await expect.poll(() => account.listItems('/pets')).toHaveLength(3);
});
