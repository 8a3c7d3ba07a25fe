import { randomUUID } from 'node:crypto';
import { ITEM_CATEGORIES, REPEATS } from '@pawmanac/core/care/options';
import { findNextOccurrence } from '@pawmanac/core/care/occurrences';
import { calculateSupply } from '@pawmanac/core/care/supply';
import { buildCompletionData, getTaskSchedule, getTaskTitle } from '@pawmanac/core/care/tasks';
import { resolveWallTime } from '@pawmanac/core/care/zonedTime';
import { addCalendarDays } from '@pawmanac/core/dates/calendarDate';
import { BUILT_IN_CATEGORIES } from '@pawmanac/core/expenses/categories';
import { MICRONUTRIENTS } from '@pawmanac/core/kitchen/nutrients';
import { FOOD_GROUPS, RECIPE_KINDS } from '@pawmanac/core/kitchen/options';
import { calculateStock } from '@pawmanac/core/kitchen/stock';
import { MINUTE_MS } from '@pawmanac/core/limits';
import { toDecimalAmount } from '@pawmanac/core/money/amount';
import { SEXES, SPECIES } from '@pawmanac/core/pets/options';
import { BUILT_IN_TYPES } from '@pawmanac/core/records/builtInTypes';
import { LIST_TYPES } from '@pawmanac/core/spreadsheets/model';
import { mapPetLabels, numberRepeatedNames } from '@pawmanac/core/spreadsheets/names';
import { listTasks } from '@pawmanac/core/spreadsheets/taskLinker';
import fc from 'fast-check';
import { createDiary, NOW, USER_ID } from './spreadsheets';

const PETS = ['Salt & Pepper', '咪咪; 小', 'Miso', 'miso', '007'].map((name, index) => ({
  id: `cccccccc-0000-4000-8000-00000000000${index}`,
  name,
  species: 'other',
}));
const PET_IDS = PETS.map(({ id }) => id);

const petId = fc.constantFrom(...PET_IDS);
const date = fc.integer({ min: -4000, max: 0 }).map((offset) => addCalendarDays('2027-01-01', offset));
const instant = fc.oneof(
  fc.integer({ min: 1, max: 5_000_000 }).map((minutes) => new Date(NOW - minutes * MINUTE_MS).toISOString()),
  // 01:30 in New York, before and after the clocks go back.
  fc.constantFrom('2026-11-01T05:30:00.000Z', '2026-11-01T06:30:00.000Z'),
);
const text = fc.oneof(
  fc.string({ unit: fc.constantFrom(...`a01猫😺 ,;/\t\n"'=+-@`, 'Total') }).map((value) => value.trim()),
  fc.constantFrom('猫饭', '=1+1', '1/2', '0123', '985112345678901', 'Total', 'kg', 'TRUE'),
);
const name = text.filter((value) => /[^\s-]/.test(value));
const reading = fc.integer({ min: 1, max: 100_000 }).map((thousandths) => thousandths / 1000);
const figure = fc.oneof(reading, fc.constantFrom(0, 1e-7));
const wallTimes = ['00:00', '02:30', '08:00', '23:59'];

const recurrence = {
  timeZone: fc.constantFrom('UTC', 'America/New_York', 'Asia/Kathmandu'),
  startDate: fc.oneof(date, fc.constant('2026-03-08')),
  repeat: fc.constantFrom(...REPEATS),
  interval: fc.integer({ min: 1, max: 12 }),
  endDate: fc.constantFrom(null, '2027-06-30'),
};

const ARBITRARIES = {
  pet: fc
    .record({
      name,
      species: fc.constantFrom(...SPECIES),
      breed: text,
      sex: fc.constantFrom(...SEXES),
      birthDate: fc.option(date),
      isBirthDateEstimated: fc.boolean(),
      neutered: fc.boolean(),
      neuterDate: fc.constantFrom(null, '2027-01-02'),
      chipNo: fc.option(name),
      status: fc.constantFrom('healthy', 'ill', 'pregnant', 'deceased'),
      dailyFeedG: fc.option(reading),
      allergies: text,
      vetContact: text,
    })
    .map((pet) => ({ ...pet, deathDate: pet.status === 'deceased' ? '2027-01-03' : null })),
  expense: fc.record({
    date,
    amount: fc.integer({ min: 1, max: 99_999_999 }).map(toDecimalAmount),
    currency: fc.constantFrom('USD', 'CNY', 'GEL'),
    category: fc.constantFrom(...BUILT_IN_CATEGORIES, '=猫饭', 'Tank, large'),
    petIds: fc.shuffledSubarray(PET_IDS, { minLength: 1 }),
    note: text,
  }),
  measurement: fc.record({
    space: petId,
    date,
    time: fc.constantFrom(null, ...wallTimes),
    weightKg: reading,
    lengthCm: fc.option(reading),
    widthCm: fc.option(reading),
    shoulderCm: fc.option(reading),
  }),
  record: fc.constantFrom(...BUILT_IN_TYPES).chain(({ id, key, units }) =>
    fc.record({
      space: petId,
      typeId: fc.constant(id),
      at: instant,
      text,
      value: units.length > 0 ? reading : fc.constant(null),
      unit: units.length > 0 ? fc.constantFrom(...units) : fc.constant(null),
      diastolic: key === 'bloodPressure' ? fc.option(reading) : fc.constant(null),
      excretion: fc.constant(
        key === 'excretion' ? { kind: 'feces', consistency: null, color: 'brown' } : null,
      ),
    }),
  ),
  feedLog: fc.record({ space: petId, at: instant, food: text, grams: figure }),
  medicine: fc
    .record({
      space: petId,
      name,
      dose: text,
      instructions: text,
      ...recurrence,
      times: fc.subarray(wallTimes),
      minGapHours: fc.option(reading),
      supply: fc.option(fc.nat(2000)),
    })
    .map((medicine) =>
      medicine.times.length > 0 ? medicine : { ...medicine, repeat: 'daily', interval: 1 },
    ),
  reminder: fc
    .record({
      space: fc.constantFrom(USER_ID, ...PET_IDS),
      title: name,
      wallTime: fc.constantFrom(...wallTimes),
      ...recurrence,
    })
    .map(({ startDate, ...fields }) => ({
      ...fields,
      fireAt: new Date(resolveWallTime(startDate, fields.wallTime, fields.timeZone)).toISOString(),
    })),
  item: fc.record({
    name,
    category: fc.constantFrom(...ITEM_CATEGORIES, '=猫饭'),
    qty: figure,
    unit: text,
    openedAt: fc.option(date),
    expiresAt: fc.option(date),
    useWithinDays: fc.option(fc.nat(3650)),
    remindDaysBefore: fc.nat(3650),
  }),
  ingredient: fc.record({
    name,
    pricePerKg: fc.option(fc.oneof(reading, fc.constant(0))),
    group: fc.constantFrom(...FOOD_GROUPS),
    kcalPer100g: fc.option(figure),
    proteinPer100g: fc.option(figure),
    fatPer100g: fc.option(figure),
    carbPer100g: fc.option(figure),
    nutrients: fc.dictionary(fc.constantFrom(...MICRONUTRIENTS), figure),
    bonePercent: fc.option(figure),
    isMeasuredBoneless: fc.boolean(),
    archived: fc.boolean(),
    foodKey: fc.constantFrom(null, 'onion-raw'),
    tabooKey: fc.constantFrom(null, 'onion'),
    stockGrams: fc.option(reading),
  }),
  recipe: fc.record({
    name,
    kind: fc.constantFrom(...RECIPE_KINDS),
    lines: fc.array(fc.record({ ingredientIndex: fc.nat(), grams: reading })),
    servings: fc.integer({ min: 1, max: 1000 }),
    species: fc.constantFrom(null, 'cat', 'dog'),
    lifeStage: fc.constantFrom('adult', 'growth'),
    rawTargets: fc.constantFrom(null, { meat: 77.5, bone: 12.5, liver: 10, organs: 0 }),
    isOnShoppingList: fc.boolean(),
  }),
  batch: fc.record({
    name,
    at: instant,
    servings: fc.integer({ min: 1, max: 1000 }),
    currency: fc.constantFrom('USD', 'CNY'),
    lines: fc.array(fc.record({ ingredientIndex: fc.nat(), grams: reading, pricePerKg: fc.option(reading) })),
  }),
  completion: fc.record({
    taskIndex: fc.nat(),
    isScheduled: fc.boolean(),
    at: instant,
    status: fc.constantFrom('done', 'skipped'),
  }),
};

/** The input of `fillDiary`, with at least one entry in every list. */
export const diaryContent = fc.record(
  Object.fromEntries(
    LIST_TYPES.map((type) => [type, fc.array(ARBITRARIES[type], { minLength: 1, maxLength: 6 })]),
  ),
);

export function fillDiary({ ingredient, recipe, batch, completion, ...independentLists }, settings) {
  const diary = createDiary({ ...settings, pets: PETS });
  for (const [type, entries] of Object.entries(independentLists))
    for (const fields of entries) diary.addEntity(type, fields);

  const ingredientIds = ingredient.map(({ stockGrams: grams, ...fields }) => {
    const { id } = diary.addEntity('ingredient', {
      ...fields,
      currency: fields.pricePerKg === null ? null : 'CNY',
    });
    if (grams)
      diary.addEntity('stockMovement', {
        ingredientId: id,
        at: '2026-01-01T00:00:00Z',
        kind: 'purchase',
        grams,
      });
    return id;
  });
  const toLine = ({ ingredientIndex, grams }) => ({
    ingredientId: ingredientIds[ingredientIndex % ingredientIds.length],
    grams,
  });
  for (const fields of recipe) diary.addEntity('recipe', { ...fields, lines: fields.lines.map(toLine) });
  for (const fields of batch) {
    const lines = fields.lines.map((line) => ({
      ...toLine(line),
      name: 'Food',
      pricePerKg: line.pricePerKg,
    }));
    diary.addEntity('batch', { ...fields, recipeId: randomUUID(), lines });
  }

  const tasks = [...diary.listEntities('medicine'), ...diary.listEntities('reminder')];
  for (const { taskIndex, isScheduled, at, status } of completion) {
    const task = tasks[taskIndex % tasks.length];
    const occurrence = isScheduled
      ? findNextOccurrence(getTaskSchedule(task, 'UTC'), Date.parse(at))
      : undefined;
    diary.addEntity('completion', {
      space: task.space,
      ...buildCompletionData({ task, occurrence, at }, status, NOW),
    });
  }
  return diary;
}

/** One list as its user sees it, sorted, with names in place of ids. */
export function describeList(diary, listType) {
  const labelByPetId = mapPetLabels(diary.listEntities('pet'));
  const numberedEntities = ['ingredient', 'recipe'].flatMap((type) =>
    numberRepeatedNames(diary.listEntities(type)),
  );
  const nameById = new Map([
    ...labelByPetId,
    ...numberedEntities.map((entity) => [entity.id, entity.name]),
    ...listTasks(diary).map((task) => [task.id, getTaskTitle(task)]),
  ]);
  const stock = calculateStock([...diary.listEntities('stockMovement'), ...diary.listEntities('batch')]);

  const descriptions = diary.listEntities(listType).map((entity) => {
    const { id, space, createdAt, updatedAt, petNames, recipeId, trackedFrom, supplyCountedAt, ...fields } =
      entity;
    return {
      ...fields,
      name: nameById.get(id),
      pet: labelByPetId.get(space),
      petIds: fields.petIds?.map((expensePetId) => labelByPetId.get(expensePetId)),
      taskId: nameById.get(fields.taskId),
      lines: fields.lines?.map((line) => [nameById.get(line.ingredientId), line.grams, line.pricePerKg]),
      supply:
        fields.supply && calculateSupply(entity, diary.listEntities('completion'), NOW).remainingDoseCount,
      stockGrams: stock.get(id) ?? 0,
    };
  });
  return descriptions.sort((left, right) => (JSON.stringify(left) < JSON.stringify(right) ? -1 : 1));
}
