import { listUnique } from '@pawmanac/core/collections';
import { normalizeText } from '@pawmanac/core/text/search';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
/** Scripts that are written without spaces between words. */
const UNSPACED_RUN = /([\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Thai}]+)/u;
const UNSPACED_TERM_LENGTH = 2;
/** In characters; keeps the terms of the longest text below PostgreSQL's 1 MB limit on a tsvector. */
const WORD_TERM_LENGTH = 8;
/** Precedes the term of a word's first characters. No other term can hold it. */
const WORD_START_MARK = '^';

function splitRuns(text: string): string[] {
  const words = normalizeText(text).match(WORD) ?? [];
  return words.flatMap((word) => word.split(UNSPACED_RUN)).filter(Boolean);
}

function getTermLength(run: string): number {
  return UNSPACED_RUN.test(run) ? UNSPACED_TERM_LENGTH : WORD_TERM_LENGTH;
}

/** One n-gram from each character, so that a prefix query matches inside a run: 驱虫药 → 驱虫, 虫药, 药. */
function listRunTerms(run: string): string[] {
  const characters = [...run];
  const termLength = getTermLength(run);
  return characters.map((_character, index) => characters.slice(index, index + termLength).join(''));
}

/** Omits the short n-grams at the end of the run, which the last full one implies. */
function listRunQueryTerms(run: string): string[] {
  const terms = listRunTerms(run);
  return terms.slice(0, Math.max(1, terms.length - getTermLength(run) + 1));
}

/** An unspaced run has none, because a word can start anywhere in it. */
export function listWordStartTerms(text: string): string[] {
  const words = splitRuns(text).filter((run) => !UNSPACED_RUN.test(run));
  return listUnique(words.map((word) => WORD_START_MARK + [...word].slice(0, WORD_TERM_LENGTH).join('')));
}

export function listIndexTerms(text: string): string[] {
  return [...listUnique(splitRuns(text).flatMap(listRunTerms)), ...listWordStartTerms(text)];
}

/** A question matches if each of these terms is a prefix of one of its index terms. */
export function listQueryTerms(query: string): string[] {
  return listUnique(splitRuns(query).flatMap(listRunQueryTerms));
}
