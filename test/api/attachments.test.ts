import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { LIMITS } from '@pawmanac/core/limits';
import { createMediaKey, getPosterKey } from '@pawmanac/core/media/keys';
import { updateUser } from '@pawmanac/server/auth/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, setCarer } from '../support/account';
import { BLANK_PDF, CAT_VIDEO_PATH, LONG_VIDEO_PATH } from '../support/attachments';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';

const CAT_VIDEO = readFileSync(CAT_VIDEO_PATH);
const LOCATION_BOX_TYPE = 'loci';

describe.each(BACKENDS)('attachments on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let premium, free, pet;

  beforeEach(async () => {
    [premium, free] = await Promise.all([createAccount(server, { isPremium: true }), createAccount(server)]);
    pet = await premium.createPet();
  });

  const createKeys = (kind, count) =>
    Array.from({ length: count }, () => createMediaKey(premium.user.id, randomUUID(), kind));

  async function uploadAndDownload(account, bytes) {
    const { key } = (await account.uploadFile(bytes)).body;
    const reply = await account.request('GET', `/media/${key}`);
    expect(reply.status).toBe(200);
    return reply;
  }

  test('a video is served as MP4', async () => {
    expect((await uploadAndDownload(premium, CAT_VIDEO)).headers.get('content-type')).toBe('video/mp4');
  });

  test('a video is stripped of its location', async () => {
    const { bytes } = await uploadAndDownload(premium, CAT_VIDEO);
    expect([CAT_VIDEO.includes(LOCATION_BOX_TYPE), bytes.includes(LOCATION_BOX_TYPE)]).toEqual([true, false]);
  });

  test('uploading a stored video again leaves its bytes unchanged', async () => {
    const first = await uploadAndDownload(premium, CAT_VIDEO);
    const second = await uploadAndDownload(premium, first.bytes);
    expect(second.bytes.equals(first.bytes)).toBe(true);
  });

  test('a free user cannot upload a video', async () => {
    expect((await free.uploadFile(CAT_VIDEO)).status).toBe(402);
  });

  test('a video under a photo key is refused', async () => {
    expect((await free.uploadFile(CAT_VIDEO, `${free.user.id}_x.jpg`)).status).toBe(400);
  });

  test('a video over 60 seconds is refused with the limit', async () => {
    expect((await premium.uploadFile(readFileSync(LONG_VIDEO_PATH))).body.error).toEqual({
      code: 'too_large',
      message: 'file: a video is limited to 60 seconds',
    });
  });

  test.each([100, 2000, 200_000])('a video truncated to %i bytes is refused', async (byteCount) => {
    expect((await premium.uploadFile(CAT_VIDEO.subarray(0, byteCount))).status).toBe(415);
  });

  test('a video that is not H.264 is refused', async () => {
    const otherCodec = Buffer.from(CAT_VIDEO.toString('latin1').replaceAll('avc1', 'mp4v'), 'latin1');
    expect((await premium.uploadFile(otherCodec)).body.error.message).toBe('file: has no H.264 video track');
  });

  test('a free carer can read the owner’s video', async () => {
    const { key } = (await premium.uploadFile(CAT_VIDEO)).body;
    await premium.createRecord(pet.id, { mediaKeys: [key] });
    await setCarer(server, pet.id, free);
    expect((await free.request('GET', `/media/${key}`)).status).toBe(200);
  });

  describe('after premium has lapsed', () => {
    let key;

    beforeEach(async () => {
      key = (await premium.uploadFile(CAT_VIDEO)).body.key;
      await updateUser(server.context, premium.user.id, { isPremium: false });
    });

    test('the video can be read', async () => {
      expect((await premium.request('GET', `/media/${key}`)).status).toBe(200);
    });

    test('a record can refer to the video', async () => {
      expect((await premium.createRecord(pet.id, { mediaKeys: [key] })).mediaKeys).toEqual([key]);
    });

    test('a retry of its upload succeeds', async () => {
      expect((await premium.uploadFile(CAT_VIDEO, key)).status).toBe(201);
    });
  });

  test('a free user’s PDF is stored unchanged', async () => {
    const { headers, bytes } = await uploadAndDownload(free, BLANK_PDF);
    expect([headers.get('content-type'), bytes]).toEqual(['application/pdf', BLANK_PDF]);
  });

  test('a PDF over the size limit is refused', async () => {
    expect((await free.uploadFile(Buffer.concat([BLANK_PDF], LIMITS.documentBytes + 1))).status).toBe(413);
  });

  test('a record holds 9 photos, 5 PDFs and a video with its poster', async () => {
    const [videoKey] = createKeys('video', 1);
    const mediaKeys = [
      ...createKeys('photo', 9),
      ...createKeys('document', 5),
      videoKey,
      getPosterKey(videoKey),
    ];
    expect((await premium.createRecord(pet.id, { mediaKeys })).mediaKeys).toEqual(mediaKeys);
  });

  test.each([
    ['photo', 9],
    ['video', 1],
    ['document', 5],
  ])('a record’s %s count is limited to %i', async (kind, limit) => {
    await expect(premium.createRecord(pet.id, { mediaKeys: createKeys(kind, limit + 1) })).rejects.toThrow(
      `mediaKeys: ${kind} count exceeds the limit of ${limit}`,
    );
  });

  test('an update cannot list a second video', async () => {
    const mediaKeys = createKeys('video', 2);
    const record = await premium.createRecord(pet.id, { mediaKeys: mediaKeys.slice(0, 1) });
    expect((await premium.request('PATCH', `/records/${record.id}`, { mediaKeys })).status).toBe(400);
  });
});
