import { DAY_MS } from '@pawmanac/core/limits';
import { runCleanup } from '@pawmanac/server/cleanup/runCleanup';
import { hashText } from '@pawmanac/server/hash';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, sendRequest, setCarer } from '../support/account';
import { openDevice } from '../support/device';
import { uploadNoisePhoto } from '../support/noisePhoto';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';
import { listTablesContaining } from '../support/tableScan';

describe.each(BACKENDS)('cleanup on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let owner, pet, record, key;

  async function runCleanupAfter(dayCount: number) {
    server.advanceClock(dayCount * DAY_MS);
    await runCleanup(server.context);
  }
  const getMediaStatus = async (mediaKey) => (await owner.request('GET', `/media/${mediaKey}`)).status;
  const restoreRow = async (type, row) =>
    (await owner.pushWrites([{ type, space: pet.id, row, set: { deleted: false } }]))[0];

  beforeEach(async () => {
    owner = await createAccount(server);
    pet = await owner.createPet();
    key = await uploadNoisePhoto(owner);
    record = await owner.createRecord(pet.id, { text: 'Limping', mediaKeys: [key] });
  });

  test('after 29 days an entry is restored with its photo', async () => {
    await owner.request('DELETE', `/records/${record.id}`);
    await runCleanupAfter(29);
    await restoreRow('record', record.id);
    await runCleanupAfter(31);
    expect(await owner.listItems('/records')).toMatchObject([{ text: 'Limping' }]);
    expect(await getMediaStatus(key)).toBe(200);
  });

  test('after 30 days only a tombstone is left of an entry', async () => {
    await owner.request('DELETE', `/records/${record.id}`);
    await runCleanupAfter(30);
    const { data } = (await owner.pullPage()).rows.find(({ id }) => id === record.id);
    expect(data).toEqual({ authorId: owner.user.id, deleted: true, purged: true });
    expect(await getMediaStatus(key)).toBe(404);
  });

  test('a purged entry cannot be restored', async () => {
    await owner.request('DELETE', `/records/${record.id}`);
    await runCleanupAfter(30);
    expect((await restoreRow('record', record.id)).error.code).toBe('gone');
  });

  test('the 30 days count from when the server received the delete', async () => {
    const deletedAt = server.context.getTime();
    server.advanceClock(40 * DAY_MS);
    await owner.pushWrites([
      { type: 'record', space: pet.id, row: record.id, at: deletedAt, set: { deleted: true } },
    ]);
    await runCleanupAfter(1);
    expect((await restoreRow('record', record.id)).ok).toBe(true);
  });

  test('a photo that another entry shows outlives the purge', async () => {
    await owner.createRecord(pet.id, { mediaKeys: [key] });
    await owner.request('DELETE', `/records/${record.id}`);
    await runCleanupAfter(30);
    expect(await getMediaStatus(key)).toBe(200);
  });

  test("a pet's purge takes its entries and photos", async () => {
    await owner.request('DELETE', `/pets/${pet.id}`);
    await runCleanupAfter(30);
    expect(await server.context.database.stores.rows.findRows([pet.id], [record.id])).toEqual([]);
    expect(await getMediaStatus(key)).toBe(404);
  });

  test.each(['records', 'pets'])(
    "a purge of %s reaches a carer's device that was offline for 60 days",
    async (collection) => {
      const carer = await createAccount(server);
      await setCarer(server, pet.id, carer);
      const device = await openDevice(server, carer);
      await device.runSyncRound();
      expect(device.listEntities('record')).toHaveLength(1);

      await owner.request('DELETE', `/${collection}/${collection === 'pets' ? pet.id : record.id}`);
      await runCleanupAfter(60);
      await device.runSyncRound();
      const { replica } = (await device.restart()).parts.diary;
      expect(replica.findRow(pet.id, record.id)?.data.text).toBeUndefined();
    },
  );

  test('restoring a pet past the free tier is refused', async () => {
    await owner.request('DELETE', `/pets/${pet.id}`);
    for (const name of ['Tofu', 'Biscuit']) await owner.createPet({ name });
    expect((await restoreRow('pet', pet.id)).error.code).toBe('premium_required');
  });

  test('an upload is deleted 30 days after its last reference, not after its upload', async () => {
    await runCleanupAfter(40);
    await owner.request('PATCH', `/records/${record.id}`, { mediaKeys: [] });
    await runCleanupAfter(0);
    await runCleanupAfter(29);
    expect(await getMediaStatus(key)).toBe(200);
    await runCleanupAfter(1);
    expect(await getMediaStatus(key)).toBe(404);
  });

  test('an upload whose entry arrives late is kept', async () => {
    const lateKey = await uploadNoisePhoto(owner);
    await runCleanupAfter(0);
    await owner.createRecord(pet.id, { mediaKeys: [lateKey] });
    await runCleanupAfter(31);
    expect(await getMediaStatus(lateKey)).toBe(200);
  });

  test('an idle token is deleted', async () => {
    await runCleanupAfter(91);
    expect(await server.context.database.stores.auth.findToken(hashText(owner.token))).toBeUndefined();
  });

  test.runIf(backend === 'postgres')('expired codes and rate-limit counters are deleted', async () => {
    const listFilledTables = async () =>
      (await listTablesContaining(server.databaseUrl, '')).filter((name) =>
        ['one_time_codes', 'rate_limits'].includes(name),
      );
    await sendRequest(server, 'POST', '/auth/code', { email: owner.user.email });
    expect(await listFilledTables()).toHaveLength(2);
    await runCleanupAfter(365);
    expect(await listFilledTables()).toEqual([]);
  });
});
