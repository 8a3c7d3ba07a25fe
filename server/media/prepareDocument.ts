import { openAsBlob } from 'node:fs';
import { AppError } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import { DOCUMENT_MIME_TYPE } from '@pawmanac/core/media/keys';
import type { PreparedMedia } from './preparedMedia';

export async function prepareDocument(filePath: string): Promise<PreparedMedia> {
  const content = await openAsBlob(filePath);
  if (content.size > LIMITS.documentBytes)
    throw new AppError('too_large', `file: a PDF is limited to ${LIMITS.documentBytes} bytes`);
  return { kind: 'document', contentType: DOCUMENT_MIME_TYPE, content };
}
