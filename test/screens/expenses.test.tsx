import { randomUUID } from 'node:crypto';
import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BarChart, LineChart, PieChart } from 'react-native-gifted-charts';
import { buildPetWrite } from '../support/writes';
import { enterText, pressLabel, renderApp, TEST_USER } from './support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// The charts start timers that they never clear.
jest.useFakeTimers({ advanceTimers: true });

const pet = buildPetWrite();
const today = toCalendarDate(Date.now());
const expense = {
  type: 'expense',
  space: TEST_USER.id,
  row: randomUUID(),
  set: { petIds: [pet.row], amount: '12.50', date: today, category: 'food', note: 'Kibble' },
};
const writes = [pet, expense];

test('an expense saved in the form appears in the list', async () => {
  await renderApp('expenses', { writes: [pet] });
  await pressLabel('Add expense');
  await enterText('Amount', '4.25');
  await pressLabel('Save');
  expect(await screen.findByLabelText('Food · Miso · £4.25')).toBeOnTheScreen();
});

test('an expense opens from Pet detail into its form', async () => {
  await renderApp(`pets/${pet.row}/expenses`, { writes });
  await pressLabel(/^Kibble/);
  await pressLabel('Edit');
  expect(await screen.findByDisplayValue('12.50')).toBeOnTheScreen();
});

test('a budget shows on the hero card', async () => {
  await renderApp('expenses', { writes: [pet] });
  await pressLabel('Set budget');
  await enterText('Amount a month', '50');
  await pressLabel('Save');
  expect(await screen.findByText('£50.00 left of £50.00')).toBeOnTheScreen();
});

test('the statistics render a bar, a line and a pie chart', async () => {
  await renderApp('expenses/statistics', { writes });
  for (const testID of ['bar-chart', 'line-chart']) {
    const surface = await screen.findByTestId(testID, { includeHiddenElements: true });
    fireEvent(surface, 'layout', { nativeEvent: { layout: { width: 320 } } });
  }
  expect([BarChart, LineChart, PieChart].map((chart) => screen.UNSAFE_queryAllByType(chart).length)).toEqual([
    1, 1, 1,
  ]);
});

test('a picked file is imported', async () => {
  const file = new File(Paths.cache, 'expenses.csv');
  file.create();
  file.write('Date,Amount,Note\n2026-03-01,5,猫饭');
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: file.uri, name: file.name }] });
  await renderApp('import', { writes: [pet] });
  await pressLabel('Choose a file');
  await pressLabel('Import 1 entry');
  expect(await screen.findByText('Imported 1 entry')).toBeOnTheScreen();
});

test('an export is written to a file for the share sheet', async () => {
  await renderApp('profile', { writes });
  await pressLabel(/^Export as CSV/);
  await pressLabel('Export Expenses');
  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(sharedUri).text()).toContain(`${today},12.50,GBP,Food,Miso,Kibble`);
});
