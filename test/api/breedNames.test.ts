import { readDataFile } from '@pawmanac/server/catalogs/source';
import { expect, test } from 'vitest';
import { breedNames } from '@/constants/translations/zh/breedNames';

test('exactly the shipped breeds and varieties have a Chinese name', async () => {
  const rows = await readDataFile('breed-weights.csv');
  const englishNames = rows.flatMap(({ breed, variety }) => [breed, variety]).filter(Boolean);

  expect(new Set(Object.keys(breedNames))).toEqual(new Set(englishNames));
});

test('no two breeds share a Chinese name', () => {
  const names = Object.values(breedNames);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
