import type { Page } from '@playwright/test';
import { openTab } from './support/actions';
import { expect, test } from './support/fixtures';

function getSelectedTab(page: Page) {
  return page.getByRole('tab', { selected: true });
}

test.beforeEach(({ account }) => account.createPet());

test('the address follows the selected tab', async ({ account, openApp }) => {
  const page = await openApp(account);

  await openTab(page, 'Expenses');

  await expect(page).toHaveURL(/\/app\/expenses$/);
});

test('going back selects Home again', async ({ account, openApp }) => {
  const page = await openApp(account);
  await openTab(page, 'Records');
  await page.waitForURL(/\/app\/records$/);

  await page.goBack();

  await expect(getSelectedTab(page)).toHaveAccessibleName('Home');
});

test('of two tabs pressed within one frame, the second stays selected', async ({ account, openApp }) => {
  const page = await openApp(account);

  await page.getByRole('tablist').evaluate((tabList) => {
    for (const name of ['Records', 'Expenses'])
      tabList.querySelector<HTMLElement>(`[aria-label="${name}"]`).click();
  });

  await expect(page).toHaveURL(/\/app\/expenses$/);
  await expect(getSelectedTab(page)).toHaveAccessibleName('Expenses');
});

test('Home shows a pet that arrived while another tab was selected', async ({ account, openApp }) => {
  const page = await openApp(account);
  await openTab(page, 'Records');
  await account.createPet({ name: 'Tofu' });
  await page.getByRole('radio', { name: 'Tofu' }).waitFor();

  await openTab(page, 'Home');

  await expect(page.getByTestId('pet-name').filter({ hasText: 'Tofu' })).toBeVisible();
});
