import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pawmanac/core/limits';
import {
  CAT_PHOTO_PATH,
  chooseFiles,
  fillField,
  getButton,
  getVisibleText,
  saveSheet,
} from '../../journeys/support/actions';
import { expect, openAnotherTab, restartDuringRequest, test } from './fixtures';

/** With their portions, these fill three pages of a pull. */
const EXPENSE_COUNT = 2500;
const EXPENSE_DATE = '2026-01-15';
const NOTES = Array.from({ length: EXPENSE_COUNT }, (_, index) => `Row ${index}`).sort();

async function listStoredNotes(server, account) {
  const rows = await server.context.database.stores.rows.listLiveRows({
    spaceIds: [account.user.id],
    type: 'expense',
  });
  return rows.map(({ data }) => data.note).sort();
}

async function startImport(page) {
  const csv = ['Date,Amount,Note', ...NOTES.map((note) => `${EXPENSE_DATE},1.00,${note}`)].join('\n');
  await chooseFiles(page, 'Choose a file', {
    name: 'expenses.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await getButton(page, /^Import [\d,]+ entries$/).click();
}

test('a first sync that is interrupted ends with every entry', async ({ server, account, openApp }) => {
  const pet = await account.createPet();
  const set = { amount: '1.00', currency: 'GBP', date: EXPENSE_DATE, category: 'food', petIds: [pet.id] };
  const buildWrite = () => ({ type: 'expense', space: account.user.id, row: randomUUID(), set });
  for (let count = 0; count < EXPENSE_COUNT; count += LIMITS.pushMutations)
    await account.pushWrites(Array.from({ length: LIMITS.pushMutations }, buildWrite));
  // A signed-in device on which the app has not run yet.
  const page = await openApp(account, '../health');
  await page.clock.setSystemTime(EXPENSE_DATE);

  const restarted = await restartDuringRequest(
    page,
    { method: 'GET', path: '/sync', completedCount: 2, reachesServer: false },
    () => page.goto(`${server.url}/app/expenses`),
  );

  await expect(getVisibleText(restarted, '£2,500.00').first()).toBeVisible();
});

test('an upload that is interrupted ends with every photo', async ({ account, openApp }) => {
  await account.createPet();
  const page = await openApp(account, 'records');
  await getButton(page, 'Add record').click();
  await fillField(page, 'Notes', 'Three photos');
  await chooseFiles(page, 'Choose photo', [CAT_PHOTO_PATH, CAT_PHOTO_PATH, CAT_PHOTO_PATH]);
  async function listPhotoStatuses() {
    const keys = (await account.listItems('/records')).flatMap(({ mediaKeys }) => mediaKeys);
    return Promise.all(keys.map(async (key) => (await account.request('GET', `/media/${key}`)).status));
  }

  await restartDuringRequest(
    page,
    { method: 'POST', path: '/media', completedCount: 1, reachesServer: false },
    () => saveSheet(page),
  );

  await expect.poll(listPhotoStatuses).toEqual([200, 200, 200]);
});

test('an import that is interrupted while it is sent stores each row once', async ({
  server,
  account,
  openApp,
}) => {
  await account.createPet();
  const page = await openApp(account, 'import');

  await restartDuringRequest(
    page,
    { method: 'POST', path: '/sync', completedCount: 1, reachesServer: true },
    async () => {
      await startImport(page);
      await page.getByRole('heading', { name: /^Imported/ }).waitFor();
    },
  );

  await expect.poll(() => listStoredNotes(server, account)).toEqual(NOTES);
});

test('an import that is interrupted while it is saved is completed by importing the file again', async ({
  server,
  account,
  openApp,
}) => {
  await account.createPet();
  const page = await openApp(account, 'import');
  // As in a crash, the transaction with the last rows is lost, and the dialog keeps the page from reacting.
  await page.evaluate((entryLimit) => {
    const { put } = IDBObjectStore.prototype;
    let entryCount = 0;
    IDBObjectStore.prototype.put = function (...putArguments) {
      if (this.name === 'queue' && ++entryCount === entryLimit) {
        this.transaction.abort();
        alert('halted');
      }
      return put.apply(this, putArguments);
    };
  }, EXPENSE_COUNT - 1);
  await Promise.all([
    page.waitForEvent('dialog').then(() => page.close()),
    startImport(page).catch(() => undefined),
  ]);

  await startImport(await openAnotherTab(page));

  await expect.poll(() => listStoredNotes(server, account)).toEqual(NOTES);
});
