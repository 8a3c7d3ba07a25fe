import type { MediaSize } from '@pawmanac/core/media/keys';

/** One account's media on this device: durable files that await confirmation, and a cache. */
export interface MediaFiles {
  /** Copies a picked file to durable storage. */
  keepFile(key: string, sourceUri: string): Promise<void>;
  /** Undoes `releaseFile`. Returns false if the device no longer holds the original. */
  keepCachedFile(key: string): Promise<boolean>;
  /** The kept file, in the form that this platform's `FormData` takes. */
  readUploadPart(key: string): Promise<Blob>;
  /** Moves a kept file to the cache. */
  releaseFile(key: string): Promise<void>;
  /** A local URI for the file, downloading it if needed. */
  resolveUri(key: string, size: MediaSize): Promise<string>;
  /** Leaves kept files alone, because an unsaved write can still refer to them. */
  deleteCachedFiles(keys: readonly string[]): Promise<void>;
  destroy(): Promise<void>;
}

interface MediaAccount {
  userId: string;
  apiUrl: string;
  token: string;
}

export type OpenMediaFiles = (account: MediaAccount) => MediaFiles;

export function getCacheName(key: string, size: MediaSize): string {
  return size === 'thumb' ? `thumb-${key}.jpg` : key;
}

export function listCacheNames(keys: readonly string[]): string[] {
  return keys.flatMap((key) => [getCacheName(key, 'thumb'), getCacheName(key, 'full')]);
}

export function getMediaPath(key: string, size: MediaSize): string {
  return size === 'thumb' ? `/media/${key}?size=thumb` : `/media/${key}`;
}
