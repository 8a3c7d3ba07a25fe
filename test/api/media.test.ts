import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, setCarer } from '../support/account';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';

const createImage = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } }).jpeg();

describe.each(BACKENDS)('media on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let owner, other, pet, key;

  beforeEach(async () => {
    [owner, other] = await Promise.all([createAccount(server), createAccount(server)]);
    pet = await owner.createPet();
    key = (await owner.uploadFile(await createImage().toBuffer())).body.key;
  });

  test('a photo is made upright, resized and stripped of its location', async () => {
    const photo = await createImage(4032, 3024)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
      .toBuffer();
    const { bytes } = await owner.request('GET', `/media/${(await owner.uploadFile(photo)).body.key}`);
    const { width, height, exif } = await sharp(bytes).metadata();
    expect({ width, height, exif }).toEqual({ width: 1536, height: 2048, exif: undefined });
  });

  test('a retry keeps the first bytes', async () => {
    await owner.uploadFile(await createImage(80, 80).toBuffer(), key);
    expect((await sharp((await owner.request('GET', `/media/${key}`)).bytes).metadata()).width).toBe(40);
  });

  test('a file that is not a supported image is refused', async () => {
    expect((await owner.uploadFile(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'))).status).toBe(
      415,
    );
  });

  test('a truncated photo is refused', async () => {
    expect((await owner.uploadFile((await createImage(900, 900).toBuffer()).subarray(0, 900))).status).toBe(
      415,
    );
  });

  test('a key must start with the uploader’s id', async () => {
    expect((await other.uploadFile(await createImage().toBuffer(), `${owner.user.id}_x.jpg`)).status).toBe(
      400,
    );
  });

  test('a range across storage chunks returns exactly those bytes', async () => {
    const noise = await sharp(randomBytes(1200 * 1200 * 3), {
      raw: { width: 1200, height: 1200, channels: 3 },
    })
      .jpeg({ quality: 95 })
      .toBuffer();
    const { status, bytes } = await owner.request(
      'GET',
      `/media/${(await owner.uploadFile(noise)).body.key}`,
      undefined,
      { Range: 'bytes=524000-525000' },
    );
    expect([status, bytes]).toEqual([206, noise.subarray(524_000, 525_001)]);
  });

  test('a member reads a photo only while a shared row refers to it', async () => {
    await setCarer(server, pet.id, other);
    const record = await owner.createRecord(pet.id, { mediaKeys: [key] });
    expect((await other.request('GET', `/media/${key}?size=thumb`)).status).toBe(200);
    await owner.request('PATCH', `/records/${record.id}`, { mediaKeys: [] });
    expect((await other.request('GET', `/media/${key}`)).status).toBe(404);
  });

  test('a non-member cannot gain access by referring to a key', async () => {
    await expect(other.createPet({ photoKey: key })).rejects.toThrow('404');
  });
});
