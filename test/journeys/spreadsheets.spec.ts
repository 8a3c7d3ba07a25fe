import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { groupBy } from '@pawmanac/core/collections';
import { toEntity } from '@pawmanac/core/entities/entity';
import { LIMITS } from '@pawmanac/core/limits';
import type { Page } from '@playwright/test';
import { createAccount, setCarer, type TestAccount } from '../support/account';
import { buildCareWrite, buildMedicineWrite } from '../support/care';
import type { TestServer } from '../support/server';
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
  for (const [rowName, choice] of [
    ['Import as · Records', 'Weights'],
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

test('an unknown pet is reported once for all of its rows', async ({ account, openApp }) => {
  await account.createPet();
  const page = await openApp(account, 'import');
  await chooseContent(page, `Date,Amount,Pet\n${'2026-03-01,5,Tofu\n'.repeat(8)}`);
  await expect(page.getByText('no pet is called “Tofu”')).toHaveText([/^Lines 2, 3, 4 and 5 more:/]);
});

test('pets past the free limit are left out, with a way to Premium', async ({ account, openApp }) => {
  const page = await openApp(account, 'import');
  await chooseFiles(page, 'Choose a file', getSamplePath('pets.csv'));
  await expect(page.getByText('Line 4: 年糕 needs Premium.')).toBeVisible();
  await expect(getButton(page, 'See Premium')).toBeVisible();
  await confirmImport(page, '2 entries');
  await expect.poll(() => account.listItems('/pets')).toHaveLength(2);
});

test('a recipe’s ingredient can be matched to one in the pantry', async ({ account, openApp }) => {
  const { id } = await account.createResource('/ingredients', { name: 'Pumpkin' });
  const page = await openApp(account, 'import');
  await chooseContent(page, '食谱,食材,用量\n南瓜泥,南瓜,300');
  await getButton(page, '南瓜 · Add as new').click();
  await chooseOption(getSheet(page), 'Pumpkin');
  await expect(page.getByText('Pumpkin 300 g')).toBeVisible();
  await confirmImport(page, '1 entry');
  await expect.poll(() => account.listItems('/recipes')).toMatchObject([{ lines: [{ ingredientId: id }] }]);
});

test.describe('a diary with one entry in every list', () => {
  const at = '2026-03-01T08:00:00.000Z';
  const FIELDS = {
    pet: { name: '年糕', species: 'cat', chipNo: '012345678901234' },
    expense: { amount: '30.05', currency: 'CNY', date: '2026-03-01', category: '猫饭', note: '=1+1' },
    measurement: { date: '2026-03-01', weightKg: 4.125 },
    record: { at, text: 'Ate well,\n"twice"' },
    feedLog: { at, food: 'Pâté', grams: 30.5 },
    medicine: {
      name: 'Insulin',
      dose: '1/2',
      timeZone: 'Europe/London',
      startDate: '2026-02-01',
      times: ['08:00'],
    },
    completion: { taskType: 'medicine', at, dueAt: at, title: 'Insulin', dose: '1/2' },
    reminder: { title: 'Buy litter', fireAt: at, timeZone: 'America/New_York', repeat: 'weekly' },
    item: { name: 'Kibble', category: 'dryFood', expiresAt: '2099-01-01' },
    ingredient: { name: '鸡肉', pricePerKg: '20.00', currency: 'CNY', kcalPer100g: 121, fatPer100g: null },
    recipe: { name: '猫饭', kind: 'catRice', servings: 7 },
    batch: { name: '猫饭', at, servings: 7, currency: 'CNY' },
  };
  /** Doses and recipes come before the medicines and ingredients that they refer to. */
  const LIST_NAMES = [
    'Pets',
    'Expenses',
    'Weights',
    'Records',
    'Meals',
    'Doses and done reminders',
    'Medicines',
    'Reminders',
    'Items',
    'Recipes',
    'Cooked batches',
    'Ingredients',
  ];

  async function createEntries(server: TestServer, account: TestAccount) {
    const { id: petId } = await account.createPet(FIELDS.pet);
    await account.createResource('/expenses', { ...FIELDS.expense, petIds: [petId] });
    await account.createResource('/measurements', { ...FIELDS.measurement, petId });
    await account.createRecord(petId, FIELDS.record);
    await account.createResource('/feed-logs', { ...FIELDS.feedLog, petId });
    await account.createResource('/reminders', FIELDS.reminder);
    await account.createResource('/items', FIELDS.item);
    const ingredient = await account.createResource('/ingredients', { ...FIELDS.ingredient, stockG: 500 });
    const line = { ingredientId: ingredient.id, grams: 300 };
    const recipe = await account.createResource('/recipes', { ...FIELDS.recipe, lines: [line] });
    const batch = { ...FIELDS.batch, recipeId: recipe.id, lines: [{ ...line, name: ingredient.name }] };
    const medicine = buildMedicineWrite(petId, FIELDS.medicine);
    await account.pushWrites([medicine, buildCareWrite('batch', account.user.id, batch)]);
    const carer = await createAccount(server, { displayName: 'Sam' });
    await setCarer(server, petId, carer);
    await carer.pushWrites([
      buildCareWrite('completion', petId, { ...FIELDS.completion, taskId: medicine.row }),
    ]);
  }

  async function pullEntities(account: TestAccount) {
    const { rows } = await account.pullPage();
    return Object.fromEntries(groupBy(rows.map(toEntity), ({ type }) => type));
  }

  test('is exported, and imported into a new account in another time zone', async ({
    server,
    account,
    openApp,
  }) => {
    await createEntries(server, account);
    const page = await openApp(account, 'profile', { timezoneId: 'Asia/Shanghai' });
    await getButton(page, /^Export as CSV/).click();
    const newAccount = await createAccount(server);
    const newPage = await openApp(newAccount, 'profile', { timezoneId: 'America/Denver' });
    await getButton(newPage, /^Import from CSV/).click();

    for (const listName of LIST_NAMES) {
      await chooseContent(newPage, await exportList(page, listName));
      await confirmImport(newPage, '1 entry');
      await getButton(newPage, 'Import another file').click();
    }

    const expectedEntities = Object.entries(FIELDS).map(([type, fields]) => [
      type,
      [{ ...fields, authorId: newAccount.user.id }],
    ]);
    await expect.poll(() => pullEntities(newAccount)).toMatchObject(Object.fromEntries(expectedEntities));
    const entities = await pullEntities(newAccount);
    const ingredientId = entities.ingredient[0].id;
    expect(entities).toMatchObject({
      expense: [{ petIds: [entities.pet[0].id] }],
      completion: [{ taskId: entities.medicine[0].id }],
      recipe: [{ lines: [{ ingredientId, grams: 300 }] }],
      batch: [{ lines: [{ ingredientId, grams: 300 }] }],
      stockMovement: [{ ingredientId, kind: 'count', grams: 500 }],
    });
  });
});
