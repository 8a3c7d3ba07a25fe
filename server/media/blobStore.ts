import type { Readable } from 'node:stream';

/** Both ends are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Immutable file contents by id. */
export interface BlobStore {
  /** `content` can be backed by a file (`fs.openAsBlob`), so a store must not read it whole. */
  putBlob(blobId: string, content: Blob): Promise<void>;
  readBlob(blobId: string, range: ByteRange): Promise<Readable>;
  /** Does nothing for an unknown id. */
  deleteBlob(blobId: string): Promise<void>;
}
