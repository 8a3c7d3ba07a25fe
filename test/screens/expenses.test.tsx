import { randomUUID } from 'node:crypto';
import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart, LineChart, PieChart } from 'react-native-gifted-charts';
import { buildPetWrite } from '../support/writes';
import { enterText, pressLabel, renderApp, TEST_USER } from './support/renderApp';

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

test('a shared expense lists its pets by name', async () => {
  const pets = ['Pet C', 'Pet A', 'Pet D', 'Pet B'].map((name) => buildPetWrite({ name }));
  const sharedExpense = { ...expense, set: { ...expense.set, petIds: pets.map(({ row }) => row) } };
  await renderApp('expenses', { writes: [...pets, sharedExpense] });
  await pressLabel(/^Kibble/);
  await screen.findByLabelText('Repeat today');
  const names = screen.getAllByText(/^Pet \w$/).map(({ props }) => props.children);
  expect(names).toEqual(['Pet A', 'Pet B', 'Pet C', 'Pet D']);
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
