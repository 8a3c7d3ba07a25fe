import { getMediaKind } from '@pawmanac/core/media/keys';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getCacheName, getMediaPath, listCacheNames, type OpenMediaFiles } from './contract';

/** The system can clear the cache directory at any time, so it is created before each write. */
function ensureDirectory(directory: Directory): Directory {
  directory.create({ idempotent: true });
  return directory;
}

function deleteExisting(entries: readonly (File | Directory)[]): void {
  for (const entry of entries) if (entry.exists) entry.delete();
}

export const openMediaFiles: OpenMediaFiles = ({ userId, apiUrl, token }) => {
  const keptDirectory = new Directory(Paths.document, `media-${userId}`);
  const cacheDirectory = new Directory(Paths.cache, `media-${userId}`);

  return {
    keepFile: (key, sourceUri) =>
      new File(sourceUri).copy(new File(ensureDirectory(keptDirectory), key), { overwrite: true }),
    async keepCachedFile(key) {
      const cached = new File(cacheDirectory, key);
      const kept = new File(ensureDirectory(keptDirectory), key);
      if (cached.exists && !kept.exists) await cached.move(kept);
      return kept.exists;
    },
    async readUploadPart(key) {
      // React Native's FormData streams a file from this descriptor; the DOM typings only know Blob.
      const descriptor = {
        uri: new File(keptDirectory, key).uri,
        name: key,
        type: 'application/octet-stream',
      };
      return descriptor as unknown as Blob;
    },
    async releaseFile(key) {
      const file = new File(keptDirectory, key);
      if (file.exists) await file.move(new File(ensureDirectory(cacheDirectory), key), { overwrite: true });
    },
    async resolveUri(key, size) {
      const cached = new File(cacheDirectory, getCacheName(key, size));
      const acceptsOriginal = size === 'full' || getMediaKind(key) === 'photo';
      const candidates = acceptsOriginal
        ? [cached, new File(keptDirectory, key), new File(cacheDirectory, key)]
        : [cached];
      const existing = candidates.find((file) => file.exists);
      if (existing) return existing.uri;
      // Android leaves a partial file when a download fails, so the final name is given afterwards.
      const partial = new File(ensureDirectory(cacheDirectory), `${randomUUID()}.part`);
      try {
        const downloaded = await File.downloadFileAsync(apiUrl + getMediaPath(key, size), partial, {
          headers: { Authorization: `Bearer ${token}` },
        });
        await downloaded.move(cached, { overwrite: true });
      } finally {
        deleteExisting([partial]);
      }
      return cached.uri;
    },
    deleteCachedFiles: async (keys) =>
      deleteExisting(listCacheNames(keys).map((name) => new File(cacheDirectory, name))),
    destroy: async () => deleteExisting([keptDirectory, cacheDirectory]),
  };
};
