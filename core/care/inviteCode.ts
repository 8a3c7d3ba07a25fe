export const INVITE_CODE_LENGTH = 8;

/** Leaves out the look-alikes 0, O, 1, I, L, 2, Z, 5, S, 8, B, U and V. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

export const INVITE_LINK_PATH = '/app/join';
const INVITE_LINK = new RegExp(`${INVITE_LINK_PATH}\\?code=(\\w+)`);

/** The code of the invite link in `text`, if it holds one. The link itself is never opened. */
export function parseInviteLink(text: string): string | undefined {
  return INVITE_LINK.exec(text)?.[1];
}

/** Folds case and character width, and removes spaces and hyphens. */
export function normalizeInviteCode(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}
