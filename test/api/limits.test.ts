import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pawmanac/core/limits';
import { createMediaKey } from '@pawmanac/core/media/keys';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, setCarer, type TestAccount } from '../support/account';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';

function createPhoto(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

function createPets(account: TestAccount, petCount: number) {
  const petIds = Array.from({ length: petCount }, () => randomUUID());
  return account.pushWrites(
    petIds.map((id) => ({ type: 'pet', space: id, row: id, set: { name: 'Miso', species: 'cat' } })),
  );
}

describe.each(BACKENDS)('limits on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let account;

  beforeEach(async () => {
    account = await createAccount(server, { isPremium: true });
  });

  describe('an account with the maximum number of pets', () => {
    beforeEach(async () => {
      await createPets(account, LIMITS.visiblePets);
    });

    test('cannot create another', async () => {
      await expect(account.createPet()).rejects.toThrow('409: an account is limited to 200 pets');
    });

    test('cannot join another', async () => {
      const owner = await createAccount(server);
      const { code } = await owner.createResource('/invites', { petId: (await owner.createPet()).id });
      await expect(account.createResource('/invites/redeem', { code })).rejects.toThrow(
        'limited to 200 pets',
      );
    });

    test('can pull with its cursor', async () => {
      const { cursor } = await account.pullPage();
      expect((await account.pullPage(cursor)).rows).toEqual([]);
    });
  });

  test('a pet with the maximum number of members cannot be joined', async () => {
    const pet = await account.createPet();
    for (let memberCount = 1; memberCount < LIMITS.membersPerPet; memberCount++)
      await setCarer(server, pet.id, await createAccount(server));
    const { code } = await account.createResource('/invites', { petId: pet.id });
    const invitee = await createAccount(server);
    await expect(invitee.createResource('/invites/redeem', { code })).rejects.toThrow(
      'limited to 50 members',
    );
  });

  test('a push past the size limit is refused', async () => {
    const mutations = [{ id: randomUUID(), set: { text: 'x'.repeat(LIMITS.pushBytes) } }];
    expect((await account.request('POST', '/sync', { mutations })).status).toBe(413);
  });

  test('a photo past the size limit is refused', async () => {
    const photo = Buffer.concat([await createPhoto(8, 8), Buffer.alloc(LIMITS.photoBytes)]);
    expect((await account.uploadFile(photo)).status).toBe(413);
  });

  test('a photo past the pixel limit is refused', async () => {
    const width = 10_000;
    const photo = await createPhoto(width, LIMITS.photoPixels / width + 1);
    expect((await account.uploadFile(photo)).status).toBe(413);
  });

  test("an upload past the account's media limit is refused", async () => {
    const fileCount = 10;
    for (let index = 0; index < fileCount; index++) {
      await server.context.database.stores.media.insertMedia({
        key: createMediaKey(account.user.id, randomUUID(), 'video'),
        uploaderId: account.user.id,
        contentType: 'video/mp4',
        blobId: randomUUID(),
        byteCount: LIMITS.accountMediaBytes / fileCount,
        thumbnailBlobId: null,
        thumbnailByteCount: null,
        createdAt: new Date(),
      });
    }
    expect((await account.uploadFile(await createPhoto(8, 8))).body.error.code).toBe('limit_exceeded');
  });
});
