import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { countRemainingPets } from '@pawmanac/core/archive/petSelection';
import { toEntity } from '@pawmanac/core/entities/entity';
import { compareNewestFirst } from '@pawmanac/core/entities/history';
import { sortPets } from '@pawmanac/core/pets/order';
import { BUILT_IN_TYPES, findBuiltInType } from '@pawmanac/core/records/builtInTypes';
import { inferListType, matchColumns } from '@pawmanac/core/spreadsheets/columns';
import { exportList } from '@pawmanac/core/spreadsheets/exportList';
import { buildUndoWrite } from '@pawmanac/core/spreadsheets/importWrites';
import { mapPetLabels } from '@pawmanac/core/spreadsheets/names';
import { planImport } from '@pawmanac/core/spreadsheets/planImport';
import { readSpreadsheet } from '@pawmanac/core/spreadsheets/readSpreadsheet';
import { applyMutation } from '@pawmanac/core/sync/applyMutation';
import { WorkingSet } from '@pawmanac/core/sync/workingSet';
import { getRegionUnits } from '@pawmanac/core/units/preferences';
import { en } from '@/constants/translations/en';
import { zh } from '@/constants/translations/zh';
import { listCategoryCandidates, listRecordTypeCandidates } from '@/lib/spreadsheets/candidates';
import { toVocabulary } from '@/lib/spreadsheets/toVocabulary';

export const SAMPLE_DIRECTORY = path.join(import.meta.dirname, '../fixtures/spreadsheets');
export const USER_ID = 'aaaaaaaa-0000-4000-8000-000000000000';
export const CAT = { id: 'cccccccc-0000-4000-8000-000000000000', name: 'Miso', species: 'cat' };
export const DOG = { id: 'dddddddd-0000-4000-8000-000000000000', name: 'Biscuit', species: 'dog' };
export const NOW = Date.parse('2027-01-08T18:00:00Z');

const VOCABULARY_BY_LANGUAGE = { en: toVocabulary(en), zh: toVocabulary(zh) };
export const VOCABULARIES = Object.values(VOCABULARY_BY_LANGUAGE);

export const readSample = (fileName: string) => readFileSync(path.join(SAMPLE_DIRECTORY, fileName));
export const listData = (plan) => plan.newRows.map(({ entry }) => entry.data);
export const listProblemCodes = (plan) => plan.skippedRows.map(({ problem }) => problem.code);

/** A euro diary that imports and exports as the app does, and checks each write with the server's rules. */
export function createDiary({
  pets = [CAT, DOG],
  timeZone = 'America/Los_Angeles',
  language = 'en',
  regionCode = null,
  isPremium = true,
} = {}) {
  const rows = new WorkingSet({ findRow: () => undefined }, new Map([[USER_ID, 'owner']]));
  const units = { ...getRegionUnits(regionCode), priceUnit: 'kg' };
  const snapshot = { userId: USER_ID, now: NOW, timeZone, listEntities };
  let stamp = 0;

  function listEntities(type) {
    const liveRows = [...rows.changedRows.values()].filter((row) => row.type === type && !row.data.deleted);
    return liveRows.map(toEntity).sort(compareNewestFirst);
  }

  function saveWrite(write) {
    const user = { id: USER_ID, isPremium };
    const context = {
      user,
      now: NOW,
      today: '2027-01-08',
      usedSpaceIds: new Set(),
      readableMediaKeys: new Set(),
    };
    applyMutation(rows, { ...write, id: randomUUID(), at: ++stamp }, context);
  }

  function addEntity(type, { id = randomUUID(), space = type === 'pet' ? id : USER_ID, ...set }) {
    saveWrite({ type, space, row: id, set });
    return toEntity(rows.findRow(space, id));
  }

  async function planFile(content: string | Uint8Array, options = {}, context = {}) {
    const table = await readSpreadsheet(Buffer.from(content), VOCABULARIES);
    const listType = inferListType(table.header, VOCABULARIES);
    const columns = matchColumns(table.header, listType, VOCABULARIES);
    const recordTypes = BUILT_IN_TYPES.map((type) => ({ ...type, builtInKey: type.key }));
    return planImport(
      table,
      { listType, columns, currency: 'EUR', units, corrections: [], ...options },
      {
        ...snapshot,
        vocabularies: VOCABULARIES,
        pets: sortPets(listEntities('pet'), []),
        categories: listCategoryCandidates([], VOCABULARIES),
        recordTypes: listRecordTypeCandidates(recordTypes, [], VOCABULARIES),
        remainingPetCount: countRemainingPets({ isPremium }, listEntities('pet').length),
        canChange: () => true,
        findRow: (space, id) => rows.findRow(space, id),
        createId: randomUUID,
        ...context,
      },
    );
  }

  for (const pet of pets) addEntity('pet', pet);
  return {
    listEntities,
    addEntity,
    editEntity: ({ type, space, id }, set) => saveWrite({ type, space, row: id, set }),
    planFile,
    async importFile(content: string | Uint8Array, options = {}) {
      const plan = await planFile(content, options);
      for (const { write } of plan.writes) saveWrite(write);
      return plan;
    },
    undoImport: (plan) => plan.writes.map(buildUndoWrite).forEach(saveWrite),
    exportFile(listType) {
      const labelByPetId = mapPetLabels(listEntities('pet'));
      const vocabulary = VOCABULARY_BY_LANGUAGE[language];
      return exportList(listType, {
        ...snapshot,
        vocabulary,
        currency: 'EUR',
        units,
        getPetLabel: (spaceId) => labelByPetId.get(spaceId) ?? '',
        getAuthorName: () => 'Sam',
        getRecordType: (typeId) => ({ name: vocabulary.choiceNames.recordType[findBuiltInType(typeId).key] }),
        getIngredientName: () => 'Deleted ingredient',
      });
    },
  };
}
