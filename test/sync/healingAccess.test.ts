import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { decodeCursor, encodeCursor } from '@pawmanac/server/sync/cursor';
import { beforeEach, describe, expect, test } from 'vitest';
import { discardSuspendedSpace } from '@/redux/sync/heal';
import { createAccount, setCarer } from '../support/account';
import { backUpDiaries } from '../support/backup';
import { openDevice, PHOTO_PATH, syncDevices } from '../support/device';
import { createSharedPet } from '../support/sharedPet';
import { registerSuiteServer } from '../support/suiteServer';
import { buildRecordWrite } from '../support/writes';

const server = registerSuiteServer('postgres');
let owner, carer, pet, record, ownerDevice, carerDevice, outsider, outsiderKey, restoreBackup;

beforeEach(async () => {
  ({ owner, carer, pet, record, ownerDevice, carerDevice } = await createSharedPet(server));
  outsider = await createAccount(server);
  outsiderKey = (await outsider.uploadFile(await readFile(PHOTO_PATH))).body.key;
  restoreBackup = await backUpDiaries(server);
});

describe('a carer removed since the backup', () => {
  beforeEach(async () => {
    await setCarer(server, pet.id, carer, { isRemoved: true });
    await syncDevices(ownerDevice);
    await restoreBackup();
  });

  test('is removed again by the owner’s device', async () => {
    await syncDevices(ownerDevice, carerDevice);

    expect(carerDevice.listEntities('pet')).toEqual([]);
  });

  test('stays if they rejoined after the restore', async () => {
    await setCarer(server, pet.id, carer);

    await syncDevices(ownerDevice);

    expect(await carer.listItems('/pets')).toHaveLength(1);
  });
});

describe('a carer who joined since the backup', () => {
  let device;
  beforeEach(async () => {
    await setCarer(server, pet.id, outsider);
    device = await openDevice(server, outsider);
    await device.saveWrites([buildRecordWrite(pet.id, { text: 'Synced' })]);
    await syncDevices(device);
  });

  test('keeps the pet, and their queue waits', async () => {
    await restoreBackup();
    await device.saveWrites([buildRecordWrite(pet.id)]);

    await syncDevices(device);

    expect(device.listEntities('record')).toHaveLength(3);
    expect(device.getQueue()).toMatchObject({ pending: [{ isCreate: true }], refusals: [] });
  });

  test('sends their entries once they are invited again', async () => {
    await restoreBackup();
    await device.saveWrites([buildRecordWrite(pet.id, { text: 'Queued' })]);
    await syncDevices(device);

    await setCarer(server, pet.id, outsider);
    await syncDevices(device);

    const texts = (await owner.listItems('/records')).map(({ text }) => text);
    expect(texts.sort()).toEqual(['Original', 'Queued', 'Synced']);
  });

  test('loses the pet if they were also removed since the backup', async () => {
    await setCarer(server, pet.id, outsider, { isRemoved: true });
    await syncDevices(ownerDevice);
    await restoreBackup();

    await syncDevices(ownerDevice, device);

    expect(device.listEntities('pet')).toEqual([]);
  });

  test('can discard the pet, which then leaves the cursor', async () => {
    await restoreBackup();
    await syncDevices(device);

    await discardSuspendedSpace(device.parts, pet.id);
    await syncDevices(device);

    expect([...decodeCursor(device.parts.diary.getCursor()).keys()]).toEqual([outsider.user.id]);
  });
});

describe('POST /sync/heal', () => {
  beforeEach(async () => {
    await owner.createRecord(pet.id);
    await syncDevices(ownerDevice, carerDevice);
    await restoreBackup();
  });

  function buildRow(authorId: string, fields = {}, id = randomUUID()) {
    return {
      id,
      type: 'record',
      data: { ...buildRecordWrite(pet.id, fields).set, authorId },
      stamps: { '*': Date.now() },
    };
  }

  function requestHealing(account, device, body) {
    const defaults = { since: device.parts.diary.getCursor(), space: pet.id, rows: [] };
    return account.request('POST', '/sync/heal', { ...defaults, ...body });
  }

  test('refuses a cursor that has not diverged', async () => {
    const { cursor } = await owner.pullPage();

    expect(await requestHealing(owner, ownerDevice, { since: cursor })).toMatchObject({ status: 409 });
  });

  test('refuses a cursor that the server did not sign', async () => {
    const since = encodeCursor(new Map([[pet.id, { version: 1, tag: 1, isOwner: true }]]), randomUUID());

    expect(await requestHealing(owner, ownerDevice, { since })).toMatchObject({ status: 400 });
  });

  test('refuses another user’s cursor', async () => {
    expect(await requestHealing(outsider, ownerDevice, {})).toMatchObject({ status: 400 });
  });

  test('refuses an invalid row alone', async () => {
    const rows = [buildRow(owner.user.id, { at: 'yesterday' }), buildRow(owner.user.id)];

    const { body } = await requestHealing(owner, ownerDevice, { rows });

    expect(body.refused).toMatchObject([{ id: rows[0].id, error: { code: 'invalid' } }]);
  });

  test('refuses a reference to a file that the user cannot read', async () => {
    const rows = [buildRow(owner.user.id, { mediaKeys: [outsiderKey] })];

    await requestHealing(owner, ownerDevice, { rows });

    expect(await owner.request('GET', `/media/${outsiderKey}`)).toMatchObject({ status: 404 });
  });

  test('refuses a carer’s row under another author', async () => {
    const { body } = await requestHealing(carer, carerDevice, { rows: [buildRow(owner.user.id)] });

    expect(body.refused).toMatchObject([{ error: { code: 'forbidden' } }]);
  });

  test('refuses a carer’s change to the owner’s entry', async () => {
    const { body } = await requestHealing(carer, carerDevice, {
      rows: [buildRow(carer.user.id, {}, record.id)],
    });

    expect(body.refused).toMatchObject([{ error: { code: 'forbidden' } }]);
  });

  test('ignores a carer’s deletion of the pet', async () => {
    const row = carerDevice.parts.diary.replica.findRow(pet.id, pet.id);
    const rows = [
      { ...row, data: { ...row.data, deleted: true }, stamps: { ...row.stamps, deleted: Date.now() } },
    ];

    await requestHealing(carer, carerDevice, { rows });

    expect(await owner.listItems('/pets')).toHaveLength(1);
  });

  test('ignores a handover offer', async () => {
    const data = { authorId: carer.user.id, toUserId: carer.user.id };

    await requestHealing(carer, carerDevice, {
      rows: [{ id: randomUUID(), type: 'handover', data, stamps: {} }],
    });

    expect(await carer.request('POST', `/pets/${pet.id}/handover/accept`)).toMatchObject({ status: 404 });
  });

  test('ignores a carer’s removals', async () => {
    await setCarer(server, pet.id, outsider);
    const removals = [{ userId: outsider.user.id, leftAt: new Date().toISOString() }];

    await requestHealing(carer, carerDevice, { removals });

    expect(await outsider.listItems('/pets')).toHaveLength(1);
  });
});
