import { randomUUID } from 'node:crypto';
import { AppError } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import type { ServerContext } from '../context';
import type { PreparedMedia } from './preparedMedia';

/** Stores the file under `key`. If the key exists, its first content stays. */
export async function saveMedia(
  { database, blobs, getTime }: ServerContext,
  uploaderId: string,
  key: string,
  { contentType, content, thumbnail }: PreparedMedia,
): Promise<void> {
  const { media } = database.stores;
  if ((await media.sumUploadedBytes(uploaderId)) + content.size > LIMITS.accountMediaBytes) {
    throw new AppError(
      'limit_exceeded',
      `file: an account's media is limited to ${LIMITS.accountMediaBytes} bytes`,
    );
  }
  // Blobs get fresh ids and are written first, so that a key never points at partial or replaced bytes.
  const blobId = randomUUID();
  const thumbnailBlobId = randomUUID();
  await blobs.putBlob(blobId, content);
  if (thumbnail) await blobs.putBlob(thumbnailBlobId, thumbnail);
  const isInserted = await media.insertMedia({
    key,
    uploaderId,
    contentType,
    blobId,
    byteCount: content.size,
    thumbnailBlobId: thumbnail ? thumbnailBlobId : null,
    thumbnailByteCount: thumbnail?.size ?? null,
    createdAt: new Date(getTime()),
  });
  if (!isInserted) await Promise.all([blobs.deleteBlob(blobId), blobs.deleteBlob(thumbnailBlobId)]);
}
