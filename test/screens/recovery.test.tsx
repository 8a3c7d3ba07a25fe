import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { saveCredentials } from '@/services/credentials';
import { addExpiredAccount } from '@/services/expiredAccounts';
import { openStorage } from '@/services/storage/openStorage';
import { buildPetWrite } from '../support/writes';
import { enterText, pressLabel, renderApp, renderSignedOutApp, TEST_USER } from './support/renderApp';

const DATABASE_NAME = `diary-${TEST_USER.id}.db`;

test('a database from a newer version asks for an update', async () => {
  await (await openDatabaseAsync(DATABASE_NAME)).execAsync('PRAGMA user_version = 1000');
  await saveCredentials({ token: 'token', user: TEST_USER });

  renderSignedOutApp();

  expect(await screen.findByText('Update Pawmanac')).toBeOnTheScreen();
  // No session opened, so there is none to sign out of.
  jest.requireMock('@/redux/session').openSession.mockClear();
  await deleteDatabaseAsync(DATABASE_NAME);
});

test('a failing database shows an error, and the form keeps its content', async () => {
  await renderApp('');
  await pressLabel('Add pet');
  await enterText('Name', 'Tofu');
  await (await openDatabaseAsync(DATABASE_NAME)).execAsync('PRAGMA query_only = ON');

  await pressLabel('Save');

  expect(await screen.findByText(/^Couldn’t save on this device/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Tofu')).toBeOnTheScreen();
});

test('the diary of the address’s previous account can be brought over', async () => {
  const previousAccount = { id: randomUUID(), email: TEST_USER.email };
  const mutation = { ...buildPetWrite({ status: 'healthy' }), id: randomUUID(), at: 1 };
  await (
    await openStorage(previousAccount.id)
  ).commit({ putEntries: [{ mutation, sequence: 1, isCreate: true }] });
  await addExpiredAccount(previousAccount);
  await renderApp('');

  await pressLabel('Bring it over');

  expect(await screen.findByLabelText(/^Miso · Healthy/)).toBeTruthy();
});
