import type { PostgresDatabase } from '../db/postgres';
import type { BlobStore } from './blobStore';
import { createPostgresBlobStore } from './postgresBlobStore';
import { createS3BlobStore, isMissingObjectError, type S3Settings } from './s3BlobStore';

/** With `s3Settings`, new blobs go to S3, and those that `move-media` has not reached stay readable. */
export function openBlobStore(database: PostgresDatabase, s3Settings: S3Settings | undefined): BlobStore {
  const postgres = createPostgresBlobStore(database);
  if (!s3Settings) return postgres;
  const s3 = createS3BlobStore(s3Settings);
  return {
    putBlob: s3.putBlob,
    readBlob: (blobId, range) =>
      s3.readBlob(blobId, range).catch((error: unknown) => {
        if (!isMissingObjectError(error)) throw error;
        return postgres.readBlob(blobId, range);
      }),
    async deleteBlob(blobId) {
      await postgres.deleteBlob(blobId);
      await s3.deleteBlob(blobId);
    },
  };
}
