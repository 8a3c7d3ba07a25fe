import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@pawmanac/core/limits';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { defineBackgroundRefresh } from '@/app/defineBackgroundRefresh';
import * as syncApi from '@/services/api/sync';
import { saveCredentials } from '@/services/credentials';
import { openStorage } from '@/services/storage/openStorage';
import { buildCareWrite, buildMedicineWrite, buildReminder } from '../support/care';
import { buildPetWrite } from '../support/writes';
import { enterText, pressLabel, renderApp, TEST_USER } from './support/renderApp';

const getDateInDays = (dayCount: number) =>
  new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);

const pet = buildPetWrite({ dailyFeedG: 60 });
const medicine = buildMedicineWrite(pet.row, { startDate: getDateInDays(2) });
const overdueReminder = buildCareWrite('reminder', pet.row, {
  title: 'Brush',
  fireAt: '2020-01-01T09:00:00Z',
});
const members = [
  { userId: TEST_USER.id, displayName: 'Owner', role: 'owner' },
  { userId: randomUUID(), displayName: 'Sitter', role: 'carer' },
].map((member) => ({ ...member, petId: pet.row, joinedAt: '2026-01-01T00:00:00Z', leftAt: null }));

function waitForPendingAlerts(alertCount: number) {
  return waitFor(async () => {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    expect(requests).toHaveLength(alertCount);
    return requests;
  });
}

function setPermission(permission) {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(permission);
}

beforeEach(async () => {
  setPermission({ granted: true });
  await Notifications.cancelAllScheduledNotificationsAsync();
  jest.mocked(Notifications.scheduleNotificationAsync).mockClear();
});

describe('requests to expo-notifications', () => {
  test('a dose is scheduled with its time, text and target', async () => {
    await renderApp('', { writes: [pet, medicine] });
    const dueAt = Date.parse(`${medicine.set.startDate}T08:00:00Z`);
    expect((await waitForPendingAlerts(64))[0]).toEqual({
      identifier: String(dueAt),
      content: {
        title: 'Insulin · Miso',
        body: '2 units',
        sound: true,
        data: { occurrences: [{ taskId: medicine.row, dueAt }] },
      },
      trigger: { type: 'date', date: dueAt, channelId: 'reminders' },
    });
  });

  test('the 64th alert asks to open the app', async () => {
    await renderApp('', { writes: [pet, medicine] });
    expect((await waitForPendingAlerts(64))[63].content.body).toContain('Open Pawmanac');
  });

  test("a shared pet's medicine alert says to check first", async () => {
    await renderApp('', { writes: [pet, medicine], members });
    expect((await waitForPendingAlerts(64))[0].content.body).toMatch(/^Check first/);
  });

  test('muting a pet cancels its alerts', async () => {
    await renderApp(`pets/${pet.row}/members`, { writes: [pet, medicine], members });
    await waitForPendingAlerts(64);
    await pressLabel('Alert me about Miso');
    await waitForPendingAlerts(0);
  });

  test('a sync that removes the pet cancels its alerts', async () => {
    await renderApp('sync', { writes: [pet, medicine], members });
    await waitForPendingAlerts(64);
    const page = {
      rows: [],
      cursor: '',
      more: false,
      removed: [pet.row],
      diverged: [],
      suspended: [],
      user: TEST_USER,
      members: [],
      serverTime: Date.now(),
    };
    jest.spyOn(syncApi, 'fetchPage').mockResolvedValueOnce(page);
    await pressLabel('Sync now');
    await waitForPendingAlerts(0);
  });

  test('signing out cancels every alert', async () => {
    await renderApp('profile', { writes: [pet, medicine] });
    await waitForPendingAlerts(64);
    await pressLabel('Sign out');
    await waitForPendingAlerts(0);
  });

  test('an item that is due soon alerts once, however often alerts are rescheduled', async () => {
    const item = buildCareWrite('item', TEST_USER.id, { name: 'Kibble', expiresAt: getDateInDays(5) });
    await renderApp(`pets/${pet.row}/members`, { writes: [pet, medicine, item] });
    await waitForPendingAlerts(64);
    await pressLabel('Alert me about Miso');
    await waitForPendingAlerts(0);
    const requests = jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.flat();
    expect(
      requests.filter(({ content }) => content.title === 'Kibble').map(({ trigger }) => trigger),
    ).toEqual([{ channelId: 'reminders' }]);
  });

  test('the alert that launched the app opens its reminder', async () => {
    const data = {
      occurrences: [{ taskId: overdueReminder.row, dueAt: Date.parse(overdueReminder.set.fireAt) }],
    };
    jest
      .mocked(Notifications.getLastNotificationResponse)
      .mockReturnValueOnce({ notification: { request: { content: { data } } } });
    await renderApp('', { writes: [pet, overdueReminder] });
    expect(await screen.findByLabelText('Edit reminder')).toBeOnTheScreen();
  });

  test('the background task schedules alerts while the app is closed and offline', async () => {
    const user = { ...TEST_USER, id: randomUUID() };
    const data = buildReminder(`${getDateInDays(3)} 09:00`);
    const storage = await openStorage(user.id);
    await storage.commit({
      rows: [{ type: 'reminder', space: user.id, id: data.id, version: 1, data, stamps: { '*': 1 } }],
      checkpoint: { cursor: '', user, members: [], clockOffsetMs: 0, lastSyncedAt: 1 },
    });
    await saveCredentials({ token: 'token', user });
    axios.defaults.adapter = () => Promise.reject(new Error('offline'));

    defineBackgroundRefresh('http://127.0.0.1');
    const [, runTask] = jest.mocked(defineTask).mock.lastCall;
    await runTask();

    expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
      { content: { title: 'Brush' } },
    ]);
  });
});

describe('screens', () => {
  test('without permission, reminders are listed under a banner', async () => {
    setPermission({ granted: false, canAskAgain: false });
    await renderApp('reminders', { writes: [pet, overdueReminder] });
    expect(await screen.findByText(/^Alerts are off/)).toBeOnTheScreen();
    expect(await screen.findByText('Brush')).toBeOnTheScreen();
  });

  test('saving a first reminder asks for permission', async () => {
    setPermission({ granted: false, canAskAgain: true });
    await renderApp('reminders', { writes: [pet] });
    await screen.findByText('No reminders yet');
    await pressLabel('Add reminder');
    await enterText('Title', 'Trim nails');
    await pressLabel('Save');
    await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
  });

  test('a medicine saved in the form is listed', async () => {
    await renderApp('medicines', { writes: [pet] });
    await pressLabel('Add medicine');
    await enterText('Name', 'Ear drops');
    await pressLabel('Save');
    expect(await screen.findByLabelText(/^Ear drops · Miso · Every day/)).toBeOnTheScreen();
  });

  test('an extra dose joins the history', async () => {
    await renderApp(`medicines/${medicine.row}`, { writes: [pet, medicine] });
    await pressLabel('Extra dose');
    await pressLabel('Save');
    expect(await screen.findByText(/^Given .* You$/)).toBeOnTheScreen();
  });

  test("a meal shows on the pet's card", async () => {
    await renderApp('', { writes: [pet] });
    await pressLabel('Feed');
    await enterText('Amount', '25');
    await pressLabel('Save');
    expect(await screen.findByText('25 of 60 g today')).toBeTruthy();
  });

  test('an item saved in the form is listed', async () => {
    await renderApp('items');
    await pressLabel('Add item');
    await enterText('Name', 'Litter');
    await pressLabel('Save');
    expect(await screen.findByLabelText('Use one · Litter')).toBeOnTheScreen();
  });

  test('item categories are offered by name', async () => {
    const items = ['toys', 'dryFood', 'wetFood', 'grooming'].map((category) =>
      buildCareWrite('item', TEST_USER.id, { name: 'Pack', category }),
    );
    await renderApp('items', { writes: items });
    const chips = await screen.findAllByRole('radio', { name: /food|Grooming|Toys/ });
    expect(chips.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Dry food',
      'Grooming',
      'Toys',
      'Wet food',
    ]);
  });

  test('an invite shows as a QR code', async () => {
    const replies = { 'GET /invites': { items: [{ code: 'ACDEFGHJ', expiresAt: '2099-01-01T00:00:00Z' }] } };
    await renderApp(`pets/${pet.row}/members`, { writes: [pet], members, replies });
    await pressLabel('Show QR code');
    expect(await screen.findByLabelText('QR code of the invite link')).toBeOnTheScreen();
  });

  test('joining offline says that it cannot connect', async () => {
    await renderApp('join?code=ACDEFGHJ');
    await pressLabel('Join');
    expect(await screen.findByText(/^Can’t connect/)).toBeOnTheScreen();
  });
});
