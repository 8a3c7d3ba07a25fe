import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';
import sharp from 'sharp';
import {
  CAT_PHOTO_PATH,
  chooseFiles,
  chooseOption,
  disconnectApi,
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  listAxeViolations,
  listTextsByPosition,
  reconnectApi,
  saveSheet,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a record with photos made offline reaches a second device once, after a restart', async ({
  server,
  account,
  openApp,
}) => {
  await account.createPet();
  const page = await openApp(account, 'records');
  await getButton(page, 'Add record').click();
  disconnectApi(server);
  await fillField(page, 'Notes', 'Written offline');
  await chooseFiles(page, 'Choose photo', [CAT_PHOTO_PATH, CAT_PHOTO_PATH]);
  await saveSheet(page);

  await page.reload();
  await expect(page.getByLabel('Waiting to upload')).toHaveCount(2);
  await expect(getButton(page, 'Offline')).toBeVisible();
  await reconnectApi(server, page);
  await waitUntilSynced(page);

  const entries = (await openApp(account, 'records')).getByTestId('timeline-entry');
  await expect(entries).toHaveText([/Written offline/]);
  await expect
    .poll(() =>
      entries
        .locator('img')
        .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth)),
    )
    .toEqual([451, 451]);
});

test('a sideways camera photo is stored upright within 2048 px', async ({ account, openApp }) => {
  await account.createPet();
  const buffer = await sharp(CAT_PHOTO_PATH).resize(4032, 3024).withMetadata({ orientation: 6 }).toBuffer();
  const page = await openApp(account, 'records');
  await getButton(page, 'Add record').click();
  await chooseFiles(page, 'Choose photo', { name: 'sideways.jpg', mimeType: 'image/jpeg', buffer });
  await saveSheet(page);
  await waitUntilSynced(page);

  const [record] = await account.listItems('/records');
  const { bytes } = await account.request('GET', `/media/${record.mediaKeys[0]}`);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 1536, height: 2048 });
});

test('the viewer steps through a record’s photos', async ({ account, openApp }) => {
  const pet = await account.createPet();
  const photo = await sharp(CAT_PHOTO_PATH).toBuffer();
  const uploads = await Promise.all([account.uploadFile(photo), account.uploadFile(photo)]);
  await account.createRecord(pet.id, { mediaKeys: uploads.map(({ body }) => body.key) });
  const page = await openApp(account, 'records');

  await getButton(page, 'Open photo 1').click();
  await getButton(page, 'Next photo').click();

  await expect(getVisibleText(page, 'Photo 2 of 2')).toBeVisible();
});

test('one form makes a blood pressure record for two pets', async ({ account, openApp }) => {
  await account.createPet({ name: 'Miso' });
  await account.createPet({ name: 'Tofu' });
  const page = await openApp(account, 'records');
  await getButton(page, 'Add record').click();
  await page.getByRole('checkbox', { name: 'Tofu' }).click();
  await getButton(page, 'More types').click();
  await chooseOption(getSheet(page), 'Blood pressure');
  await fillField(page, 'Systolic', '130');
  await fillField(page, 'Diastolic', '80,5');
  await saveSheet(page);

  await expect(page.getByTestId('timeline-entry')).toHaveText([/130\/80.5 mmHg/, /130\/80.5 mmHg/]);
  expect(await listAxeViolations(page)).toEqual([]);
});

test('an edit shows on another device without a refresh', async ({ account, openApp }) => {
  await account.createRecord((await account.createPet()).id, { text: 'Before' });
  const [page, otherDevice] = await Promise.all([openApp(account, 'records'), openApp(account, 'records')]);
  await expect(otherDevice.getByTestId('timeline-entry')).toContainText('Before');

  await getButton(page, /Before/).click();
  await getButton(page, 'Edit').click();
  await fillField(page, 'Notes', 'After');
  await saveSheet(page);

  await expect(otherDevice.getByTestId('timeline-entry')).toContainText('After');
});

test('a deleted record comes back with Undo', async ({ account, openApp }) => {
  await account.createRecord((await account.createPet()).id, { text: 'Keep me' });
  const page = await openApp(account, 'records');
  await getButton(page, /Keep me/).click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No records yet')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(page.getByTestId('timeline-entry')).toContainText('Keep me');
});

test('search ranks a word-start match above a match inside a type name', async ({ account, openApp }) => {
  const pet = await account.createPet();
  await account.createRecord(pet.id, { text: 'Ear drops' });
  await account.createRecord(pet.id, { text: 'Walk' });
  await account.createRecord(pet.id, { typeId: BUILT_IN_TYPE_IDS.heartRate, value: 150 });
  const page = await openApp(account, 'records');

  await page.getByLabel('Search records').fill('EAR');

  await expect
    .poll(() => listTextsByPosition(page.getByTestId('timeline-entry')))
    .toEqual([expect.stringContaining('Ear drops'), expect.stringContaining('Heart rate')]);
});

test('the calendar puts a record on its local day', async ({ account, openApp }) => {
  const now = new Date();
  const firstOfMonth = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - 1, 1, 3));
  await account.createRecord((await account.createPet()).id, {
    at: firstOfMonth.toISOString(),
    text: 'Evening in Los Angeles',
  });
  const page = await openApp(account, 'records', { timezoneId: 'America/Los_Angeles' });
  await page.clock.setFixedTime(firstOfMonth);
  await page.reload();

  await getButton(page, 'Show calendar').click();

  await expect(getButton(page, /^(28|29|30|31) .*, has entries$/)).toBeVisible();
  await expect(page.getByTestId('timeline-entry')).toContainText('Evening in Los Angeles');
});
