import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Credentials } from '@pawmanac/core/accounts/user';
import { createMediaKey } from '@pawmanac/core/media/keys';
import { selectEntities } from '@/redux/selectors/entities';
import { createStore } from '@/redux/store';
import { LocalDiary } from '@/redux/sync/localDiary';
import type { SyncParts } from '@/redux/sync/parts';
import { runSyncRound } from '@/redux/sync/syncRound';
import { runUploadRound } from '@/redux/sync/uploads';
import { enqueueWrites } from '@/redux/sync/writeQueue';
import { createApiClient } from '@/services/api/client';
import { openMediaFiles } from '@/services/media/openMediaFiles.web';
import type { OpenStorage } from '@/services/storage/contract';
import { openStorage as openBrowserStorage } from '@/services/storage/openStorage.web';

export const PHOTO_PATH = path.join(import.meta.dirname, '../fixtures/cat.jpg');

interface DeviceOptions {
  deviceId?: string;
  clockErrorMs?: number;
  pageSize?: number;
  openStorage?: OpenStorage;
}

/** The app's real queue, storage and sync code without a UI. A test decides when it syncs. */
export async function openDevice(
  server: { url: string },
  { user, token }: Credentials,
  options: DeviceOptions = {},
) {
  const { deviceId = randomUUID(), clockErrorMs = 0, pageSize, openStorage = openBrowserStorage } = options;
  const store = createStore(user);
  const storage = await openStorage(deviceId);
  const api = createApiClient({ apiUrl: server.url, token });
  api.defaults.params = { limit: pageSize };
  api.defaults.proxy = false;
  const diary = new LocalDiary(store, storage, () => undefined);
  const mediaFiles = openMediaFiles({ userId: deviceId, apiUrl: server.url, token });
  const parts: SyncParts = {
    store,
    storage,
    api,
    diary,
    mediaFiles,
    createId: randomUUID,
    getTime: () => Date.now() + clockErrorMs,
  };
  await diary.loadStartupData();
  await diary.loadHistory();

  return {
    parts,
    saveWrites: (writes, writeOptions?) => enqueueWrites(parts, writes, writeOptions),
    runSyncRound: () => runSyncRound(parts),
    listEntities: (type) => selectEntities(store.getState(), type),
    getQueue: () => store.getState().queue,
    async restart() {
      await storage.close();
      return openDevice(server, { user, token }, { ...options, deviceId });
    },
  };
}

/** Runs one round of sync and uploads on each device, in order. */
export async function syncDevices(...devices: { parts: SyncParts }[]) {
  for (const { parts } of devices) {
    await runSyncRound(parts);
    await runUploadRound(parts);
  }
}

/** A photo as the picker hands it to a form. */
export async function createPhotoAttachment(userId: string) {
  const localUri = URL.createObjectURL(new Blob([await readFile(PHOTO_PATH)]));
  return { key: createMediaKey(userId, randomUUID(), 'photo'), localUri };
}
