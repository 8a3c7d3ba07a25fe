import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { buildPetWrite, buildRecordWrite } from '../support/writes';
import { enterText, pressLabel, renderApp, TEST_USER } from './support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    assets: [{ uri: 'file:///cache/pawmanac.zip', name: 'pawmanac.zip', size: 100 }],
  }),
}));

function mockUploadReply(status: number, body: object) {
  jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status, headers: {}, body: JSON.stringify(body) });
}

test('an export is downloaded with the token and handed to the share sheet', async () => {
  const downloadFile = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, outputFile) => outputFile);
  await renderApp('archive');
  await pressLabel('Export archive');
  await screen.findByText(/Your archive is ready/);
  const [url, outputFile, { headers }] = downloadFile.mock.calls[0];
  expect([url, headers]).toEqual(['http://127.0.0.1/archive', { Authorization: 'Bearer token' }]);
  expect(shareAsync).toHaveBeenCalledWith(
    outputFile.uri,
    expect.objectContaining({ mimeType: 'application/zip' }),
  );
});

test('an uploaded archive is previewed', async () => {
  const pets = [{ id: 'a', name: 'Tofu', isInDiary: false }];
  mockUploadReply(201, {
    uploadId: 'a',
    exportedAt: TEST_USER.createdAt,
    pets,
    entryCount: 3,
    mediaCount: 0,
    videoCount: 0,
  });
  await renderApp('archive');
  await pressLabel('Choose archive');
  expect(await screen.findByRole('switch', { name: 'Tofu' })).toBeChecked();
});

test("the server's refusal of an archive is explained", async () => {
  mockUploadReply(415, { error: { code: 'unsupported_media', message: 'truncated' } });
  await renderApp('archive');
  await pressLabel('Choose archive');
  expect(await screen.findByText(/This file is cut off/)).toBeOnTheScreen();
});

test('a deleted record is restored', async () => {
  const pet = buildPetWrite();
  await renderApp('recently-deleted', {
    writes: [pet, buildRecordWrite(pet.row, { text: 'Limping', deleted: true })],
  });
  await pressLabel('Restore Limping');
  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('a change of address asks for the code', async () => {
  await renderApp('profile', { replies: { 'POST /me/email/code': '' } });
  await pressLabel('Change e-mail');
  await enterText('New e-mail', 'new@pawmanac.test');
  await pressLabel('Send code');
  expect(await screen.findByText(/we sent to new@pawmanac.test/)).toBeOnTheScreen();
});

test('deleting the account returns to Sign in', async () => {
  await renderApp('delete-account', { replies: { 'POST /me/deletion/code': '', 'POST /me/deletion': '' } });
  await pressLabel('Send confirmation code');
  await enterText('Code', '12345678');
  await pressLabel('Delete my account');
  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});

test.each([
  ['credits', 'en', 'Software and design'],
  ['privacy', 'zh', '不做追踪'],
  ['privacy', null, 'No tracking'],
])('/app/%s with language %s shows %j', async (screenPath, language, text) => {
  const settings = { type: 'settings', space: TEST_USER.id, row: TEST_USER.id, set: { language } };
  await renderApp(screenPath, { writes: [settings] });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
