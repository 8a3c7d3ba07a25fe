import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { createAccount, createEmail, setCarer } from '../support/account';
import { describeDiary, exportArchive } from '../support/archive';
import { listTablesContaining } from '../support/tableScan';
import {
  CAT_PHOTO_PATH,
  chooseFiles,
  disconnectApi,
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  listAxeViolations,
  reconnectApi,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { listPetNames } from './support/pets';
import { enterCode } from './support/signIn';

function chooseArchive(page: Page, buffer: Buffer) {
  return chooseFiles(page, 'Choose archive', { name: 'pawmanac.zip', mimeType: 'application/zip', buffer });
}

test('an exported archive brings the diary into a new account', async ({ server, account, openApp }) => {
  const { key } = (await account.uploadFile(readFileSync(CAT_PHOTO_PATH))).body;
  await account.createRecord((await account.createPet()).id, { text: '体内驱虫', mediaKeys: [key] });
  const exportPage = await openApp(account, 'profile');
  await getButton(exportPage, /^Full archive/).click();
  const [download] = await Promise.all([
    exportPage.waitForEvent('download'),
    getButton(exportPage, 'Export archive').click(),
  ]);

  const importer = await createAccount(server);
  const page = await openApp(importer, 'archive');
  await chooseArchive(page, readFileSync(await download.path()));
  await getButton(page, 'Import').click();
  await getButton(page, 'Go to Home').click();

  await expect.poll(() => listPetNames(page)).toEqual(['Miso']);
  expect(await describeDiary(importer)).toEqual(await describeDiary(account));
});

test('an archive over the free tier asks which pets to bring', async ({ server, account, openApp }) => {
  const exporter = await createAccount(server, { isPremium: true });
  const names = ['Miso', 'Tofu', 'Biscuit'];
  for (const name of names) await exporter.createPet({ name });
  const page = await openApp(account, 'archive');
  await chooseArchive(page, await exportArchive(exporter));

  for (const name of names) await page.getByRole('switch', { name }).check();
  await expect(getButton(page, 'Import')).toBeDisabled();
  await page.getByRole('switch', { name: 'Tofu' }).uncheck();
  await getButton(page, 'Import').click();
  await getButton(page, 'Go to Home').click();

  await expect.poll(() => listPetNames(page)).toEqual(['Miso', 'Biscuit']);
});

test('a cut-off archive is refused with the cause', async ({ server, account, openApp }) => {
  const exporter = await createAccount(server);
  await exporter.createPet();
  const page = await openApp(account, 'archive');
  await chooseArchive(page, (await exportArchive(exporter)).subarray(0, -50));
  await expect(page.getByRole('alert')).toContainText('This file is cut off');
  expect(await account.listItems('/pets')).toEqual([]);
});

test('an import whose reply is lost can be retried without duplicates', async ({
  server,
  account,
  openApp,
}) => {
  const exporter = await createAccount(server);
  await exporter.createPet();
  const page = await openApp(account, 'archive');
  await chooseArchive(page, await exportArchive(exporter));
  server.setFault(({ path }) => (path === '/archive/imports' ? { kind: 'dropReply' } : undefined));
  await getButton(page, 'Import').click();
  await expect(page.getByRole('alert')).toContainText('Can’t connect');

  server.setFault(undefined);
  await getButton(page, 'Import').click();
  await getButton(page, 'Go to Home').click();
  await expect.poll(() => listPetNames(page)).toEqual(['Miso']);
});

test('a deleted pet and its deleted entry are restored offline', async ({ server, account, openApp }) => {
  const pet = await account.createPet();
  await account.request('DELETE', `/records/${(await account.createRecord(pet.id, { text: 'Limping' })).id}`);
  await account.request('DELETE', `/pets/${pet.id}`);
  const page = await openApp(account, 'profile');
  await getButton(page, /^Recently deleted/).click();
  await expect(page.getByText('30 days left')).toBeVisible();

  disconnectApi(server);
  await getButton(page, 'Restore Miso').click();
  await getButton(page, 'Restore Limping').click();
  await expect(getVisibleText(page, 'Nothing to restore')).toBeVisible();
  await reconnectApi(server, page);
  await expect.poll(() => account.listItems('/records')).toMatchObject([{ text: 'Limping' }]);
});

test('restoring a third pet on the free tier opens the paywall', async ({ account, openApp }) => {
  await account.request('DELETE', `/pets/${(await account.createPet()).id}`);
  for (const name of ['Tofu', 'Biscuit']) await account.createPet({ name });
  const page = await openApp(account, 'recently-deleted');
  await getButton(page, 'Restore Miso').click();
  await expect(getButton(page, 'Buy Premium')).toBeVisible();
});

test('a carer is offered only their own deleted entries', async ({ server, account, openApp }) => {
  const carer = await createAccount(server);
  const pet = await account.createPet();
  await setCarer(server, pet.id, carer);
  for (const [author, text] of [
    [account, 'By owner'],
    [carer, 'By carer'],
  ])
    await author.request('DELETE', `/records/${(await author.createRecord(pet.id, { text })).id}`);
  const page = await openApp(carer, 'recently-deleted');
  await expect(getButton(page, /^Restore/)).toHaveAccessibleName('Restore By carer');
});

test('signing out everywhere else returns the other device to Sign in', async ({
  server,
  account,
  openApp,
}) => {
  const otherPage = await openApp(await createAccount(server, { email: account.user.email }));
  await expect(getVisibleText(otherPage, 'No pets yet')).toBeVisible();
  const page = await openApp(account, 'profile');
  await getButton(page, 'Sign out everywhere else').click();
  await getButton(page, 'Sign out').last().click();
  await expect(getButton(otherPage, 'Send code')).toBeVisible();
  expect((await account.request('GET', '/me')).status).toBe(200);
});

test('the e-mail address changes once its code is entered', async ({ server, account, openApp }) => {
  const email = createEmail();
  const page = await openApp(account, 'profile');
  await getButton(page, 'Change e-mail').click();
  await fillField(page, 'New e-mail', email);
  await getButton(page, 'Send code').click();
  await getSheet(page).getByLabel('Code', { exact: true }).waitFor();
  await enterCode(page, server.mail.findCode(email));
  await expect(getVisibleText(page, email)).toBeVisible();
});

test('deleting the account offers the handover of a shared pet', async ({ server, account, openApp }) => {
  const pet = await account.createPet();
  await setCarer(server, pet.id, await createAccount(server, { displayName: 'Carer' }));
  const page = await openApp(account, 'delete-account');
  await getButton(page, 'Hand over Miso').click();
  await expect(page).toHaveURL(new RegExp(pet.id));
});

test('deleting the account empties the server and every signed-in device', async ({
  server,
  account,
  openApp,
}) => {
  const { id, email } = account.user;
  await account.createPet({ name: `Pet of ${email}` });
  const otherPage = await openApp(await createAccount(server, { email }));
  await expect.poll(() => listPetNames(otherPage)).toHaveLength(1);
  const page = await openApp(account, 'profile');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Send confirmation code').click();
  await getSheet(page).getByLabel('Code', { exact: true }).waitFor();
  await enterCode(page, server.mail.findCode(email));

  for (const devicePage of [page, otherPage]) {
    await expect(devicePage.getByLabel('E-mail', { exact: true })).toHaveValue('');
    await expect
      .poll(() => devicePage.evaluate(async () => JSON.stringify(await indexedDB.databases())))
      .not.toContain(id);
  }
  expect(await listTablesContaining(server.databaseUrl, email)).toEqual([]);
});

for (const [screenPath, text] of [
  ['archive', 'Export archive'],
  ['recently-deleted', 'Nothing to restore'],
  ['delete-account', 'Delete for good'],
  ['privacy', 'No tracking'],
  ['credits', 'Software and design'],
]) {
  test(`/app/${screenPath} passes the accessibility checks`, async ({ account, openApp }) => {
    const page = await openApp(account, screenPath);
    await expect(getVisibleText(page, text)).toBeVisible();
    expect(await listAxeViolations(page)).toEqual([]);
  });
}
