import { expect, test } from 'vitest';
import { en } from './en';
import { zh } from './zh';

function listStrings(value: unknown, path = ''): [string, string][] {
  if (typeof value === 'string') return [[path, value]];
  return Object.entries(value as object).flatMap(([key, child]) =>
    listStrings(child, path ? `${path}.${key}` : key),
  );
}

function listPlaceholders(text = ''): string {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join();
}

const englishByKey = new Map(listStrings(en));
const chineseByKey = new Map(listStrings(zh));

test('Chinese has exactly the keys of English', () => {
  expect([...chineseByKey.keys()].sort()).toEqual([...englishByKey.keys()].sort());
});

test('no string is empty', () => {
  expect([...englishByKey, ...chineseByKey].filter(([, text]) => text === '')).toEqual([]);
});

test('each Chinese string has the placeholders of its English string', () => {
  const mismatches = [...chineseByKey].filter(([key, text]) => {
    // Chinese has one plural form, so its `_one` string may follow the English `_other` string.
    const sourceKeys = [key, key.replace(/_one$/, '_other')];
    return !sourceKeys.some(
      (sourceKey) => listPlaceholders(englishByKey.get(sourceKey)) === listPlaceholders(text),
    );
  });
  expect(mismatches).toEqual([]);
});

test('no English phrase is left untranslated', () => {
  const untranslated = [...chineseByKey].filter(
    ([key, text]) =>
      text === englishByKey.get(key) && /[a-z]{2,} [a-z]{3,}/.test(text.replace(/{{.*?}}/g, '')),
  );
  expect(untranslated).toEqual([]);
});
