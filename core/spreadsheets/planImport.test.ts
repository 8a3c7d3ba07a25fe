import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import {
  CAT,
  createDiary,
  DOG,
  listData,
  listProblemCodes,
  readSample,
  SAMPLE_DIRECTORY,
  USER_ID,
} from '../../test/support/spreadsheets';
import { BUILT_IN_TYPE_IDS } from '../records/builtInTypes';
import { groupSkippedRows } from './skippedGroups';

const planFile = (content, options = {}) => createDiary().planFile(content, options);
/** With only the cat, no pet column is needed. */
const createCatDiary = () => createDiary({ pets: [CAT] });
const planForCat = (content, options = {}) => createCatDiary().planFile(content, options);

describe('sample files', () => {
  const expenseSamples = readdirSync(SAMPLE_DIRECTORY).filter((fileName) => fileName.startsWith('expenses'));

  test.each(expenseSamples)('%s gives the same four expenses', async (fileName) => {
    expect(listData(await planFile(readSample(fileName)))).toMatchObject([
      {
        date: '2026-03-01',
        amount: '110.70',
        currency: 'EUR',
        category: 'vet',
        petIds: [CAT.id],
        note: 'Blood test',
      },
      {
        date: '2026-03-14',
        amount: '1234.50',
        currency: 'EUR',
        category: 'surgery',
        petIds: [DOG.id],
        note: 'Knee, left',
      },
      {
        date: '2026-04-02',
        amount: '30.00',
        currency: 'EUR',
        category: 'food',
        petIds: [CAT.id, DOG.id],
        note: '猫饭 and pâté',
      },
      {
        date: '2026-04-25',
        amount: '8.25',
        currency: 'EUR',
        category: 'Cat tree',
        petIds: [CAT.id],
        note: '',
      },
    ]);
  });

  test('weights.csv gives three measurements', async () => {
    expect(listData(await planFile(readSample('weights.csv')))).toMatchObject([
      { date: '2026-03-01', weightKg: 4.25, lengthCm: 46.5 },
      { date: '2026-03-14', weightKg: 28.4, lengthCm: null },
      { date: '2026-04-02', weightKg: 4.125, lengthCm: null },
    ]);
  });

  test('records.csv creates its unknown type before its three records', async () => {
    const writes = (await planFile(readSample('records.csv'))).writes.map(({ write }) => write);
    expect(writes).toMatchObject([
      { space: USER_ID, set: { name: 'Ear drops', hasValue: true, unit: 'drops' } },
      {
        space: CAT.id,
        set: {
          typeId: BUILT_IN_TYPE_IDS.bloodGlucose,
          at: '2026-03-01T16:30:00.000Z',
          value: 5.5,
          unit: 'mmol/L',
        },
      },
      { space: DOG.id, set: { typeId: BUILT_IN_TYPE_IDS.vaccine, text: 'Rabies, 3 years', value: null } },
      { space: CAT.id, set: { typeId: writes[0].row, value: 2 } },
    ]);
  });

  test.each(readdirSync(SAMPLE_DIRECTORY).filter((fileName) => fileName.endsWith('.csv')))(
    'after Undo, %s imports again in full',
    async (fileName) => {
      const diary = createDiary();
      const plan = await diary.importFile(readSample(fileName));
      diary.undoImport(plan);
      expect((await diary.importFile(readSample(fileName))).writes).toHaveLength(plan.writes.length);
    },
  );
});

describe('dates and numbers', () => {
  test('the date order is asked for when no row determines it', async () => {
    const plan = await planForCat('Date,Amount\n01/03/2026,5');
    expect(plan.newRows).toEqual([]);
    expect(plan.ambiguousDate.choices.map(({ date }) => date)).toEqual(['2026-03-01', '2026-01-03']);
  });

  test('the chosen date order applies', async () => {
    expect(
      listData(await planForCat('Date,Amount\n01/03/2026,5', { dateOrder: 'monthFirst' })),
    ).toMatchObject([{ date: '2026-01-03' }]);
  });

  test('rows that contradict each other do not determine the date order', async () => {
    const plan = await planForCat('Date,Amount\n13/01/2026,5\n01/13/2026,5\n01/03/2026,5');
    expect(plan.ambiguousDate.cell).toBe('01/03/2026');
  });

  test('the decimal mark is asked for when no row determines it', async () => {
    expect(await planForCat('Date;Amount\n2026-03-01;1,234\n2026-03-02;12')).toMatchObject({
      ambiguousNumber: '1,234',
      skippedRows: [{ lineNumber: 2 }],
    });
  });

  test.each([
    ['4,25', 0.001234],
    ['4.25', 1.234],
  ])('beside %s, 1,234 g is %d kg', async (otherCell, weightKg) => {
    const plan = await planForCat(`Date;Weight (g)\n2026-03-01;1,234\n2026-03-02;${otherCell}`);
    expect(listData(plan)[0].weightKg).toBe(weightKg);
  });
});

describe('units', () => {
  test.each([
    ['the header', 'Date,weight_lbs\n2026-03-01,10'],
    ['the cell', 'Date,Weight (kg)\n2026-03-01,10 lb'],
    ['a unit column', 'Date,Weight,Unit\n2026-03-01,10,Pounds'],
    ['a row under the header', 'Date,Weight\n,(lb)\n2026-03-01,10'],
  ])('pounds stated in %s are converted', async (_source, content) => {
    expect(listData(await planForCat(content))).toMatchObject([{ weightKg: 4.5359237 }]);
  });

  test('a column with an unknown unit is not mapped', async () => {
    expect(
      (await planForCat('Date,Weight (st),Body length\n2026-03-01,1,40')).newRows[0].entry.data.weightKg,
    ).toBeNull();
  });

  test.each([
    ['Amount\n2026-03-01,£5', 'GBP'],
    ['Amount\n2026-03-01,$5', 'CAD'],
    ['Amount (CHF)\n2026-03-01,5', 'CHF'],
    ['金额（元）\n2026-03-01,5', 'CNY'],
    ['Amount,Currency\n2026-03-01,$5,usd', 'USD'],
  ])('for a Canadian user, %j is in %s', async (columns, currency) => {
    expect(listData(await planForCat(`Date,${columns}`, { currency: 'CAD' }))).toMatchObject([{ currency }]);
  });

  test('a blood pressure cell holds both readings', async () => {
    expect(listData(await planForCat('Date,Type,Value\n2026-03-01,血压,120/80'))).toMatchObject([
      { value: 120, diastolic: 80, unit: 'mmHg' },
    ]);
  });
});

describe('skipped rows', () => {
  test.each([
    ['totalsRow', 'Date,Amount\nTotal,5'],
    ['totalsRow', 'Date,Category,Amount\n2026-03-31,Total,5'],
    ['extraCells', 'Date,Amount\n2026-03-01,12,50'],
    ['splitNumber', 'Date,Amount,Note\n2026-03-01,12,50'],
    ['emptyCell', 'Date,Amount\n,5'],
    ['invalidDate', 'Date,Amount\n2026-02-30,5'],
    ['invalidAmount', 'Date,Amount\n2026-03-01,(5.00)'],
    ['invalidAmount', 'Date,Amount\n2026-03-01,-€5'],
    ['invalidAmount', 'Date,Amount\n2026-03-01,1000000'],
    ['invalidNumber', 'Date,Amount\n2026-03-01,2 x 5'],
    ['unknownCurrency', 'Date,Amount\n2026-03-01,¥5'],
    ['unknownCurrency', 'Date,Amount\n2026-03-01,5k'],
    ['unknownPet', 'Date,Amount,Pet\n2026-03-01,5,Tofu'],
    ['tooLong', `Date,Amount,Category\n2026-03-01,5,${'a'.repeat(101)}`],
    ['implausibleWeight', 'Date,Weight\n2026-03-01,95'],
    ['futureDate', 'Date,Weight\n2030-03-01,4'],
    ['unknownUnit', 'Date,Type,Value\n2026-03-01,Blood glucose,5 kg'],
    ['invalidValue', 'Date,Time,Note\n2026-03-01,morning,Slept'],
  ])('%s is reported for case %#', async (code, content) => {
    expect(listProblemCodes(await planForCat(content))).toEqual([code]);
  });

  test('a dated row that only mentions a total is imported', async () => {
    expect((await planForCat('Date,Amount,Note\n2026-03-01,5,Total Care shampoo')).newRows).toHaveLength(1);
  });

  test('rows with the same unknown pet form one group', async () => {
    const plan = await planFile('Date,Amount,Pet\n2026-03-01,5,Tofu\n2026-03-02,6,Bo\n2026-03-03,7,Tofu');
    expect(groupSkippedRows(plan.skippedRows).map(({ lineNumbers }) => lineNumbers)).toEqual([[2, 4], [3]]);
  });

  test('a file without column names is rejected', async () => {
    await expect(planForCat('2026-03-01,5\n2026-03-02,6')).rejects.toThrow('no row of column names');
  });
});

describe('names', () => {
  test('a correction maps an unknown pet', async () => {
    const corrections = [{ field: 'pet', name: 'Bisky', value: DOG.id }];
    expect(listData(await planFile('Date,Amount,Pet\n2026-03-01,5,BISKY', { corrections }))).toMatchObject([
      { petIds: [DOG.id] },
    ]);
  });

  test('a name that two pets share matches neither', async () => {
    const pets = [CAT, { ...DOG, name: CAT.name }];
    expect(
      listProblemCodes(await createDiary({ pets }).planFile('Date,Amount,Pet\n2026-03-01,5,Miso')),
    ).toEqual(['unknownPet']);
  });

  test('with several pets, a row without one is not assigned', async () => {
    expect(listProblemCodes(await planFile('Date,Amount\n2026-03-01,5'))).toEqual(['missingPet']);
  });
});

describe('duplicates', () => {
  const CONTENT = 'Date,Amount\n2026-03-01,5\n2026-03-01,5\n2026-03-02,6';

  async function createImportedDiary() {
    const diary = createCatDiary();
    await diary.importFile(CONTENT);
    return diary;
  }

  test('two identical rows in one file are both kept', async () => {
    expect((await createImportedDiary()).listEntities('expense')).toHaveLength(3);
  });

  test('a second import of the same file adds nothing', async () => {
    const diary = await createImportedDiary();
    expect((await diary.planFile(CONTENT)).newRows).toEqual([]);
  });

  test('a row that was edited after its import is not added again', async () => {
    const diary = await createImportedDiary();
    for (const expense of diary.listEntities('expense')) diary.editEntity(expense, { note: 'Edited' });
    expect((await diary.planFile(CONTENT)).newRows).toEqual([]);
  });

  test('deleted rows are imported again', async () => {
    const diary = await createImportedDiary();
    for (const expense of diary.listEntities('expense')) diary.editEntity(expense, { deleted: true });
    await diary.importFile(CONTENT);
    expect(diary.listEntities('expense')).toHaveLength(3);
  });

  test('an expense entered in the form pairs with only one identical row', async () => {
    const diary = createCatDiary();
    diary.addEntity('expense', { date: '2026-03-01', amount: 5, category: 'other', petIds: [CAT.id] });
    const plan = await diary.planFile(CONTENT);
    expect(plan.duplicateRows.map(({ lineNumber }) => lineNumber)).toEqual([2]);
  });
});
