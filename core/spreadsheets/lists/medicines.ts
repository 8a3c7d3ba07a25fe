import { careDefinitions } from '../../care/schemas';
import { calculateSupply } from '../../care/supply';
import { groupBy, listUnique } from '../../collections';
import { toCalendarDate } from '../../dates/calendarDate';
import type { Entity } from '../../entities/entity';
import { LIMITS } from '../../limits';
import { parseTimeOfDay } from '../cells/parseDate';
import type { ExportContext, ImportEntry } from '../model';
import { normalizeName } from '../names';
import { readDose } from '../rows/readDose';
import { readPets } from '../rows/readPets';
import { RowError } from '../rows/rowError';
import type { ImportScope, RowReader } from '../rows/rowReader';
import { readRecurrence, toScheduleTime, writeRecurrence } from '../rows/schedules';
import { buildRelinkWrites } from '../taskLinker';
import type { ExportRow, ListDefinition } from './definition';

const { shape } = careDefinitions.medicine.schema;
const TIME_SEPARATORS = /[,;&/|、，；\n]| and /i;

function writeRows(medicines: readonly Entity<'medicine'>[], context: ExportContext): ExportRow[] {
  const { vocabulary } = context;
  const dosesByMedicineId = groupBy(context.listEntities('completion'), ({ taskId }) => taskId);
  const asNeededCells = { times: vocabulary.choiceNames.times.asNeeded, repeat: null, interval: null };
  return medicines.map((medicine) => ({
    medicine: medicine.name,
    pet: context.getPetLabel(medicine.space),
    dose: medicine.dose,
    ...writeRecurrence(medicine, vocabulary),
    ...(medicine.times.length > 0 ? { times: medicine.times.join(', ') } : asNeededCells),
    minGapHours: medicine.minGapHours,
    supply: calculateSupply(medicine, dosesByMedicineId.get(medicine.id) ?? [], context.now)
      ?.remainingDoseCount,
    instructions: medicine.instructions,
  }));
}

/** Empty for a medicine that is given as needed. A row that repeats must state its times. */
function readTimes(row: RowReader, { choices }: ImportScope): string[] {
  const cell = row.getCell('times');
  if (!row.hasValue('times') && row.hasValue('repeat')) throw new RowError('emptyCell', 'times', '');
  if (!row.hasValue('times') || choices.findChoice('times', cell)) return [];
  const times = cell
    .split(TIME_SEPARATORS)
    .map((text) => toScheduleTime(parseTimeOfDay(text.trim()), 'times', cell));
  return row.validateValue('times', shape.times, listUnique(times).sort());
}

/** Tracking and the supply count start now, so that earlier doses are neither missed nor deducted twice. */
function readRow(row: RowReader, scope: ImportScope): ImportEntry<'medicine'>[] {
  const pets = readPets(row, scope);
  const now = new Date(scope.context.now).toISOString();
  const startDate = row.hasColumn('startDate') ? row.readDate('startDate') : toCalendarDate(now);
  const data = {
    name: row.readName('medicine'),
    dose: readDose(row),
    instructions: row.readText('instructions', LIMITS.textLength),
    ...readRecurrence(row, scope, { startDate, defaultRepeat: 'daily' }),
    times: readTimes(row, scope),
    trackedFrom: now,
    minGapHours: row.readNumber('minGapHours', shape.minGapHours),
    supply: row.readNumber('supply', shape.supply),
    supplyCountedAt: now,
  };
  return pets.map(({ id }) => ({ type: 'medicine', space: id, data }));
}

export const medicineList: ListDefinition<'medicine'> = {
  fields: [
    'medicine',
    'pet',
    'dose',
    'times',
    'repeat',
    'interval',
    'startDate',
    'endDate',
    'minGapHours',
    'supply',
    'instructions',
    'timeZone',
    'pastSchedules',
  ],
  requiredFields: [['medicine']],
  distinctiveFields: ['medicine', 'dose', 'times'],
  synonyms: { medicine: 'name 名称', times: 'times time 时间', instructions: 'note notes 备注' },
  petCardinality: 'oneOrMore',
  writeRows,
  createReader: (scope) => ({
    readRow: (row) => readRow(row, scope),
    buildRelatedWrites: (newEntries) => buildRelinkWrites(newEntries, scope.context),
  }),
  // A course whose dose or times changed after the export must not be added a second time.
  listIdentifyingValues: ({ name, startDate }, { columns }) => [
    normalizeName(name),
    columns.startDate === undefined ? null : startDate,
  ],
  listTieBreakValues: ({ dose, times }) => [dose, times],
};
