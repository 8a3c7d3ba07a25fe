import { assessNutrition } from '@pawmanac/core/kitchen/assessment';
import { listGaps } from '@pawmanac/core/kitchen/gaps';
import { createBlankIngredient } from '@pawmanac/core/kitchen/ingredients';
import { sumNutrient } from '@pawmanac/core/kitchen/totals';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readShippedCatalog } from '../../test/support/kitchenCatalogs';

// Expected figures are worked out in the comments from the cells of server/data, not by the code under test.

const foods = await readShippedCatalog('foods');
const targets = await readShippedCatalog('nutrient-profiles');

const createLine = (name, grams) => ({ grams, ingredient: foods.find((food) => food.name === name) });
const createOwnLine = (figures, grams) => ({
  grams,
  ingredient: { ...createBlankIngredient('Own'), ...figures },
});
const findResult = ({ nutrients }, nutrient) => nutrients.find(({ target }) => target.nutrient === nutrient);
const listGapNutrients = (assessment, kind) =>
  listGaps(assessment).find((gap) => gap.kind === kind)?.nutrients ?? [];

function assessLines(lines, species = 'dog', lifeStage = 'adult') {
  return assessNutrition(
    lines,
    targets.filter((target) => target.species === species && target.lifeStage === lifeStage),
  );
}

const CHICKEN_AND_RICE = [
  createLine('Chicken breast, skinless (stewed)', 500),
  createLine('White rice, long grain (cooked)', 500),
];

describe('500 g of stewed chicken breast and 500 g of cooked rice', () => {
  test.each([
    ['kcalPer100g', 1405], // 5 × (151 + 130)
    ['proteinPer100g', 158.35], // 5 × (28.98 + 2.69)
    ['fatPer100g', 16.55], // 5 × (3.03 + 0.28)
    ['carbPer100g', 140.85], // 5 × (0 + 28.17)
  ])('%s sums to %d', (field, expected) => {
    expect(sumNutrient(CHICKEN_AND_RICE, field)).toMatchObject({
      amount: expect.closeTo(expected),
      unknownGrams: 0,
    });
  });

  test('calcium is low for an adult dog', () => {
    // 5 × (13 + 10) = 115 mg in 1,405 kcal, against a minimum of 1,250 per 1,000 kcal.
    expect(findResult(assessLines(CHICKEN_AND_RICE), 'calcium')).toMatchObject({
      status: 'low',
      range: { upper: expect.closeTo(81.85) },
      target: { min: 1250 },
    });
  });

  test('the calcium to phosphorus ratio is inverted', () => {
    // 115 mg ÷ (5 × (165 + 43)) mg
    expect(assessLines(CHICKEN_AND_RICE)).toMatchObject({
      isRatioInverted: true,
      ratio: { status: 'low', range: { upper: expect.closeTo(0.1106, 4) } },
    });
  });

  test('the ratio is inverted for a cat too, whose profile sets no ratio', () => {
    expect(assessLines(CHICKEN_AND_RICE, 'cat')).toMatchObject({
      isRatioInverted: true,
      ratio: { target: { min: null } },
    });
  });

  test('taurine and iodine cannot be assessed for a cat', () => {
    expect(listGapNutrients(assessLines(CHICKEN_AND_RICE, 'cat'), 'unassessed')).toEqual(
      expect.arrayContaining(['taurine', 'iodine']),
    );
  });
});

test.each([
  ['dog', 98_856], // 8 × 4,968 µg RAE × 3.333 IU/µg ÷ 1.34, above 62,500
  ['cat', 98_458], // 8 × 4,948 µg retinol × 3.333 IU/µg ÷ 1.34, above 83,325
])(
  '800 g of beef liver and 200 g of rice (1,340 kcal) is high in vitamin A for a %s',
  (species, expected) => {
    const lines = [createLine('Beef liver (raw)', 800), createLine('White rice, long grain (cooked)', 200)];
    expect(findResult(assessLines(lines, species), 'vitamin_a')).toMatchObject({
      status: 'high',
      range: { lower: expect.closeTo(expected, 0) },
    });
  },
);

test('carotene gives a cat no vitamin A', () => {
  expect(findResult(assessLines([createLine('Carrot (raw)', 100)], 'cat'), 'vitamin_a').range.upper).toBe(0);
});

describe('with 6 g of eggshell powder, which has only calcium and phosphorus figures', () => {
  const lines = [...CHICKEN_AND_RICE, createLine('Eggshell powder', 6)];

  // 115 + 2,220 mg in 1,405 kcal is 1,662 per 1,000 kcal.
  test.each([
    ['adult', 'within'],
    ['growth', 'low'],
  ])('calcium for life stage %s is %s', (lifeStage, expected) => {
    expect(findResult(assessLines(lines, 'dog', lifeStage), 'calcium').status).toBe(expected);
  });

  test('zinc is a lower bound, not low', () => {
    expect(findResult(assessLines(lines), 'zinc')).toMatchObject({
      status: 'unknown',
      range: { upper: Infinity },
    });
  });

  test('zinc stays in the summary as possibly low', () => {
    expect(listGapNutrients(assessLines(lines), 'possiblyLow')).toContain('zinc');
  });
});

describe('100 g of bone-in chicken neck', () => {
  const lines = [createLine('Chicken neck with skin, bone in (raw)', 100)];

  test('has the energy of its 64 g of meat, and 36 g unknown', () => {
    // 0.64 × 297 kcal
    expect(sumNutrient(lines, 'kcalPer100g')).toMatchObject({
      amount: expect.closeTo(190.08),
      unknownGrams: 36,
    });
  });

  test('has calcium that cannot be assessed', () => {
    expect(listGapNutrients(assessLines(lines), 'unassessed')).toContain('calcium');
  });

  test('has an unknown ratio, not an inverted one', () => {
    expect(assessLines(lines)).toMatchObject({ isRatioInverted: false, ratio: { status: 'unknown' } });
  });
});

test('taurine from a supplement label can meet the minimum', () => {
  const lines = [...CHICKEN_AND_RICE, createOwnLine({ nutrients: { taurine: 100_000 } }, 1)];
  expect(findResult(assessLines(lines, 'cat'), 'taurine').status).toBe('within');
});

test.each([[[]], [[createLine('Water', 100)]], [[createOwnLine({}, 100)]]])(
  'a recipe without energy has no densities (%#)',
  (lines) => {
    expect(assessLines(lines).nutrients.filter(({ range }) => range)).toEqual([]);
  },
);

test('forgetting an ingredient’s figures never changes a status except to unknown', () => {
  const lineArbitrary = fc.record({
    ingredient: fc.constantFrom(...foods),
    grams: fc.integer({ min: 1, max: 1000 }),
  });
  fc.assert(
    fc.property(lineArbitrary, fc.array(lineArbitrary, { maxLength: 5 }), (line, otherLines) => {
      const complete = assessLines([line, ...otherLines]).nutrients;
      const partial = assessLines([createOwnLine({}, line.grams), ...otherLines]).nutrients;
      expect(
        partial.filter(({ status }, index) => status !== 'unknown' && status !== complete[index].status),
      ).toEqual([]);
    }),
  );
});
