import { addCalendarDays, toInstant } from '@pawmanac/core/dates/calendarDate';
import { BUILT_IN_CATEGORIES } from '@pawmanac/core/expenses/categories';
import { toDecimalAmount } from '@pawmanac/core/money/amount';
import { BUILT_IN_TYPES, findBuiltInType } from '@pawmanac/core/records/builtInTypes';
import { exportExpenses, exportMeasurements, exportRecords } from '@pawmanac/core/spreadsheets/exportLists';
import { mapPetLabels } from '@pawmanac/core/spreadsheets/names';
import { getRegionUnits } from '@pawmanac/core/units/preferences';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { en } from '@/constants/translations/en';
import { zh } from '@/constants/translations/zh';
import { planFile } from '../../../test/support/spreadsheets';

const pets = ['Salt & Pepper', '咪咪; 小', 'Miso', 'miso'].map((name, index) => ({
  id: `pet-${index}`,
  name,
  species: 'other',
  createdAt: index,
}));
const petIds = pets.map(({ id }) => id);

const date = fc.integer({ min: -4000, max: 0 }).map((offset) => addCalendarDays('2027-01-01', offset));
const text = fc
  .string({ unit: fc.constantFrom(...`a1猫😺 ,;\t\n"'=+-@`, 'Total') })
  .map((value) => value.trim());
const reading = fc.integer({ min: 1, max: 200_000 }).map((thousandths) => thousandths / 1000);

const expense = fc.record({
  date,
  amount: fc.integer({ min: 1, max: 99_999_999 }).map(toDecimalAmount),
  currency: fc.constantFrom('USD', 'CNY', 'GEL'),
  category: fc.constantFrom(...BUILT_IN_CATEGORIES, '=猫饭', 'Tank, large'),
  petIds: fc.shuffledSubarray(petIds, { minLength: 1 }),
  note: text,
});

const measurement = fc.record({
  space: fc.constantFrom(...petIds),
  date,
  time: fc.constantFrom(null, '00:00', '18:45'),
  weightKg: reading,
  lengthCm: fc.option(reading),
  widthCm: fc.option(reading),
  shoulderCm: fc.option(reading),
});

const record = fc.constantFrom(...BUILT_IN_TYPES).chain(({ id, key, units }) =>
  fc.record({
    space: fc.constantFrom(...petIds),
    typeId: fc.constant(id),
    at: fc.tuple(date, fc.constantFrom('00:00', '09:30', '23:59')).map(([day, time]) => toInstant(day, time)),
    text,
    value: units.length > 0 ? reading : fc.constant(null),
    unit: units.length > 0 ? fc.constantFrom(...units) : fc.constant(null),
    diastolic: key === 'bloodPressure' ? fc.option(reading) : fc.constant(null),
    excretion: fc.constant(key === 'excretion' ? { kind: 'feces', consistency: null, color: 'brown' } : null),
  }),
);

describe.each([
  ['English with pounds', en, 'US'],
  ['Chinese with kilograms', zh, 'CN'],
])('an export in %s', (_name, translation, regionCode) => {
  const context = {
    currency: 'EUR',
    units: getRegionUnits(regionCode),
    getColumnName: (field) => translation.spreadsheets.fields[field],
    getPetLabel: (petId) => mapPetLabels(pets).get(petId),
    getCategoryName: (category) => translation.expenses.categories[category] ?? category,
    getRecordType: (typeId) => ({ name: translation.records.types[findBuiltInType(typeId).key] }),
  };

  test.each([
    ['expenses', expense, exportExpenses],
    ['measurements', measurement, exportMeasurements],
    ['records', record, exportRecords],
  ])('reads back as the same %s', (_listName, entity, exportList) =>
    fc.assert(
      fc.asyncProperty(fc.array(entity, { minLength: 1 }), async (entities) => {
        const { newRows } = await planFile(exportList(entities, context), {}, { pets });
        expect(newRows.map(({ entry: { space, data } }) => ({ space, ...data }))).toMatchObject(entities);
      }),
    ),
  );
});
