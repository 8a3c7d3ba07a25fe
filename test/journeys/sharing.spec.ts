import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createAccount, type TestAccount } from '../support/account';
import { CAT_PHOTO_PATH, getButton, getVisibleText, reconnectApi } from './support/actions';
import { createMedicine, createSharedPet, getCareRow, MIDDAY_TIME_ZONE } from './support/care';
import { expect, test } from './support/fixtures';

test.use({ timezoneId: MIDDAY_TIME_ZONE });

test('an unknown code says "Code invalid"', async ({ server, openApp }) => {
  const page = await openApp(
    await createAccount(server, { displayName: 'Test carer' }),
    'join?code=AAAAAAAA',
  );
  await getButton(page, 'Join').click();
  await expect(getVisibleText(page, 'Code invalid')).toBeVisible();
});

test('a carer who leaves loses the pet', async ({ server, openApp }) => {
  const { carer, pet } = await createSharedPet(server);
  const page = await openApp(carer, `pets/${pet.id}/members`);
  await getButton(page, 'Leave shared care').click();
  await getButton(page, 'Leave').click();
  await expect(getVisibleText(page, 'No pets yet')).toBeVisible();
});

test('an accepted handover swaps the roles', async ({ server, openApp }) => {
  const { owner, carer, pet } = await createSharedPet(server);
  const ownerPage = await openApp(owner, `pets/${pet.id}/members`);
  await getButton(ownerPage, /^Test carer/).click();
  await getButton(ownerPage, 'Make them the owner').click();
  await getButton(ownerPage, 'Send offer').click();

  await getButton(await openApp(carer), 'Accept').click();
  await expect(getButton(ownerPage, 'Leave shared care')).toBeVisible();
  expect(await carer.listItems('/pets')).toMatchObject([{ ownerId: carer.user.id }]);
});

test.describe('a removed carer', () => {
  let ownerPage: Page, carerPage: Page, carer: TestAccount;

  function countCachedFiles() {
    return carerPage.evaluate(async (userId) => {
      const getResult = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await getResult(indexedDB.open(`media-${userId}`));
      return getResult(database.transaction('cache').objectStore('cache').count());
    }, carer.user.id);
  }

  async function removeCarer() {
    await getButton(ownerPage, /^Test carer/).click();
    await getButton(ownerPage, 'Remove carer').click();
    await getButton(ownerPage, 'Remove').click();
    await expect(ownerPage.getByText('Test carer')).toHaveCount(0);
  }

  test.beforeEach(async ({ server, openApp }) => {
    const household = await createSharedPet(server);
    const { owner, pet } = household;
    carer = household.carer;
    const photoKey = (await owner.uploadFile(await readFile(CAT_PHOTO_PATH))).body.key;
    await owner.request('PATCH', `/pets/${pet.id}`, { photoKey });
    await createMedicine(owner, pet.id);

    ownerPage = await openApp(owner, `pets/${pet.id}/members`);
    carerPage = await openApp(carer);
    await expect(getButton(carerPage, 'Reminders, 1 due')).toBeVisible();
  });

  test('loses the pet and its reminders', async () => {
    await removeCarer();
    await expect(getVisibleText(carerPage, 'No pets yet')).toBeVisible();
    await expect(getButton(carerPage, 'Reminders')).toBeVisible();
  });

  test("loses the pet's cached photos", async () => {
    await expect.poll(countCachedFiles).toBe(1);
    await removeCarer();
    await expect.poll(countCachedFiles).toBe(0);
  });

  test('finds their waiting writes under "Not saved"', async ({ server }) => {
    server.setFault(({ headers }) =>
      headers.authorization?.includes(carer.token) ? { kind: 'fail' } : undefined,
    );
    await getButton(carerPage, 'Done: Insulin · Miso').click();
    await expect(getCareRow(carerPage, 'Insulin')).toContainText('Given');
    await removeCarer();

    await reconnectApi(server, carerPage);
    await getButton(carerPage, '1 not saved').click();
    await expect(getVisibleText(carerPage, /^Insulin · 2 units/)).toBeVisible();
  });
});
