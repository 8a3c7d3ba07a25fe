import { MINUTE_MS } from '@pawmanac/core/limits';
import { sanitizeFileName, type DeviceFiles } from './contract';

function startDownload(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = sanitizeFileName(fileName);
  link.click();
}

export const deviceFiles: DeviceFiles = {
  async readBytes(localUri) {
    const response = await fetch(localUri);
    return new Uint8Array(await response.arrayBuffer());
  },
  shareFile: async (localUri, { fileName }) => startDownload(localUri, fileName),
  async shareText(text, { fileName, mimeType }) {
    const objectUrl = URL.createObjectURL(new Blob([text], { type: mimeType }));
    startDownload(objectUrl, fileName);
    // Browsers fire no event when a download has read its URL.
    setTimeout(() => URL.revokeObjectURL(objectUrl), MINUTE_MS);
  },
};
