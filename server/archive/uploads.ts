import { randomUUID } from 'node:crypto';
import { ARCHIVE_LIMITS } from '@pawmanac/core/archive/limits';
import { AppError } from '@pawmanac/core/errors';
import type { Request } from 'express';
import type { ServerContext } from '../context';
import { deleteParts } from './uploadParts';
import type { StoredUpload, UploadFilter } from './uploadStore';

/** Refuses an oversized body from its header, before any of it is read. Returns its size in bytes. */
export function parseUploadHeaders(request: Request): number {
  if (!request.is('application/zip')) throw new AppError('invalid', 'Content-Type: must be application/zip');
  const byteCount = Number(request.get('content-length'));
  if (byteCount > ARCHIVE_LIMITS.totalBytes)
    throw new AppError('too_large', `body: an archive is limited to ${ARCHIVE_LIMITS.totalBytes} bytes`);
  if (Number.isNaN(byteCount)) throw new AppError('invalid', 'Content-Length: header is required');
  return byteCount;
}

export async function deleteUpload({ blobs, database }: ServerContext, upload: StoredUpload): Promise<void> {
  // The row is deleted last, so that an interrupted run leaves no blob that the next cannot find.
  await deleteParts(blobs, upload);
  await database.stores.account.deleteUpload(upload.id);
}

export async function deleteUploads(context: ServerContext, filter: UploadFilter): Promise<void> {
  for (const upload of await context.database.stores.account.listUploads(filter))
    await deleteUpload(context, upload);
}

/** Registers an upload that has no content yet. It replaces the user's earlier one. */
export async function createUpload(
  context: ServerContext,
  userId: string,
  byteCount: number,
): Promise<StoredUpload> {
  await deleteUploads(context, { userId });
  const upload = { id: randomUUID(), userId, byteCount, usedAt: new Date(context.getTime()) };
  await context.database.stores.account.insertUpload(upload);
  return upload;
}
