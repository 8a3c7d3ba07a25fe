import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { describeList, diaryContent, fillDiary } from '../../test/support/spreadsheetDiaries';
import { createDiary } from '../../test/support/spreadsheets';
import { LIST_TYPES } from './model';

/** Shrinking a whole diary takes minutes, and the failed assertion's diff names the field. */
const PARAMETERS = { numRuns: 20, endOnFailure: true };
const OTHER_LIST_TYPES = LIST_TYPES.filter((listType) => listType !== 'pet');
const importOrder = fc
  .shuffledSubarray(OTHER_LIST_TYPES, { minLength: OTHER_LIST_TYPES.length })
  .map((listTypes) => ['pet', ...listTypes]);

async function copyDiary(source, listTypes) {
  const copy = createDiary({ pets: [], timeZone: 'Europe/Berlin' });
  for (const listType of listTypes) await copy.importFile(source.exportFile(listType));
  return copy;
}

async function expectNothingToImport(source, target) {
  for (const listType of LIST_TYPES)
    expect(await target.planFile(source.exportFile(listType))).toMatchObject({ writes: [], skippedRows: [] });
}

describe.each([
  ['English with pounds', { language: 'en', regionCode: 'US', timeZone: 'America/New_York' }],
  ['Chinese with kilograms', { language: 'zh', regionCode: 'CN', timeZone: 'Asia/Shanghai' }],
])('every list exported in %s', (_name, settings) => {
  test('reads back the same in another time zone, in any order after the pets', () =>
    fc.assert(
      fc.asyncProperty(diaryContent, importOrder, async (content, listTypes) => {
        const source = fillDiary(content, settings);
        const copy = await copyDiary(source, listTypes);
        for (const listType of LIST_TYPES)
          expect(describeList(copy, listType)).toEqual(describeList(source, listType));
      }),
      PARAMETERS,
    ));

  test('adds nothing to the diary that exported it', () =>
    fc.assert(
      fc.asyncProperty(diaryContent, async (content) => {
        const source = fillDiary(content, settings);
        await expectNothingToImport(source, source);
      }),
      PARAMETERS,
    ));

  test('adds nothing on a second import', () =>
    fc.assert(
      fc.asyncProperty(diaryContent, importOrder, async (content, listTypes) => {
        const source = fillDiary(content, settings);
        await expectNothingToImport(source, await copyDiary(source, listTypes));
      }),
      PARAMETERS,
    ));
});
