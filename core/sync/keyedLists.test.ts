import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listCreationSets, NO_DATE_LIMIT } from '../archive/fieldSets';
import { validateFields } from '../entities/validate';
import { KITCHEN_LIMITS } from '../kitchen/options';
import { assignLineOrdinals } from '../kitchen/recipes';
import { mergeMutation } from './merge';
import { mergeRows } from './mergeRows';
import { validateResentRow } from './validateResentRow';
import { diffFields } from './writes';

const AUTHOR_ID = randomUUID();
const INGREDIENT_IDS = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
const [chicken, rice, liver, egg] = INGREDIENT_IDS.map((ingredientId) => ({ ingredientId, grams: 100 }));

const setGrams = (line, grams) => ({ ...line, grams });
const listLines = (row) => row.data.lines.map(({ ingredientId, grams }) => ({ ingredientId, grams }));

function applyFields(row, at, fields) {
  const set = validateFields('recipe', fields, { ...NO_DATE_LIMIT, isCreate: !row });
  return mergeMutation(row, { id: 'm', space: 's', type: 'recipe', row: 'r', at, set }, AUTHOR_ID);
}

const createRecipe = (lines) =>
  applyFields(undefined, 10, { name: 'Stew', kind: 'cooked', servings: 2, lines });

/** Each of `editedLists` is what one device made of `recipe`; they arrive in order, with rising stamps. */
const mergeLists = (recipe, editedLists) =>
  editedLists.reduce(
    (row, lines, index) => applyFields(row, 20 + index, diffFields('recipe', recipe.data, { lines })),
    recipe,
  );

describe.each([
  {
    name: 'changed grams',
    lists: [
      [setGrams(chicken, 1), rice],
      [chicken, setGrams(rice, 2)],
    ],
    expected: [setGrams(chicken, 1), setGrams(rice, 2)],
  },
  {
    name: 'a removal and changed grams',
    lists: [[rice], [chicken, setGrams(rice, 2)]],
    expected: [setGrams(rice, 2)],
  },
  {
    name: 'two additions',
    lists: [
      [liver, chicken, rice],
      [chicken, rice, egg],
    ],
    expected: expect.arrayContaining([liver, chicken, rice, egg]),
  },
])('$name on two devices', ({ lists, expected }) => {
  test.each([
    ['in order', lists],
    ['in reverse order', lists.toReversed()],
  ])('both survive %s', (_order, orderedLists) => {
    expect(listLines(mergeLists(createRecipe([chicken, rice]), orderedLists))).toEqual(expected);
  });
});

test('removing one line of an ingredient keeps an edit to its other line', () => {
  const recipe = createRecipe([chicken, setGrams(chicken, 50)]);
  const [first, second] = assignLineOrdinals(recipe.data.lines);
  expect(listLines(mergeLists(recipe, [[first, setGrams(second, 75)], [second]]))).toEqual([
    setGrams(chicken, 75),
  ]);
});

test('of two edits to one line, the one with the later stamp wins', () => {
  const recipe = createRecipe([chicken]);
  const earlierEdit = diffFields('recipe', recipe.data, { lines: [setGrams(chicken, 1)] });
  const edited = mergeLists(recipe, [[setGrams(chicken, 2)]]);
  expect(listLines(applyFields(edited, 15, earlierEdit))).toEqual([setGrams(chicken, 2)]);
});

describe('for any two lists', () => {
  const linesArbitrary = fc.array(
    fc.record({ ingredientId: fc.constantFrom(...INGREDIENT_IDS), grams: fc.integer({ min: 1, max: 3 }) }),
  );

  test('the edit from one to the other gives the other', () => {
    fc.assert(
      fc.property(linesArbitrary, linesArbitrary, (before, after) => {
        expect(listLines(mergeLists(createRecipe(before), [after]))).toEqual(after);
      }),
    );
  });

  test('healing a backup of one from a device with the other gives the other', () => {
    fc.assert(
      fc.property(linesArbitrary, linesArbitrary, (before, after) => {
        const stored = createRecipe(before);
        const resent = validateResentRow('recipe', mergeLists(stored, [after]), {
          ...NO_DATE_LIMIT,
          now: 99,
        });
        expect(listLines(mergeRows(stored, resent, () => true))).toEqual(after);
      }),
    );
  });
});

describe('a recipe that two additions took past the line limit', () => {
  const lines = Array(KITCHEN_LIMITS.recipeLines - 1).fill(chicken);
  const recipe = mergeLists(createRecipe(lines), [
    [...lines, rice],
    [...lines, egg],
  ]);

  test('can be resent', () => {
    expect(validateResentRow('recipe', recipe, { ...NO_DATE_LIMIT, now: 99 })).toEqual(recipe);
  });

  test('can be imported from an archive', () => {
    const { authorId, ...fields } = recipe.data;
    const [set] = listCreationSets('recipe', fields);
    expect(applyFields(undefined, 10, set).data).toEqual(recipe.data);
  });
});

test.each([
  ['a malformed key', { 'lines:first': null }],
  ["another element's key", { [`lines:${rice.ingredientId}.0`]: { index: 0, element: chicken } }],
  ['an invalid element', { [`lines:${rice.ingredientId}.0`]: { index: 0, element: setGrams(rice, 0) } }],
])('an element edit with %s is refused', (_name, fields) => {
  expect(() => applyFields(createRecipe([]), 20, fields)).toThrow(/^lines/);
});
