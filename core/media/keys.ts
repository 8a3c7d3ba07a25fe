export type MediaKind = 'photo' | 'video' | 'document';
export type AttachmentKind = MediaKind | 'poster';
export type MediaSize = 'thumb' | 'full';

export const DOCUMENT_MIME_TYPE = 'application/pdf';

const EXTENSION_BY_KIND: Record<MediaKind, string> = { photo: '.jpg', video: '.mp4', document: '.pdf' };

/** The uploader's id followed by a suffix that is safe in a URL and a file name. */
export const MEDIA_KEY_PATTERN = /^[0-9a-f-]{36}[\w.-]{1,64}$/;

export function createMediaKey(uploaderId: string, uniqueId: string, kind: MediaKind): string {
  return `${uploaderId}_${uniqueId}${EXTENSION_BY_KIND[kind]}`;
}

export function getMediaKind(key: string): MediaKind {
  if (key.endsWith(EXTENSION_BY_KIND.video)) return 'video';
  return key.endsWith(EXTENSION_BY_KIND.document) ? 'document' : 'photo';
}

/** A video's poster is an ordinary photo that the same row lists under this key. */
export function getPosterKey(videoKey: string): string {
  return `${videoKey}${EXTENSION_BY_KIND.photo}`;
}

/** Like `getMediaKind`, but distinguishes a poster from the photos that a user added. */
export function getAttachmentKind(key: string): AttachmentKind {
  return key.endsWith(getPosterKey(EXTENSION_BY_KIND.video)) ? 'poster' : getMediaKind(key);
}

export function filterKeysByKind(keys: readonly string[], kind: AttachmentKind): string[] {
  return keys.filter((key) => getAttachmentKind(key) === kind);
}

export function isUploadedBy(key: string, userId: string): boolean {
  return key.startsWith(userId);
}

/** A media key in a form. `localUri` is set while the file exists only where the picker left it. */
export interface Attachment {
  key: string;
  localUri?: string;
  /** A document's file name, without its extension. */
  name?: string;
}
