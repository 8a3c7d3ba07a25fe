import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream, readFileSync } from 'node:fs';
import { request as startRequest } from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { ARCHIVE_LIMITS } from '@pawmanac/core/archive/limits';
import { MINUTE_MS } from '@pawmanac/core/limits';
import { deleteAccount } from '@pawmanac/server/account/deleteAccount';
import { PART_BYTES } from '@pawmanac/server/archive/uploadParts';
import { readZip } from '@pawmanac/server/archive/zipReader';
import { runCleanup } from '@pawmanac/server/cleanup/runCleanup';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { ZipFile } from 'yazl';
import { createAccount } from '../support/account';
import { importArchive, pullAllRows, uploadArchive } from '../support/archive';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';

const FIXTURE_PATH = path.join(import.meta.dirname, '../fixtures/archive-v1.zip');
const RECORD_PAGE = 'entries/record-0001.json';

const archiveBytes = readFileSync(FIXTURE_PATH);
const archiveSource = {
  byteCount: archiveBytes.length,
  readRange: (start, end) => createReadStream(FIXTURE_PATH, { start, end: end - 1 }),
};
const contentByPath = Object.fromEntries(
  await readZip(archiveSource, (files) =>
    Promise.all(files.map(async (file) => [file.path, await buffer(file.readChunks())])),
  ),
);
const photoPath = Object.keys(contentByPath).find((filePath) => filePath.endsWith('.jpg'));

/** The fixture with some files replaced; an undefined content removes the file. */
function rebuildArchive(changes: object) {
  const zip = new ZipFile();
  for (const [filePath, content] of Object.entries({ ...contentByPath, ...changes }))
    if (content !== undefined) zip.addBuffer(Buffer.from(content), filePath);
  zip.end();
  return buffer(zip.outputStream);
}

function replaceText(filePath: string, searchText: string, replacement: string) {
  return rebuildArchive({ [filePath]: contentByPath[filePath].toString().replace(searchText, replacement) });
}

function flipPhotoByte() {
  const bytes = Buffer.from(archiveBytes);
  bytes[bytes.indexOf(contentByPath[photoPath]) + 100] ^= 1;
  return bytes;
}

describe.each(BACKENDS)('archive format on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let account;

  const startUpload = (byteCount: number) =>
    startRequest(`${server.url}/archive/uploads`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${account.token}`,
        'Content-Type': 'application/zip',
        'Content-Length': byteCount,
      },
    });

  beforeEach(async () => void (account = await createAccount(server)));

  // Never regenerate this fixture: it stands for the archives that users already hold.
  test('a version 1 archive opens', async () => {
    expect(await importArchive(server, account, archiveBytes)).toEqual({
      addedPetCount: 2,
      addedEntryCount: 17,
      addedMediaCount: 1,
      deferredVideoCount: 0,
      refusedCount: 0,
    });
    const { photoKey } = (await account.listItems('/pets')).find(({ name }) => name === 'Miso');
    expect((await account.request('GET', `/media/${photoKey}`)).bytes).toEqual(contentByPath[photoPath]);
  });

  test('an archive that was unpacked and zipped again opens', async () => {
    const rezipped = await rebuildArchive({ 'media/.DS_Store': 'x', '__MACOSX/._manifest.json': 'x' });
    expect(await importArchive(server, account, rezipped)).toMatchObject({
      addedPetCount: 2,
      refusedCount: 0,
    });
  });

  test.each([
    ['is empty', () => Buffer.alloc(0), 'unsupported_media'],
    ['is cut in half', () => archiveBytes.subarray(0, archiveBytes.length / 2), 'unsupported_media'],
    ['lacks its last byte', () => archiveBytes.subarray(0, -1), 'unsupported_media'],
    ['has a flipped bit', flipPhotoByte, 'unsupported_media'],
    ['lacks its manifest', () => rebuildArchive({ 'manifest.json': undefined }), 'unsupported_media'],
    ['lacks a page', () => rebuildArchive({ [RECORD_PAGE]: undefined }), 'unsupported_media'],
    ['lacks a photo', () => rebuildArchive({ [photoPath]: undefined }), 'unsupported_media'],
    ['has malformed JSON', () => rebuildArchive({ [RECORD_PAGE]: '[{' }), 'unsupported_media'],
    ['has an invalid entry', () => replaceText(RECORD_PAGE, '"at":"', '"at":"x'), 'unsupported_media'],
    ['has a newer version', () => replaceText('manifest.json', '"version": 1', '"version": 99'), 'conflict'],
    ['has an unknown field', () => replaceText(RECORD_PAGE, '"at":', '"mood":1,"at":'), 'conflict'],
    ['has an unknown type', () => rebuildArchive({ 'entries/hologram-0001.json': '[]' }), 'conflict'],
    [
      'has an oversized page',
      () => rebuildArchive({ [RECORD_PAGE]: Buffer.alloc(ARCHIVE_LIMITS.jsonFileBytes + 1) }),
      'too_large',
    ],
  ])(
    'an archive that %s is refused and changes nothing',
    async (_description, createContent, expectedCode) => {
      expect((await importArchive(server, account, await createContent())).error.code).toBe(expectedCode);
      expect(await pullAllRows(account)).toEqual([]);
      expect(await server.context.database.stores.media.sumUploadedBytes(account.user.id)).toBe(0);
    },
  );

  test('a file past the size limit is refused before its body is sent', async () => {
    const request = startUpload(ARCHIVE_LIMITS.totalBytes + 1);
    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('a media file that an upload would refuse is reported, and its entry still arrives', async () => {
    const result = await importArchive(
      server,
      account,
      await rebuildArchive({ [photoPath]: '<html></html>' }),
    );
    expect(result).toMatchObject({ addedPetCount: 2, addedMediaCount: 0, refusedCount: 1 });
  });

  test("another user's upload is not found", async () => {
    const { uploadId } = (await uploadArchive(server, account, archiveBytes)).body;
    const other = await createAccount(server);
    expect((await other.request('POST', '/archive/imports', { uploadId })).status).toBe(404);
  });

  test('a photo that spans two parts of the upload arrives whole', async () => {
    const photo = contentByPath[photoPath];
    const zip = new ZipFile();
    const files = { padding: Buffer.alloc(PART_BYTES - photo.length), [photoPath]: photo, ...contentByPath };
    for (const [filePath, content] of Object.entries(files))
      zip.addBuffer(content, filePath, { compress: false });
    zip.end();
    await importArchive(server, account, await buffer(zip.outputStream));
    const { photoKey } = (await account.listItems('/pets')).find(({ name }) => name === 'Miso');
    expect((await account.request('GET', `/media/${photoKey}`)).bytes).toEqual(photo);
  });

  describe("an upload's blobs", () => {
    const uploadFixture = async () => (await uploadArchive(server, account, archiveBytes)).body.uploadId;
    const startImport = (uploadId: string) => account.request('POST', '/archive/imports', { uploadId });
    const getFirstBlobId = () => vi.mocked(server.context.blobs.putBlob).mock.calls[0][0];
    const waitForDeletion = (blobId: string) =>
      vi.waitFor(() => expect(server.context.blobs.deleteBlob).toHaveBeenCalledWith(blobId), MINUTE_MS);

    beforeEach(() => {
      vi.spyOn(server.context.blobs, 'putBlob');
      vi.spyOn(server.context.blobs, 'deleteBlob');
    });
    afterEach(() => void vi.restoreAllMocks());

    async function runCleanupAfter(durationMs: number) {
      server.advanceClock(durationMs);
      await runCleanup(server.context);
    }

    test.each([
      ['its import', startImport],
      ['the next upload', uploadFixture],
      ["the account's deletion", () => deleteAccount(server.context, account.user.id)],
      ['its expiry', () => runCleanupAfter(ARCHIVE_LIMITS.uploadLifetimeMs + MINUTE_MS)],
    ])('are deleted by %s', async (_description, runAction) => {
      await runAction(await uploadFixture());
      await waitForDeletion(getFirstBlobId());
    });

    test('are deleted if the client disconnects', async () => {
      const request = startUpload(2 * PART_BYTES).on('error', () => undefined);
      request.write(randomBytes(PART_BYTES));
      const blobId = await vi.waitFor(getFirstBlobId, MINUTE_MS);
      request.destroy();
      await waitForDeletion(blobId);
    });

    test('outlast a clean-up within their lifetime', async () => {
      const uploadId = await uploadFixture();
      await runCleanupAfter(ARCHIVE_LIMITS.uploadLifetimeMs / 2);
      expect((await startImport(uploadId)).status).toBe(200);
    });

    test('are not reported as damaged while the blob store is unreachable', async () => {
      const uploadId = await uploadFixture();
      const failure = Object.assign(new Error('connection refused'), { code: 'ECONNREFUSED' });
      vi.spyOn(server.context.blobs, 'readBlob').mockRejectedValue(failure);
      expect((await startImport(uploadId)).status).toBe(503);
    });
  });
});
