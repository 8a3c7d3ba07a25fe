import { listMediaKeys } from '@pawmanac/core/entities/entity';
import type { ErrorBody, ErrorCode } from '@pawmanac/core/errors';
import { mergeMutation } from '@pawmanac/core/sync/merge';
import { RequestError } from '@/services/api/client';
import { uploadMedia } from '@/services/api/sync';
import { createUpload, type Upload } from '@/services/storage/contract';
import { uploadProgressed } from '../syncSlice';
import type { SyncParts } from './parts';

/** Refusals that sending the same file again would not change. */
const PERMANENT_ERROR_CODES: readonly ErrorCode[] = [
  'invalid',
  'premium_required',
  'forbidden',
  'limit_exceeded',
  'too_large',
  'unsupported_media',
];

function toPermanentError(error: unknown): ErrorBody | undefined {
  if (!(error instanceof RequestError)) return undefined;
  const code = PERMANENT_ERROR_CODES.find((candidate) => candidate === error.code);
  return code && { code, message: error.message };
}

async function attemptUpload({ api, mediaFiles, store }: SyncParts, upload: Upload): Promise<Upload> {
  const { key } = upload;
  try {
    await uploadMedia(api, key, await mediaFiles.readUploadPart(key), (fraction) =>
      store.dispatch(uploadProgressed({ key, fraction })),
    );
    return { ...upload, isUploaded: true };
  } catch (error) {
    return { ...upload, attemptCount: upload.attemptCount + 1, error: toPermanentError(error) };
  } finally {
    store.dispatch(uploadProgressed(null));
  }
}

export function listWaitingUploads({ diary }: SyncParts): Upload[] {
  return diary.uploads.filter(({ isUploaded, error }) => !isUploaded && !error);
}

export async function removeUpload({ diary, mediaFiles }: SyncParts, { key }: Upload): Promise<void> {
  await mediaFiles.releaseFile(key);
  await diary.commitChange(() => ({ deleteUploadKeys: [key] }));
}

export function retryUpload({ diary }: SyncParts, { key }: Upload): Promise<void> {
  return diary.commitChange(() => ({ putUploads: [createUpload(key)] }));
}

async function releaseConfirmedFiles(parts: SyncParts): Promise<void> {
  const uploaded = parts.diary.uploads.filter(({ isUploaded }) => isUploaded);
  if (uploaded.length === 0) return;
  const { pending, refusals } = parts.diary.replica;
  const queue = [...pending, ...refusals.flatMap(({ entries }) => entries)];
  const queuedKeys = new Set(
    queue.flatMap(({ mutation }) => listMediaKeys(mergeMutation(undefined, mutation, ''))),
  );
  for (const upload of uploaded) if (!queuedKeys.has(upload.key)) await removeUpload(parts, upload);
}

/** Tries each waiting upload once, then releases the files whose upload and row are both confirmed. */
export async function runUploadRound(parts: SyncParts): Promise<void> {
  for (const upload of listWaitingUploads(parts)) {
    const attempted = await attemptUpload(parts, upload);
    await parts.diary.commitChange(() => ({ putUploads: [attempted] }));
  }
  await releaseConfirmedFiles(parts);
}
