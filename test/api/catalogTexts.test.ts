import { readDataFile } from '@pawmanac/server/catalogs/source';
import { expect, test } from 'vitest';
import { catalogTexts } from '@/constants/translations/zh/catalogTexts';

const { breedNames, vitalNotes } = catalogTexts;

test('exactly the shipped breeds and varieties have a Chinese name', async () => {
  const rows = await readDataFile('breed-weights.csv');
  const englishNames = rows.flatMap(({ breed, variety }) => [breed, variety]).filter(Boolean);

  expect(new Set(Object.keys(breedNames))).toEqual(new Set(englishNames));
});

test('no two breeds share a Chinese name', () => {
  const names = Object.values(breedNames);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test('exactly the shipped notes on vital ranges have a Chinese text', async () => {
  const rows = await readDataFile('vital-ranges.csv');

  expect(new Set(Object.keys(vitalNotes))).toEqual(new Set(rows.map(({ note }) => note).filter(Boolean)));
});
