import type { Locator, Page } from '@playwright/test';
import { createEmail } from '../support/account';
import { getButton, getSheet, getVisibleText } from './support/actions';
import { createReminder, MIDDAY_TIME_ZONE } from './support/care';
import { expect, test } from './support/fixtures';

const MAX_TAB_COUNT = 60;

test.use({ timezoneId: MIDDAY_TIME_ZONE });

/** Presses Tab until `target` has the focus. */
async function focusWithTab(target: Locator) {
  await target.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${target} did not receive the focus within ${MAX_TAB_COUNT} Tab presses`);
}

async function activateControl(target: Locator, key = 'Enter') {
  await focusWithTab(target);
  await target.page().keyboard.press(key);
}

async function typeInField(page: Page, label: string, text: string) {
  await focusWithTab(page.getByRole('textbox', { name: label, exact: true }));
  await page.keyboard.type(text);
}

test('a keyboard user signs in, then adds a pet and a record', async ({ server, openApp }) => {
  const email = createEmail();
  const page = await openApp();
  await typeInField(page, 'E-mail', `${email}\n`);
  await expect(page.getByLabel('Code', { exact: true })).toBeFocused();
  await page.keyboard.type(`${server.mail.findCode(email)}\n`);

  await activateControl(getButton(page, 'Add pet'));
  await typeInField(page, 'Name', 'Miso');
  await activateControl(getButton(page, 'Save'));

  await activateControl(page.getByRole('tab', { name: 'Records' }), 'Space');
  await activateControl(getButton(page, 'Add record'));
  await typeInField(page, 'Notes', 'Ate well');
  await activateControl(getButton(page, 'Save'));

  await expect(page.getByTestId('timeline-entry')).toHaveText([/Ate well/]);
});

test('a keyboard user ticks a reminder', async ({ account, openApp }) => {
  await createReminder(account, (await account.createPet()).id);
  const page = await openApp(account);

  await activateControl(getButton(page, 'Done: Brush · Miso'));

  await expect(getButton(page, /^Undo.*Brush/)).toBeVisible();
});

for (const key of ['Space', 'Enter']) {
  test(`${key} checks a radio and a switch`, async ({ account, openApp }) => {
    const page = await openApp(account);
    await activateControl(getButton(page, 'Add pet'));

    for (const control of [page.getByRole('radio', { name: 'Dog' }), page.getByRole('switch')]) {
      await expect(control).not.toBeChecked();
      await activateControl(control, key);
      await expect(control).toBeChecked();
    }
  });
}

// The expense sheet focuses its first field on mount; the record sheet does not.
for (const label of ['Record', 'Expense']) {
  test(`Escape closes the ${label} sheet and returns the focus`, async ({ account, openApp }) => {
    await account.createPet();
    const page = await openApp(account);
    await activateControl(getButton(page, label));
    await expect(getSheet(page)).toBeVisible();

    await page.keyboard.press('Escape');

    await expect(getButton(page, label)).toBeFocused();
  });
}

test('the focus never enters an inactive tab', async ({ account, openApp }) => {
  await account.createPet();
  const page = await openApp(account);
  await expect(getVisibleText(page, 'Miso')).toBeVisible();
  await activateControl(page.getByRole('tab', { name: 'Records' }));
  await expect(getButton(page, 'Add record')).toBeVisible();

  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
});
