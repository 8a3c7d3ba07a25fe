import { expect, test } from 'vitest';
import { CAT, createDiary, listData, listProblemCodes, readSample } from '../../../test/support/spreadsheets';

test('pets.csv gives three pets', async () => {
  expect(listData(await createDiary().importFile(readSample('pets.csv')))).toMatchObject([
    {
      name: 'Tofu',
      species: 'cat',
      sex: 'female',
      birthDate: '2021-03-14',
      neutered: true,
      dailyFeedG: 62.5,
    },
    { name: 'Pepper', species: 'dog', neutered: false, chipNo: '012345678' },
    { name: '年糕', species: 'other', breed: 'Rabbit', birthDate: null, dailyFeedG: null },
  ]);
});

test('pets past the free limit are left out by name', async () => {
  const plan = await createDiary({ pets: [CAT], isPremium: false }).importFile(readSample('pets.csv'));
  expect(plan.skippedRows.map(({ problem }) => [problem.code, problem.cell])).toEqual([
    ['freePetLimit', 'Pepper'],
    ['freePetLimit', '年糕'],
  ]);
});

test('a pet that is already in the diary does not count against the free limit again', async () => {
  const diary = createDiary({ pets: [CAT], isPremium: false });
  expect(listData(await diary.importFile('Name,Species\nMiso,Cat\nTofu,Cat'))).toMatchObject([
    { name: 'Tofu' },
  ]);
});

test.each(['985112345678901', '012345678'])('the chip number %s is exported as text', (chipNo) => {
  expect(createDiary({ pets: [{ ...CAT, chipNo }] }).exportFile('pet')).toContain(`,'${chipNo},`);
});

test.each([
  ['roundedNumber', 'Chip number\nTofu,Cat,9.85112E+14'],
  ['futureDate', 'Birth date\nTofu,Cat,2030-01-01'],
  ['dateOrder', 'Birth date,Date of death\nTofu,Cat,2020-01-01,2019-01-01'],
  ['emptyCell', 'Status\nTofu,Cat,Deceased'],
  ['unknownChoice', 'Neutered\nTofu,Cat,maybe'],
])('%s is reported for %j', async (code, content) => {
  expect(listProblemCodes(await createDiary().planFile(`Name,Species,${content}`))).toEqual([code]);
});
