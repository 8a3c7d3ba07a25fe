import { expect, test } from 'vitest';
import { countNewPets, countRemainingPets, selectDefaultPetIds } from './petSelection';

const pets = [
  { id: 'a', name: 'Miso', isInDiary: false },
  { id: 'b', name: 'Tofu', isInDiary: false },
  { id: 'c', name: 'Biscuit', isInDiary: true },
];

test.each([
  [false, 0, 2],
  [false, 1, 1],
  [false, 5, 0],
  [true, 5, Infinity],
])('with isPremium %s and %d owned pets, %d more fit', (isPremium, ownedPetCount, expected) => {
  expect(countRemainingPets({ isPremium }, ownedPetCount)).toBe(expected);
});

test('the default selection fills the tier and keeps pets already in the diary', () => {
  expect(selectDefaultPetIds(pets, 1)).toEqual(['a', 'c']);
});

test('a pet already in the diary is not counted as new', () => {
  expect(countNewPets(pets, ['b', 'c'])).toBe(1);
});
