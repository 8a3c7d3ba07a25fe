import { randomUUID } from 'node:crypto';
import { toEntity } from '@pawmanac/core/entities/entity';
import { HOUR_MS } from '@pawmanac/core/limits';
import { buildDelete, buildEdit } from '@pawmanac/core/sync/writes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAccount } from '../support/account';
import { openDevice } from '../support/device';
import { registerSuiteServer } from '../support/suiteServer';
import { buildRecordWrite } from '../support/writes';

const server = registerSuiteServer('memory');

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.constantFrom(
    'create',
    'create',
    'edit',
    'addPhoto',
    'addPhoto',
    'delete',
    'sync',
    'sync',
    'syncWithLostReply',
    'syncWithFailedPull',
    'restart',
  ),
  choice: fc.nat(20),
});

function selectFaultFor({ action, choice }) {
  let requestCount = 0;
  if (action === 'syncWithLostReply')
    return ({ method }) => (method === 'POST' ? { kind: 'dropReply' } : undefined);
  if (action === 'syncWithFailedPull')
    return () => (requestCount++ === choice % 4 ? { kind: 'fail' } : undefined);
  return undefined;
}

test('devices with wrong clocks, lost replies, restarts and small pages converge and lose no write', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }), async (steps) => {
      const account = await createAccount(server);
      const pet = await account.createPet();
      const devices = await Promise.all(
        [-HOUR_MS, 0, HOUR_MS].map((clockErrorMs) =>
          openDevice(server, account, { clockErrorMs, pageSize: 3 }),
        ),
      );
      const expectedKeysById = new Map<string, string[]>();
      const deletedIds = new Set<string>();

      for (const step of steps) {
        const device = devices[step.deviceIndex];
        const records = device.listEntities('record');
        const record = records[step.choice % records.length];
        if (step.action === 'create') {
          const write = buildRecordWrite(pet.id, { mediaKeys: [] });
          expectedKeysById.set(write.row, []);
          await device.saveWrites([write]);
        } else if (step.action === 'restart') {
          devices[step.deviceIndex] = await device.restart();
        } else if (step.action.startsWith('sync')) {
          server.setFault(selectFaultFor(step));
          await device.runSyncRound().catch(() => undefined);
          server.setFault(undefined);
        } else if (record && step.action === 'edit') {
          await device.saveWrites([buildEdit(record, { text: `edit ${step.choice}` })]);
        } else if (record && step.action === 'addPhoto') {
          const key = `${account.user.id}_${randomUUID()}.jpg`;
          expectedKeysById.get(record.id).push(key);
          await device.saveWrites([buildEdit(record, { mediaKeys: [...record.mediaKeys, key] })]);
        } else if (record) {
          deletedIds.add(record.id);
          await device.saveWrites([buildDelete(record)]);
        }
      }
      for (const device of [...devices, ...devices]) await device.runSyncRound();

      const serverRecords = (await account.pullPage()).rows
        .filter(({ type, data }) => type === 'record' && !data.deleted)
        .map(toEntity);
      const expected = [...expectedKeysById].filter(([id]) => !deletedIds.has(id));
      expect(new Map(serverRecords.map(({ id, mediaKeys }) => [id, new Set(mediaKeys)]))).toEqual(
        new Map(expected.map(([id, keys]) => [id, new Set(keys)])),
      );
      for (const device of devices) {
        expect(new Set(device.listEntities('record'))).toEqual(new Set(serverRecords));
        expect(device.getQueue()).toMatchObject({ pending: [], refusals: [] });
      }
    }),
    { numRuns: 20, endOnFailure: true },
  );
});

test('an edit made after syncing beats one from a phone that runs an hour fast', async () => {
  const account = await createAccount(server);
  const pet = await account.createPet();
  const [fastPhone, otherPhone] = await Promise.all([
    openDevice(server, account, { clockErrorMs: HOUR_MS }),
    openDevice(server, account),
  ]);
  const buildRename = (name) => ({ type: 'pet', space: pet.id, row: pet.id, set: { name } });

  await fastPhone.saveWrites([buildRename('From the fast phone')]);
  await fastPhone.runSyncRound();
  await otherPhone.runSyncRound();
  await otherPhone.saveWrites([buildRename('From the other phone')]);
  await otherPhone.runSyncRound();

  expect(await account.listItems('/pets')).toMatchObject([{ name: 'From the other phone' }]);
});
