import { randomUUID } from 'node:crypto';
import { ENTITY_POLICIES } from '@pawmanac/core/entities/registry';
import { LIMITS, MINUTE_MS } from '@pawmanac/core/limits';
import { buildEdit, buildWritesForPets } from '@pawmanac/core/sync/writes';
import { commitSpaces } from '@pawmanac/server/spaces/commit';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { StorageWriteError } from '@/services/storage/errors';
import { createAccount, setCarer } from '../support/account';
import { openDevice, syncDevices } from '../support/device';
import { createSharedPet } from '../support/sharedPet';
import { registerSuiteServer } from '../support/suiteServer';
import { buildRecordWrite } from '../support/writes';

const server = registerSuiteServer('memory');
let account, pet, device;

beforeEach(async () => {
  account = await createAccount(server);
  pet = await account.createPet();
  device = await openDevice(server, account);
  await syncDevices(device);
});
afterEach(() => vi.restoreAllMocks());

describe('rows from a newer version', () => {
  /** Stores a row without validation, as a server with newer schemas would accept it. */
  async function putNewerRow(type: string, fields: object) {
    const row = {
      space: pet.id,
      id: randomUUID(),
      type,
      data: { ...fields, authorId: account.user.id },
      stamps: { '*': 1 },
    };
    await server.context.database.transaction(async (stores) => {
      const [{ version }] = await stores.spaces.lockSpaces([pet.id]);
      const rows = [{ ...row, version: version + 1 }];
      await commitSpaces(stores, [{ id: pet.id, version: version + 1 }], { rows, now: new Date() });
    });
    await syncDevices(device);
    return row;
  }

  test('an unknown row type stays in the device store', async () => {
    const row = await putNewerRow('walk', { distanceKm: 3 });

    const restarted = await device.restart();

    expect(restarted.parts.diary.replica.findRow(pet.id, row.id)).toMatchObject(row);
  });

  test('a row that a version without its type has stored is replaced by its next edit', async () => {
    const record = await account.createRecord(pet.id);
    const timeField = vi.spyOn(ENTITY_POLICIES.record, 'timeField', 'get').mockReturnValue(undefined);
    await syncDevices(device);
    timeField.mockRestore();
    const upgraded = await device.restart();

    await account.request('PATCH', `/records/${record.id}`, { text: 'Edited' });
    await syncDevices(upgraded);

    expect((await upgraded.restart()).listEntities('record')).toMatchObject([{ text: 'Edited' }]);
  });

  test('an edit keeps an unknown field', async () => {
    const { id } = await putNewerRow('record', buildRecordWrite(pet.id, { mood: 'calm' }).set);

    await device.saveWrites([buildEdit(device.listEntities('record')[0], { text: 'Edited' })]);
    await syncDevices(device);

    const stored = (await account.pullPage()).rows.find((row) => row.id === id);
    expect(stored.data).toMatchObject({ text: 'Edited', mood: 'calm' });
  });

  test('moving an entry to another pet keeps an unknown field', async () => {
    const { set } = buildRecordWrite(pet.id);
    await putNewerRow('record', { ...set, mood: 'calm' });
    const [existing] = device.listEntities('record');

    const [create] = buildWritesForPets({
      type: 'record',
      existing,
      petIds: [randomUUID()],
      data: set,
      createId: randomUUID,
    });

    expect(create.set).toEqual({ ...set, mood: 'calm' });
  });
});

describe('a full device store', () => {
  function failSecondPut() {
    const { put } = IDBObjectStore.prototype;
    vi.spyOn(IDBObjectStore.prototype, 'put')
      .mockImplementationOnce(put)
      .mockImplementationOnce(() => {
        throw new DOMException('the quota was exceeded', 'QuotaExceededError');
      });
  }

  test('stores no part of a save', async () => {
    failSecondPut();

    const saving = device.saveWrites([buildRecordWrite(pet.id), buildRecordWrite(pet.id)]);

    await expect(saving).rejects.toThrow(StorageWriteError);
    expect((await device.restart()).getQueue().pending).toEqual([]);
  });

  test('pulls a page again that it could not store', async () => {
    await account.createRecord(pet.id);
    failSecondPut();
    await expect(device.runSyncRound()).rejects.toThrow(StorageWriteError);

    await syncDevices(device);

    expect(device.listEntities('record')).toHaveLength(1);
  });
});

test('a pull keeps the pages that arrived before a request failed', async () => {
  const pagedDevice = await openDevice(server, account, { pageSize: 1 });
  await syncDevices(pagedDevice);
  await account.pushWrites(Array.from({ length: 5 }, () => buildRecordWrite(pet.id)));
  let requestCount = 0;
  server.setFault(() => (++requestCount > 3 ? { kind: 'fail' } : undefined));

  await expect(pagedDevice.runSyncRound()).rejects.toThrow();
  server.setFault(undefined);

  await expect.poll(() => pagedDevice.listEntities('record')).toHaveLength(3);
});

test('a record moved to an earlier month keeps its new date after a restart', async () => {
  const record = await account.createRecord(pet.id, { at: '2026-03-01T12:00:00.000Z' });
  await syncDevices(device);

  await account.request('PATCH', `/records/${record.id}`, { at: '2026-01-01T12:00:00.000Z' });
  await syncDevices(device);

  expect((await device.restart()).listEntities('record')).toMatchObject([{ at: '2026-01-01T12:00:00.000Z' }]);
});

test('a removed carer’s store holds no row of the pet after a restart', async () => {
  const shared = await createSharedPet(server);

  await setCarer(server, shared.pet.id, shared.carer, { isRemoved: true });
  await syncDevices(shared.carerDevice);

  expect((await shared.carerDevice.restart()).parts.diary.replica.listVisibleRows()).toEqual([]);
});

test('a group past the push limit is refused without blocking later writes', async () => {
  const oversizedGroup = Array.from({ length: LIMITS.pushMutations + 1 }, () => buildRecordWrite(pet.id));
  await device.saveWrites(oversizedGroup, { isAtomic: true });
  await device.saveWrites([buildRecordWrite(pet.id, { text: 'Later' })]);

  await syncDevices(device, device);

  expect(device.getQueue().refusals).toHaveLength(1);
  expect(await account.listItems('/records')).toMatchObject([{ text: 'Later' }]);
});

test('an edit beats a stamp from a server process whose clock is ahead', async () => {
  server.advanceClock(MINUTE_MS);
  await account.request('PATCH', `/pets/${pet.id}`, { name: 'First' });
  server.resetClockAndFaults();
  await syncDevices(device);

  await device.saveWrites([buildEdit(device.listEntities('pet')[0], { name: 'Second' })]);
  await syncDevices(device);

  expect(await account.listItems('/pets')).toMatchObject([{ name: 'Second' }]);
});
