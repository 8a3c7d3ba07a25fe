import { createAccount, createEmail } from '../support/account';
import {
  disconnectApi,
  getButton,
  getSheet,
  getVisibleText,
  listAxeViolations,
  reconnectApi,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { addPet } from './support/pets';
import { enterCode, requestCode, signIn } from './support/signIn';

test('the mailed code leads to Home, with Enter submitting each step', async ({ server, openApp }) => {
  const page = await openApp();
  await signIn(page, server, createEmail());
  await expect(getVisibleText(page, 'No pets yet')).toBeVisible();
});

test('a wrong code shows an error and keeps the e-mail', async ({ openApp }) => {
  const email = createEmail();
  const page = await openApp();
  await requestCode(page, email);
  await enterCode(page, '00000000');

  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired.');
  await expect(page.getByText(email)).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('an unreachable server offers a retry', async ({ server, openApp }) => {
  const page = await openApp();
  disconnectApi(server);
  await requestCode(page, createEmail());
  await expect(page.getByRole('alert')).toContainText('Can’t connect');

  server.setFault(undefined);
  await getButton(page, 'Try again').click();

  await expect(page.getByLabel('Code', { exact: true })).toBeVisible();
});

test('an expired token keeps the queue for the next sign-in', async ({ server, account, openApp }) => {
  const page = await openApp(account);
  await expect(getVisibleText(page, 'No pets yet')).toBeVisible();
  disconnectApi(server);
  await addPet(page, 'Queued');
  server.advanceClock(91 * 86_400_000);
  await reconnectApi(server, page);

  await signIn(page, server, account.user.email);

  const renewed = await createAccount(server, { email: account.user.email });
  await expect.poll(() => renewed.listItems('/pets')).toMatchObject([{ name: 'Queued' }]);
});

test('signing out warns about waiting writes', async ({ server, account, openApp }) => {
  disconnectApi(server);
  const page = await openApp(account);
  await addPet(page, 'Queued');

  await getButton(page, 'Profile').click();
  await getButton(page, 'Sign out').click();

  await expect(getSheet(page)).toContainText('1 change hasn’t reached the server');
});

test('signing out clears the device', async ({ account, openApp }) => {
  await account.createPet();
  const page = await openApp(account, 'profile');
  await waitUntilSynced(page);

  await getButton(page, 'Sign out').click();

  await expect(page.getByLabel('E-mail', { exact: true })).toBeVisible();
  const databases = await page.evaluate(() => indexedDB.databases());
  expect(databases.filter(({ name }) => name.includes(account.user.id))).toEqual([]);
});
