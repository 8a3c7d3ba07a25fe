import { getMediaKind, type MediaSize } from '@pawmanac/core/media/keys';
import { deleteDB, openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { createApiClient } from '../api/client';
import { getCacheName, getMediaPath, listCacheNames, type OpenMediaFiles } from './contract';

interface MediaSchema extends DBSchema {
  kept: { key: string; value: Blob };
  cache: { key: string; value: Blob };
}

export const openMediaFiles: OpenMediaFiles = ({ userId, apiUrl, token }) => {
  const api = createApiClient({ apiUrl, token });
  const databaseName = `media-${userId}`;
  const opening: Promise<IDBPDatabase<MediaSchema>> = openDB<MediaSchema>(databaseName, 1, {
    upgrade(database) {
      database.createObjectStore('kept');
      database.createObjectStore('cache');
    },
    blocking: () => void opening.then((database) => database.close()),
  });
  const objectUrls = new Map<string, string>();

  async function loadBlob(key: string, size: MediaSize): Promise<Blob> {
    const database = await opening;
    const cached = await database.get('cache', getCacheName(key, size));
    if (cached) return cached;
    const acceptsOriginal = size === 'full' || getMediaKind(key) === 'photo';
    const original =
      acceptsOriginal && ((await database.get('kept', key)) ?? (await database.get('cache', key)));
    if (original) return original;
    const { data } = await api.get<Blob>(getMediaPath(key, size), { responseType: 'blob', timeout: 0 });
    // A full disk must not hide a file that has already arrived.
    await database.put('cache', data, getCacheName(key, size)).catch(() => undefined);
    return data;
  }

  async function keepBlob(key: string, blob: Blob): Promise<void> {
    const transaction = (await opening).transaction('kept', 'readwrite', { durability: 'strict' });
    await Promise.all([transaction.store.put(blob, key), transaction.done]);
  }

  function revokeUrls(names: readonly string[]): void {
    for (const name of names) {
      URL.revokeObjectURL(objectUrls.get(name) ?? '');
      objectUrls.delete(name);
    }
  }

  return {
    async keepFile(key, sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      await keepBlob(key, blob);
    },
    async keepCachedFile(key) {
      const database = await opening;
      const blob = (await database.get('kept', key)) ?? (await database.get('cache', key));
      if (blob) await keepBlob(key, blob);
      return blob !== undefined;
    },
    async readUploadPart(key) {
      const blob = await (await opening).get('kept', key);
      if (!blob) throw new Error(`kept file ${key} is missing`);
      return blob;
    },
    async releaseFile(key) {
      const transaction = (await opening).transaction(['kept', 'cache'], 'readwrite');
      const blob = await transaction.objectStore('kept').get(key);
      await Promise.all([
        blob && transaction.objectStore('cache').put(blob, key),
        transaction.objectStore('kept').delete(key),
        transaction.done,
      ]);
    },
    async resolveUri(key, size) {
      const name = getCacheName(key, size);
      const url = objectUrls.get(name) ?? URL.createObjectURL(await loadBlob(key, size));
      objectUrls.set(name, url);
      return url;
    },
    async deleteCachedFiles(keys) {
      const names = listCacheNames(keys);
      revokeUrls(names);
      const transaction = (await opening).transaction('cache', 'readwrite');
      await Promise.all([...names.map((name) => transaction.store.delete(name)), transaction.done]);
    },
    async destroy() {
      revokeUrls([...objectUrls.keys()]);
      (await opening).close();
      await deleteDB(databaseName);
    },
  };
};
