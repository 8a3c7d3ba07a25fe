import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSearchIndex, normalizeText, searchIndexes, searchItems } from './search';

test.each([
  ['pate', 'PÂTÉ'],
  ['驱虫', '体内驱虫'],
  ['ＥＡＲ', 'Ear drops'],
  ['drops ear', 'Ear drops'],
  ["vet's", 'Vet’s'],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['smor', 'Smør'],
  ['oeuf', 'Œuf'],
  ['ΚΟΣ', 'κοσμος'],
])('%j finds %j', (query, text) => {
  expect(searchItems([text, 'Walk'], query, normalizeText)).toEqual([text]);
});

test('word-start matches come first', () => {
  expect(searchItems(['Heart rate', 'Ear drops'], 'ear', normalizeText)).toEqual(['Ear drops', 'Heart rate']);
});

test('a term does not match across two items', () => {
  expect(searchItems(['ear', 'drops'], 'eardrops', normalizeText)).toEqual([]);
});

test('a word-start match in a later index comes before an inner match in an earlier one', () => {
  const indexes = [['Heart rate'], ['Ear drops']].map((texts) => createSearchIndex(texts, String));
  expect([...searchIndexes(indexes, 'ear')]).toEqual(['Ear drops', 'Heart rate']);
});

test('indexes yield exactly the items that contain every term', () => {
  const texts = fc.array(fc.string({ unit: fc.constantFrom('a', 'B', 'É', 'ﬁ', '虫', ' ', '\n') }));
  const terms = fc.array(fc.constantFrom('a', 'ab', 'e', 'fi', '虫'), { minLength: 1, maxLength: 2 });
  fc.assert(
    fc.property(fc.array(texts), terms, (groups, queryTerms) => {
      const indexes = groups.map((group) => createSearchIndex(group, String));
      const expected = groups
        .flat()
        .filter((text) => queryTerms.every((term) => normalizeText(text).includes(term)));
      expect([...searchIndexes(indexes, queryTerms.join(' '))].sort()).toEqual(expected.sort());
    }),
  );
});
