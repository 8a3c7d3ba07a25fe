import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LIMITS } from '@pawmanac/core/limits';
import type { Page } from '@playwright/test';
import { createAccount, type TestAccount } from '../support/account';
import { buildCareWrite } from '../support/care';
import {
  chooseFiles,
  chooseOption,
  disconnectApi,
  getButton,
  getSheet,
  listAxeViolations,
  reconnectApi,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getSamplePath = (fileName: string) =>
  path.join(import.meta.dirname, '../fixtures/spreadsheets', fileName);

async function exportList(page: Page, listName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, `Export ${listName}`).click(),
  ]);
  return readFile(await download.path());
}

async function createPets(account: TestAccount) {
  return [await account.createPet(), await account.createPet({ name: 'Biscuit', species: 'dog' })];
}

function chooseContent(page: Page, content: string | Buffer) {
  return chooseFiles(page, 'Choose a file', {
    name: 'diary.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

async function confirmImport(page: Page, entries: string) {
  await getButton(page, `Import ${entries}`).click();
  await expect(page.getByRole('heading', { name: `Imported ${entries}` })).toBeVisible();
}

test('a file imported offline reaches the server later', async ({ server, account, openApp }) => {
  await createPets(account);
  const page = await openApp(account, 'import');
  await chooseFiles(page, 'Choose a file', getSamplePath('records.csv'));
  await expect(page.getByText('Ear drops · 2 drops')).toBeVisible();
  disconnectApi(server);
  await confirmImport(page, '3 entries');
  await reconnectApi(server, page);
  await expect.poll(() => account.listItems('/records')).toHaveLength(3);
});

test('one Undo removes the whole import, which can then be repeated', async ({ account, openApp }) => {
  await createPets(account);
  const page = await openApp(account, 'import');
  await chooseFiles(page, 'Choose a file', getSamplePath('weights.csv'));
  await confirmImport(page, '3 entries');
  await expect.poll(() => account.listItems('/measurements')).toHaveLength(3);
  await getButton(page, 'Undo import').click();
  await expect.poll(() => account.listItems('/measurements')).toHaveLength(0);
  await confirmImport(page, '3 entries');
  await expect.poll(() => account.listItems('/measurements')).toHaveLength(3);
});

test('an import that the device cannot store is reported, and succeeds on retry', async ({
  account,
  openApp,
}) => {
  await createPets(account);
  const page = await openApp(account, 'import');
  await chooseFiles(page, 'Choose a file', getSamplePath('expenses.csv'));
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
      if (this.name !== 'queue') return put.apply(this, args);
      IDBObjectStore.prototype.put = put;
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });
  await getButton(page, 'Import 4 entries').click();
  await expect(page.getByRole('heading', { name: 'That didn’t finish' })).toBeVisible();
  await getButton(page, 'Try again').click();
  await confirmImport(page, '4 entries');
});

test('the same expenses saved another way add nothing', async ({ account, openApp }) => {
  await createPets(account);
  const page = await openApp(account, 'import');
  await chooseFiles(page, 'Choose a file', getSamplePath('expenses-semicolons.csv'));
  await confirmImport(page, '4 entries');
  await getButton(page, 'Import another file').click();
  await chooseFiles(page, 'Choose a file', getSamplePath('expenses-title-and-totals.csv'));
  await expect(page.getByTestId('import-summary')).toHaveText('4 already in your diary · 2 left out');
  await expect(getButton(page, 'Import')).toBeDisabled();
});

test('an ambiguous file is imported only after its questions are answered', async ({ account, openApp }) => {
  await account.createPet();
  const page = await openApp(account, 'import');
  await chooseContent(page, 'Date;Amount\n01/03/2026;1,234\n02/02/2026;5');
  await chooseOption(page, '3 Jan 2026 (month first)');
  await expect(page.getByTestId('import-summary')).toHaveText(/Answer the question/);
  await expect(getButton(page, 'Import')).toBeDisabled();
  await chooseOption(page, 'Thousands');
  await confirmImport(page, '2 entries');
  await expect
    .poll(() => account.listItems('/expenses'))
    .toContainEqual(expect.objectContaining({ date: '2026-01-03', amount: '1234.00' }));
});

test('the list, a column, a pet and a unit can be corrected', async ({ account, openApp }) => {
  const [, dog] = await createPets(account);
  const page = await openApp(account, 'import');
  await chooseContent(page, 'Date,Pet,Scale\n2026-03-01,Bisky,10');
  await chooseOption(page, 'Weights');
  for (const [rowName, choice] of [
    ['Weight · Choose', 'Scale'],
    ['Bisky · Choose', 'Biscuit'],
    ['Weights in · kg', 'lb'],
  ]) {
    await getButton(page, rowName).click();
    await chooseOption(getSheet(page), choice);
  }
  await confirmImport(page, '1 entry');
  await expect
    .poll(() => account.listItems('/measurements'))
    .toMatchObject([{ petId: dog.id, weightKg: 4.5359237 }]);
});

test('the preview names the line and the cause of an unreadable row, accessibly', async ({
  account,
  openApp,
}) => {
  await account.createPet();
  const page = await openApp(account, 'import');
  await chooseContent(page, 'Date,Amount\n2026-03-01,5\n\n2026-02-30,6');
  await expect(page.getByText('Line 4: “2026-02-30” isn’t a date')).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('a file that is not UTF-8 gets a message that says how to save it', async ({ account, openApp }) => {
  const page = await openApp(account, 'import');
  await chooseContent(page, Buffer.from('Date,Amount,Note\n2026-03-01,5,Pâté', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('Save As › “CSV UTF-8”');
});

test('a file past the size limit is refused', async ({ account, openApp }) => {
  const page = await openApp(account, 'import');
  await chooseContent(page, Buffer.alloc(LIMITS.importBytes + 1, 'a'));
  await expect(page.getByRole('alert')).toContainText('larger than 20 MB');
});

test('exported expenses import into a new account unchanged', async ({ server, account, openApp }) => {
  const fields = { amount: '30.05', currency: 'CNY', date: '2026-03-01', category: '猫饭', note: '=1+1' };
  await account.createResource('/expenses', {
    ...fields,
    petIds: (await createPets(account)).map(({ id }) => id),
  });
  const page = await openApp(account, 'profile');
  await getButton(page, /^Export as CSV/).click();
  const exportedFile = await exportList(page, 'Expenses');

  const newAccount = await createAccount(server);
  const petIds = (await createPets(newAccount)).map(({ id }) => id);
  const newPage = await openApp(newAccount, 'profile');
  await getButton(newPage, /^Import from CSV/).click();
  await chooseContent(newPage, exportedFile);
  await confirmImport(newPage, '1 entry');
  await expect.poll(() => newAccount.listItems('/expenses')).toMatchObject([{ ...fields, petIds }]);
});

test('each care and kitchen list exports its rows', async ({ account, openApp }) => {
  const pet = await account.createPet();
  const at = '2026-03-01T07:30:00+08:00';
  await account.createResource('/feed-logs', { petId: pet.id, at, food: '=1+1', grams: 30.5 });
  const dose = { taskType: 'medicine', taskId: randomUUID(), at, title: 'Insulin', dose: '2 units' };
  await account.pushWrites([buildCareWrite('completion', pet.id, dose)]);
  await account.createResource('/reminders', {
    title: 'Buy litter',
    fireAt: at,
    timeZone: 'Asia/Shanghai',
    repeat: 'daily',
  });
  await account.createResource('/items', { name: 'Kibble', category: 'dryFood', expiresAt: '2099-01-01' });
  await account.createResource('/ingredients', {
    name: '鸡肉',
    pricePerKg: 20,
    currency: 'CNY',
    stockG: 500,
  });
  const page = await openApp(account, 'profile', { timezoneId: 'Asia/Shanghai' });
  await getButton(page, /^Export as CSV/).click();

  for (const [listName, expectedRow] of [
    ['Meals', "2026-03-01,07:30,Miso,'=1+1,30.5,You"],
    ['Doses and done reminders', '2026-03-01,07:30,Miso,Insulin,2 units,Given,,You'],
    ['Reminders', 'Buy litter,,2026-03-01,Every day'],
    ['Items', 'Kibble,Dry food,1,,,2099-01-01'],
    ['Ingredients', '鸡肉,20.00,CNY,500,,,,'],
  ]) {
    expect((await exportList(page, listName)).toString()).toContain(expectedRow);
  }
});
