import { describe, expect, test } from 'vitest';
import { buildCompletion, buildMedicine, formatUtc, parseUtc, toIsoInstant } from '../../test/support/care';
import { findConflictingDose, findPossibleDoubleIds, listDoses } from './doses';
import { buildPastSchedules, findNextOccurrence } from './occurrences';
import { calculateSupply } from './supply';
import { buildCompletionData } from './tasks';

const NOW = parseUtc('2027-01-04 09:30');

function describeHistory(medicine, completions = [], deathDate = null) {
  const doses = listDoses(medicine, completions, { start: 0, end: NOW, now: NOW, deathDate });
  return doses.map(({ status, at }) => `${formatUtc(at)} ${status}`);
}

describe('history', () => {
  test('lists given, skipped and missed doses, but not one that is only late', () => {
    const medicine = buildMedicine();
    const completions = [
      buildCompletion(medicine, '2027-01-02 08:00', { status: 'skipped' }),
      buildCompletion(medicine, '2027-01-01 08:00'),
    ];
    expect(describeHistory(medicine, completions)).toEqual([
      '2027-01-03 08:00 missed',
      '2027-01-02 08:00 skipped',
      '2027-01-01 08:00 given',
    ]);
  });

  test('no past dose turns missed when the time changes', () => {
    const before = buildMedicine({ startDate: '2027-01-03' });
    const after = { ...before, times: ['09:00'] };
    const medicine = { ...after, pastSchedules: buildPastSchedules(before, after, NOW) };
    expect(describeHistory(medicine, [buildCompletion(before, '2027-01-03 08:00')])).toEqual([
      '2027-01-03 08:00 given',
    ]);
  });

  test('nothing is missed before the course was entered', () => {
    expect(describeHistory(buildMedicine({ trackedFrom: toIsoInstant('2027-01-03 12:00') }))).toEqual([]);
  });

  test('nothing is missed from the death date on', () => {
    expect(describeHistory(buildMedicine(), [], '2027-01-02')).toEqual(['2027-01-01 08:00 missed']);
  });
});

describe('logging at 09:30', () => {
  function logFirstDose(fields) {
    const task = buildMedicine({ startDate: '2027-01-04', ...fields });
    const { dueAt, at } = buildCompletionData({ task, occurrence: findNextOccurrence(task, 0) }, 'done', NOW);
    return { dueAt: formatUtc(dueAt), at: formatUtc(at) };
  }

  test('the 07:00 dose records 07:00 and when it was given', () => {
    expect(logFirstDose({ times: ['07:00', '19:00'] })).toEqual({
      dueAt: '2027-01-04 07:00',
      at: '2027-01-04 09:30',
    });
  });

  test('a dose that a later one has superseded is recorded at its due time', () => {
    expect(logFirstDose({ times: ['07:00', '09:00'] }).at).toBe('2027-01-04 07:00');
  });

  test('a monthly dose given days late is recorded now', () => {
    expect(logFirstDose({ startDate: '2027-01-01', repeat: 'monthly' }).at).toBe('2027-01-04 09:30');
  });
});

describe('double doses', () => {
  const medicine = buildMedicine({ minGapHours: 8 });
  const dose = buildCompletion(medicine, '2027-01-04 08:00');

  test.each([
    ['2027-01-04 15:59', dose],
    ['2027-01-04 16:00', undefined],
  ])('a dose at %s is checked against the minimum gap', (at, expected) => {
    expect(findConflictingDose(medicine, [dose], { at: toIsoInstant(at), occurrence: undefined })).toBe(
      expected,
    );
  });

  test('two doses of one occurrence are both flagged, however far apart', () => {
    const duplicate = buildCompletion(medicine, '2027-01-04 08:00', { at: '2027-01-04 20:00' });
    expect(findPossibleDoubleIds(medicine, [duplicate, dose])).toEqual(new Set([dose.id, duplicate.id]));
  });

  test('a skip beside a dose is not flagged', () => {
    const skip = buildCompletion(medicine, '2027-01-04 08:00', { status: 'skipped' });
    expect(findPossibleDoubleIds(medicine, [skip, dose]).size).toBe(0);
  });
});

describe('supply', () => {
  test('only doses given since the count reduce it', () => {
    const medicine = buildMedicine({ supply: 10, supplyCountedAt: toIsoInstant('2027-01-01 12:00') });
    const completions = [
      buildCompletion(medicine, '2027-01-03 08:00', { status: 'skipped' }),
      buildCompletion(medicine, '2027-01-02 08:00'),
      buildCompletion(medicine, '2027-01-01 08:00'),
    ];
    expect(calculateSupply(medicine, completions, NOW).remainingDoseCount).toBe(9);
  });

  test.each([
    [{ supply: 7 }, false],
    [{ supply: 6 }, true],
    [{ supply: 2, endDate: '2027-01-06' }, false],
    [{ supply: 0, repeat: 'monthly' }, true],
    [{ supply: 2, times: [] }, true],
  ])('%j is low: %s', (fields, isLow) => {
    expect(calculateSupply(buildMedicine(fields), [], NOW).isLow).toBe(isLow);
  });
});
