import { listUnique } from '@pawmanac/core/collections';
import { normalizeText } from '@pawmanac/core/text/search';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
/** Scripts that are written without spaces between words. */
const UNSPACED_RUN = /([\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Thai}]+)/u;
/** In characters; keeps a term far below PostgreSQL's 2 KB limit on a lexeme. */
const MAX_TERM_LENGTH = 64;

function splitRuns(text: string): string[] {
  const words = normalizeText(text).match(WORD) ?? [];
  return words.flatMap((word) => word.split(UNSPACED_RUN)).filter(Boolean);
}

/** A word is one term. An unspaced run gives each character with its successor: 驱虫药 → 驱虫, 虫药, 药. */
function listRunTerms(run: string): string[] {
  const characters = [...run];
  if (!UNSPACED_RUN.test(run)) return [characters.slice(0, MAX_TERM_LENGTH).join('')];
  return characters.map((character, index) => character + (characters[index + 1] ?? ''));
}

export function listIndexTerms(text: string): string[] {
  return listUnique(splitRuns(text).flatMap(listRunTerms));
}

/** A question matches if each of these terms is a prefix of one of its index terms. */
export function listQueryTerms(query: string): string[] {
  // The single character that ends a longer run is implied by the pair before it.
  const runTerms = splitRuns(query).map(listRunTerms);
  return listUnique(runTerms.flatMap((terms) => (terms.length > 1 ? terms.slice(0, -1) : terms)));
}
