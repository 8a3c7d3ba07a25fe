import { DAY_MS } from '@pawmanac/core/limits';
import type { Locator, Page } from '@playwright/test';
import { createEmail } from '../support/account';
import { getButton, getSheet, getVisibleText } from './support/actions';
import { createReminder, MIDDAY_TIME_ZONE } from './support/care';
import { expect, test } from './support/fixtures';
import { focusWithKeyboard } from './support/keyboard';

const MAX_TAB_COUNT = 60;

test.use({ timezoneId: MIDDAY_TIME_ZONE });

function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

async function activateControl(target: Locator, key = 'Enter') {
  await focusWithKeyboard(target);
  await target.page().keyboard.press(key);
}

async function typeInField(page: Page, label: string, text: string) {
  await focusWithKeyboard(page.getByRole('textbox', { name: label, exact: true }));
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

for (const [key, expectedName] of Object.entries({ ArrowRight: 'Dog', ArrowUp: 'Other' })) {
  test(`${key} on the first radio checks ${expectedName}`, async ({ account, openApp }) => {
    const page = await openApp(account, 'kitchen/calculator');
    await focusWithKeyboard(getRadio(page, 'Cat'));

    await page.keyboard.press(key);

    await expect(getRadio(page, expectedName)).toBeFocused();
    await expect(getRadio(page, expectedName)).toBeChecked();
  });
}

test('only the checked radio of a group is in the tab order', async ({ account, openApp }) => {
  const page = await openApp(account, 'kitchen/calculator');
  await activateControl(getRadio(page, 'Dog'));

  await page.keyboard.press('Tab');
  await expect(page.getByRole('textbox').first()).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(getRadio(page, 'Dog')).toBeFocused();
});

test('an arrow key focuses the next tab without opening it', async ({ account, openApp }) => {
  const page = await openApp(account);
  await focusWithKeyboard(page.getByRole('tab', { name: 'Home' }));

  await page.keyboard.press('ArrowRight');

  await expect(page.getByRole('tab', { name: 'Expenses', selected: false })).toBeFocused();
});

test('an arrow key leaves a picker open', async ({ account, openApp }) => {
  const page = await openApp(account, 'profile');
  await activateControl(getButton(page, /^Currency/));
  const options = getSheet(page).getByRole('radio');
  await focusWithKeyboard(options.first());

  await page.keyboard.press('ArrowDown');

  await expect(options.nth(1)).toBeFocused();
  await expect(options.first()).toBeChecked();
});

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

test.describe('a list that recycles its rows', () => {
  const ROW_COUNT = 30;
  const getRow = (page: Page, number: number) => getButton(page, new RegExp(`Note ${number} `));

  test.beforeEach(async ({ account }) => {
    const pet = await account.createPet();
    for (let number = 1; number <= ROW_COUNT; number++) {
      const at = new Date(Date.now() - number * DAY_MS).toISOString();
      await account.createRecord(pet.id, { text: `Note ${number}`, at });
    }
  });

  test('Tab visits every row in order', async ({ account, openApp }) => {
    const page = await openApp(account, 'records');
    await focusWithKeyboard(getRow(page, 1));

    for (let number = 2; number <= ROW_COUNT; number++) {
      await getRow(page, number).waitFor();
      await page.keyboard.press('Tab');
      await expect(getRow(page, number)).toBeFocused();
    }
  });

  test('Control+End moves to the control after it', async ({ account, openApp }) => {
    const page = await openApp(account, 'records');
    await focusWithKeyboard(getRow(page, 1));

    await page.keyboard.press('Control+End');

    await expect(getButton(page, 'Add record')).toBeFocused();
  });
});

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

test('the focus never enters a hidden month of the calendar', async ({ account, openApp }) => {
  await account.createPet();
  const page = await openApp(account, 'records');
  await activateControl(getButton(page, 'Show calendar'));
  await activateControl(getButton(page, 'Previous month'));

  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  }
});

test('Alt+T moves the focus to Undo', async ({ account, openApp }) => {
  await account.createRecord((await account.createPet()).id, { text: 'Sneezed' });
  const page = await openApp(account, 'records');
  await getButton(page, /Sneezed/).click();
  await getButton(page, 'Delete').click();
  await expect(getSheet(page)).toBeHidden();
  await getButton(page, 'Undo').waitFor();

  await page.keyboard.press('Alt+T');

  await expect(getButton(page, 'Undo')).toBeFocused();
});
