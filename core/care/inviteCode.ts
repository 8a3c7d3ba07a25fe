export const INVITE_CODE_LENGTH = 8;

/** Leaves out the look-alikes 0, O, 1, I, L, 2, Z, 5, S, 8, B, U and V. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

/** Folds case and character width, and removes spaces and hyphens. */
export function normalizeInviteCode(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}
