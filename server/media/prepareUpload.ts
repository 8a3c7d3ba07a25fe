import { AppError } from '@pawmanac/core/errors';
import { fileTypeFromFile } from 'file-type';
import type { PreparedMedia } from './preparedMedia';
import { preparePhoto } from './preparePhoto';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];

/** Identifies the file by its content; its name and declared type are ignored. */
export async function prepareUpload(filePath: string): Promise<PreparedMedia> {
  const mimeType = (await fileTypeFromFile(filePath))?.mime ?? 'unknown';
  if (PHOTO_TYPES.includes(mimeType)) return preparePhoto(filePath);
  throw new AppError(
    'unsupported_media',
    `file: content type ${mimeType} is not one of ${PHOTO_TYPES.join(', ')}`,
  );
}
