import type { ArchivePreview } from '@pawmanac/core/archive/protocol';
import { MINUTE_MS } from '@pawmanac/core/limits';
import { deviceFiles } from '../files/deviceFiles';
import { ARCHIVE_PATH, ARCHIVE_UPLOAD_PATH, ZIP_MIME_TYPE, type ArchiveTransfer } from './contract';

export const archiveTransfer: ArchiveTransfer = {
  async downloadArchive(fileName, { api, signal, onProgress }) {
    const { data } = await api.get<Blob>(ARCHIVE_PATH, {
      responseType: 'blob',
      timeout: 0,
      signal,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    const objectUrl = URL.createObjectURL(data);
    await deviceFiles.shareFile(objectUrl, { fileName, mimeType: ZIP_MIME_TYPE });
    // Browsers fire no event when a download has read its URL.
    setTimeout(() => URL.revokeObjectURL(objectUrl), MINUTE_MS);
  },
  async uploadArchive({ file }, { api, signal, onProgress }) {
    const { data } = await api.post<ArchivePreview>(ARCHIVE_UPLOAD_PATH, file, {
      headers: { 'Content-Type': ZIP_MIME_TYPE },
      timeout: 0,
      signal,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
    return data;
  },
};
