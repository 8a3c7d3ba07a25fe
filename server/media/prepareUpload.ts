import { AppError } from '@pawmanac/core/errors';
import { DOCUMENT_MIME_TYPE } from '@pawmanac/core/media/keys';
import { fileTypeFromFile } from 'file-type';
import type { PreparedMedia } from './preparedMedia';
import { prepareDocument } from './prepareDocument';
import { preparePhoto } from './preparePhoto';
import { prepareVideo } from './prepareVideo';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];
const VIDEO_TYPES = ['video/mp4', 'video/quicktime', 'video/x-m4v'];

/**
 * Identifies the file by its content; its name and declared type are ignored. `filePath` must be a
 * temporary file: it can be overwritten, and must exist until the result has been saved.
 */
export async function prepareUpload(filePath: string): Promise<PreparedMedia> {
  const mimeType = (await fileTypeFromFile(filePath))?.mime ?? 'unknown';
  if (PHOTO_TYPES.includes(mimeType)) return preparePhoto(filePath);
  if (VIDEO_TYPES.includes(mimeType)) return prepareVideo(filePath);
  if (mimeType === DOCUMENT_MIME_TYPE) return prepareDocument(filePath);
  const supportedTypes = [...PHOTO_TYPES, ...VIDEO_TYPES, DOCUMENT_MIME_TYPE];
  throw new AppError(
    'unsupported_media',
    `file: content type ${mimeType} is not one of ${supportedTypes.join(', ')}`,
  );
}
