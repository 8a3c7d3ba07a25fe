import { expect, test } from 'vitest';
import { chooseLanguage } from './languages';

test.each([
  [['zh', 'en'], 'zh'],
  [['en', 'zh'], 'en'],
  [['ja', 'zh', 'en'], 'zh'],
  [['de', null], 'en'],
])('device languages %j select %s', (preferredCodes, expected) => {
  expect(chooseLanguage(preferredCodes)).toBe(expected);
});
