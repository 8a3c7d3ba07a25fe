import { describe, expect, test } from 'vitest';
import { createDiary, listData, listProblemCodes, readSample } from '../../../test/support/spreadsheets';
import { createBlankIngredient } from '../../kitchen/ingredients';
import { KITCHEN_LIMITS } from '../../kitchen/options';

describe('ingredients', () => {
  test('ingredients.csv keeps unknown figures apart from zeros', async () => {
    const ingredients = listData(await createDiary().importFile(readSample('ingredients.csv')));
    expect(
      ingredients.map((data) => [data.pricePerKg, data.kcalPer100g, data.fatPer100g, data.nutrients]),
    ).toEqual([
      ['8.50', 121, null, { calcium: 7 }],
      ['2.25', 26, null, {}],
      [null, 0, null, { calcium: 38000 }],
    ]);
  });

  test('stock becomes a count in grams', async () => {
    const diary = createDiary();
    const { newRows } = await diary.importFile('Ingredient,Stock\nRice,1.5 kg');
    expect(diary.listEntities('stockMovement')).toMatchObject([
      { ingredientId: newRows[0].id, kind: 'count', grams: 1500 },
    ]);
  });

  test.each([
    ['食材,单价（元/斤）\n鸡肉,10', '20.00', 'CNY'],
    ['Ingredient,Price\nRice,£1/lb', '2.204623', 'GBP'],
    ['Ingredient,Price\nRice,3', '3.00', 'EUR'],
  ])('%j costs %s %s a kilogram', async (content, pricePerKg, currency) => {
    expect(listData(await createDiary().planFile(content))).toMatchObject([{ pricePerKg, currency }]);
  });

  test('a nutrient in another unit is reported', async () => {
    expect(listProblemCodes(await createDiary().planFile('Ingredient,Calcium\nBone,2 g'))).toEqual([
      'unknownUnit',
    ]);
  });

  test('an ingredient that has figures is not overwritten', async () => {
    const diary = createDiary();
    diary.addEntity('ingredient', { name: 'Rice', kcalPer100g: 130 });
    expect((await diary.planFile('Ingredient,Energy,Stock\nrice,360,500')).writes).toEqual([]);
  });

  test('an ingredient of which only the name is known is filled in', async () => {
    const diary = createDiary();
    const { id } = diary.addEntity('ingredient', { name: 'Rice' });
    await diary.importFile('Ingredient,Energy\nRice,360');
    expect(diary.listEntities('ingredient')).toMatchObject([{ id, kcalPer100g: 360 }]);
  });

  test('Undo empties a filled-in ingredient instead of deleting it', async () => {
    const diary = createDiary();
    diary.addEntity('ingredient', { name: 'Rice' });
    diary.undoImport(await diary.importFile('Ingredient,Energy,Price\nRice,360,2'));
    expect(diary.listEntities('ingredient')).toMatchObject([createBlankIngredient('Rice')]);
  });
});

describe('recipes', () => {
  const HEADER = 'Recipe,Ingredient,Amount\n';

  test('recipes.csv gives two recipes', async () => {
    expect(listData(await createDiary().importFile(readSample('recipes.csv')))).toMatchObject([
      { name: '猫饭', kind: 'catRice', servings: 7, lines: [{ grams: 1200 }, { grams: 6.5 }] },
      { name: 'Purée', kind: 'cooked', servings: 3, lines: [{ grams: 300 }] },
    ]);
  });

  test('only an unknown ingredient is created, once', async () => {
    const diary = createDiary();
    diary.addEntity('ingredient', { name: 'Rice' });
    await diary.importFile(`${HEADER}Stew,RICE,100\nStew,Beef,200\nSoup,beef,50`);
    expect(diary.listEntities('ingredient').map(({ name }) => name)).toEqual(['Beef', 'Rice']);
  });

  test('a row without a recipe name continues the recipe above', async () => {
    const plan = await createDiary().planFile(`${HEADER}Stew,Rice,100\n,Beef,200`);
    expect(listData(plan)).toMatchObject([{ lines: [{ grams: 100 }, { grams: 200 }] }]);
  });

  test('a recipe’s totals row is not a line', async () => {
    const plan = await createDiary().planFile(`${HEADER}Stew,Rice,100\nStew,Total,100`);
    expect(listData(plan)).toMatchObject([{ lines: [{ grams: 100 }] }]);
  });

  test.each([
    ['invalidNumber', 'Stew,Taurine,a pinch'],
    ['extraCells', 'Stew,Taurine,0,5'],
    ['lineLimit', 'Stew,Beef,1\n'.repeat(KITCHEN_LIMITS.recipeLines)],
  ])('a recipe is left out whole if a row has the problem %s', async (code, rows) => {
    const plan = await createDiary().planFile(`${HEADER}Stew,Rice,100\n${rows}`);
    expect([plan.writes, listProblemCodes(plan)]).toEqual([[], ['incompleteRecipe', code]]);
  });
});

describe('cooked batches', () => {
  const HEADER = 'Date,Recipe,Ingredient,Amount,Price\n';

  test('one recipe cooked on two days gives two batches', async () => {
    const rows = '2026-03-01,Stew,Rice,100,\n,,Beef,200,\n2026-03-08,Stew,Rice,150,';
    expect(listData(await createDiary().planFile(HEADER + rows))).toMatchObject([
      { lines: [{ grams: 100 }, { grams: 200 }] },
      { lines: [{ grams: 150 }] },
    ]);
  });

  test('the first price sets the currency', async () => {
    const plan = await createDiary().planFile(`${HEADER}2026-03-01,Stew,Rice,100,\n,,Beef,200,€9/kg`);
    expect(listData(plan)).toMatchObject([
      { currency: 'EUR', lines: [{ pricePerKg: null }, { pricePerKg: '9.00' }] },
    ]);
  });

  test('a batch with prices in two currencies is left out', async () => {
    const plan = await createDiary().planFile(`${HEADER}2026-03-01,Stew,Rice,100,£2\n,,Beef,200,€9`);
    expect([plan.writes, listProblemCodes(plan)]).toEqual([[], ['incompleteRecipe', 'mixedCurrencies']]);
  });

  test('a batch with a future date is left out', async () => {
    expect(listProblemCodes(await createDiary().planFile(`${HEADER}2099-03-01,Stew,Rice,100,`))).toEqual([
      'futureDate',
    ]);
  });
});
