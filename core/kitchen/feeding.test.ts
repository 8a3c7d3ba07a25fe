import { expect, test } from 'vitest';
import { calculateDailyGrams, calculateEnergyNeed, getFeedingProfile, isCoveredByProfile } from './feeding';
import { energyFormDefinitions } from './forms';

const NEUTERED_CAT = { species: 'cat', lifeStage: 'neutered', activity: 'normal', isPregnant: false };

test('a neutered 4 kg cat needs 237.6 kcal', () => {
  expect(calculateEnergyNeed(NEUTERED_CAT, 4).need.dailyKcal).toBeCloseTo(237.6, 1);
});

test('237.6 kcal is 62.5 g of food at 380 kcal per 100 g', () => {
  expect(calculateDailyGrams(237.6, 380)).toBeCloseTo(62.5, 1);
});

test.each([
  ['cat', 'neutered', 'normal', 1.2],
  ['cat', 'intact', 'normal', 1.4],
  ['dog', 'neutered', 'normal', 1.6],
  ['dog', 'intact', 'normal', 1.8],
  ['cat', 'growth', 'normal', 2.5],
  ['dog', 'growth', 'weightLoss', 2.5],
  ['cat', 'neutered', 'weightLoss', 1],
  ['dog', 'intact', 'weightLoss', 1],
])('%s, %s, %s has factor %d', (species, lifeStage, activity, expected) => {
  expect(calculateEnergyNeed({ species, lifeStage, activity, isPregnant: false }, 4).need.factor).toBe(
    expected,
  );
});

test.each([
  [{ species: 'other' }, 'otherSpecies'],
  [{ isPregnant: true }, 'pregnant'],
])('%j has no factor', (changes, problem) => {
  expect(calculateEnergyNeed({ ...NEUTERED_CAT, ...changes }, 4)).toEqual({ ok: false, problem });
});

test.each([0, -4, 0.099, 100.01, NaN, Infinity])('a weight of %d kg is refused', (weightKg) => {
  expect(calculateEnergyNeed(NEUTERED_CAT, weightKg).problem).toBe('weightOutOfRange');
});

test.each([0.1, 100])('the boundary weight %d kg is accepted', (weightKg) => {
  expect(calculateEnergyNeed(NEUTERED_CAT, weightKg).ok).toBe(true);
});

test.each([
  ['2027-02-20', 'growth'],
  ['2026-03-02', 'growth'],
  ['2026-03-01', 'neutered'],
  [null, 'neutered'],
])('on 2027-03-01 a neutered pet born on %s has life stage %s', (birthDate, expected) => {
  const pet = { species: 'dog', neutered: true, status: 'healthy', birthDate, deathDate: null };
  expect(getFeedingProfile(pet, '2027-03-01').lifeStage).toBe(expected);
});

test.each([
  [{}, true],
  [{ species: 'dog' }, false],
  [{ lifeStage: 'growth' }, false],
  [{ isPregnant: true }, false],
])('the adult cat profile covers a pet with %j: %s', (changes, expected) => {
  expect(isCoveredByProfile({ ...NEUTERED_CAT, ...changes }, 'cat', 'adult')).toBe(expected);
});

test('3,800 kcal per kg is 380 kcal per 100 g', () => {
  expect(energyFormDefinitions.perKg.schema.parse({ kcalPer100g: 3800 })).toEqual({ kcalPer100g: 380 });
});

test.each([0, -1, NaN, 3800])('%d kcal per 100 g is refused', (kcalPer100g) => {
  expect(energyFormDefinitions.per100g.schema.safeParse({ kcalPer100g }).success).toBe(false);
});
