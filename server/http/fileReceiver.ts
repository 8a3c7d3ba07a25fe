import { AppError } from '@pawmanac/core/errors';
import type { RequestHandler } from 'express';
import multer from 'multer';

function toUploadError(error: Error, maxBytes: number): Error {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE')
    return new AppError('too_large', `file: exceeds the limit of ${maxBytes} bytes`);
  // A failed system call is the server's fault; anything else is a malformed body.
  return 'syscall' in error
    ? error
    : new AppError('invalid', `file: malformed multipart body (${error.message})`);
}

/** Saves the multipart field `file` to a temporary file, which the route must remove. */
export function createFileReceiver(maxBytes: number): RequestHandler {
  const receiveFile = multer({
    storage: multer.diskStorage({}),
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
  }).single('file');
  return (request, response, next) =>
    receiveFile(request, response, (error: unknown) =>
      next(error instanceof Error ? toUploadError(error, maxBytes) : error),
    );
}
