import type { Page } from '@playwright/test';
import { createAccount, setCarer } from '../support/account';
import { backUpDiaries } from '../support/backup';
import {
  CAT_PHOTO_PATH,
  chooseFiles,
  disconnectApi,
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  listAxeViolations,
  openTab,
  reconnectApi,
  saveSheet,
  waitUntilSynced,
} from './support/actions';
import { expect, test as base } from './support/fixtures';
import { addPet } from './support/pets';
import { signIn } from './support/signIn';

// These journeys restore the database. Overriding a worker fixture gives them workers, and servers, of their own.
const test = base.extend({ server: [({ server }, provide) => provide(server), { scope: 'worker' }] });

test.describe('a full device store', () => {
  /** Returns the function that frees the storage again. */
  async function fillStorage(page: Page) {
    const originalPut = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('the quota was exceeded', 'QuotaExceededError');
      };
    });
    return () => originalPut.evaluate((put) => void (IDBObjectStore.prototype.put = put));
  }

  test('fails a save with a clear error, and the form can be saved later', async ({ account, openApp }) => {
    await account.createPet();
    const page = await openApp(account, 'records');
    await getButton(page, 'Add record').click();
    await fillField(page, 'Notes', 'Ate well');
    const freeStorage = await fillStorage(page);

    await getButton(getSheet(page), 'Save').click();
    await expect(getSheet(page)).toContainText(
      'Couldn’t save on this device. Free up some storage and try again.',
    );
    await freeStorage();
    await saveSheet(page);

    await expect.poll(() => account.listItems('/records')).toMatchObject([{ text: 'Ate well' }]);
  });

  test('is named as the reason that sync has stopped', async ({ account, openApp }) => {
    const page = await openApp(account);
    await getVisibleText(page, 'No pets yet').waitFor();
    await fillStorage(page);

    await account.createPet();

    await expect(getButton(page, 'Storage full')).toBeVisible();
  });
});

test('a device store from a newer version is left untouched, with a message', async ({
  server,
  account,
  openApp,
}) => {
  const newerStore = { name: `diary-${account.user.id}`, version: 1000 };
  const page = await openApp(account, '../health');
  await page.evaluate(
    ({ name, version }) => new Promise((resolve) => (indexedDB.open(name, version).onsuccess = resolve)),
    newerStore,
  );

  await page.goto(`${server.url}/app/`);

  await expect(getVisibleText(page, 'Update Pawmanac')).toBeVisible();
  expect(await page.evaluate(() => indexedDB.databases())).toContainEqual(newerStore);
});

test.describe('a carer who joined after the backup', () => {
  let page, pet;

  test.beforeEach(async ({ server, account, openApp }) => {
    pet = await (await createAccount(server)).createPet();
    const restoreBackup = await backUpDiaries(server);
    await setCarer(server, pet.id, account);
    page = await openApp(account);
    await page.getByTestId('pet-name').waitFor();
    await restoreBackup();
    await reconnectApi(server, page);
    await getVisibleText(page, 'Ask for a new invite to Miso').waitFor();
  });

  test('gets an accessible notice', async () => {
    expect(await listAxeViolations(page)).toEqual([]);
  });

  test('no longer gets the notice after joining again', async ({ server, account }) => {
    await setCarer(server, pet.id, account);

    await expect(getVisibleText(page, 'Ask for a new invite to Miso')).toBeHidden();
  });

  test('can remove the pet from the device', async () => {
    await getButton(page, 'Remove from this device').click();
    await getButton(getSheet(page), 'Remove').click();

    await expect(getVisibleText(page, 'No pets yet')).toBeVisible();
  });
});

test.describe('an account created after the backup', () => {
  let page, email;

  test.beforeEach(async ({ server, openApp }) => {
    const restoreBackup = await backUpDiaries(server);
    const lostAccount = await createAccount(server);
    email = lostAccount.user.email;
    await lostAccount.createPet();
    page = await openApp(lostAccount, 'records');
    await getButton(page, 'Add record').click();
    await chooseFiles(page, 'Choose photo', CAT_PHOTO_PATH);
    await saveSheet(page);
    await waitUntilSynced(page);
    disconnectApi(server);
    await openTab(page, 'Home');
    await addPet(page, 'Unsent');
    await restoreBackup();
    await reconnectApi(server, page);
  });

  test('brings its diary over to the new account, with photos and unsent entries', async ({ server }) => {
    await signIn(page, server, email);

    await getButton(page, 'Bring it over').click();
    await getButton(page, 'Bring it over').waitFor({ state: 'detached' });
    await waitUntilSynced(page);

    const newAccount = await createAccount(server, { email });
    const [record] = await newAccount.listItems('/records');
    expect((await newAccount.listItems('/pets')).map(({ name }) => name).sort()).toEqual(['Miso', 'Unsent']);
    expect((await newAccount.request('GET', `/media/${record.mediaKeys[0]}`)).status).toBe(200);
  });

  test('can delete its diary instead', async ({ server }) => {
    await signIn(page, server, email);

    await getButton(page, 'Delete the old diary').click();
    await getButton(getSheet(page), 'Delete').click();

    await expect(getButton(page, 'Bring it over')).toBeHidden();
    const listDiaryStores = async () =>
      (await page.evaluate(() => indexedDB.databases())).filter(({ name }) => name.startsWith('diary-'));
    await expect.poll(listDiaryStores).toHaveLength(1);
  });

  test('is not offered to another address', async ({ server }) => {
    const otherAccount = await createAccount(server);
    await signIn(page, server, otherAccount.user.email);

    await getVisibleText(page, 'No pets yet').waitFor();

    await expect(getButton(page, 'Bring it over')).toBeHidden();
  });
});
