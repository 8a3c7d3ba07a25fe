export interface FileDescription {
  /** With its extension. Characters that file systems reject are replaced. */
  fileName: string;
  mimeType: string;
}

export interface DeviceFiles {
  readBytes(localUri: string): Promise<Uint8Array>;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  shareFile(localUri: string, description: FileDescription): Promise<void>;
  /** Like `shareFile`, for `text` encoded as UTF-8. */
  shareText(text: string, description: FileDescription): Promise<void>;
}

const RESERVED_CHARACTERS = /[\\/:*?"<>|%#\r\n\t]/g;
/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_FILE_NAME_CHARACTERS = 63;

/** Replaces reserved characters and truncates the start, so that the extension is kept. */
export function sanitizeFileName(fileName: string): string {
  return [...fileName.replace(RESERVED_CHARACTERS, '-')].slice(-MAX_FILE_NAME_CHARACTERS).join('');
}
