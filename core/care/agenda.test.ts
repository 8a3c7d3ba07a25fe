import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  buildCareState,
  buildCompletion,
  buildMedicine,
  buildPet,
  buildReminder,
  formatUtc,
  parseUtc,
  toIsoInstant,
} from '../../test/support/care';
import { buildAgenda, listMultiPetGroups } from './agenda';
import { isOpen } from './careState';
import { buildPastSchedules } from './occurrences';
import { getReminderSchedule } from './tasks';

const NOON = parseUtc('2027-01-08 12:00');

function listOpenTimes(tasks, now: number, completions = []) {
  const { current } = buildAgenda(buildCareState(tasks, { completions }), now);
  return current.filter(isOpen).map(({ occurrence }) => formatUtc(occurrence.dueAt));
}

test('an unanswered monthly reminder stays overdue', () => {
  expect(listOpenTimes([buildReminder('2026-11-05 09:00', { repeat: 'monthly' })], NOON)).toEqual([
    '2027-01-05 09:00',
  ]);
});

test('a reminder in a time zone that the device lacks keeps its instant', () => {
  const reminder = {
    ...buildReminder('2027-01-08 09:00', { wallTime: '11:00' }),
    timeZone: 'Europe/Unknown',
  };
  expect(listOpenTimes([reminder], NOON)).toEqual(['2027-01-08 09:00']);
});

test("a medicine in a time zone that the device lacks follows the device's zone", () => {
  const medicine = { ...buildMedicine({ times: ['08:00'] }), timeZone: 'America/Unknown' };
  const expectedTime = formatUtc(new Date(2027, 0, 8, 8).getTime());
  expect(listOpenTimes([medicine], NOON)).toEqual([expectedTime]);
});

test('a daily reminder ten years old is due once', () => {
  expect(listOpenTimes([buildReminder('2017-01-08 09:00', { repeat: 'daily' })], NOON)).toEqual([
    '2027-01-08 09:00',
  ]);
});

test('an hourly reminder shows its latest and next occurrence', () => {
  expect(listOpenTimes([buildReminder('2027-01-01 09:30', { repeat: 'hourly' })], NOON)).toEqual([
    '2027-01-08 11:30',
    '2027-01-08 12:30',
  ]);
});

test('a one-off reminder done on an earlier day is finished', () => {
  const reminder = buildReminder('2027-01-05 09:00');
  const state = buildCareState([reminder], { completions: [buildCompletion(reminder, '2027-01-05 09:00')] });
  expect(buildAgenda(state, NOON)).toMatchObject({ current: [], finished: [reminder] });
});

test.each([
  ['01:00', ['2027-01-07 20:00', '2027-01-08 08:00', '2027-01-08 20:00']],
  ['07:55', ['2027-01-08 08:00', '2027-01-08 20:00']],
])("at %s last night's dose is offered only if it is nearer than the next", (time, expected) => {
  expect(
    listOpenTimes([buildMedicine({ times: ['08:00', '20:00'] })], parseUtc(`2027-01-08 ${time}`)),
  ).toEqual(expected);
});

test('the last dose of a finished course is not carried over', () => {
  expect(listOpenTimes([buildMedicine({ endDate: '2027-01-03' })], NOON)).toEqual([]);
});

test("a deceased pet's tasks are paused", () => {
  const medicine = buildMedicine();
  const state = buildCareState([medicine], { pets: [buildPet({ status: 'deceased' })] });
  expect(buildAgenda(state, NOON)).toEqual({ current: [], upcoming: [], paused: [medicine], finished: [] });
});

test('the same task of two pets forms a group', () => {
  const pets = [buildPet(), buildPet({}, randomUUID())];
  const tasks = [...pets.map(({ id }) => buildMedicine({ space: id })), buildMedicine({ name: 'Other' })];
  const groups = listMultiPetGroups(buildAgenda(buildCareState(tasks, { pets }), NOON).current);
  expect(groups.map((group) => group.map(({ task }) => task))).toEqual([tasks.slice(0, 2)]);
});

describe('changing a schedule', () => {
  test.each([
    { from: ['08:00'], given: ['08:00'], at: '08:30', to: ['09:00'], open: [] },
    { from: ['08:00'], given: ['08:00'], at: '07:50', to: ['09:00'], open: [] },
    { from: ['08:00'], given: ['08:00'], at: '12:00', to: ['21:00'], open: [] },
    { from: ['08:00'], given: ['08:00'], at: '12:00', to: ['07:00'], open: [] },
    { from: ['08:00'], given: [], at: '08:30', to: ['09:00'], open: ['09:00'] },
    { from: ['20:00'], given: [], at: '19:30', to: ['19:00'], open: ['20:00'] },
    { from: ['08:00', '20:00'], given: ['08:00'], at: '08:30', to: ['09:00', '21:00'], open: ['21:00'] },
    { from: ['08:00', '20:00'], given: ['08:00'], at: '12:00', to: ['20:00'], open: ['20:00'] },
    { from: ['08:00'], given: ['08:00'], at: '08:30', to: ['09:00', '20:00'], open: ['20:00'] },
    { from: ['20:00'], given: [], at: '12:00', to: ['08:00', '20:00'], open: ['20:00'] },
  ])('$from to $to at $at, with $given given, leaves $open', ({ from, given, at, to, open }) => {
    const addDate = (time: string) => `2027-01-08 ${time}`;
    const now = parseUtc(addDate(at));
    const before = buildMedicine({ startDate: '2027-01-08', times: from });
    const after = {
      ...before,
      times: to,
      pastSchedules: buildPastSchedules(before, { ...before, times: to }, now),
    };
    const doses = given.map((time) => buildCompletion(before, addDate(time)));
    expect(listOpenTimes([after], now, doses)).toEqual(open.map(addDate));
  });

  test('an overdue reminder that is moved to a later day is no longer overdue', () => {
    const before = buildReminder('2027-01-05 09:00', { repeat: 'monthly' });
    const after = { ...before, fireAt: toIsoInstant('2027-01-10 09:00') };
    const pastSchedules = buildPastSchedules(getReminderSchedule(before), getReminderSchedule(after), NOON);
    expect(listOpenTimes([{ ...after, pastSchedules }], NOON)).toEqual([]);
  });
});
