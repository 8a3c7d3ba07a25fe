import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listIndexTerms, listQueryTerms } from './searchTerms';

function matchesQuery(text: string, query: string) {
  const indexTerms = listIndexTerms(text);
  return listQueryTerms(query).every((prefix) => indexTerms.some((term) => term.startsWith(prefix)));
}

test('a mixed query is split into words and character pairs', () => {
  expect(listQueryTerms('PÂTÉ和驱虫, 3kg')).toEqual(['pate', '和驱', '驱虫', '3kg']);
});

test('any part of a word finds it', () => {
  const letters = fc.string({ unit: fc.constantFrom(...'deworming'), minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(letters, letters, letters, (before, query, after) =>
      matchesQuery(before + query + after, query),
    ),
  );
});

test('any part of a Chinese sentence finds it', () => {
  const chineseText = fc.string({ unit: fc.constantFrom(...'体内驱虫猫狗𠮷，'), minLength: 1 });
  fc.assert(
    fc.property(chineseText, chineseText, chineseText, (before, query, after) =>
      matchesQuery(before + query + after, query),
    ),
  );
});

test('no term holds a character that is special in a tsquery', () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  fc.assert(fc.property(text, (query) => listQueryTerms(query).every((term) => /^[^'\\\s\0]+$/.test(term))));
});
