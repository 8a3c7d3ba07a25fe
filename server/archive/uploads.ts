import { createWriteStream } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ARCHIVE_LIMITS } from '@pawmanac/core/archive/limits';
import { AppError } from '@pawmanac/core/errors';
import type { Request } from 'express';

const FILE_NAME_PREFIX = 'pawmanac-upload-';
const OWNER_ONLY_MODE = 0o600;

/** Both ids must be validated UUIDs. The user's id in the name keeps other users from reaching the file. */
export function getUploadPath(userId: string, uploadId: string): string {
  return path.join(tmpdir(), `${FILE_NAME_PREFIX}${userId}-${uploadId}.zip`);
}

async function listUploadPaths(userId = ''): Promise<string[]> {
  const fileNames = await readdir(tmpdir());
  return fileNames
    .filter((name) => name.startsWith(FILE_NAME_PREFIX + userId))
    .map((name) => path.join(tmpdir(), name));
}

export async function hasUpload(userId: string, uploadId: string): Promise<boolean> {
  return (await listUploadPaths(userId)).includes(getUploadPath(userId, uploadId));
}

export async function deleteUploads(userId: string): Promise<void> {
  for (const filePath of await listUploadPaths(userId)) await rm(filePath, { force: true });
}

export async function deleteExpiredUploads(): Promise<void> {
  // Modification times come from the system clock, not from the server context's.
  const modifiedBefore = Date.now() - ARCHIVE_LIMITS.uploadLifetimeMs;
  for (const filePath of await listUploadPaths()) {
    // An import can delete the file after it was listed.
    const stats = await stat(filePath).catch(() => undefined);
    if (stats && stats.mtimeMs < modifiedBefore) await rm(filePath, { force: true });
  }
}

/** Refuses an oversized body from its header, before any of it is read. */
export function assertUploadHeaders(request: Request): void {
  if (!request.is('application/zip')) throw new AppError('invalid', 'Content-Type: must be application/zip');
  const byteCount = Number(request.get('content-length'));
  if (byteCount > ARCHIVE_LIMITS.totalBytes)
    throw new AppError('too_large', `body: an archive is limited to ${ARCHIVE_LIMITS.totalBytes} bytes`);
  if (Number.isNaN(byteCount)) throw new AppError('invalid', 'Content-Length: header is required');
}

/** Streams the body to a temporary file, which replaces the user's earlier upload. */
export async function receiveUpload(userId: string, uploadId: string, request: Request): Promise<void> {
  await deleteUploads(userId);
  await pipeline(
    request,
    createWriteStream(getUploadPath(userId, uploadId), { flags: 'wx', mode: OWNER_ONLY_MODE }),
  );
}
