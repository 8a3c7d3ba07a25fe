import { readFile } from 'node:fs/promises';
import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';
import { buildCareWrite, buildMedicineWrite } from '../support/care';
import {
  CAT_PHOTO_PATH,
  chooseOption,
  disconnectApi,
  fillField,
  getButton,
  getVisibleText,
  listAxeViolations,
  saveSheet,
  waitUntilSynced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { exportCard, printReport } from './support/health';

const MARKUP_NAME = '<b>Mi & so</b>';

test('every card exports as a sharp image with the name as typed', async ({ account, openApp }) => {
  const photoKey = (await account.uploadFile(await readFile(CAT_PHOTO_PATH))).body.key;
  const pet = await account.createPet({ name: MARKUP_NAME, neutered: true, photoKey });
  const page = await openApp(account, `pets/${pet.id}/cards`);
  const preview = page.getByTestId('card-preview');
  for (const kind of ['ID card', 'Daily card', 'Sterilization certificate', 'Lost poster', 'Sitter sheet']) {
    await chooseOption(page, kind);
    await expect(preview).toContainText(MARKUP_NAME);
    await expect(preview.locator('img')).toBeAttached();
    const image = await exportCard(page);
    expect(await image.metadata()).toMatchObject({ format: 'png', width: 1440 });
    expect((await image.stats()).entropy, 'a blank image has no entropy').toBeGreaterThan(1);
  }
});

test('the certificate is disabled, with the reason, until the pet is neutered', async ({
  account,
  openApp,
}) => {
  const pet = await account.createPet();
  const page = await openApp(account, `pets/${pet.id}/cards`);
  await chooseOption(page, 'Sterilization certificate');
  await expect(getVisibleText(page, 'Not marked as neutered')).toBeVisible();
  await expect(getButton(page, 'Share image')).toBeDisabled();
  await getButton(page, 'Update details').click();
  await page.getByRole('switch', { name: 'Neutered' }).click();
  await saveSheet(page);
  await expect(page.getByTestId('card-preview')).toContainText('Owner’s record');
});

test('the daily card shows the typed line', async ({ account, openApp }) => {
  const page = await openApp(account, `pets/${(await account.createPet()).id}/cards`);
  await chooseOption(page, 'Daily card');
  await page.getByLabel('Today’s line').fill('今天晒了太阳 ☀️');
  await expect(page.getByTestId('card-preview')).toContainText('今天晒了太阳 ☀️');
  expect(await listAxeViolations(page)).toEqual([]);
});

test('the lost poster’s details reach another device', async ({ account, openApp }) => {
  const cardsPath = `pets/${(await account.createPet()).id}/cards`;
  const page = await openApp(account, cardsPath);
  await chooseOption(page, 'Lost poster');
  await getButton(page, 'Edit details').click();
  await fillField(page, 'Your name and phone', '07700 900123');
  await saveSheet(page);
  const otherDevice = await openApp(account, cardsPath);
  await chooseOption(otherDevice, 'Lost poster');
  await expect(otherDevice.getByTestId('card-preview')).toContainText('07700 900123');
});

test('the vet report is made offline and covers the chosen period', async ({ server, account, openApp }) => {
  const pet = await account.createPet({ allergies: 'Penicillin' });
  const { vaccine, medical } = BUILT_IN_TYPE_IDS;
  const rabies = await account.createRecord(pet.id, {
    typeId: vaccine,
    at: '2025-03-01T10:00:00Z',
    text: 'Rabies',
  });
  await account.createRecord(pet.id, { typeId: medical, at: '2026-01-04T10:00:00Z', text: 'Vomited twice' });
  await account.createRecord(pet.id, { typeId: medical, at: '2026-02-04T10:00:00Z', text: 'Limping' });
  await account.createResource('/measurements', { petId: pet.id, date: '2026-01-04', weightKg: 4.2 });
  const medicine = buildMedicineWrite(pet.id, { startDate: '2026-01-05', endDate: '2026-01-07' });
  const doseTime = '2026-01-05T08:00:00Z';
  await account.pushWrites([
    medicine,
    buildCareWrite('completion', pet.id, {
      taskType: 'medicine',
      taskId: medicine.row,
      dueAt: doseTime,
      at: doseTime,
    }),
    buildCareWrite('reminder', pet.id, {
      title: 'Rabies',
      fireAt: '2026-03-01T09:00:00Z',
      recordId: rabies.id,
    }),
  ]);
  const page = await openApp(account, `pets/${pet.id}/cards`);
  await expect(page.getByTestId('card-preview')).toBeVisible();
  await waitUntilSynced(page);
  disconnectApi(server);

  const report = await printReport(page, { From: '2026-01-01', To: '2026-01-31' });
  const getSection = (title: string) =>
    report.locator('section', { has: report.locator('h2', { hasText: title }) });
  await expect(getSection('Allergies')).toContainText('Penicillin');
  await expect(getSection('Medicines').locator('td')).toHaveText([
    /^Insulin · 2 units/,
    /8:00/,
    '1',
    '0',
    '2',
  ]);
  await expect(getSection('Vaccines').locator('td')).toHaveText([
    '1 Mar 2025',
    'Vaccine',
    'Rabies',
    /^1 Mar 2026/,
  ]);
  await expect(getSection('Charts').locator('figure')).toHaveText([/Weight.*4\.2 kg/s]);
  await expect(getSection('Medical timeline').locator('tbody tr')).toHaveText([/Vomited twice/]);
});

test('the vet report prints markup in users’ text as typed', async ({ account, openApp }) => {
  const pet = await account.createPet({ name: MARKUP_NAME, breed: MARKUP_NAME, allergies: MARKUP_NAME });
  const type = await account.createResource('/record-types', {
    name: MARKUP_NAME,
    hasValue: true,
    unit: '<b>',
  });
  await account.createRecord(pet.id, { typeId: type.id, value: 1, text: MARKUP_NAME });
  const report = await printReport(await openApp(account, `pets/${pet.id}/cards`));
  await expect(report.locator('h1')).toHaveText(MARKUP_NAME);
  await expect(report.locator('b')).toHaveCount(0);
});
