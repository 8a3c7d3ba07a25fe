import { buffer } from 'node:stream/consumers';
import { createPostMediaKey } from '@pawmanac/core/community/post';
import { AppError } from '@pawmanac/core/errors';
import { deriveId } from '@pawmanac/core/ids';
import { getMediaKind } from '@pawmanac/core/media/keys';
import type { ServerContext } from '../context';
import { canReadDiaryMedia } from '../media/access';
import type { BlobStore } from '../media/blobStore';
import { saveMedia } from '../media/saveMedia';

async function readWholeBlob(blobs: BlobStore, blobId: string, byteCount: number): Promise<Blob> {
  return new Blob([await buffer(await blobs.readBlob(blobId, { start: 0, end: byteCount - 1 }))]);
}

/** Derived, so that a retry stores no image twice. */
export function deriveCopyKey(authorId: string, postId: string, index: number, sourceKey: string): string {
  return createPostMediaKey(authorId, deriveId(postId, index, sourceKey));
}

/** A post gets its own copy of each image, so that its readers never gain access to a diary's file. */
export async function copyImage(
  context: ServerContext,
  authorId: string,
  sourceKey: string,
  copyKey: string,
): Promise<void> {
  const { stores } = context.database;
  const isReadable = await canReadDiaryMedia(stores, authorId, sourceKey);
  const source = isReadable ? await stores.media.findMedia(sourceKey) : undefined;
  if (!source) throw new AppError('not_found', `mediaKeys: ${sourceKey} not found`);
  if (getMediaKind(sourceKey) !== 'photo')
    throw new AppError('invalid', `mediaKeys: ${sourceKey} is not an image`);
  const { contentType, blobId, byteCount, thumbnailBlobId, thumbnailByteCount } = source;
  await saveMedia(context, authorId, copyKey, {
    kind: 'photo',
    contentType,
    content: await readWholeBlob(context.blobs, blobId, byteCount),
    thumbnail:
      thumbnailBlobId && thumbnailByteCount
        ? await readWholeBlob(context.blobs, thumbnailBlobId, thumbnailByteCount)
        : undefined,
  });
}
