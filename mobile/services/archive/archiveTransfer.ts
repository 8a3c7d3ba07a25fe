import type { ArchivePreview } from '@pawmanac/core/archive/protocol';
import type { ErrorBody } from '@pawmanac/core/errors';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { RequestError } from '../api/client';
import { ARCHIVE_PATH, ARCHIVE_UPLOAD_PATH, ZIP_MIME_TYPE, type ArchiveTransfer } from './contract';

/** The previous export is deleted only now, because Android apps read a file after the share sheet closes. */
function createEmptyOutputDirectory(): Directory {
  const outputDirectory = new Directory(Paths.cache, 'archive');
  if (outputDirectory.exists) outputDirectory.delete();
  outputDirectory.create();
  return outputDirectory;
}

export const archiveTransfer: ArchiveTransfer = {
  async downloadArchive(fileName, { api, token, signal, onProgress }) {
    const outputFile = new File(createEmptyOutputDirectory(), fileName);
    await File.downloadFileAsync(api.getUri({ url: ARCHIVE_PATH }), outputFile, {
      headers: { Authorization: `Bearer ${token}` },
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    await shareAsync(outputFile.uri, { mimeType: ZIP_MIME_TYPE, UTI: 'public.zip-archive' });
  },
  async uploadArchive({ uri }, { api, token, signal, onProgress }) {
    let reply: ArchivePreview | { error: ErrorBody };
    try {
      const { body } = await new File(uri).upload(api.getUri({ url: ARCHIVE_UPLOAD_PATH }), {
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': ZIP_MIME_TYPE },
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
      reply = JSON.parse(body) as typeof reply;
    } catch (error) {
      throw new RequestError('offline', String(error));
    }
    if ('error' in reply) throw new RequestError(reply.error.code, reply.error.message);
    return reply;
  },
};
