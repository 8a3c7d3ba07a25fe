import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  buildCareState,
  buildCompletion,
  buildEntity,
  buildItem,
  buildMedicine,
  buildPet,
  buildReminder,
  formatUtc,
  parseUtc,
  toIsoInstant,
} from '../../test/support/care';
import { MAX_PENDING_ALERTS, planAlerts } from './alerts';

const NOW = parseUtc('2027-01-08 06:00');

const listAlerts = (tasks, overrides = {}) => planAlerts(buildCareState(tasks, overrides), NOW, {}).alerts;
const listAlertTimes = (tasks, overrides = {}) =>
  listAlerts(tasks, overrides).map(({ fireAt }) => formatUtc(fireAt));

test('alerts of the same minute are joined', () => {
  const pets = Array.from({ length: 12 }, () => buildPet({}, randomUUID()));
  const medicines = pets.map(({ id }) =>
    buildMedicine({ space: id, times: ['08:00', '20:00'], endDate: '2027-01-14' }),
  );
  expect(listAlerts(medicines, { pets }).map(({ entries }) => entries.length)).toEqual(Array(14).fill(12));
});

test('only the last of the soonest 64 alerts asks to open the app', () => {
  const flags = listAlerts([buildMedicine()]).map(({ isLastScheduled }) => isLastScheduled);
  expect(flags).toEqual([...Array(MAX_PENDING_ALERTS - 1).fill(false), true]);
});

test('a reminder three years ahead is scheduled', () => {
  expect(listAlertTimes([buildReminder('2030-01-08 09:00')])).toEqual(['2030-01-08 09:00']);
});

test('a given dose leaves its joined alert', () => {
  const [given, other] = [buildMedicine(), buildMedicine({ name: 'Other' })];
  const [alert] = listAlerts([given, other], { completions: [buildCompletion(given, '2027-01-08 08:00')] });
  expect(alert.entries.map(({ task }) => task)).toEqual([other]);
});

test('a deceased pet has no alerts', () => {
  expect(listAlerts([buildMedicine()], { pets: [buildPet({ status: 'deceased' })] })).toEqual([]);
});

test.each(['id', 'space'])("muting a task's %s removes its alerts", (field) => {
  const medicine = buildMedicine();
  const mutes = [buildEntity('mute', { targetId: medicine[field], isMuted: true })];
  expect(listAlerts([medicine], { mutes })).toEqual([]);
});

test('a snoozed overdue reminder alerts when the snooze ends', () => {
  const reminder = buildReminder('2027-01-05 09:00');
  const snooze = buildEntity('snooze', {
    taskId: reminder.id,
    dueAt: reminder.fireAt,
    until: toIsoInstant('2027-01-08 07:00'),
  });
  expect(listAlertTimes([reminder], { snoozes: [snooze] })).toEqual(['2027-01-08 07:00']);
});

describe('item reminders', () => {
  test('the alert is at 09:00 local time, 7 days before expiry', () => {
    expect(listAlertTimes([buildItem({ expiresAt: '2027-02-08' })], { timeZone: 'Asia/Shanghai' })).toEqual([
      '2027-02-01 01:00',
    ]);
  });

  test('a reminder whose time has passed fires once', () => {
    const state = buildCareState([buildItem({ expiresAt: '2027-01-13' })]);
    const firstPlan = planAlerts(state, NOW, {});
    expect(firstPlan.immediateEntries).toHaveLength(1);
    expect(planAlerts(state, NOW, firstPlan.itemAlertLog).immediateEntries).toEqual([]);
  });

  test('a reminder delivered on schedule does not fire again', () => {
    const state = buildCareState([buildItem({ expiresAt: '2027-01-16' })]);
    const { itemAlertLog } = planAlerts(state, NOW, {});
    expect(planAlerts(state, parseUtc('2027-01-10 12:00'), itemAlertLog).immediateEntries).toEqual([]);
  });

  test('a used-up item has no alert', () => {
    expect(listAlerts([buildItem({ expiresAt: '2027-02-08', qty: 0 })])).toEqual([]);
  });
});
