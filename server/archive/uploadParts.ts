import { createReadStream, existsSync, openAsBlob } from 'node:fs';
import { appendFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AppError } from '@pawmanac/core/errors';
import { deriveId } from '@pawmanac/core/ids';
import { MEGABYTE } from '@pawmanac/core/limits';
import type { ServerContext } from '../context';
import type { BlobStore } from '../media/blobStore';
import type { StoredUpload } from './uploadStore';
import type { ByteSource } from './zipReader';

/** An upload is stored as several blobs, because one S3 request or one transaction cannot take 11 GB. */
export const PART_BYTES = 4 * MEGABYTE;

/** `start` is inclusive and `end` exclusive; both are offsets in the upload. */
interface Part {
  blobId: string;
  start: number;
  end: number;
}

/** The parts that hold the bytes from `start` up to `end`. */
function listParts({ id, byteCount }: StoredUpload, start = 0, end = byteCount): Part[] {
  const parts: Part[] = [];
  for (let offset = start; offset < Math.min(end, byteCount);) {
    const index = Math.floor(offset / PART_BYTES);
    offset = Math.min((index + 1) * PART_BYTES, byteCount);
    parts.push({ blobId: deriveId('upload', id, index), start: index * PART_BYTES, end: offset });
  }
  return parts;
}

/** Restarts the upload's lifetime, or throws `not_found`. */
export async function renewUpload(
  { database, getTime }: ServerContext,
  userId: string,
  uploadId: string,
): Promise<StoredUpload> {
  const upload = await database.stores.account.renewUpload(userId, uploadId, new Date(getTime()));
  if (!upload) throw new AppError('not_found', 'uploadId: unknown or expired');
  return upload;
}

/** Stores each part as soon as it has arrived, and leaves a copy of it in `directory`. */
export async function storeParts(
  context: ServerContext,
  upload: StoredUpload,
  directory: string,
  chunks: AsyncIterable<Buffer>,
): Promise<void> {
  let chunkStart = 0;
  for await (const chunk of chunks) {
    const chunkEnd = chunkStart + chunk.length;
    for (const { blobId, start, end } of listParts(upload, chunkStart, chunkEnd)) {
      const partPath = path.join(directory, blobId);
      await appendFile(partPath, chunk.subarray(Math.max(0, start - chunkStart), end - chunkStart));
      if (end > chunkEnd) continue;
      await context.blobs.putBlob(blobId, await openAsBlob(partPath));
      // Also ends an upload that another has replaced meanwhile.
      await renewUpload(context, upload.userId, upload.id);
    }
    chunkStart = chunkEnd;
  }
}

/** Reads from `directory`, to which it downloads each missing part on first use. */
export function openParts(context: ServerContext, upload: StoredUpload, directory: string): ByteSource {
  const downloadByPath = new Map<string, Promise<void>>();

  async function downloadPart({ blobId, start, end }: Part, partPath: string): Promise<void> {
    if (existsSync(partPath)) return;
    await renewUpload(context, upload.userId, upload.id);
    await writeFile(partPath, await context.blobs.readBlob(blobId, { start: 0, end: end - start - 1 }));
  }

  return {
    byteCount: upload.byteCount,
    async *readRange(start, end) {
      for (const part of listParts(upload, start, end)) {
        const partPath = path.join(directory, part.blobId);
        if (!downloadByPath.has(partPath)) downloadByPath.set(partPath, downloadPart(part, partPath));
        await downloadByPath.get(partPath);
        yield* createReadStream(partPath, {
          start: Math.max(0, start - part.start),
          end: end - part.start - 1,
        });
      }
    },
  };
}

export async function deleteParts(blobs: BlobStore, upload: StoredUpload): Promise<void> {
  for (const { blobId } of listParts(upload)) await blobs.deleteBlob(blobId);
}
