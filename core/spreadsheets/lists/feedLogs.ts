import { careDefinitions } from '../../care/schemas';
import type { Entity } from '../../entities/entity';
import { dropFloatError } from '../../numbers/arithmetic';
import type { ExportContext, ImportEntry } from '../model';
import { normalizeName } from '../names';
import { chooseExportZone, readInstant, toEpochMinute, writeInstant } from '../rows/instants';
import { readPets } from '../rows/readPets';
import type { ImportScope, RowReader } from '../rows/rowReader';
import type { ExportRow, ListDefinition } from './definition';

function writeRows(feedLogs: readonly Entity<'feedLog'>[], context: ExportContext): ExportRow[] {
  return feedLogs.map(({ at, space, food, grams, authorId }) => ({
    ...writeInstant(at, chooseExportZone([at], context.timeZone)),
    pet: context.getPetLabel(space),
    food,
    fedGrams: grams,
    author: context.getAuthorName(authorId),
  }));
}

/** As in the meal form, the amount is for each pet. */
function readRow(row: RowReader, scope: ImportScope): ImportEntry<'feedLog'>[] {
  const pets = readPets(row, scope);
  const data = {
    at: readInstant(row, 'date', scope.context.timeZone),
    food: row.readText('food'),
    grams: row.readGrams('fedGrams', careDefinitions.feedLog.schema.shape.grams),
  };
  return pets.map(({ id }) => ({ type: 'feedLog', space: id, data }));
}

export const feedLogList: ListDefinition<'feedLog'> = {
  fields: ['date', 'time', 'pet', 'food', 'fedGrams', 'unit', 'timeZone'],
  exportFields: ['date', 'time', 'pet', 'food', 'fedGrams', 'timeZone', 'author'],
  requiredFields: [['date'], ['fedGrams']],
  distinctiveFields: ['food', 'fedGrams'],
  synonyms: { fedGrams: 'amount quantity 数量 用量' },
  petCardinality: 'oneOrMore',
  writeRows,
  createReader: (scope) => ({ readRow: (row) => readRow(row, scope) }),
  listIdentifyingValues: ({ at, food, grams }) => [
    toEpochMinute(at),
    normalizeName(food),
    dropFloatError(grams),
  ],
};
