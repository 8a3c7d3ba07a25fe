import { expect, test, vi } from 'vitest';
import { buildEntity } from '../../../test/support/care';
import { filterTimeline, listDayEntries } from './filterTimeline';

vi.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'US' }],
  getCalendars: () => [{ uses24hourClock: null }],
}));

const TYPE_ID = '00000000-0000-4000-8000-000000000001';

function buildRecord(at: string, text: string, space = 'miso') {
  return buildEntity('record', { space, typeId: TYPE_ID, at: new Date(at).toISOString(), text });
}

function createTypes(name: string) {
  return { options: [], getType: () => ({ name }) };
}

function listTexts(monthLists, filter, types = createTypes('Note')) {
  return filterTimeline(monthLists, { query: '', limit: Infinity, ...filter }, types).map(({ text }) => text);
}

test('a month is the local one, although entries are grouped by their UTC month', () => {
  const monthLists = [
    [buildRecord('2027-04-01T00:00-07:00', 'April'), buildRecord('2027-03-31T23:59-07:00', 'last')],
    [buildRecord('2027-03-01T00:00-08:00', 'first'), buildRecord('2027-02-28T23:59-08:00', 'February')],
  ];
  expect(listTexts(monthLists, { month: '2027-03' })).toEqual(['last', 'first']);
});

test('the limit counts only entries that pass the filter', () => {
  const monthLists = [
    [buildRecord('2027-03-03', 'walk 3', 'tofu'), buildRecord('2027-03-02', 'walk 2')],
    [buildRecord('2027-02-02', 'walk 1'), buildRecord('2027-02-01', 'walk 0')],
  ];
  expect(listTexts(monthLists, { query: 'walk', petId: 'miso', limit: 2 })).toEqual(['walk 2', 'walk 1']);
});

test('a search finds records by the new name of a renamed type', () => {
  const monthLists = [[buildRecord('2027-03-03', 'left side')]];
  expect(listTexts(monthLists, { query: 'eye' }, createTypes('Ear drops'))).toEqual([]);
  expect(listTexts(monthLists, { query: 'eye' }, createTypes('Eye drops'))).toEqual(['left side']);
});

test('a day on which the clocks go back has 25 hours of entries', () => {
  const entries = [
    buildRecord('2027-11-06T23:59-07:00', 'Saturday'),
    buildRecord('2027-11-07T00:00-07:00', 'first'),
    buildRecord('2027-11-07T23:59-08:00', 'last'),
    buildRecord('2027-11-08T00:00-08:00', 'Monday'),
  ];
  expect(listDayEntries(entries, '2027-11-07').map(({ text }) => text)).toEqual(['last', 'first']);
});
