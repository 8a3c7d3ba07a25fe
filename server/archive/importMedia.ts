import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { User } from '@pawmanac/core/accounts/user';
import { deriveImportedMediaKey } from '@pawmanac/core/archive/remap';
import { AppError, ERROR_STATUS } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import { getAttachmentKind, getMediaKind } from '@pawmanac/core/media/keys';
import { sumValues } from '@pawmanac/core/numbers/arithmetic';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';
import { prepareUpload } from '../media/prepareUpload';
import { saveMedia } from '../media/saveMedia';
import type { Archive } from './parseArchive';
import { runInTemporaryDirectory } from './temporaryDirectory';
import type { ZippedFile } from './zipReader';

interface MediaImport {
  sourceKey: string;
  targetKey: string;
  file: ZippedFile;
}

interface MediaPlan {
  /** Files that an earlier import stored. */
  stored: MediaImport[];
  missing: MediaImport[];
  deferredVideoCount: number;
}

/** Sorts the files of `sourceKeys` by what the import must do, and throws if they exceed the user's quota. */
export async function planMediaImport(
  { media }: Stores,
  user: User,
  archive: Archive,
  sourceKeys: Iterable<string>,
): Promise<MediaPlan> {
  const plan: MediaPlan = { stored: [], missing: [], deferredVideoCount: 0 };
  for (const sourceKey of sourceKeys) {
    const file = archive.mediaByKey.get(sourceKey);
    if (!file) continue;
    const targetKey = deriveImportedMediaKey(user.id, sourceKey);
    const kind = getAttachmentKind(sourceKey);
    if (await media.findMedia(targetKey)) plan.stored.push({ sourceKey, targetKey, file });
    else if (user.isPremium || kind === 'photo' || kind === 'document')
      plan.missing.push({ sourceKey, targetKey, file });
    else if (kind === 'video') plan.deferredVideoCount++;
  }
  const missingByteCount = sumValues(plan.missing.map(({ file }) => file.byteCount));
  if ((await media.sumUploadedBytes(user.id)) + missingByteCount > LIMITS.accountMediaBytes)
    throw new AppError(
      'limit_exceeded',
      `archive: an account's media is limited to ${LIMITS.accountMediaBytes} bytes`,
    );
  return plan;
}

/** Stores one file with the checks of an upload. Returns false if they refuse it. */
export function importMediaFile(
  context: ServerContext,
  userId: string,
  { targetKey, file }: MediaImport,
): Promise<boolean> {
  return runInTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'content');
    await writeFile(filePath, file.readChunks());
    try {
      const prepared = await prepareUpload(filePath);
      if (prepared.kind !== getMediaKind(targetKey)) return false;
      await saveMedia(context, userId, targetKey, prepared);
      return true;
    } catch (error) {
      if (error instanceof AppError && ERROR_STATUS[error.code] < 500) return false;
      throw error;
    }
  });
}
