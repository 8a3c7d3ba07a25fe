import { buildDelete, buildEdit } from '@pawmanac/core/sync/writes';
import { beforeAll, describe, expect, test } from 'vitest';
import { createAccount } from '../support/account';
import { createPhotoAttachment, openDevice, syncDevices } from '../support/device';
import { createSharedPet } from '../support/sharedPet';
import { buildPetWrite, buildRecordWrite } from '../support/writes';
import { reserveFreePort } from './support/ports';
import { registerSuiteDeployment } from './support/suiteDeployment';

/** More than one heal request holds. */
const LATER_RECORD_COUNT = 1200;

const deployment = registerSuiteDeployment();
let server;

beforeAll(async () => {
  server = await deployment.startServer({ PORT: String(await reserveFreePort()) });
});

/** Issues a new token for `account`, and gives it to `device`. */
async function signInAgain(account, device?) {
  const signedIn = await createAccount(server, { email: account.user.email });
  if (device) device.parts.api.defaults.headers.Authorization = `Bearer ${signedIn.token}`;
  return signedIn;
}

async function downloadDiary(account) {
  const device = await openDevice(server, account);
  await syncDevices(device);
  const rows = device.parts.diary.replica.listVisibleRows();
  return Object.fromEntries(rows.map(({ space, id, data, stamps }) => [`${space}/${id}`, { data, stamps }]));
}

async function deleteAccount(account) {
  await account.request('POST', '/me/deletion/code', {});
  await account.createResource('/me/deletion', { code: server.mail.findCode(account.user.email) });
}

describe('entries written after the backup', () => {
  let owner, photoKey, expectedDiary, expectedPhoto;

  beforeAll(async () => {
    const { pet, carer, ownerDevice, carerDevice, ...shared } = await createSharedPet(server);
    owner = shared.owner;
    await deployment.postgres.createBackup();

    const newPet = buildPetWrite({ name: 'Tofu' });
    await ownerDevice.saveWrites([
      buildEdit(ownerDevice.listEntities('pet')[0], { name: 'Miso II' }),
      ...ownerDevice.listEntities('record').map(buildDelete),
      newPet,
      ...Array.from({ length: LATER_RECORD_COUNT }, (_, index) =>
        buildRecordWrite(newPet.row, { text: `Note ${index}` }),
      ),
    ]);
    const photo = await createPhotoAttachment(carer.user.id);
    photoKey = photo.key;
    await carerDevice.saveWrites([buildRecordWrite(pet.id, { mediaKeys: [photoKey] })], {
      attachments: [photo],
    });
    await syncDevices(ownerDevice, carerDevice);
    expectedDiary = await downloadDiary(owner);
    expectedPhoto = (await owner.request('GET', `/media/${photoKey}`)).bytes;

    await deployment.restoreBackup(server);
    owner = await signInAgain(owner, ownerDevice);
    await signInAgain(carer, carerDevice);
    expect(await owner.listItems('/pets')).toMatchObject([{ name: 'Miso' }]);
    await syncDevices(ownerDevice, carerDevice);
  });

  test('come back with their authors and stamps', async () => {
    expect(await downloadDiary(owner)).toEqual(expectedDiary);
  });

  test('come back with their photos', async () => {
    expect(await owner.request('GET', `/media/${photoKey}`)).toMatchObject({
      status: 200,
      bytes: expectedPhoto,
    });
  });
});

describe('after-restore', () => {
  let removal, handover, openOffer, invite;

  beforeAll(async () => {
    [removal, handover] = [await createSharedPet(server), await createSharedPet(server)];
    openOffer = await createSharedPet(server);
    await openOffer.owner.createResource(`/pets/${openOffer.pet.id}/handover`, {
      userId: openOffer.carer.user.id,
    });
    invite = await removal.owner.createResource('/invites', { petId: removal.pet.id });
    await deployment.postgres.createBackup();

    await removal.owner.request('DELETE', `/pets/${removal.pet.id}/members/${removal.carer.user.id}`);
    await handover.owner.createResource(`/pets/${handover.pet.id}/handover`, {
      userId: handover.carer.user.id,
    });
    await handover.carer.createResource(`/pets/${handover.pet.id}/handover/accept`, {});
    await deleteAccount(handover.owner);

    await deployment.restoreBackup(server);
  });

  test('ends every token', async () => {
    expect(await removal.owner.request('GET', '/me')).toMatchObject({ status: 401 });
  });

  test('ends every invite', async () => {
    const nonMember = await createAccount(server);

    expect(await nonMember.request('POST', '/invites/redeem', { code: invite.code })).toMatchObject({
      status: 404,
    });
  });

  test('withdraws every handover offer', async () => {
    const carer = await signInAgain(openOffer.carer);

    expect(await carer.request('POST', `/pets/${openOffer.pet.id}/handover/accept`)).toMatchObject({
      status: 404,
    });
  });

  test('removes a carer again before any device has synced', async () => {
    const carer = await signInAgain(removal.carer);

    expect(await carer.listItems('/pets')).toEqual([]);
  });

  test('deletes an account again', async () => {
    expect(await server.context.database.stores.auth.findUser(handover.owner.user.id)).toBeUndefined();
  });

  test('keeps the pet that a deleted account had handed over', async () => {
    const newOwner = await signInAgain(handover.carer);

    expect(await newOwner.listItems('/pets')).toMatchObject([
      { id: handover.pet.id, ownerId: newOwner.user.id },
    ]);
  });

  test('refuses to run without a log', async () => {
    await expect(deployment.runCommand('afterRestore')).rejects.toMatchObject({
      stdout: expect.stringContaining('usage'),
    });
  });

  test('refuses a log that it cannot read instead of skipping its deletions', async () => {
    const logPath = await deployment.writeLogFile(
      deployment.listLogLines().map((line) => `host node[1]: ${line}`),
    );

    await expect(deployment.runCommand('afterRestore', [logPath])).rejects.toMatchObject({
      stdout: expect.stringContaining('not a JSON line'),
    });
  });
});
