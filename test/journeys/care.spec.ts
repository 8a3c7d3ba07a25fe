import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';
import {
  chooseOption,
  disconnectApi,
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  listAxeViolations,
  listTextsByPosition,
  openTab,
  reconnectApi,
  saveSheet,
  waitUntilSynced,
} from './support/actions';
import {
  createMedicine,
  createReminder,
  createSharedPet,
  getCareRow,
  getDateInDays,
  getInstantInDays,
  MIDDAY_TIME_ZONE,
} from './support/care';
import { expect, test } from './support/fixtures';

test.use({ timezoneId: MIDDAY_TIME_ZONE });

test.describe('items', () => {
  test.beforeEach(async ({ account }) => {
    await account.createResource('/items', { name: 'Litter', category: 'Bulk', qty: 2, unit: 'bags' });
    await account.createResource('/items', { name: 'PÂTÉ', expiresAt: getDateInDays(90) });
    await account.createResource('/items', { name: 'Drops', expiresAt: getDateInDays(-1) });
  });

  test('are sorted by expiry, and expired in words', async ({ account, openApp }) => {
    const page = await openApp(account, 'items');
    await expect
      .poll(async () => (await listTextsByPosition(getCareRow(page, /./))).join())
      .toMatch(/Drops.*Expired.*PÂTÉ.*Litter/s);
  });

  test('are found by search', async ({ account, openApp }) => {
    const page = await openApp(account, 'items');
    await page.getByLabel('Search items').fill('pate');
    await expect(getCareRow(page, /./)).toHaveText([/PÂTÉ/]);
  });

  test("are filtered by the user's own category", async ({ account, openApp }) => {
    const page = await openApp(account, 'items');
    await chooseOption(page, 'Bulk');
    await expect(getCareRow(page, /./)).toHaveText([/Litter/]);
  });

  test('are used up one at a time', async ({ account, openApp }) => {
    const page = await openApp(account, 'items');
    await getButton(page, 'Use one · Litter').click();
    await expect(getCareRow(page, 'Litter')).toContainText('1 bags');
    await getButton(page, 'Use one · Litter').click();
    await expect(getCareRow(page, 'Litter')).toContainText('Used up');
  });
});

test.describe('reminders', () => {
  let pet;
  test.beforeEach(async ({ account }) => void (pet = await account.createPet()));

  test('a repeat of every 2 weeks is saved with its time zone', async ({ account, openApp }) => {
    const page = await openApp(account);
    await getButton(page, 'Add reminder').click();
    await fillField(page, 'Title', 'Trim nails');
    await chooseOption(getSheet(page), 'Weekly');
    await fillField(page, 'Every', '2');
    await saveSheet(page);
    await expect
      .poll(() => account.listItems('/reminders'))
      .toMatchObject([{ petId: pet.id, repeat: 'weekly', interval: 2, timeZone: MIDDAY_TIME_ZONE }]);
  });

  test('a skip can be undone', async ({ account, openApp }) => {
    await createReminder(account, pet.id);
    const page = await openApp(account);
    await getButton(page, 'Skip: Brush · Miso').click();
    await expect(getCareRow(page, 'Brush')).toContainText('Skipped');
    await getButton(page, 'Undo: Brush · Miso').click();
    await expect(getCareRow(page, 'Brush')).toContainText('Overdue');
  });

  test('a snoozed reminder alerts when the snooze ends', async ({ account, openApp }) => {
    await createReminder(account, pet.id);
    const page = await openApp(account);
    await getButton(page, /^Brush/).click();
    await getButton(page, '15 min').click();
    await expect(getCareRow(page, 'Brush')).toContainText('Snoozed until');
    await waitUntilSynced(page);

    await page.clock.setSystemTime(Date.now() + 15 * 60_000);
    await getButton(page.getByRole('status'), 'Open').click();
    await expect(getSheet(page)).toContainText('Brush');
  });

  test('done for all ticks the task of each pet', async ({ account, openApp }) => {
    const otherPet = await account.createPet({ name: 'Tofu' });
    for (const { id } of [pet, otherPet]) await createReminder(account, id);
    await getButton(await openApp(account), 'Done for both pets · Brush').click();
    await expect.poll(() => account.listItems('/reminders')).toMatchObject([{ done: true }, { done: true }]);
  });

  test('three reminders ticked during a slow sync all stay ticked', async ({ server, account, openApp }) => {
    const titles = ['Brush', 'Comb', 'Weigh'];
    for (const title of titles) await createReminder(account, pet.id, { title });
    const page = await openApp(account);
    server.setFault(({ path }) => (path === '/sync' ? { kind: 'delay', delayMs: 500 } : undefined));
    for (const title of titles) await getButton(page, `Done: ${title} · Miso`).click();
    await expect
      .poll(() => account.listItems('/reminders'))
      .toMatchObject(titles.map(() => ({ done: true })));
    await waitUntilSynced(page);
    await expect(getButton(page, /^Undo: /)).toHaveCount(3);
  });

  test('a new vaccine record offers its next reminder', async ({ account, openApp }) => {
    const page = await openApp(account);
    await Promise.all([page.waitForResponse(/care-intervals/), getButton(page, 'Record').click()]);
    await chooseOption(getSheet(page), 'Vaccine');
    await fillField(page, 'Notes', 'Rabies');
    await saveSheet(page);
    await getButton(page, 'Remind me').click();
    await expect
      .poll(() => account.listItems('/reminders'))
      .toMatchObject([{ title: 'Next vaccine · Rabies' }]);
  });

  test("a deworming record's default date can be changed", async ({ account, openApp }) => {
    await account.createRecord(pet.id, { typeId: BUILT_IN_TYPE_IDS.deworming, text: 'Tablet' });
    const page = await openApp(account, 'records');
    await getButton(page, /Tablet/).click();
    await getButton(page, 'Change date').click();
    await fillField(page, 'Date', '2040-05-06');
    await saveSheet(page);
    await expect(getButton(page, /^Reminder set · 6 May 2040/)).toBeVisible();
  });
});

test.describe('shared doses and meals', () => {
  const DONE_LABEL = 'Done: Insulin · Miso';
  const WAITING_PULL_URL = /\/sync\?.*wait=/;
  let owner, carer, pet, medicineId;

  test.beforeEach(async ({ server }) => {
    ({ owner, carer, pet } = await createSharedPet(server));
    medicineId = await createMedicine(owner, pet.id, {
      startDate: getDateInDays(-1),
      minGapHours: 8,
      supply: 7,
    });
  });

  test('a dose shows in the other browser without a refresh', async ({ openApp }) => {
    const ownerPage = await openApp(owner);
    await expect(getCareRow(ownerPage, 'Insulin')).toContainText('Overdue');
    await getButton(await openApp(carer), DONE_LABEL).click();
    await expect(getCareRow(ownerPage, 'Insulin')).toContainText(/Given 1[23]:\d\d · Test carer/);
  });

  test('doses logged offline in both browsers both stay, flagged', async ({ server, openApp }) => {
    const pages = [await openApp(owner), await openApp(carer)];
    for (const page of pages) await expect(getButton(page, DONE_LABEL)).toBeVisible();
    disconnectApi(server);
    for (const page of pages) {
      await getButton(page, DONE_LABEL).click();
      await expect(getCareRow(page, 'Insulin')).toContainText('Given');
    }
    for (const page of pages) await reconnectApi(server, page);
    for (const page of pages)
      await expect(getVisibleText(page, /^Given .* Possible double dose$/)).toHaveCount(2);
  });

  test('a device that cannot sync says that it cannot check', async ({ server, openApp }) => {
    const page = await openApp(carer);
    await expect(getButton(page, DONE_LABEL)).toBeVisible();
    disconnectApi(server);
    await getButton(page, /^Insulin/).click();
    await expect(getSheet(page)).toContainText(/Can’t check, last synced \d/);
  });

  test('an opened dose syncs before it offers Done', async ({ openApp }) => {
    const page = await openApp(carer);
    await expect(getButton(page, DONE_LABEL)).toBeVisible();
    await page.route('**/sync?*', () => undefined);
    await getButton(page, /^Insulin/).click();
    await getButton(getSheet(page), DONE_LABEL).waitFor();
    expect(await getSheet(page).innerText()).toContain('Can’t check');
  });

  test('a server that does not answer never blocks a dose', async ({ openApp }) => {
    const page = await openApp(carer);
    await expect(getButton(page, DONE_LABEL)).toBeVisible();
    await page.route('**/sync?*', () => undefined);
    await getButton(page, DONE_LABEL).click();
    await expect(getCareRow(page, 'Insulin')).toContainText('Given');
  });

  test('the check with the server finds a dose that this device has not seen', async ({
    server,
    openApp,
  }) => {
    const page = await openApp(carer);
    await expect(getButton(page, DONE_LABEL)).toBeVisible();
    await page.route(WAITING_PULL_URL, () => undefined);
    // A sync request replaces the open pull with one that the route never answers.
    await Promise.all([page.waitForRequest(WAITING_PULL_URL), reconnectApi(server, page)]);
    await getButton(await openApp(owner), DONE_LABEL).click();
    await expect
      .poll(async () => (await owner.pullPage()).rows.map(({ type }) => type))
      .toContain('completion');

    await getButton(page, DONE_LABEL).click();
    await expect(getSheet(page)).toContainText(/A dose was already given.*Test owner/s);
  });

  test('a dose inside the minimum gap is logged once confirmed', async ({ openApp }) => {
    const page = await openApp(owner, `medicines/${medicineId}`);
    await getButton(page, DONE_LABEL).click();
    await expect(getCareRow(page, 'Insulin')).toContainText('Given');
    await getButton(page, 'Extra dose').click();
    await getButton(page, 'Save').click();
    await getButton(page, 'Log another').click();
    await expect(getButton(page, /Possible double dose$/)).toHaveCount(2);
  });

  test('a missed dose can be logged afterwards', async ({ openApp }) => {
    const page = await openApp(owner, `medicines/${medicineId}`);
    await getButton(page, 'Yesterday 8:00 · Missed').click();
    await saveSheet(page);
    await expect(getButton(page, 'Yesterday 8:00 · 2 units · Given 8:00 · You')).toBeVisible();
  });

  test('a supply of less than a week warns', async ({ openApp }) => {
    const page = await openApp(owner);
    await getButton(page, DONE_LABEL).click();
    await expect(getVisibleText(page, /Running low: 6 doses left/)).toBeVisible();
  });

  test('moving a given dose to a later time does not make it due again', async ({ openApp }) => {
    const page = await openApp(owner, `medicines/${medicineId}`);
    await getButton(page, DONE_LABEL).click();
    await getButton(page, 'Edit medicine').click();
    await fillField(page, 'Time 1', '20:00');
    await saveSheet(page);
    await expect(getCareRow(page, 'Insulin')).toHaveText([/20:00.*Given/]);
  });

  test('a double tap repeats the last meal once', async ({ openApp }) => {
    await carer.createResource('/feed-logs', {
      petId: pet.id,
      at: getInstantInDays(0, '07:00'),
      food: 'Kibble',
      grams: 25,
    });
    const page = await openApp(owner);
    const card = page.getByTestId('sortable-pets');
    await expect(card).toContainText(/25 of 60 g today.*Test carer/);
    await getButton(page, /^Repeat last meal/).dblclick();
    await waitUntilSynced(page);
    await expect(card).toContainText(/50 of 60 g today.*You/);
  });

  test('the calendar shows doses, meals and completed reminders with records', async ({ openApp }) => {
    await owner.createRecord(pet.id, { text: 'Playful' });
    await owner.createResource('/feed-logs', {
      petId: pet.id,
      at: getInstantInDays(0, '07:00'),
      food: 'Kibble',
      grams: 25,
    });
    await createReminder(owner, pet.id, { done: true });
    const page = await openApp(owner);
    await getButton(page, DONE_LABEL).click();
    await openTab(page, 'Records');
    await getButton(page, 'Show calendar').click();
    await expect
      .poll(async () => (await listTextsByPosition(page.getByTestId('timeline-entry'))).join())
      .toMatch(/Insulin.*Brush.*Playful.*Kibble/s);
  });

  test('the care screens have no accessibility violations', async ({ server, openApp }) => {
    await owner.createResource('/items', { name: 'Drops', expiresAt: getDateInDays(-1) });
    await owner.createResource('/invites', { petId: pet.id });
    const page = await openApp(owner);
    for (const [screenPath, buttonName] of [
      ['', DONE_LABEL],
      ['reminders', DONE_LABEL],
      [`medicines/${medicineId}`, 'Extra dose'],
      ['items', 'Use one · Drops'],
      [`pets/${pet.id}/members`, 'Copy code'],
    ]) {
      await page.goto(`${server.url}/app/${screenPath}`);
      await expect(getButton(page, buttonName)).toBeVisible();
      expect(await listAxeViolations(page)).toEqual([]);
    }
  });
});

test.describe('without a living pet', () => {
  test.beforeEach(({ account }) => account.createPet({ status: 'deceased', deathDate: '2024-03-05' }));

  test('Home does not offer a meal', async ({ account, openApp }) => {
    const page = await openApp(account);
    await expect(getButton(page, 'Record')).toBeVisible();
    await expect(getButton(page, 'Feed')).toHaveCount(0);
  });

  test('Medicines offers a new pet instead of a new course', async ({ account, openApp }) => {
    const page = await openApp(account);
    await getButton(page, 'Medicine').click();
    await expect(getVisibleText(page, 'Add a pet first, then their medicines.')).toBeVisible();
    await expect(getButton(page, 'Add medicine')).toHaveCount(0);
  });
});
