export type MediaKind = 'photo' | 'video' | 'document';
export type MediaSize = 'thumb' | 'full';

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

export function isUploadedBy(key: string, userId: string): boolean {
  return key.startsWith(userId);
}

/** A media key in a form. `localUri` is set while the file exists only where the picker left it. */
export interface Attachment {
  key: string;
  localUri?: string;
}
