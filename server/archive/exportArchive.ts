import { open, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Writable } from 'node:stream';
import type { User } from '@pawmanac/core/accounts/user';
import { ARCHIVE_FORMAT, ARCHIVE_VERSION, type ArchiveManifest } from '@pawmanac/core/archive/schemas';
import type { ServerContext } from '../context';
import { MANIFEST_PATH, MEDIA_PREFIX } from './layout';
import { runInTemporaryDirectory } from './temporaryDirectory';
import { writeSnapshot } from './writeSnapshot';
import { writeZip, type ZipSource } from './zipWriter';

/** A key is skipped if its upload has not reached the server. */
async function listMediaSources(
  { database, blobs }: ServerContext,
  keys: Iterable<string>,
): Promise<ZipSource[]> {
  const sources: ZipSource[] = [];
  for (const key of keys) {
    const file = await database.stores.media.findMedia(key);
    if (!file) continue;
    sources.push({
      path: MEDIA_PREFIX + key,
      isCompressed: false,
      openStream: () => blobs.readBlob(file.blobId, { start: 0, end: file.byteCount - 1 }),
    });
  }
  return sources;
}

/**
 * Streams the user's archive to the result of `openOutput`. The rows are first copied to disk under one
 * snapshot, so that they are consistent and a slow download holds no transaction open.
 */
export function exportArchive(context: ServerContext, user: User, openOutput: () => Writable): Promise<void> {
  return runInTemporaryDirectory(async (directory) => {
    const snapshot = await context.database.readSnapshot((stores) => writeSnapshot(stores, user, directory));
    const mediaSources = await listMediaSources(context, snapshot.mediaKeys);
    const manifest: ArchiveManifest = {
      format: ARCHIVE_FORMAT,
      version: ARCHIVE_VERSION,
      exportedAt: new Date(context.getTime()).toISOString(),
      userId: user.id,
      entryCount: snapshot.entryCount,
      mediaCount: mediaSources.length,
    };
    await writeFile(path.join(directory, MANIFEST_PATH), JSON.stringify(manifest, null, 2));
    const jsonSources = [MANIFEST_PATH, ...snapshot.filePaths].map((filePath): ZipSource => ({
      path: filePath,
      isCompressed: true,
      openStream: async () => (await open(path.join(directory, filePath))).createReadStream(),
    }));
    await writeZip([...jsonSources, ...mediaSources], openOutput());
  });
}
