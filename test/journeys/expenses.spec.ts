import type { Page } from '@playwright/test';
import { createAccount, setCarer, type TestAccount } from '../support/account';
import {
  chooseOption,
  disconnectApi,
  fillField,
  getButton,
  getGroup,
  getSheet,
  listAxeViolations,
  openTab,
  reconnectApi,
  saveSheet,
} from './support/actions';
import { expect, test } from './support/fixtures';

const listRows = (page: Page) => page.getByTestId('expense-item').filter({ visible: true });

function createExpense(account: TestAccount, petIds: string[], fields = {}) {
  return account.createResource('/expenses', {
    petIds,
    amount: '10.00',
    date: '2026-06-15',
    category: 'food',
    ...fields,
  });
}

/** Opens last year's statistics for 30.00 of food for two pets in June and a 10.00 vet bill for Miso in December. */
async function openYearStatistics(account: TestAccount, openApp) {
  const petIds = [(await account.createPet()).id, (await account.createPet({ name: 'Biscuit' })).id];
  const page = await openApp(account, 'expenses/statistics');
  const year = await page.evaluate(() => new Date().getFullYear() - 1);
  await createExpense(account, petIds, { amount: '30.00', date: `${year}-06-15`, note: 'Kibble' });
  await createExpense(account, [petIds[0]], { date: `${year}-12-01`, category: 'vet', note: 'Blood test' });
  await openTab(page, 'Year');
  await getButton(page, 'Previous year').click();
  await expect(page.getByTestId('period-total')).toContainText('£40.00');
  return page;
}

test('from Home, an expense takes three taps and the amount, offline', async ({
  server,
  account,
  openApp,
}) => {
  await account.createPet();
  const page = await openApp(account);
  await getButton(page, 'Expense').click();
  disconnectApi(server);
  await expect(page.getByLabel('Amount', { exact: true })).toBeFocused();
  await page.keyboard.type('4,25');
  await chooseOption(page, 'Toys');
  await saveSheet(page);

  await reconnectApi(server, page);
  await expect
    .poll(() => account.listItems('/expenses'))
    .toMatchObject([{ amount: '4.25', currency: 'GBP', category: 'toys' }]);
});

test('an amount outside the bounds is refused beside its field', async ({ account, openApp }) => {
  await account.createPet();
  const page = await openApp(account, 'expenses');
  await getButton(page, 'Add expense').click();
  for (const [amount, message] of [
    ['0', 'Enter 0.01 or more.'],
    ['1000000', 'Enter 999,999.99 or less.'],
    ['1.0051', 'Use at most two decimals'],
  ]) {
    await fillField(page, 'Amount', amount);
    await getButton(page, 'Save').click();
    await expect(getSheet(page)).toContainText(message);
  }
});

test('an expense is edited from Pet detail into a category of the user’s own', async ({
  account,
  openApp,
}) => {
  const pet = await account.createPet();
  await createExpense(account, [pet.id]);
  const page = await openApp(account, `pets/${pet.id}/expenses`);
  await listRows(page).getByRole('button').click();
  await getButton(page, 'Edit').click();
  await getButton(getSheet(page), 'More').click();
  await getButton(page, 'New category').click();
  await fillField(page, 'Category name', 'Cat tree');
  await saveSheet(page);
  await getButton(page, 'Close').click();
  await expect(listRows(page)).toHaveText([/Cat tree.*£10\.00/]);
});

test('Repeat adds the same expense for today', async ({ account, openApp }) => {
  await createExpense(account, [(await account.createPet()).id], { note: 'Kibble' });
  const page = await openApp(account, 'expenses');
  await getButton(page, /^Kibble/).click();
  await getButton(page, 'Repeat today').click();
  await saveSheet(page);
  await expect(listRows(page)).toHaveCount(2);
  await expect(listRows(page).filter({ hasText: 'Today' })).toHaveText(/Kibble.*£10\.00/);
});

test('Undo restores a deleted expense', async ({ account, openApp }) => {
  await createExpense(account, [(await account.createPet()).id]);
  const page = await openApp(account, 'expenses');
  await listRows(page).getByRole('button').click();
  await getButton(page, 'Delete').click();
  await expect(listRows(page)).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(listRows(page)).toHaveCount(1);
});

test('search narrows by note, category and amount, and totals the matches', async ({ account, openApp }) => {
  const petIds = [(await account.createPet()).id];
  await createExpense(account, petIds, { note: 'PÂTÉ', amount: '5.00' });
  await createExpense(account, petIds, { note: 'Pate, large', amount: '20.00' });
  await createExpense(account, petIds, { note: 'Pate sticks', amount: '2.00', category: 'treats' });
  await createExpense(account, petIds, { note: 'Kibble' });
  const page = await openApp(account, 'expenses');
  const summary = page.getByTestId('expense-summary');

  await page.getByLabel('Search expenses').fill('pate');
  await expect(summary).toHaveText('3 expenses£27.00');
  await chooseOption(page, 'Food');
  await expect(summary).toHaveText('2 expenses£25.00');
  await getButton(page, 'Filter by amount').click();
  await page.getByLabel('Amount up to').fill('5');
  await expect(summary).toHaveText('1 expense£5.00');
});

test('the hero card shows what is left of the budget', async ({ account, openApp }) => {
  await account.createPet();
  const page = await openApp(account, 'expenses');
  await getButton(page, 'Add expense').click();
  await fillField(page, 'Amount', '30');
  await saveSheet(page);
  await getButton(page, 'Set budget').click();
  await fillField(page, 'Amount a month', '100');
  await saveSheet(page);
  await expect(page.getByTestId('month-card')).toContainText('£70.00 left of £100.00');
});

test('a currency chosen in Profile applies to new expenses only', async ({ account, openApp }) => {
  await createExpense(account, [(await account.createPet()).id], { currency: 'GBP' });
  const page = await openApp(account, 'profile');
  await getButton(page, /^Currency/).click();
  await chooseOption(page, 'EUR');
  await getButton(page, 'Back').click();
  await openTab(page, 'Expenses');
  await getButton(page, 'Add expense').click();
  await fillField(page, 'Amount', '3');
  await saveSheet(page);
  await chooseOption(page, 'Food');
  await expect(page.getByTestId('expense-summary')).toContainText('£10.00 + €3.00');
});

test('the form names the carer, who then sees only the shared pet’s portion', async ({
  server,
  account,
  openApp,
}) => {
  const carer = await createAccount(server, { displayName: 'Sitter' });
  await setCarer(server, (await account.createPet()).id, carer);
  await account.createPet({ name: 'Biscuit' });
  const page = await openApp(account, 'expenses');
  await getButton(page, 'Add expense').click();
  await fillField(page, 'Amount', '30');
  await page.getByRole('checkbox', { name: 'Biscuit' }).click();
  await expect(getSheet(page)).toContainText('Sitter will see Miso’s share.');
  await saveSheet(page);

  await expect(listRows(await openApp(carer, 'expenses'))).toHaveText([/FoodPaid by .* · Miso£15\.00$/]);
});

test('tapping a bar shows its entries', async ({ account, openApp }) => {
  const page = await openYearStatistics(account, openApp);
  await page.getByTestId('bar-chart').click();
  await expect(listRows(page)).toHaveText([/Kibble/]);
});

test('the keyboard opens a bar’s entries from the list', async ({ account, openApp }) => {
  const page = await openYearStatistics(account, openApp);
  await getButton(page, 'Show as a list').press('Enter');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(listRows(page)).toHaveText([/Kibble/]);
});

for (const [title, query, currency] of [
  ['a common currency is found by its name', 'yuan', 'CNY'],
  ['an unlisted currency is chosen by its code', 'gel', 'GEL'],
]) {
  test(title, async ({ account, openApp }) => {
    const page = await openApp(account, 'profile');
    await getButton(page, /^Currency/).click();
    await fillField(page, 'Name or code', query);
    await expect(getSheet(page).getByRole('radio')).toHaveCount(1);
    await chooseOption(page, currency);
    await expect(page.getByText(`${currency} for new expenses`)).toBeVisible();
  });
}

test('tapping a slice shows its entries', async ({ account, openApp }) => {
  const page = await openYearStatistics(account, openApp);
  await page.getByTestId('pie-chart').click({ position: { x: 40, y: 40 } });
  await expect(listRows(page)).toHaveText([/Blood test/]);
});

test('with a pet filter, the statistics use that pet’s portions', async ({ account, openApp }) => {
  const page = await openYearStatistics(account, openApp);
  await chooseOption(page, 'Miso');
  await expect(getGroup(page, 'By category').getByRole('button')).toHaveText([
    'Food60%£15.00',
    'Vet40%£10.00',
  ]);
});

test('the statistics have no accessibility violation', async ({ account, openApp }) => {
  expect(await listAxeViolations(await openYearStatistics(account, openApp))).toEqual([]);
});
