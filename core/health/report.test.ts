import { describe, expect, test } from 'vitest';
import {
  buildCompletion,
  buildMedicine,
  buildPet,
  buildReminder,
  parseUtc,
  toIsoInstant,
} from '../../test/support/care';
import { buildBuiltInRecord } from '../../test/support/health';
import { toInstant } from '../dates/calendarDate';
import { listTimelineRecords, listTreatments, summarizeMedicines } from './report';

const NOW = parseUtc('2027-01-04 09:30');
const OPTIONS = { startDate: '2026-12-01', endDate: '2027-01-10', includesNotes: false };

function buildDiary(rows) {
  return {
    pet: buildPet(),
    records: [],
    measurements: [],
    medicines: [],
    reminders: [],
    completions: [],
    ...rows,
  };
}

describe('medicines', () => {
  const medicine = buildMedicine();
  const completions = [
    buildCompletion(medicine, '2027-01-02 08:00', { title: 'Insulin', status: 'skipped' }),
    buildCompletion(medicine, '2027-01-01 08:00', { title: 'Insulin', dose: '1 unit' }),
  ];

  test('have their doses counted by outcome', () => {
    expect(
      summarizeMedicines(buildDiary({ medicines: [medicine], completions }), OPTIONS, NOW),
    ).toMatchObject([{ givenCount: 1, skippedCount: 1, missedTimes: [toIsoInstant('2027-01-03 08:00')] }]);
  });

  test('that were deleted keep the doses that were given', () => {
    expect(summarizeMedicines(buildDiary({ completions }), OPTIONS, NOW)).toMatchObject([
      { name: 'Insulin', givenCount: 1, givenDoses: ['1 unit'] },
    ]);
  });

  test('that ended before the period are left out', () => {
    const medicines = [buildMedicine({ startDate: '2026-01-01', endDate: '2026-01-07' })];
    expect(summarizeMedicines(buildDiary({ medicines }), OPTIONS, NOW)).toEqual([]);
  });
});

describe('vaccines and deworming', () => {
  const latest = buildBuiltInRecord('vaccine', '2026-06-01 10:00', { text: 'Rabies' });

  test('list only the latest of each name from before the period', () => {
    const records = [latest, buildBuiltInRecord('vaccine', '2025-06-01 10:00', { text: 'rabies' })];
    expect(listTreatments(buildDiary({ records }), OPTIONS).map(({ record }) => record)).toEqual([latest]);
  });

  test('take the next date from the follow-up reminder', () => {
    const reminders = [buildReminder('2027-06-01 09:00', { recordId: latest.id })];
    const [treatment] = listTreatments(buildDiary({ records: [latest], reminders }), OPTIONS);
    expect(treatment.nextDueAt).toBe(parseUtc('2027-06-01 09:00'));
  });

  test('move the next date past an occurrence that was done', () => {
    const reminder = buildReminder('2026-12-01 09:00', { recordId: latest.id, repeat: 'yearly' });
    const completions = [buildCompletion(reminder, '2026-12-01 09:00')];
    const [treatment] = listTreatments(
      buildDiary({ records: [latest], reminders: [reminder], completions }),
      OPTIONS,
    );
    expect(treatment.nextDueAt).toBe(parseUtc('2027-12-01 09:00'));
  });
});

describe('the timeline', () => {
  const checkUp = buildBuiltInRecord('checkUp', '2027-01-02 10:00');
  const note = buildBuiltInRecord('note', '2027-01-02 09:00');

  test.each([
    [false, [checkUp]],
    [true, [checkUp, note]],
  ])('follows includesNotes: %s', (includesNotes, expected) => {
    expect(
      listTimelineRecords(buildDiary({ records: [checkUp, note] }), { ...OPTIONS, includesNotes }),
    ).toEqual(expected);
  });

  test('ends with the last local minute of endDate', () => {
    const lastMinute = { ...checkUp, at: toInstant('2027-01-10', '23:59') };
    const nextDay = { ...checkUp, at: toInstant('2027-01-11', '00:00') };
    expect(listTimelineRecords(buildDiary({ records: [nextDay, lastMinute] }), OPTIONS)).toEqual([
      lastMinute,
    ]);
  });

  test('has a reading only if it has notes', () => {
    const bare = buildBuiltInRecord('temperature', '2027-01-02 10:00', { value: 38.5 });
    const annotated = { ...bare, text: 'Shivering' };
    expect(listTimelineRecords(buildDiary({ records: [bare, annotated] }), OPTIONS)).toEqual([annotated]);
  });
});
