import { randomUUID } from 'node:crypto';
import { validateFields } from '@pawmanac/core/entities/validate';
import { mergeMutation } from '@pawmanac/core/sync/merge';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import { Root } from '@/app/Root';
import { openSession } from '@/redux/session';
import { saveCredentials } from '@/services/credentials';
import { openStorage } from '@/services/storage/openStorage';

jest.mock('@/redux/session', () => {
  const actual = jest.requireActual('@/redux/session');
  return { ...actual, openSession: jest.fn(actual.openSession) };
});

export const TEST_USER = {
  id: randomUUID(),
  email: 'user@pawmanac.test',
  displayName: 'Owner',
  isPremium: false,
  createdAt: '2026-01-01T00:00:00.000Z',
};

afterEach(async () => {
  for (const { value } of jest.mocked(openSession).mock.results.splice(0))
    await act(async () => (await value).signOut());
});

/** `replies` maps "METHOD /path" to a response body; every other request fails as if offline. */
export function renderSignedOutApp(replies = {}) {
  axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    if (!(route in replies)) throw new Error(`no reply for ${route}`);
    return { data: replies[route], status: 200, statusText: 'OK', headers: {}, config };
  };
  render(<Root apiUrl="http://127.0.0.1" />);
}

function toStoredRow(write) {
  const set = validateFields(write.type, write.set, { isCreate: true, today: '2999-01-01' });
  return {
    ...mergeMutation(
      undefined,
      { ...write, set, id: randomUUID(), at: Date.now() },
      write.authorId ?? TEST_USER.id,
    ),
    version: 1,
  };
}

/** Renders the whole app at `/app/<screenPath>`, with `writes` and `catalogs` already in the phone's SQLite. */
export async function renderApp(
  screenPath: string,
  { writes = [], catalogs = {}, members = [], replies = {}, user = TEST_USER } = {},
) {
  const storage = await openStorage(user.id);
  await storage.commit({
    rows: writes.map(toStoredRow),
    checkpoint: { cursor: '', user, members, clockOffsetMs: 0, lastSyncedAt: Date.now() },
  });
  for (const [name, items] of Object.entries(catalogs))
    await storage.writeValue(`catalog:${name}`, { etag: '', items });
  await saveCredentials({ token: 'token', user });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`pawmanac://app/${screenPath}`);
  renderSignedOutApp(replies);
}

export async function pressLabel(label: string | RegExp) {
  const controls = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.press(controls.at(-1)));
}

export async function enterText(label: string, text: string) {
  const inputs = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(inputs.at(-1), text));
}
