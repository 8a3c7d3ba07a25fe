import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { buildPetWrite } from '../support/writes';
import { pressLabel, renderApp, TEST_USER } from './support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const cat = buildPetWrite();
const dog = buildPetWrite({ name: 'Biscuit', species: 'dog' });

async function chooseSample(fileName: string) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(readFileSync(path.join(__dirname, '../fixtures/spreadsheets', fileName), 'utf8'));
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: file.uri, name: file.name }] });
  await pressLabel('Choose a file');
}

test.each([
  ['expenses.csv', /Biscuit · Knee, left/, 4],
  ['weights.csv', / · Biscuit$/, 3],
  ['records.csv', 'Ear drops · 2 drops', 3],
  ['meals.csv', '42.5 g', 3],
  ['medicines.csv', /^Biscuit · Every 3 months/, 3],
  ['reminders.csv', /Every 2 weeks/, 3],
  ['doses.csv', /Biscuit · Skipped/, 3],
  ['items.csv', /^12 cans · Wet food/, 3],
  ['ingredients.csv', /121 kcal\/100 g/, 3],
  ['recipes.csv', 'Chicken thigh 1,200 g · Eggshell powder 6.5 g', 2],
])('%s is previewed with %s, and imported', async (fileName, previewText, entryCount) => {
  await renderApp('import', { writes: [cat, dog] });
  await chooseSample(fileName);
  await screen.findByText(previewText);
  await pressLabel(`Import ${entryCount} entries`);
  expect(await screen.findByText(`Imported ${entryCount} entries`)).toBeOnTheScreen();
});

test('a file with more pets than the free tier covers leads to the paywall', async () => {
  await renderApp('import');
  await chooseSample('pets.csv');
  await pressLabel('See Premium');
  expect(await screen.findByText(/Premium adds the rest of the family/)).toBeOnTheScreen();
});

test('an export is written to a file for the share sheet', async () => {
  const set = { date: '2026-03-01', amount: 12.5, currency: 'GBP', category: 'food', petIds: [cat.row] };
  await renderApp('profile', {
    writes: [cat, { type: 'expense', space: TEST_USER.id, row: randomUUID(), set }],
  });
  await pressLabel(/^Export as CSV/);
  await pressLabel('Export Expenses');
  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(sharedUri).text()).toContain('2026-03-01,12.50,GBP,Food,Miso');
});
