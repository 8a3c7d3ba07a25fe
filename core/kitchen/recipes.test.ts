import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planBatchLines } from './batchPlan';
import { getRecipeSpecies, scaleLines } from './recipes';
import { calculateRawShares, calculateRiceShares } from './shares';

const createLine = (grams, group = 'other', bonePercent = null) => ({
  grams,
  ingredient: { group, bonePercent },
});
const listGrams = (lines) => lines.map(({ grams }) => grams);

test.each([
  ['catRice', null, 'cat'],
  ['dogRice', null, 'dog'],
  ['catRice', 'dog', 'dog'],
  ['cooked', null, undefined],
])('kind %s with species %s is for %s', (kind, species, expected) => {
  expect(getRecipeSpecies({ kind, species })).toBe(expected);
});

test('scaling rounds meat to grams and keeps a pinch of a supplement', () => {
  expect(listGrams(scaleLines([createLine(500), createLine(0.25)], 1 / 3))).toEqual([167, 0.083]);
});

test('scaling past the weight limit is refused', () => {
  expect(scaleLines([createLine(20_000)], 1000)).toBeUndefined();
});

test('a scaled line is within half a percent of the exact weight', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 5000 }),
      fc.double({ min: 0.1, max: 100, noNaN: true }),
      (grams, factor) => {
        const [line] = scaleLines([createLine(grams)], factor);
        expect(Math.abs(line.grams / (grams * factor) - 1)).toBeLessThanOrEqual(0.005);
      },
    ),
  );
});

test('a planned batch holds the energy of every pet for every day', () => {
  // (200 + 400) kcal × 5 days ÷ 1.5 kcal/g = 2,000 g, twice the recipe.
  const demand = { dailyKcals: [200, 400], dayCount: 5, kcalPer100g: 150 };
  expect(listGrams(planBatchLines([createLine(750), createLine(250)], demand))).toEqual([1500, 500]);
});

test('raw shares split a meaty bone, count heart as meat and exclude vegetables', () => {
  const lines = [
    createLine(250, 'meaty-bone', 40),
    createLine(650, 'organ-muscular'),
    createLine(50, 'organ-liver'),
    createLine(50, 'organ-other'),
    createLine(120, 'vegetable'),
  ];
  expect(calculateRawShares(lines)).toEqual({
    percents: { meat: 80, bone: 10, liver: 5, organs: 5 },
    unsplitLines: [],
    excludedGrams: 120,
  });
});

test('a meaty bone without a bone share is not counted as meat', () => {
  const unsplitLine = createLine(500, 'meaty-bone');
  expect(calculateRawShares([unsplitLine, createLine(500, 'muscle')])).toMatchObject({
    percents: { meat: 50, bone: 0 },
    unsplitLines: [unsplitLine],
  });
});

test('rice shares cover the whole weight', () => {
  const lines = [
    createLine(400, 'fish'),
    createLine(100, 'organ-liver'),
    createLine(250, 'grain'),
    createLine(200, 'vegetable'),
    createLine(50, 'fat'),
  ];
  expect(calculateRiceShares(lines)).toEqual({ meat: 50, grain: 25, vegetables: 20, other: 5 });
});
