import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BlobStore } from '@pawmanac/server/media/blobStore';

export function createDirectoryBlobStore(directory: string): BlobStore {
  return {
    async putBlob(blobId, content) {
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, blobId), content.stream());
    },
    readBlob: async (blobId, range) => (await open(path.join(directory, blobId))).createReadStream(range),
    deleteBlob: (blobId) => rm(path.join(directory, blobId), { force: true }),
  };
}
