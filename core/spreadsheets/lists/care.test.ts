import { expect, test } from 'vitest';
import {
  CAT,
  createDiary,
  DOG,
  listData,
  listProblemCodes,
  readSample,
  USER_ID,
} from '../../../test/support/spreadsheets';

const createCatDiary = () => createDiary({ pets: [CAT], timeZone: 'UTC' });
const importSample = (fileName) =>
  createDiary({ timeZone: 'Asia/Shanghai' }).importFile(readSample(fileName));

test('meals.csv gives three meals in the device’s time zone', async () => {
  expect(listData(await importSample('meals.csv'))).toEqual([
    { at: '2026-02-28T23:30:00.000Z', food: 'Pâté', grams: 42.5 },
    { at: '2026-03-14T10:05:00.000Z', food: 'Kibble, large', grams: 1250 },
    { at: '2026-04-01T23:45:00.000Z', food: '猫饭', grams: 60 },
  ]);
});

test('medicines.csv gives three courses', async () => {
  expect(listData(await importSample('medicines.csv'))).toMatchObject([
    {
      name: 'Insulin',
      times: ['08:00', '20:00'],
      repeat: 'daily',
      timeZone: 'Asia/Shanghai',
      minGapHours: 10.5,
    },
    { name: '拜宠清', dose: '1/2', repeat: 'monthly', interval: 3, endDate: '2027-03-14', supply: 4 },
    { name: 'Gabapentin', times: [], supply: null },
  ]);
});

test('reminders.csv gives two pets’ reminders and a private one', async () => {
  expect((await importSample('reminders.csv')).newRows.map(({ entry }) => entry)).toMatchObject([
    { space: CAT.id, data: { fireAt: '2026-03-01T10:30:00.000Z', repeat: 'weekly', interval: 2 } },
    { space: DOG.id, data: { wallTime: '09:00', repeat: 'yearly' } },
    { space: USER_ID, data: { title: 'Buy pâté', repeat: 'none' } },
  ]);
});

test('items.csv gives three items', async () => {
  expect(listData(await importSample('items.csv'))).toMatchObject([
    { name: 'Pâté', category: 'wetFood', qty: 12, unit: 'cans', expiresAt: '2027-03-14', openedAt: null },
    { name: 'Total Care shampoo', qty: 1250.5, openedAt: '2026-04-02' },
    { name: '猫草', category: 'Plants', expiresAt: null },
  ]);
});

test('a first item without digits is not taken for a row of units', async () => {
  expect(listData(await createCatDiary().planFile('Item,Quantity,Unit\nLitter,,kg'))).toHaveLength(1);
});

test('a horizontal rule does not become an item', async () => {
  expect(listData(await createCatDiary().planFile('Item,Quantity\n-----,---\nLitter,2'))).toHaveLength(1);
});

test('one date column settles the order of day and month for the others', async () => {
  const plan = await createCatDiary().planFile('Item,Opened,Expires\nKibble,01/03/2026,25/12/2026');
  expect(listData(plan)).toMatchObject([{ openedAt: '2026-03-01' }]);
});

test('a dose without a unit takes that of its header', async () => {
  const plan = await createCatDiary().planFile('Medicine,Dose (mg)\nGabapentin,50\nInsulin,2 units');
  expect(listData(plan)).toMatchObject([{ dose: '50 mg' }, { dose: '2 units' }]);
});

test('times of day can be written with am and pm', async () => {
  const plan = await createCatDiary().planFile('Medicine,Times\nInsulin,8pm and 7:30 AM');
  expect(listData(plan)).toMatchObject([{ times: ['07:30', '20:00'] }]);
});

test('a course whose dose and time changed after the export is not added again', async () => {
  const diary = createCatDiary();
  const schedule = { timeZone: 'UTC', startDate: '2027-01-01', times: ['09:00'] };
  diary.addEntity('medicine', { space: CAT.id, name: 'Insulin', dose: '3 units', ...schedule });
  expect(
    (await diary.planFile('Medicine,Dose,Times,Starts\nInsulin,2 units,08:00,2027-01-01')).writes,
  ).toEqual([]);
});

test('of two courses with one name and start, the one that the diary lacks is added', async () => {
  const diary = createCatDiary();
  const schedule = { timeZone: 'UTC', startDate: '2027-01-01', times: ['20:00'] };
  diary.addEntity('medicine', { space: CAT.id, name: 'Insulin', ...schedule });
  const plan = await diary.planFile(
    'Medicine,Times,Starts\nInsulin,08:00,2027-01-01\nInsulin,20:00,2027-01-01',
  );
  expect(listData(plan)).toMatchObject([{ times: ['08:00'] }]);
});

test.each([
  ['unknownUnit', 'Date,Food,Amount\n2026-03-01,Kibble,1 cup'],
  ['unknownUnit', 'Date,Food,Amount,Unit\n2026-03-01,Kibble,1,can'],
  ['emptyCell', 'Medicine,Times,Repeat\nInsulin,,Daily'],
  ['invalidValue', 'Medicine,Times\nInsulin,08:00 20:00'],
  ['invalidValue', 'Medicine,Times\nInsulin,08:00-20:00'],
  ['invalidValue', 'Medicine,Times,Earlier schedules\nInsulin,08:00,[1]'],
  ['unknownChoice', 'Medicine,Times,Repeat\nInsulin,08:00,Twice a day'],
  ['unknownTimeZone', 'Reminder,Date,Time zone\nBrush,2026-03-01,Mars'],
  ['dateOrder', 'Reminder,Starts,Ends\nBrush,2026-03-01,2026-02-01'],
  ['futureDate', 'Date,Time,Medicine\n2027-01-08,20:00,Insulin'],
  ['emptyCell', 'Date,Time,Medicine,Given\n2026-03-01,08:00,Insulin,'],
  ['unknownChoice', 'Date,Time,Medicine,Status\n2026-03-01,08:00,Insulin,Missed'],
  ['untimedDose', 'Date,Medicine\n2026-03-01,Insulin\n2026-03-01,Insulin'],
  ['totalsRow', 'Item,Quantity\nTotal,5'],
])('%s is reported for %j', async (code, content) => {
  expect(listProblemCodes(await createCatDiary().planFile(content))).toEqual([code]);
});
