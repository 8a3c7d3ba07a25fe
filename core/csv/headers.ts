import { normalizeText } from '../text/search';

const SPACES_AND_PUNCTUATION = /[\s_\-.,:;/()[\]*#'"]/g;

/** Folds case, accents, width, spaces and punctuation: `Approval no.` and `approvalNo` give one value. */
export function normalizeHeader(name: string): string {
  return normalizeText(name).replace(SPACES_AND_PUNCTUATION, '');
}

/** The index of the first of `names` that equals `name` after `normalizeHeader`, or -1. */
export function findColumnIndex(names: readonly string[], name: string): number {
  return names.map(normalizeHeader).indexOf(normalizeHeader(name));
}
