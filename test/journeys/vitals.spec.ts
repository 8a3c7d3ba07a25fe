import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';
import { buildCareWrite, buildMedicineWrite } from '../support/care';
import {
  chooseOption,
  fillField,
  getButton,
  getVisibleText,
  listAxeViolations,
  saveSheet,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getChartPoints } from './support/health';

const { bloodGlucose, bloodPressure, respiratoryRate, temperature } = BUILT_IN_TYPE_IDS;

/** The readings are an hour apart, from 10:00 on 5 January 2026. */
async function createPetWithReadings(account, typeId: string, readings: object[]) {
  const pet = await account.createPet();
  for (const [index, reading] of readings.entries())
    await account.createRecord(pet.id, { typeId, at: `2026-01-05T${10 + index}:00:00Z`, ...reading });
  return pet;
}

test('a reading outside the species’ usual range is marked', async ({ account, openApp }) => {
  const pet = await createPetWithReadings(account, temperature, [
    { value: 38.5 },
    { value: 104.5, unit: '°F' },
  ]);
  const page = await openApp(account, `pets/${pet.id}/weight`);
  await getButton(page, 'Vitals').click();
  await expect(getVisibleText(page, '37.8–39.5 °C')).toBeVisible();
  await expect(getChartPoints(page, 'rect')).toHaveCount(1);
  await expect(getVisibleText(page, 'Above range')).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
});

test('the vet’s range replaces the usual one until it is removed', async ({ account, openApp }) => {
  const pet = await createPetWithReadings(account, bloodGlucose, [{ value: 9 }, { value: 12 }]);
  const page = await openApp(account, `pets/${pet.id}/vitals`);
  await expect(getChartPoints(page, 'rect')).toHaveCount(2);
  await getButton(page, 'Use your vet’s range').click();
  await fillField(page, 'Lowest', '5');
  await fillField(page, 'Highest', '10');
  await saveSheet(page);
  await expect(getChartPoints(page, 'rect')).toHaveCount(1);
  await getButton(page, 'Edit your vet’s range').click();
  await getButton(page, 'Remove this range').click();
  await expect(getChartPoints(page, 'rect')).toHaveCount(2);
});

test('blood pressure has two lines', async ({ account, openApp }) => {
  const pet = await createPetWithReadings(account, bloodPressure, [
    { value: 130, diastolic: 80 },
    { value: 140, diastolic: 85 },
  ]);
  const page = await openApp(account, `pets/${pet.id}/vitals`);
  await expect(page.getByTestId('chart-line')).toHaveCount(2);
  await expect(page.getByTestId('chart-value')).toContainText('140/85 mmHg');
});

test('an unsaved reading does not appear in the form of another vital', async ({ account, openApp }) => {
  const pet = await createPetWithReadings(account, bloodGlucose, [{ value: 6 }]);
  await account.createRecord(pet.id, { typeId: temperature, value: 38.5 });
  const page = await openApp(account, `pets/${pet.id}/vitals`);
  await chooseOption(page, 'Blood glucose');
  await getButton(page, 'Add reading').click();
  await fillField(page, 'Value', '5.5');
  await page.keyboard.press('Escape');
  await chooseOption(page, 'Body temperature');
  await getButton(page, 'Add reading').click();

  await expect(page.getByLabel('Value', { exact: true })).toHaveValue('');
});

test('a record of a custom numeric type opens its chart', async ({ account, openApp }) => {
  const type = await account.createResource('/record-types', { name: 'Water', hasValue: true, unit: 'ml' });
  const pet = await createPetWithReadings(account, type.id, [{ value: 180 }, { value: 240 }]);
  const page = await openApp(account, `pets/${pet.id}`);
  await getButton(page, /240 ml/).click();
  await getButton(page, 'Show chart').click();
  await expect(page.getByRole('img', { name: 'Water chart' })).toBeVisible();
  await expect(getVisibleText(page, '+60 ml')).toBeVisible();
});

test('the one-day glucose curve marks that day’s doses and meals', async ({ account, openApp }) => {
  const pet = await createPetWithReadings(account, bloodGlucose, [{ value: 16 }, { value: 9 }]);
  const medicine = buildMedicineWrite(pet.id, { startDate: '2026-01-05', endDate: '2026-01-05' });
  await account.pushWrites([
    medicine,
    buildCareWrite('completion', pet.id, {
      taskType: 'medicine',
      taskId: medicine.row,
      at: '2026-01-05T08:00:00Z',
      title: 'Insulin',
      dose: '2 units',
    }),
    buildCareWrite('feedLog', pet.id, { at: '2026-01-05T07:45:00Z', food: 'Pâté', grams: 40 }),
    buildCareWrite('feedLog', pet.id, { at: '2026-01-04T19:45:00Z', food: 'Pâté', grams: 35 }),
  ]);
  const page = await openApp(account, `pets/${pet.id}/vitals`);
  await chooseOption(page, 'Day');
  await expect(page.getByTestId('chart-marker')).toHaveCount(2);
  await expect(getVisibleText(page, /^(Pâté|Insulin) · /)).toHaveText(['Pâté · 40 g', 'Insulin · 2 units']);
});

test('the tap counter saves a respiratory rate', async ({ account, openApp }) => {
  const pet = await account.createPet();
  const page = await openApp(account, `pets/${pet.id}/vitals?typeId=${respiratoryRate}`);
  await getButton(page, 'Count breaths').click();
  const startTime = Date.now();
  for (let tapIndex = 0; tapIndex <= 10; tapIndex++) {
    await page.clock.setFixedTime(startTime + tapIndex * 3000);
    await getButton(page, 'Count a breath').click();
  }
  await saveSheet(page);
  await expect
    .poll(() => account.listItems(`/records?petId=${pet.id}`))
    .toMatchObject([{ typeId: respiratoryRate, value: 20, unit: '/min' }]);
});
