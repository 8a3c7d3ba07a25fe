import { describe, expect, test } from 'vitest';
import { buildCareState, toIsoInstant } from '../../../test/support/care';
import { CAT, createDiary, listData, NOW, readSample, USER_ID } from '../../../test/support/spreadsheets';
import { buildAgenda, isDue } from '../../care/agenda';
import { listDoses } from '../../care/doses';
import { calculateSupply } from '../../care/supply';
import { listTasks } from '../taskLinker';

const SCHEDULE = { timeZone: 'UTC', startDate: '2027-01-01', times: ['08:00'] };

const createUtcDiary = () => createDiary({ timeZone: 'UTC' });

function addMedicine(diary, fields = {}) {
  return diary.addEntity('medicine', {
    space: CAT.id,
    name: 'Insulin',
    dose: '2 units',
    ...SCHEDULE,
    ...fields,
  });
}

function addAnswer(diary, { type, space, id, name, dose }, dueTime = '2027-01-08 08:00', fields = {}) {
  const dueAt = toIsoInstant(dueTime);
  return diary.addEntity('completion', {
    space,
    taskType: type,
    taskId: id,
    at: dueAt,
    dueAt,
    title: name,
    dose,
    ...fields,
  });
}

function listDueEntries(diary, timeZone = 'UTC') {
  const state = buildCareState(listTasks(diary), { completions: diary.listEntities('completion'), timeZone });
  return buildAgenda(state, NOW).current.filter((entry) => isDue(entry, NOW));
}

function listHistory(diary, medicine = diary.listEntities('medicine')[0]) {
  return listDoses(medicine, diary.listEntities('completion'), {
    start: 0,
    end: NOW,
    now: NOW,
    deathDate: null,
  });
}

describe.each([
  ['after', ['medicine', 'reminder', 'item', 'completion']],
  ['before', ['completion', 'medicine', 'reminder', 'item']],
])('with doses imported %s their tasks', (_order, listTypes) => {
  async function copyDiary(source, timeZone = 'Asia/Shanghai') {
    const copy = createDiary({ timeZone });
    for (const listType of listTypes.filter((type) => source.listEntities(type).length > 0))
      await copy.importFile(source.exportFile(listType));
    return copy;
  }

  test('a given dose is not due again', async () => {
    const source = createUtcDiary();
    addAnswer(source, addMedicine(source));
    expect(listDueEntries(await copyDiary(source))).toEqual([]);
  });

  test('a dose that was not given is still due', async () => {
    const source = createUtcDiary();
    addAnswer(source, addMedicine(source), '2027-01-07 08:00');
    expect(listDueEntries(await copyDiary(source))).toHaveLength(1);
  });

  test('a dose given before its time was moved is not due again', async () => {
    const source = createUtcDiary();
    const pastSchedules = [{ ...SCHEDULE, until: toIsoInstant('2027-01-08 08:30') }];
    addAnswer(source, addMedicine(source, { times: ['09:00'], pastSchedules }));
    expect(listDueEntries(await copyDiary(source))).toEqual([]);
  });

  test('a dose of a renamed medicine keeps its title and its course', async () => {
    const source = createUtcDiary();
    const medicine = addMedicine(source);
    addAnswer(source, medicine);
    source.editEntity(medicine, { name: 'ProZinc' });
    expect(listHistory(await copyDiary(source))).toMatchObject([{ completion: { title: 'Insulin' } }]);
  });

  test.each([
    ['dose', { dose: '5 units' }, '2027-01-08 08:00'],
    ['time', { times: ['12:00'] }, '2027-01-08 12:00'],
    ['dates', { startDate: '2026-03-01', endDate: '2026-03-10' }, '2026-03-02 08:00'],
  ])('two courses of one name that differ in %s each get their own dose', async (_field, fields, dueTime) => {
    const source = createUtcDiary();
    addAnswer(source, addMedicine(source));
    addAnswer(source, addMedicine(source, { ...fields, instructions: 'Second' }), dueTime, {
      status: 'skipped',
    });
    const copy = await copyDiary(source);
    const secondCourse = copy.listEntities('medicine').find(({ instructions }) => instructions === 'Second');
    expect(listHistory(copy, secondCourse)).toMatchObject([{ status: 'skipped' }]);
  });

  test('two identical courses are each answered once', async () => {
    const source = createUtcDiary();
    addAnswer(source, addMedicine(source));
    addAnswer(source, addMedicine(source));
    expect(listDueEntries(await copyDiary(source))).toEqual([]);
  });

  test('the dose of a deleted namesake is not flagged as a double dose', async () => {
    const source = createUtcDiary();
    addAnswer(source, addMedicine(source, { deleted: true }));
    addAnswer(source, addMedicine(source));
    expect(listHistory(await copyDiary(source))).toMatchObject([{ isPossibleDouble: false }]);
  });

  test('a real double dose stays flagged', async () => {
    const source = createUtcDiary();
    const medicine = addMedicine(source);
    addAnswer(source, medicine);
    addAnswer(source, medicine);
    expect(listHistory(await copyDiary(source))).toMatchObject([
      { isPossibleDouble: true },
      { isPossibleDouble: true },
    ]);
  });

  test('a dose is deducted from the supply once', async () => {
    const source = createUtcDiary();
    addAnswer(source, addMedicine(source, { supply: 10 }));
    const copy = await copyDiary(source);
    const [medicine] = copy.listEntities('medicine');
    expect(calculateSupply(medicine, copy.listEntities('completion'), NOW).remainingDoseCount).toBe(9);
  });

  test('a done private reminder is not due again', async () => {
    const source = createUtcDiary();
    addAnswer(source, source.addEntity('reminder', { title: 'Buy litter', fireAt: '2027-01-08T08:00:00Z' }));
    expect(listDueEntries(await copyDiary(source))).toEqual([]);
  });

  test('an item’s answered expiry reminder is not due again', async () => {
    const source = createUtcDiary();
    addAnswer(
      source,
      source.addEntity('item', { name: 'Kibble', expiresAt: '2027-01-15' }),
      '2027-01-08 09:00',
    );
    expect(listDueEntries(await copyDiary(source, 'UTC'))).toEqual([]);
  });
});

describe('a log without due times', () => {
  test('answers the occurrences near its doses, and no others', async () => {
    const diary = createUtcDiary();
    await diary.importFile(readSample('medicines.csv'));
    expect(listData(await diary.importFile(readSample('doses.csv')))).toMatchObject([
      { at: '2026-03-01T08:10:00.000Z', dueAt: '2026-03-01T08:00:00.000Z', status: 'done' },
      { dueAt: '2026-03-14T09:00:00.000Z', status: 'skipped', dose: '1/2' },
      { at: '2026-04-02T14:30:00.000Z', dueAt: null },
    ]);
  });

  test('answers an occurrence of a medicine that is imported later', async () => {
    const diary = createUtcDiary();
    await diary.importFile('Date,Time,Pet,Medicine\n2027-01-08,08:10,Miso,Insulin');
    await diary.importFile('Medicine,Pet,Times\nInsulin,Miso,08:00');
    expect(listDueEntries(diary)).toEqual([]);
  });

  test('does not repeat a dose that was logged in the app', async () => {
    const diary = createUtcDiary();
    addAnswer(diary, addMedicine(diary), '2027-01-08 08:00', { at: '2027-01-08T08:10:42.123Z' });
    expect((await diary.planFile('Date,Time,Pet,Medicine\n2027-01-08,08:10,Miso,Insulin')).writes).toEqual(
      [],
    );
  });
});

describe('a dose without its medicine', () => {
  const DOSE_FILE = 'Date,Time,Pet,Medicine,Dose,Logged by\n2027-01-08,08:10,Miso,Insulin,2 units,Sam';
  const MEDICINE_FILE = 'Medicine,Pet,Times\nInsulin,Miso,08:00';

  test('is a history entry by the importing user', async () => {
    const diary = createUtcDiary();
    await diary.importFile(DOSE_FILE);
    expect(diary.listEntities('completion')).toMatchObject([
      { taskType: 'medicine', title: 'Insulin', dose: '2 units', status: 'done', authorId: USER_ID },
    ]);
  });

  test('is restored by the Undo of the medicine’s import', async () => {
    const diary = createUtcDiary();
    const importedDoses = listData(await diary.importFile(DOSE_FILE));
    diary.undoImport(await diary.importFile(MEDICINE_FILE));
    expect(diary.listEntities('completion')).toMatchObject(importedDoses);
  });

  test('is not edited by a carer who may not change it', async () => {
    const diary = createUtcDiary();
    await diary.importFile(DOSE_FILE);
    const { writes } = await diary.planFile(MEDICINE_FILE, {}, { canChange: () => false });
    expect(writes).toMatchObject([{ write: { type: 'medicine' } }]);
  });

  test('joins a deleted medicine that is imported again', async () => {
    const diary = createUtcDiary();
    addAnswer(diary, addMedicine(diary, { deleted: true }));
    await diary.importFile(MEDICINE_FILE);
    expect(listDueEntries(diary)).toEqual([]);
  });
});
