import { randomInt } from 'node:crypto';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { toEntity } from '@pawmanac/core/entities/entity';
import { MINUTE_MS } from '@pawmanac/core/limits';
import { beforeAll, expect, test, vi } from 'vitest';
import { createAccount, setCarer } from '../support/account';
import { openDevice, syncDevices } from '../support/device';
import { buildRecordWrite } from '../support/writes';
import { reserveFreePort } from './support/ports';
import { registerSuiteDeployment } from './support/suiteDeployment';

const KILLS_PER_PROCESS = 20;
const KILLS_PER_DATABASE_CRASH = 5;
const WRITE_INTERVAL_MS = 100;
const MAX_KILL_DELAY_MS = 50;

const deployment = registerSuiteDeployment();
/** The last text that a device saved for each record. */
const savedTextById = new Map<string, string>();
/** Records that the server acknowledged to a client which never resends. */
const acknowledgedIds: string[] = [];
let devices, serverRecords;
let isWriting = true;

async function runDeviceWriter(device, petId: string, deviceIndex: number) {
  let previousWrite;
  for (let writeIndex = 0; isWriting; writeIndex++) {
    const write = buildRecordWrite(petId, { text: `device ${deviceIndex}, write ${writeIndex}` });
    const edits = previousWrite
      ? [{ ...previousWrite, set: { text: `${previousWrite.set.text}, edited` } }]
      : [];
    await device.saveWrites([write, ...edits]);
    for (const { row, set } of [write, ...edits]) savedTextById.set(row, set.text);
    previousWrite = write;
    await device.runSyncRound().catch(() => undefined);
    await waitForTimeout(WRITE_INTERVAL_MS);
  }
}

async function runApiWriter(account, petId: string) {
  while (isWriting) {
    await account.createRecord(petId, { text: '' }).then(
      ({ id }) => acknowledgedIds.push(id),
      () => waitForTimeout(WRITE_INTERVAL_MS),
    );
  }
}

/** Kills `server` once it has accepted a push, so that it dies under load. */
async function killUnderLoad(server) {
  const isAcceptedPush = (line) => line.includes('"method":"POST","route":"/sync","status":200');
  await vi.waitUntil(() => server.logLines.some(isAcceptedPush), { timeout: MINUTE_MS, interval: 10 });
  await waitForTimeout(randomInt(MAX_KILL_DELAY_MS));
  await server.stop('SIGKILL');
}

beforeAll(async () => {
  const ports = [await reserveFreePort(), await reserveFreePort()];
  const startServer = (index: number) => deployment.startServer({ PORT: String(ports[index]) });
  const servers = await Promise.all([startServer(0), startServer(1)]);
  const loadBalancer = {
    context: servers[0].context,
    get url() {
      return servers[randomInt(servers.length)].url;
    },
  };
  const [owner, carer] = [await createAccount(loadBalancer), await createAccount(loadBalancer)];
  const pet = await owner.createPet();
  await setCarer(loadBalancer, pet.id, carer);
  devices = await Promise.all(
    [owner, owner, carer, carer].map((account, index) => openDevice(servers[index % 2], account)),
  );

  const writers = [
    runApiWriter(owner, pet.id),
    ...devices.map((device, index) => runDeviceWriter(device, pet.id, index)),
  ];
  try {
    for (let killCount = 1; killCount <= KILLS_PER_PROCESS; killCount++) {
      await Promise.all(
        servers.map(async (server, index) => {
          await killUnderLoad(server);
          servers[index] = await startServer(index);
        }),
      );
      if (killCount % KILLS_PER_DATABASE_CRASH !== 0) continue;
      const acknowledgedCount = acknowledgedIds.length;
      await vi.waitUntil(() => acknowledgedIds.length > acknowledgedCount, { timeout: MINUTE_MS });
      await deployment.postgres.crash();
      await deployment.postgres.start();
    }
  } finally {
    isWriting = false;
    await Promise.all(writers);
  }

  await syncDevices(...devices, ...devices);
  const { rows } = loadBalancer.context.database.stores;
  serverRecords = (await rows.listLiveRows({ spaceIds: [pet.id], type: 'record' })).map(toEntity);
}, 8 * MINUTE_MS);

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

test('every acknowledged write is stored', () => {
  const storedIds = new Set(serverRecords.map(({ id }) => id));

  expect(acknowledgedIds.length).toBeGreaterThan(0);
  expect(acknowledgedIds.filter((id) => !storedIds.has(id))).toEqual([]);
});

test('every device write is stored once, with its last edit', () => {
  const storedTexts = serverRecords.map(({ text }) => text).filter(Boolean);

  expect(storedTexts.sort()).toEqual([...savedTextById.values()].sort());
});

test('every device shows the server’s records', () => {
  for (const device of devices)
    expect(indexById(device.listEntities('record'))).toEqual(indexById(serverRecords));
});

test('every queue is empty', () => {
  for (const device of devices) expect(device.getQueue()).toMatchObject({ pending: [], refusals: [] });
});

test('no device had to heal a lost commit', () => {
  expect(deployment.listLogLines().filter((line) => line.includes('/sync/heal'))).toEqual([]);
});

test('no request was answered with status 500', () => {
  expect(deployment.listLogLines().filter((line) => line.includes('"status":500'))).toEqual([]);
});
