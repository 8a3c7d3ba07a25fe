import { expect, test } from 'vitest';
import {
  ingredientFormDefinition,
  purchaseFormDefinition,
  rawTargetsFormDefinition,
  scaleLabelTo100g,
} from './forms';

const SCOOP_LABEL = {
  basisG: 2.5,
  kcalPer100g: 0,
  proteinPer100g: 0.1,
  fatPer100g: null,
  carbPer100g: null,
  nutrients: { calcium: 900 },
};

const listViolatedFields = (definition, data) => definition.checkRules(data).map(({ field }) => field);

test('a label per scoop is stored per 100 g, with its gaps kept unknown', () => {
  expect(scaleLabelTo100g(SCOOP_LABEL)).toEqual({
    kcalPer100g: 0,
    proteinPer100g: 4,
    fatPer100g: null,
    carbPer100g: null,
    nutrients: { calcium: 36_000 },
  });
});

test('a label with more protein than its own weight is refused at that field', () => {
  expect(listViolatedFields(ingredientFormDefinition, { ...SCOOP_LABEL, proteinPer100g: 3 })).toEqual([
    'proteinPer100g',
  ]);
});

test.each([
  [{ meat: 83.3, bone: 6.7, liver: 4.9, organs: 5.1 }, []],
  [{ meat: 80, bone: 15, liver: 5, organs: 5 }, ['meat']],
])('raw targets %j violate %j', (targets, expected) => {
  expect(listViolatedFields(rawTargetsFormDefinition, targets)).toEqual(expected);
});

test('a purchase that adds an expense needs an amount and a pet', () => {
  const purchase = { grams: 500, amount: null, addsExpense: true, petIds: [] };
  expect(listViolatedFields(purchaseFormDefinition, purchase)).toEqual(['amount', 'petIds']);
});
