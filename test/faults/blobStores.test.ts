import { randomBytes, randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createPostgresBlobStore } from '@pawmanac/server/media/postgresBlobStore';
import { createS3BlobStore } from '@pawmanac/server/media/s3BlobStore';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createDirectoryBlobStore } from '../../dev/server/directoryBlobStore';
import { createAccount } from '../support/account';
import { PHOTO_PATH } from '../support/device';
import { startSeaweedFs } from './support/seaweedFs';
import { registerSuiteDeployment } from './support/suiteDeployment';

const POSTGRES_CHUNK_BYTES = 512 * 1024;
const CONTENT = randomBytes(2 * POSTGRES_CHUNK_BYTES + 100);

const deployment = registerSuiteDeployment();
let seaweedFs, server, directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'pawmanac-media-'));
  server = await deployment.startServer();
  seaweedFs = await startSeaweedFs();
});
afterAll(() => Promise.all([seaweedFs?.stop(), rm(directory, { recursive: true })]));

describe.each([
  ['directory', () => createDirectoryBlobStore(directory)],
  ['PostgreSQL', () => createPostgresBlobStore(server.context.database)],
  ['S3', () => createS3BlobStore(seaweedFs.settings)],
])('the %s store', (_name, createStore) => {
  let store, blobId;
  const readRange = async (start: number, end: number, id = blobId) =>
    buffer(await store.readBlob(id, { start, end }));

  beforeEach(async () => {
    [store, blobId] = [createStore(), randomUUID()];
    await store.putBlob(blobId, new Blob([CONTENT]));
  });

  test.each([
    [0, CONTENT.length - 1],
    [0, 0],
    [POSTGRES_CHUNK_BYTES - 1, POSTGRES_CHUNK_BYTES],
    [POSTGRES_CHUNK_BYTES, 2 * POSTGRES_CHUNK_BYTES - 1],
    [CONTENT.length - 1, CONTENT.length - 1],
  ])('reads bytes %i to %i', async (start, end) => {
    expect((await readRange(start, end)).equals(CONTENT.subarray(start, end + 1))).toBe(true);
  });

  test('stores a blob that is backed by a file', async () => {
    const [photoId, expected] = [randomUUID(), await readFile(PHOTO_PATH)];

    await store.putBlob(photoId, await openAsBlob(PHOTO_PATH));

    expect((await readRange(0, expected.length - 1, photoId)).equals(expected)).toBe(true);
  });

  test('fails to read a deleted blob', async () => {
    await store.deleteBlob(blobId);

    await expect(readRange(0, 0)).rejects.toThrow();
  });

  test('ignores the deletion of an unknown blob', async () => {
    await store.deleteBlob(randomUUID());

    expect(await readRange(0, 0)).toHaveLength(1);
  });
});

describe('a server that changes to S3', () => {
  let s3Settings, s3Server, account, key, expectedBytes;

  const countChunks = async () =>
    (await server.context.database.pool.query('select from blob_chunks')).rowCount;
  const downloadFile = async (mediaKey: string) => (await account.request('GET', `/media/${mediaKey}`)).bytes;

  beforeAll(async () => {
    const { bucketUrl, accessKeyId, secretAccessKey } = seaweedFs.settings;
    s3Settings = { S3_URL: bucketUrl, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey };
    s3Server = await deployment.startServer(s3Settings);
  });

  beforeEach(async () => {
    const uploader = await createAccount(server);
    key = (await uploader.uploadFile(await readFile(PHOTO_PATH))).body.key;
    expectedBytes = (await uploader.request('GET', `/media/${key}`)).bytes;
    account = await createAccount(s3Server, { email: uploader.user.email });
  });

  test('still serves a file that is in PostgreSQL', async () => {
    expect((await downloadFile(key)).equals(expectedBytes)).toBe(true);
  });

  test('stores a new file outside PostgreSQL', async () => {
    const chunkCount = await countChunks();

    const { body } = await account.uploadFile(await readFile(PHOTO_PATH));

    expect((await downloadFile(body.key)).equals(expectedBytes)).toBe(true);
    expect(await countChunks()).toBe(chunkCount);
  });

  test('serves a file that move-media has taken out of PostgreSQL', async () => {
    await deployment.runCommand('moveMedia', [], s3Settings);

    expect((await downloadFile(key)).equals(expectedBytes)).toBe(true);
    expect(await countChunks()).toBe(0);
  });

  test('loses no file if the store refuses move-media', async () => {
    const moving = deployment.runCommand('moveMedia', [], { ...s3Settings, S3_SECRET_ACCESS_KEY: 'wrong' });

    await expect(moving).rejects.toMatchObject({ stdout: expect.stringContaining('status 403') });
    expect((await downloadFile(key)).equals(expectedBytes)).toBe(true);
  });
});
