import { screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { buildPetWrite, buildRecordWrite } from '../support/writes';
import { enterText, pressLabel, renderApp, renderSignedOutApp } from './support/renderApp';

const pet = buildPetWrite({ dailyFeedG: 60 });
const writes = [pet, buildRecordWrite(pet.row, { text: 'Slept all day' })];

test('sign-in asks for the code once it is sent', async () => {
  renderSignedOutApp({ 'POST /auth/code': '' });
  await enterText('E-mail', 'user@pawmanac.test');
  await pressLabel('Send code');
  expect(await screen.findByText('Check your mail')).toBeOnTheScreen();
});

test('Home shows stored pets without a connection', async () => {
  await renderApp('', { writes });
  expect(await screen.findByLabelText(/^Miso.*Daily feed 60 g/)).toBeTruthy();
});

test('a pet saved in the form appears on Home', async () => {
  await renderApp('');
  await pressLabel('Add pet');
  await enterText('Name', 'Tofu');
  await pressLabel('Save');
  expect(await screen.findByLabelText(/^Tofu · Healthy/)).toBeTruthy();
});

test('a record opens from Pet detail into its form', async () => {
  await renderApp(`pets/${pet.row}`, { writes });
  await pressLabel(/Slept all day/);
  await pressLabel('Edit');
  expect(await screen.findByDisplayValue('Slept all day')).toBeOnTheScreen();
});

test('a saved record shows in the timeline and its form closes', async () => {
  await renderApp('records', { writes });
  await pressLabel('Add record');
  await enterText('Notes', 'Ate well');
  await pressLabel('Save');
  await waitFor(() => expect(screen.queryByLabelText('Save')).toBeNull());
  expect(screen.getByText('Ate well')).toBeOnTheScreen();
});

test('a search narrows the timeline', async () => {
  await renderApp('records', { writes: [...writes, buildRecordWrite(pet.row, { text: 'Ate well' })] });
  await screen.findByText('Slept all day');
  await enterText('Search records', 'well');
  expect(screen.getByTestId('timeline-entry')).toHaveTextContent(/Ate well/);
});

test('clearing the filters empties the search field', async () => {
  await renderApp('records', { writes });
  await enterText('Search records', 'swim');
  await pressLabel('Clear filters');
  expect(TextInput.prototype.clear).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Slept all day')).toBeOnTheScreen();
});

test('the timeline continues below its first screen without repeating a record', async () => {
  const expectedTexts = Array.from({ length: 20 }, (_, index) => `Walk ${index}`);
  const recordWrites = expectedTexts.map((text, index) =>
    buildRecordWrite(pet.row, { text, at: `2026-06-01T12:${59 - index}:00.000Z` }),
  );
  await renderApp('records', { writes: [pet, ...recordWrites] });
  await screen.findByText('Walk 19');
  expect(screen.getAllByText(/^Walk/).map(({ props }) => props.children)).toEqual(expectedTexts);
});

test('the calendar shows the days of one month after a step', async () => {
  await renderApp('records', { writes });
  await pressLabel('Show calendar');
  await pressLabel('Previous month');
  expect(screen.getAllByText('15')).toHaveLength(1);
});

test('the calendar dots the day of a record', async () => {
  await renderApp('records', { writes });
  await pressLabel('Show calendar');
  expect(await screen.findByLabelText(/has entries$/)).toBeOnTheScreen();
});

test.each([
  ['record-types', 'Respiratory rate'],
  ['profile', 'Sign out'],
  ['sync', 'Sync now'],
  ['premium', 'Purchases are not available in this build.'],
])('/app/%s shows %j', async (screenPath, text) => {
  await renderApp(screenPath);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
