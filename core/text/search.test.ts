import { expect, test } from 'vitest';
import { normalizeText, searchItems } from './search';

test.each([
  ['pate', 'PÂTÉ'],
  ['驱虫', '体内驱虫'],
  ['ＥＡＲ', 'Ear drops'],
  ['drops ear', 'Ear drops'],
])('%j finds %j', (query, text) => {
  expect(searchItems([text, 'Walk'], query, normalizeText)).toEqual([text]);
});

test('word-start matches come first', () => {
  expect(searchItems(['Heart rate', 'Ear drops'], 'ear', normalizeText)).toEqual(['Ear drops', 'Heart rate']);
});
