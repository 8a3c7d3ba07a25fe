import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { BUILT_IN_TYPES } from '@pawmanac/core/records/builtInTypes';
import { inferListType, matchColumns } from '@pawmanac/core/spreadsheets/columns';
import { planImport } from '@pawmanac/core/spreadsheets/planImport';
import { readSpreadsheet } from '@pawmanac/core/spreadsheets/readSpreadsheet';
import { getRegionUnits } from '@pawmanac/core/units/preferences';
import { listCategoryCandidates, listRecordTypeCandidates } from '@/lib/spreadsheets/candidates';

export const SAMPLE_DIRECTORY = path.join(import.meta.dirname, '../fixtures/spreadsheets');
export const USER_ID = 'aaaaaaaa-0000-4000-8000-000000000000';
export const CAT = { id: 'cccccccc-0000-4000-8000-000000000000', name: 'Miso', species: 'cat', createdAt: 1 };
export const DOG = {
  id: 'dddddddd-0000-4000-8000-000000000000',
  name: 'Biscuit',
  species: 'dog',
  createdAt: 2,
};

/** Plans the import of `content` as the app does, into a metric, euro diary with a cat and a dog. */
export function planFile(content: string | Uint8Array, options = {}, context = {}) {
  const table = readSpreadsheet(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  const listType = inferListType(table.header);
  return planImport(
    table,
    {
      listType,
      columns: matchColumns(table.header, listType),
      currency: 'EUR',
      units: getRegionUnits(null),
      corrections: [],
      ...options,
    },
    {
      userId: USER_ID,
      today: '2027-01-08',
      pets: [CAT, DOG],
      categories: listCategoryCandidates([]),
      recordTypes: listRecordTypeCandidates(
        BUILT_IN_TYPES.map((type) => ({ ...type, builtInKey: type.key })),
        [],
      ),
      existingEntities: [],
      findRow: () => undefined,
      createId: randomUUID,
      ...context,
    },
  );
}
