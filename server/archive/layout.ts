export const MANIFEST_PATH = 'manifest.json';
/** For the user to read; an import ignores it. */
export const ACCOUNT_PATH = 'account.json';
export const MEDIA_PREFIX = 'media/';

const PAGE_PATH_PATTERN = /^entries\/(\w+)-\d+\.json$/;

/** A page is a JSON array of entries of one type. */
export function getPagePath(type: string, pageNumber: number): string {
  return `entries/${type}-${String(pageNumber).padStart(4, '0')}.json`;
}

export function parsePageType(filePath: string): string | undefined {
  return PAGE_PATH_PATTERN.exec(filePath)?.[1];
}
