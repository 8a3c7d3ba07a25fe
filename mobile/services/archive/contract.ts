import type { ArchivePreview } from '@pawmanac/core/archive/protocol';
import type { DocumentPickerAsset } from 'expo-document-picker';
import type { ApiClient } from '../api/client';

export const ARCHIVE_PATH = '/archive';
export const ARCHIVE_UPLOAD_PATH = '/archive/uploads';
export const ZIP_MIME_TYPE = 'application/zip';

interface TransferOptions {
  api: ApiClient;
  token: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

/** Moves archives between the server and the device's files without holding one in JavaScript memory. */
export interface ArchiveTransfer {
  /** Opens the share sheet on a phone, and saves a download in a browser. */
  downloadArchive(fileName: string, options: TransferOptions): Promise<void>;
  uploadArchive(document: DocumentPickerAsset, options: TransferOptions): Promise<ArchivePreview>;
}
