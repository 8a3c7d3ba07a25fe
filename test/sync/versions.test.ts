import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { validateResentRow } from '@pawmanac/core/sync/validateResentRow';
import { openDB } from 'idb';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { NewerStorageError } from '@/services/storage/errors';
import { openStorage as openPhoneStorage } from '@/services/storage/openStorage';
import { openStorage as openBrowserStorage } from '@/services/storage/openStorage.web';
import { openDatabaseAsync } from '../screens/support/sqlite';
import { createAccount } from '../support/account';
import { openDevice } from '../support/device';
import { startTestServer } from '../support/server';

vi.mock('expo-sqlite', () => import('../screens/support/sqlite'));

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../fixtures/versions');

async function loadPhoneStore(deviceId: string, sql: string) {
  await (await openDatabaseAsync(`diary-${deviceId}.db`)).execAsync(sql);
}

/** In the file, a Map is `{ "mapEntries": […] }`. */
async function loadBrowserStore(deviceId: string, json: string) {
  const { version, stores } = JSON.parse(json, (_key, value) =>
    value?.mapEntries ? new Map(value.mapEntries) : value,
  );
  const database = await openDB(`diary-${deviceId}`, version, {
    upgrade(upgraded) {
      for (const [name, records] of Object.entries(stores)) {
        const store = upgraded.createObjectStore(name);
        for (const { key, value } of records) void store.put(value, key);
      }
    },
  });
  database.close();
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('the data of version %s', (version) => {
  const readFixture = (fileName: string) =>
    readFileSync(path.join(FIXTURE_DIRECTORY, version, fileName), 'utf8');
  const expected = JSON.parse(readFixture('expected.json'));
  let server, owner, serverRows;

  beforeAll(async () => {
    server = await startTestServer('postgres', {}, readFixture('database.sql'));
    owner = await createAccount(server, { email: expected.email });
    serverRows = (await owner.pullPage()).rows;
  });
  afterAll(() => server.close());

  test('the database migrates with every row', () => {
    expect(new Set(serverRows)).toEqual(new Set(expected.rows));
  });

  test('the database serves its photo', async () => {
    expect((await owner.request('GET', `/media/${expected.photo.key}`)).bytes.toString('base64')).toBe(
      expected.photo.base64,
    );
  });

  test('a stored question that starts with a searched word ranks first', async () => {
    await owner.createResource('/posts', { kind: 'question', text: 'Somehow' });
    expect((await owner.listItems('/posts?q=how')).map(({ text }) => text)).toEqual([
      expect.stringMatching(/^How/),
      'Somehow',
    ]);
  });

  test('the current schemas accept every row and drop no field', () => {
    const context = { today: '2999-01-01', now: Number.MAX_SAFE_INTEGER };

    expect(expected.rows.map((row) => validateResentRow(row.type, row, context))).toMatchObject(
      expected.rows,
    );
  });

  describe.each([
    ['phone.sql', loadPhoneStore, openPhoneStorage],
    ['browser.json', loadBrowserStore, openBrowserStorage],
  ])('the device store %s', (fileName, loadStore, openStorage) => {
    async function openFixtureDevice() {
      const deviceId = randomUUID();
      await loadStore(deviceId, readFixture(fileName));
      return openDevice(server, owner, { deviceId, openStorage });
    }

    test('opens with every row', async () => {
      const { replica } = (await openFixtureDevice()).parts.diary;

      expect(expected.rows.map((row) => replica.findServerRow(row))).toEqual(expected.rows);
    });

    test('sends its queued write', async () => {
      await (await openFixtureDevice()).runSyncRound();

      expect(await owner.listItems('/records')).toContainEqual(
        expect.objectContaining({ text: `Queued in ${fileName}` }),
      );
    });
  });
});

describe('a phone’s database', () => {
  test('with a newer format version is refused and left unchanged', async () => {
    const deviceId = randomUUID();
    await loadPhoneStore(deviceId, 'CREATE TABLE newer (id); PRAGMA user_version = 1000');

    await expect(openPhoneStorage(deviceId)).rejects.toThrow(NewerStorageError);

    const database = await openDatabaseAsync(`diary-${deviceId}.db`);
    expect(
      await database.getAllAsync('SELECT name, user_version FROM sqlite_schema, pragma_user_version'),
    ).toEqual([{ name: 'newer', user_version: 1000 }]);
  });

  test('reports the stored month of an unknown row type, so that older months still load', async () => {
    const deviceId = randomUUID();
    const storage = await openPhoneStorage(deviceId);
    await loadPhoneStore(
      deviceId,
      `INSERT INTO sync_rows VALUES ('space', 'id', '2026-05', '{"type":"walk","data":{}}')`,
    );

    expect(await storage.readMonthBefore('2026-06')).toMatchObject({ month: '2026-05' });
  });
});
