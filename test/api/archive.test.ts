import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@pawmanac/core/limits';
import { createMediaKey, getPosterKey } from '@pawmanac/core/media/keys';
import { updateUser } from '@pawmanac/server/auth/users';
import { runCleanup } from '@pawmanac/server/cleanup/runCleanup';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { seedDemo } from '../../dev/server/demo';
import { DEMO_EMAILS } from '../../dev/server/demo/household';
import { createAccount, setCarer } from '../support/account';
import { describeDiary, exportArchive, importArchive, pullAllRows, uploadArchive } from '../support/archive';
import { BLANK_PDF, CAT_VIDEO_PATH } from '../support/attachments';
import { createNoisePhoto, uploadNoisePhoto } from '../support/noisePhoto';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';
import { buildRecordWrite } from '../support/writes';

const NOTHING_ADDED = {
  addedPetCount: 0,
  addedEntryCount: 0,
  addedMediaCount: 0,
  deferredVideoCount: 0,
  refusedCount: 0,
};

/** Returns the keys of the video and its poster. */
async function uploadVideo(account) {
  const { key } = (await account.uploadFile(await readFile(CAT_VIDEO_PATH))).body;
  await account.uploadFile(await createNoisePhoto(), getPosterKey(key));
  return [key, getPosterKey(key)];
}

describe.each(BACKENDS)('archive on %s', (backend) => {
  const server = registerSuiteServer(backend);
  const otherServer = registerSuiteServer('memory');
  let exporter, importer, pet;

  const copyDiary = async (target = importer, petIds?) =>
    importArchive(server, target, await exportArchive(exporter), petIds);

  beforeEach(async () => {
    exporter = await createAccount(server, { isPremium: true });
    importer = await createAccount(server);
    pet = await exporter.createPet({ photoKey: await uploadNoisePhoto(exporter) });
  });

  test('the demo household arrives on another server with the same entries and media bytes', async () => {
    await seedDemo(server.context);
    const owner = await createAccount(server, { email: DEMO_EMAILS.owner, isPremium: true });
    const documentKey = (await owner.uploadFile(BLANK_PDF)).body.key;
    await owner.createRecord((await owner.listItems('/pets'))[0].id, {
      mediaKeys: [await uploadNoisePhoto(owner), ...(await uploadVideo(owner)), documentKey],
      documentNames: { [documentKey]: 'Blood test' },
    });
    const newcomer = await createAccount(otherServer, { isPremium: true });

    expect(await importArchive(otherServer, newcomer, await exportArchive(owner))).toMatchObject({
      addedPetCount: 2,
      refusedCount: 0,
    });
    expect(await describeDiary(newcomer)).toEqual(await describeDiary(owner));
  });

  test('arbitrary text and readings survive the round trip', async () => {
    const fields = fc.record({
      text: fc.string({ unit: 'binary' }),
      value: fc.double({ min: -1e9, max: 1e9, noNaN: true }),
    });
    await exporter.pushWrites(fc.sample(fields, 100).map((set) => buildRecordWrite(pet.id, set)));
    expect((await copyDiary()).addedEntryCount).toBe(100);
    expect(await describeDiary(importer)).toEqual(await describeDiary(exporter));
  });

  test('entries that span several pages all arrive', async () => {
    for (let pushIndex = 0; pushIndex < 3; pushIndex++)
      await exporter.pushWrites(
        Array.from({ length: 400 }, () => buildRecordWrite(pet.id, { text: '猫'.repeat(800) })),
      );
    expect((await copyDiary()).addedEntryCount).toBe(1200);
  });

  test('a second import adds nothing and keeps later edits', async () => {
    await exporter.createRecord(pet.id, { text: 'Before' });
    await copyDiary();
    await importer.request('PATCH', `/records/${(await importer.listItems('/records'))[0].id}`, {
      text: 'After',
    });
    const rows = await pullAllRows(importer);
    expect(await copyDiary()).toEqual(NOTHING_ADDED);
    expect(await pullAllRows(importer)).toEqual(rows);
  });

  test('importing into the exporting account duplicates nothing', async () => {
    await exporter.createRecord(pet.id);
    expect(await copyDiary(exporter)).toEqual(NOTHING_ADDED);
  });

  test.each([
    ['records', 0],
    ['records', 31],
    ['pets', 0],
    ['pets', 31],
  ])('importing again brings back %s deleted %d days ago', async (collection, dayCount) => {
    await exporter.createRecord(pet.id, { mediaKeys: [await uploadNoisePhoto(exporter)] });
    await copyDiary();
    await importer.request('DELETE', `/${collection}/${(await importer.listItems(`/${collection}`))[0].id}`);
    server.advanceClock(dayCount * DAY_MS);
    await runCleanup(server.context);
    await copyDiary();
    expect(await describeDiary(importer)).toEqual(await describeDiary(exporter));
  });

  test('an import brings no membership and no premium', async () => {
    await setCarer(server, pet.id, await createAccount(server));
    await copyDiary();
    const { user, members } = await importer.pullPage();
    expect(user.isPremium).toBe(false);
    expect(members).toMatchObject([{ userId: importer.user.id, role: 'owner' }]);
  });

  test("a carer's archive holds the shared pet and its custom type, but none of the owner's private rows", async () => {
    const carer = await createAccount(server);
    await setCarer(server, pet.id, carer);
    await exporter.createPet({ name: 'Private' });
    await exporter.createResource('/record-types', { name: 'Unused' });
    await exporter.createRecord(pet.id, {
      typeId: (await exporter.createResource('/record-types', { name: 'Ear drops' })).id,
    });
    await importArchive(server, importer, await exportArchive(carer));
    const types = (await importer.listItems('/record-types')).filter(({ builtIn }) => !builtIn);
    expect(types).toMatchObject([{ name: 'Ear drops' }]);
    expect(await importer.listItems('/pets')).toMatchObject([{ name: 'Miso' }]);
    expect(await importer.listItems('/records')).toMatchObject([{ typeId: types[0].id }]);
  });

  test('a record keeps its deleted custom type', async () => {
    const type = await exporter.createResource('/record-types', { name: 'Ear drops' });
    await exporter.createRecord(pet.id, { typeId: type.id });
    await exporter.request('DELETE', `/record-types/${type.id}`);
    await copyDiary();
    const [{ typeId }] = await importer.listItems('/records');
    expect((await pullAllRows(importer)).find(({ id }) => id === typeId).data).toMatchObject({
      name: 'Ear drops',
      archived: true,
    });
  });

  test('a record with ten photos, merged from two devices, arrives whole', async () => {
    const [extraKey, ...mediaKeys] = await Promise.all(
      Array.from({ length: 10 }, () => uploadNoisePhoto(exporter)),
    );
    const write = buildRecordWrite(pet.id, { mediaKeys });
    await exporter.pushWrites([write, { ...write, set: { [`mediaKeys:${extraKey}`]: true } }]);
    await copyDiary();
    expect((await importer.listItems('/records'))[0].mediaKeys).toHaveLength(10);
  });

  test('a pet whose merged dates are out of order arrives whole', async () => {
    const sets = [{ birthDate: '2024-05-01' }, { neutered: true, neuterDate: '2023-01-01' }];
    await exporter.pushWrites(sets.map((set) => ({ type: 'pet', space: pet.id, row: pet.id, set })));
    await copyDiary();
    expect(await importer.listItems('/pets')).toMatchObject([{ ...sets[0], ...sets[1] }]);
  });

  test('a record arrives without a photo that never reached the server', async () => {
    await exporter.createRecord(pet.id, {
      mediaKeys: [createMediaKey(exporter.user.id, 'pending', 'photo')],
    });
    await copyDiary();
    expect(await importer.listItems('/records')).toMatchObject([{ mediaKeys: [] }]);
  });

  describe('over the free tier', () => {
    beforeEach(async () => {
      const petIds = [pet.id];
      for (const name of ['Tofu', 'Biscuit']) petIds.push((await exporter.createPet({ name })).id);
      await exporter.createResource('/expenses', {
        petIds,
        amount: '10.00',
        date: '2026-01-01',
        category: 'food',
      });
      await exporter.createRecord(pet.id, { mediaKeys: await uploadVideo(exporter) });
    });

    test('importing every pet is refused and changes nothing', async () => {
      expect((await copyDiary()).error.code).toBe('premium_required');
      expect(await pullAllRows(importer)).toEqual([]);
    });

    test('the chosen pets arrive, without video', async () => {
      expect(await copyDiary(importer, [pet.id])).toMatchObject({
        addedPetCount: 1,
        deferredVideoCount: 1,
        refusedCount: 0,
      });
    });

    test('the preview marks the pets that have arrived', async () => {
      await copyDiary(importer, [pet.id]);
      const { body } = await uploadArchive(server, importer, await exportArchive(exporter));
      expect(body.pets.filter(({ isInDiary }) => isInDiary)).toMatchObject([{ name: 'Miso' }]);
    });

    test('the rest follows once the importer is premium', async () => {
      await copyDiary(importer, [pet.id]);
      await updateUser(server.context, importer.user.id, { isPremium: true });
      await copyDiary();
      expect(await describeDiary(importer)).toEqual(await describeDiary(exporter));
    });
  });
});
