import { readFile, stat } from 'node:fs/promises';
import { createAccount, setCarer } from '../support/account';
import { BLANK_PDF, CAT_VIDEO_PATH, LONG_VIDEO_PATH } from '../support/attachments';
import {
  chooseFiles,
  disconnectApi,
  fillField,
  getButton,
  getSheet,
  getVisibleText,
  listAxeViolations,
  reconnectApi,
  saveSheet,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';

const LAB_RESULTS = { name: '血检 results.pdf', mimeType: 'application/pdf', buffer: BLANK_PDF };

/** A new owner's record form, with a note typed in. */
async function openRecordForm(server, openApp, { isPremium }) {
  const owner = await createAccount(server, { isPremium });
  const pet = await owner.createPet();
  const page = await openApp(owner, 'records');
  await getButton(page, 'Add record').last().click();
  await fillField(page, 'Notes', 'Limping');
  return { owner, pet, page };
}

async function attachCatVideo(page) {
  await chooseFiles(page, 'Choose video', CAT_VIDEO_PATH);
  await expect(getButton(page, 'Remove video')).toBeVisible({ timeout: 60_000 });
}

async function openCarerDevice(server, openApp, petId) {
  const carer = await createAccount(server);
  await setCarer(server, petId, carer);
  return openApp(carer, 'records');
}

function getNotesField(page) {
  return getSheet(page).getByLabel('Notes', { exact: true });
}

test('a video is compressed to 720p, uploaded and played on a second device', async ({ server, openApp }) => {
  const { owner, pet, page } = await openRecordForm(server, openApp, { isPremium: true });
  await attachCatVideo(page);
  await saveSheet(page);
  await waitUntilSynced(page);

  const carerPage = await openCarerDevice(server, openApp, pet.id);
  const tile = getButton(carerPage, 'Play video');
  await expect(tile.locator('img')).toHaveJSProperty('naturalWidth', 480);
  await tile.click();
  const video = carerPage.locator('video');
  await expect(video).toHaveJSProperty('ended', true);
  await expect(video).toHaveJSProperty('videoHeight', 720);
  expect(await video.evaluate((element) => element.webkitAudioDecodedByteCount)).toBeGreaterThan(0);

  const [record] = await owner.listItems('/records');
  const { bytes } = await owner.request(
    'GET',
    `/media/${record.mediaKeys.find((key) => key.endsWith('.mp4'))}`,
  );
  expect(bytes.length).toBeLessThan((await stat(CAT_VIDEO_PATH)).size);
});

test('a video saved offline survives a restart and uploads on reconnect', async ({ server, openApp }) => {
  const { owner, page } = await openRecordForm(server, openApp, { isPremium: true });
  disconnectApi(server);
  await attachCatVideo(page);
  await saveSheet(page);
  await page.reload();
  await expect(page.getByLabel('Waiting to upload')).toBeVisible();
  await reconnectApi(server, page);
  await waitUntilSynced(page);
  const [record] = await owner.listItems('/records');
  const replies = await Promise.all(record.mediaKeys.map((key) => owner.request('GET', `/media/${key}`)));
  expect(replies.map(({ headers }) => headers.get('content-type'))).toEqual(['image/jpeg', 'video/mp4']);
});

test('a video over 60 seconds is refused and the form stays', async ({ server, openApp }) => {
  const { page } = await openRecordForm(server, openApp, { isPremium: true });
  await chooseFiles(page, 'Choose video', LONG_VIDEO_PATH);
  await expect(getVisibleText(page, /longer than 60 seconds/)).toBeVisible();
  await expect(getNotesField(page)).toHaveValue('Limping');
});

test('a damaged video is refused', async ({ server, openApp }) => {
  const { page } = await openRecordForm(server, openApp, { isPremium: true });
  await chooseFiles(page, 'Choose video', { name: 'clip.mp4', mimeType: 'video/mp4', buffer: BLANK_PDF });
  await expect(getVisibleText(page, /couldn’t be converted/)).toBeVisible();
});

test('removing a video also removes its poster', async ({ server, openApp }) => {
  const { owner, page } = await openRecordForm(server, openApp, { isPremium: true });
  await attachCatVideo(page);
  await getButton(page, 'Remove video').click();
  await saveSheet(page);
  await expect.poll(() => owner.listItems('/records')).toMatchObject([{ mediaKeys: [] }]);
});

test('a free user buys Premium for video and gets the draft back', async ({ server, openApp }) => {
  const { page } = await openRecordForm(server, openApp, { isPremium: false });
  await getButton(page, 'Add video with Premium').click();
  await getButton(page, 'See Premium').click();
  await getButton(page, 'Buy Premium').click();
  await getButton(page, 'Add record').last().click();
  await expect(getNotesField(page)).toHaveValue('Limping');
  await expect(getButton(page, 'Choose video')).toBeEnabled();
});

test('a PDF opens under its name on a second device', async ({ server, openApp }) => {
  const { pet, page } = await openRecordForm(server, openApp, { isPremium: false });
  await chooseFiles(page, 'Attach PDF', LAB_RESULTS);
  await expect(getVisibleText(page, '血检 results')).toBeVisible();
  await Promise.all([page.waitForResponse('**/media'), saveSheet(page)]);

  const carerPage = await openCarerDevice(server, openApp, pet.id);
  await getButton(carerPage, /Limping/).click();
  const [download] = await Promise.all([
    carerPage.waitForEvent('download'),
    getButton(getSheet(carerPage), 'Open PDF: 血检 results').click(),
  ]);
  expect(await readFile(await download.path())).toEqual(BLANK_PDF);
});

test('a file that is not a PDF is refused in the form', async ({ server, openApp }) => {
  const { page } = await openRecordForm(server, openApp, { isPremium: false });
  await chooseFiles(page, 'Attach PDF', { ...LAB_RESULTS, buffer: Buffer.from('<html>') });
  await expect(getVisibleText(page, /isn’t a PDF/)).toBeVisible();
});

test('a form with attachments has no accessibility violations', async ({ server, openApp }) => {
  const { page } = await openRecordForm(server, openApp, { isPremium: true });
  await chooseFiles(page, 'Attach PDF', LAB_RESULTS);
  await attachCatVideo(page);
  expect(await listAxeViolations(page)).toEqual([]);
});
