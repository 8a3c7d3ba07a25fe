import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { CAT, DOG, planFile, SAMPLE_DIRECTORY, USER_ID } from '../../test/support/spreadsheets';
import { validateFields } from '../entities/validate';
import { BUILT_IN_TYPE_IDS } from '../records/builtInTypes';
import { buildImportWrites } from './buildImportWrites';

const readSample = (fileName) => readFileSync(path.join(SAMPLE_DIRECTORY, fileName));

/** Plans `content` for a diary with only the cat, so that no pet column is needed. */
const planForCat = (content, options = {}, context = {}) =>
  planFile(content, options, { pets: [CAT], ...context });
const listData = (plan) => plan.newRows.map(({ entry }) => entry.data);
const listProblemCodes = (plan) => plan.skippedRows.map(({ problem }) => problem.code);
const toEntities = (plan) =>
  plan.newRows.map(({ id, entry: { type, space, data } }) => ({ id, type, space, ...data }));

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
    const writes = buildImportWrites(await planFile(readSample('records.csv')), USER_ID);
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

  test.each(['expenses.csv', 'weights.csv', 'records.csv'])(
    'the server’s checks accept the writes of %s',
    async (fileName) => {
      for (const { type, set } of buildImportWrites(await planFile(readSample(fileName)), USER_ID)) {
        expect(validateFields(type, set, { isCreate: true, today: '2027-01-08' })).toMatchObject(set);
      }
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

  test('a file without column names is rejected', () => {
    expect(() => planForCat('2026-03-01,5\n2026-03-02,6')).toThrow('no row of column names');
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
    expect(listProblemCodes(await planFile('Date,Amount,Pet\n2026-03-01,5,Miso', {}, { pets }))).toEqual([
      'unknownPet',
    ]);
  });

  test('with several pets, a row without one is not assigned', async () => {
    expect(listProblemCodes(await planFile('Date,Amount\n2026-03-01,5'))).toEqual(['missingPet']);
  });
});

describe('duplicates', () => {
  const CONTENT = 'Date,Amount\n2026-03-01,5\n2026-03-01,5\n2026-03-02,6';

  function createDiary(entities) {
    return {
      existingEntities: entities.filter(({ deleted }) => !deleted),
      findRow: (_space, id) => entities.filter((entity) => entity.id === id).map((data) => ({ data }))[0],
    };
  }

  test('two identical rows in one file get different ids', async () => {
    expect(new Set(toEntities(await planForCat(CONTENT)).map(({ id }) => id)).size).toBe(3);
  });

  test('a second import of the same file adds nothing', async () => {
    const imported = toEntities(await planForCat(CONTENT));
    expect((await planForCat(CONTENT, {}, createDiary(imported))).newRows).toEqual([]);
  });

  test('a row that was edited after its import is not added again', async () => {
    const edited = toEntities(await planForCat(CONTENT)).map((entity) => ({ ...entity, note: 'Edited' }));
    expect((await planForCat(CONTENT, {}, createDiary(edited))).newRows).toEqual([]);
  });

  test('deleted rows are imported again under new ids', async () => {
    const deleted = toEntities(await planForCat(CONTENT)).map((entity) => ({ ...entity, deleted: true }));
    const reimported = toEntities(await planForCat(CONTENT, {}, createDiary(deleted)));
    expect(new Set([...deleted, ...reimported].map(({ id }) => id)).size).toBe(6);
  });

  test('an expense entered in the form pairs with only one identical row', async () => {
    const [entity] = toEntities(await planForCat(CONTENT));
    const plan = await planForCat(CONTENT, {}, createDiary([{ ...entity, id: 'entered' }]));
    expect(plan.duplicateRows.map(({ lineNumber }) => lineNumber)).toEqual([2]);
  });
});
