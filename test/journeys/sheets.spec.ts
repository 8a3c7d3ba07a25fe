import type { Page } from '@playwright/test';
import { createAccount } from '../support/account';
import { fillField, getButton, getSheet } from './support/actions';
import { expect, test } from './support/fixtures';

async function dragSheetDown(page: Page, distance: number) {
  const heading = getSheet(page).getByRole('heading');
  await heading.hover();
  const { x, y, width, height } = await heading.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 10 });
  await page.mouse.up();
}

test('a long drag closes a sheet and keeps its draft', async ({ account, openApp }) => {
  const page = await openApp(account);
  await getButton(page, 'Add pet').click();
  await fillField(page, 'Name', 'Miso');

  await dragSheetDown(page, 300);

  await expect(getSheet(page)).toBeHidden();
  await getButton(page, 'Add pet').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Miso');
});

test('a short drag leaves a sheet open', async ({ account, openApp }) => {
  const page = await openApp(account);
  await getButton(page, 'Add pet').click();

  await dragSheetDown(page, 30);

  await expect(getSheet(page)).toBeVisible();
});

test('a sheet lists the first of many pets, and the rest on request', async ({ server, openApp }) => {
  const account = await createAccount(server, { isPremium: true });
  for (let index = 0; index < 8; index++) await account.createPet({ name: `Kitten ${index}` });
  const page = await openApp(account, 'reminders');
  await page.getByRole('radio', { name: 'Kitten 7' }).waitFor();
  await getButton(page, 'Add reminder').click();
  await expect(getSheet(page).getByRole('checkbox')).toHaveCount(3);

  await getButton(page, 'Show 5 more').click();

  await expect(getSheet(page).getByRole('checkbox')).toHaveCount(8);
});
