import type { Locator } from '@playwright/test';
import type { TestAccount } from '../support/account';
import { getButton, getSheet } from './support/actions';
import { expect, test } from './support/fixtures';

const EXPENSE_COUNT = 28;

/** One expense a day, noted "Day 1" to "Day 28": several screenfuls, so that the list recycles rows. */
async function createDailyExpenses(account: TestAccount) {
  const pet = await account.createPet();
  for (let day = 1; day <= EXPENSE_COUNT; day++)
    await account.createResource('/expenses', {
      petIds: [pet.id],
      amount: '10.00',
      date: `2026-06-${String(day).padStart(2, '0')}`,
      category: 'food',
      note: `Day ${day}`,
    });
}

function readTopEdge(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().top);
}

test.beforeEach(({ account }) => createDailyExpenses(account));

test('deleting a row from its sheet keeps the scroll position', async ({ account, openApp }) => {
  const page = await openApp(account, 'expenses');
  const firstRow = page.getByTestId('expense-item').filter({ hasText: 'Day 28' });
  await getButton(page, /Day 27/).click();
  const expectedTopEdge = await readTopEdge(firstRow);

  await getButton(getSheet(page), 'Delete').click();
  await expect(page.getByTestId('expense-item').filter({ hasText: 'Day 27' })).toHaveCount(0);
  await expect.poll(() => account.listItems('/expenses')).toHaveLength(EXPENSE_COUNT - 1);

  expect(await readTopEdge(firstRow)).toBe(expectedTopEdge);
});

test('closing a sheet returns the focus to the row that opened it', async ({ account, openApp }) => {
  const page = await openApp(account, 'expenses');
  await getButton(page, /Day 27/).click();
  await getButton(getSheet(page), 'Close').click();
  await expect(getButton(page, /Day 27/)).toBeFocused();
});
