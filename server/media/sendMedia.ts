import { pipeline } from 'node:stream/promises';
import { AppError } from '@pawmanac/core/errors';
import type { Request, Response } from 'express';
import type { BlobStore } from './blobStore';
import type { StoredMedia } from './store';

const UNSATISFIABLE_RANGE = -1;

function selectVariant(
  file: StoredMedia,
  size: unknown,
): Pick<StoredMedia, 'blobId' | 'byteCount' | 'contentType'> {
  if (size !== 'thumb') return file;
  if (!file.thumbnailBlobId || !file.thumbnailByteCount)
    throw new AppError('not_found', 'size: this file has no thumbnail');
  return { blobId: file.thumbnailBlobId, byteCount: file.thumbnailByteCount, contentType: 'image/jpeg' };
}

/** Streams `file`, honouring `?size=thumb` and a single `Range`. The caller has checked access. */
export async function sendMedia(
  blobs: BlobStore,
  file: StoredMedia,
  request: Request,
  response: Response,
): Promise<void> {
  const { blobId, byteCount, contentType } = selectVariant(file, request.query.size);
  const ranges = request.range(byteCount, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${byteCount}`);
    throw new AppError('range_not_satisfiable', `Range: outside the file's ${byteCount} bytes`);
  }
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = range ?? { start: 0, end: byteCount - 1 };
  const content = await blobs.readBlob(blobId, { start, end });
  if (range) response.status(206).set('Content-Range', `bytes ${start}-${end}/${byteCount}`);
  response.type(contentType).set({ 'Accept-Ranges': 'bytes', 'Content-Length': String(end - start + 1) });
  await pipeline(content, response);
}
