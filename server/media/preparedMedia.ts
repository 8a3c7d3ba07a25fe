import type { MediaKind } from '@pawmanac/core/media/keys';

/** A checked upload in the form in which it is stored. */
export interface PreparedMedia {
  kind: MediaKind;
  contentType: string;
  content: Blob;
  /** A JPEG. */
  thumbnail?: Blob;
}
