import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@pawmanac/core/limits';
import { buildDelete, buildEdit } from '@pawmanac/core/sync/writes';
import { updateUser } from '@pawmanac/server/auth/users';
import { runCleanup } from '@pawmanac/server/cleanup/runCleanup';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { createPhotoAttachment, openDevice, syncDevices } from '../support/device';
import { backUpDiaries } from '../support/backup';
import { createSharedPet } from '../support/sharedPet';
import { registerSuiteServer } from '../support/suiteServer';
import { buildPetWrite, buildRecordWrite } from '../support/writes';

const server = registerSuiteServer('postgres');
let owner, carer, pet, ownerDevice, carerDevice, restoreBackup;

beforeEach(async () => {
  ({ owner, carer, pet, ownerDevice, carerDevice } = await createSharedPet(server));
  restoreBackup = await backUpDiaries(server);
});

async function saveAndSync(device, writes, options?) {
  await device.saveWrites(writes, options);
  await syncDevices(device);
}

async function listServerTexts() {
  return (await owner.listItems('/records')).map(({ text }) => text).sort();
}

test('the owner’s device puts back a carer’s entry under the carer’s name', async () => {
  await saveAndSync(carerDevice, [buildRecordWrite(pet.id, { text: 'Later' })]);
  await syncDevices(ownerDevice);

  await restoreBackup();
  await syncDevices(ownerDevice);

  expect(await owner.listItems('/records')).toContainEqual(
    expect.objectContaining({ text: 'Later', authorId: carer.user.id }),
  );
});

test('a carer’s device puts back an entry that the owner never saw', async () => {
  await saveAndSync(carerDevice, [buildRecordWrite(pet.id, { text: 'Later' })]);

  await restoreBackup();
  await syncDevices(carerDevice);

  expect(await listServerTexts()).toEqual(['Later', 'Original']);
});

test('pets created since the backup come back, even past the free limit', async () => {
  await updateUser(server.context, owner.user.id, { isPremium: true });
  await saveAndSync(ownerDevice, [buildPetWrite(), buildPetWrite()]);

  await restoreBackup();
  await syncDevices(ownerDevice);

  expect(await owner.listItems('/pets')).toHaveLength(3);
});

test('an entry deleted since the backup stays deleted', async () => {
  await saveAndSync(ownerDevice, ownerDevice.listEntities('record').map(buildDelete));

  await restoreBackup();
  await syncDevices(ownerDevice);

  expect(await listServerTexts()).toEqual([]);
});

test('a device that missed a purge does not bring the entries back', async () => {
  await saveAndSync(carerDevice, [buildRecordWrite(pet.id, { text: 'Later' })]);
  await syncDevices(ownerDevice);
  await saveAndSync(ownerDevice, ownerDevice.listEntities('record').map(buildDelete));
  server.advanceClock(31 * DAY_MS);
  await runCleanup(server.context);
  await syncDevices(ownerDevice);

  await restoreBackup();
  await syncDevices(ownerDevice, carerDevice);

  expect(await listServerTexts()).toEqual([]);
});

test('an edit made after the restore beats a resent one', async () => {
  const [record] = ownerDevice.listEntities('record');
  await saveAndSync(ownerDevice, [buildEdit(record, { text: 'Before the restore' })]);

  await restoreBackup();
  await owner.request('PATCH', `/records/${record.id}`, { text: 'After the restore' });
  await syncDevices(ownerDevice);

  expect(ownerDevice.listEntities('record')).toMatchObject([{ text: 'After the restore' }]);
});

test('a queued edit of an entry that the backup lacks is accepted', async () => {
  const write = buildRecordWrite(pet.id);
  await saveAndSync(ownerDevice, [write]);
  await ownerDevice.saveWrites([{ ...write, set: { text: 'Edited offline' } }]);

  await restoreBackup();
  await syncDevices(ownerDevice);

  expect(await listServerTexts()).toEqual(['Edited offline', 'Original']);
});

test('an expense’s portion follows the resent edit', async () => {
  const set = { amount: '10.00', currency: 'EUR', date: '2026-01-01', category: 'food', petIds: [pet.id] };
  const write = { type: 'expense', space: owner.user.id, row: randomUUID(), set };
  await saveAndSync(ownerDevice, [write]);
  restoreBackup = await backUpDiaries(server);
  await saveAndSync(ownerDevice, [{ ...write, set: { amount: '25.00', currency: 'EUR' } }]);

  await restoreBackup();
  await syncDevices(ownerDevice, carerDevice);

  expect(carerDevice.listEntities('expensePortion')).toMatchObject([{ amount: '25.00' }]);
});

test('a carer’s photo comes back after the owner has resent its entry', async () => {
  const photo = await createPhotoAttachment(carer.user.id);
  await saveAndSync(carerDevice, [buildRecordWrite(pet.id, { mediaKeys: [photo.key] })], {
    attachments: [photo],
  });
  await syncDevices(ownerDevice);

  await restoreBackup();
  await syncDevices(ownerDevice, carerDevice);

  expect(await owner.request('GET', `/media/${photo.key}`)).toMatchObject({ status: 200 });
});

test.each([1, 2, 3, 4])('healing resumes after a restart that follows %i requests', async (requestLimit) => {
  const newPet = buildPetWrite();
  await saveAndSync(ownerDevice, [newPet, buildRecordWrite(newPet.row, { text: 'Later' })]);
  await restoreBackup();

  let requestCount = 0;
  server.setFault(() => (requestCount++ < requestLimit ? undefined : { kind: 'dropReply' }));
  await expect(ownerDevice.runSyncRound()).rejects.toMatchObject({ code: 'offline' });
  server.setFault(undefined);
  await syncDevices(await ownerDevice.restart());

  expect(await listServerTexts()).toEqual(['Later', 'Original']);
});

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.constantFrom('create', 'edit', 'addPhoto', 'removePhoto', 'delete', 'renamePet', 'backUp'),
  choice: fc.nat(20),
});

function buildStepWrite(device, petId, { action, choice }) {
  const userId = device.parts.store.getState().account.user.id;
  const records = device.listEntities('record').filter(({ authorId }) => authorId === userId);
  const record = records[choice % records.length];
  if (action === 'renamePet') return buildEdit(device.listEntities('pet')[0], { name: `Pet ${choice}` });
  if (action === 'create' || !record) return buildRecordWrite(petId);
  if (action === 'edit') return buildEdit(record, { text: `Edit ${choice}` });
  if (action === 'addPhoto')
    return buildEdit(record, { mediaKeys: [...record.mediaKeys, `${userId}_${randomUUID()}.jpg`] });
  if (action === 'removePhoto') return buildEdit(record, { mediaKeys: record.mediaKeys.slice(1) });
  return buildDelete(record);
}

test('devices that heal in any order rebuild the rows that the server had', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 30 });
  const orderArbitrary = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, orderArbitrary, async (steps, healingOrder) => {
      const shared = await createSharedPet(server);
      const devices = [shared.ownerDevice, shared.carerDevice, await openDevice(server, shared.owner)];
      await syncDevices(...devices);
      const readServerData = async () =>
        new Map((await shared.owner.pullPage()).rows.map(({ id, data }) => [id, data]));
      restoreBackup = await backUpDiaries(server);
      for (const step of steps) {
        const device = devices[step.deviceIndex];
        if (step.action === 'backUp') restoreBackup = await backUpDiaries(server);
        else await saveAndSync(device, [buildStepWrite(device, shared.pet.id, step)]);
      }
      const expected = await readServerData();

      await restoreBackup();
      await syncDevices(...healingOrder.map((index) => devices[index]));

      expect(await readServerData()).toEqual(expected);
    }),
    { numRuns: 8, endOnFailure: true },
  );
});
