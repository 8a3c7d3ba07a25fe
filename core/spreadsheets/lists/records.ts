import { groupBy } from '../../collections';
import { toCalendarDate, toWallTime } from '../../dates/calendarDate';
import type { Entity } from '../../entities/entity';
import type { EntityData } from '../../entities/schemas';
import { LIMITS } from '../../limits';
import { BUILT_IN_TYPE_IDS, findBuiltInType } from '../../records/builtInTypes';
import { recordDefinitions } from '../../records/schemas';
import { findUnit } from '../cells/units';
import { buildUndoableCreate } from '../importWrites';
import type { ExportContext, ImportEntry, ImportWrite } from '../model';
import { chooseExportZone, readInstant, writeInstant } from '../rows/instants';
import { readPets } from '../rows/readPets';
import { RowError } from '../rows/rowError';
import type { ImportScope, RowReader } from '../rows/rowReader';
import type { ExportRow, ListDefinition, NewEntry } from './definition';

type RecordData = EntityData<'record'>;

const valueField = recordDefinitions.record.schema.shape.value;

function writeRows(records: readonly Entity<'record'>[], context: ExportContext): ExportRow[] {
  const { choiceNames } = context.vocabulary;
  return records.map(({ at, space, typeId, text, value, diastolic, unit, excretion }) => {
    const { name, defaultUnit } = context.getRecordType(typeId);
    const { kind, consistency, color } = excretion ?? {};
    return {
      ...writeInstant(at, chooseExportZone([at], context.timeZone)),
      pet: context.getPetLabel(space),
      recordType: name,
      note: text,
      value,
      diastolic,
      unit: value === null ? null : (unit ?? defaultUnit),
      excretionKind: kind && choiceNames.excretionKind[kind],
      consistency: consistency && choiceNames.consistency[consistency],
      color: color && choiceNames.color[color],
    };
  });
}

/** A built-in measurement type accepts only its own units. Without `text`, the user's preferred unit applies. */
function resolveUnit(text: string, typeId: string, { options, context }: ImportScope): string | null {
  const units = context.recordTypes.find(({ value }) => value === typeId)?.units ?? [];
  const { temperatureUnit, glucoseUnit } = options.units;
  if (!text) return findUnit(temperatureUnit, units) ?? findUnit(glucoseUnit, units) ?? units[0] ?? null;
  const unit = findUnit(text, units);
  if (!unit && findBuiltInType(typeId)?.units.length) throw new RowError('unknownUnit', 'value', text);
  return unit ?? text;
}

function readValueFields(
  row: RowReader,
  typeId: string,
  scope: ImportScope,
): Pick<RecordData, 'value' | 'unit' | 'diastolic'> {
  const cell = row.getCell('value');
  const pressureMatch = typeId === BUILT_IN_TYPE_IDS.bloodPressure ? /^(\d+)\s*\/\s*(.+)$/.exec(cell) : null;
  const quantity = row.readQuantity('value', pressureMatch?.[1]);
  const diastolic = row.readQuantity('diastolic', pressureMatch?.[2]);
  if (!quantity && diastolic) throw new RowError('emptyCell', 'value', cell);
  if (!quantity) return { value: null, unit: null, diastolic: null };
  if (![quantity.value, diastolic?.value].every((value) => valueField.safeParse(value).success))
    throw new RowError('invalidValue', 'value', cell);
  const unitText = quantity.unit || diastolic?.unit || row.readText('unit') || row.getHeaderUnit('value');
  return {
    value: quantity.value,
    unit: resolveUnit(unitText, typeId, scope),
    diastolic: diastolic?.value ?? null,
  };
}

function readExcretion(row: RowReader): RecordData['excretion'] {
  return {
    kind: row.readChoice('excretionKind') ?? null,
    consistency: row.readChoice('consistency') ?? null,
    color: row.readChoice('color') ?? null,
  };
}

/** One record for each pet that the row names. */
function readRow(row: RowReader, scope: ImportScope): ImportEntry<'record'>[] {
  const typeId = scope.matchers.recordType.matchName(row.readText('recordType')) ?? BUILT_IN_TYPE_IDS.note;
  const pets = readPets(row, scope);
  const data = {
    typeId,
    at: readInstant(row, 'date', scope.context.timeZone),
    text: row.readText('note', LIMITS.textLength),
    ...readValueFields(row, typeId, scope),
    excretion: typeId === BUILT_IN_TYPE_IDS.excretion ? readExcretion(row) : null,
    mediaKeys: [],
  };
  return pets.map(({ id }) => ({ type: 'record', space: id, data }));
}

/** A new type takes its unit from the first of its records that has a value. */
function buildRecordTypeWrites(
  newEntries: readonly NewEntry<'record'>[],
  { context, matchers }: ImportScope,
): ImportWrite[] {
  const records = newEntries.map(({ entry }) => entry.data);
  return [...groupBy(records, ({ typeId }) => typeId)].flatMap(([id, typeRecords]) => {
    const name = matchers.recordType.newNameByValue.get(id);
    if (!name) return [];
    const recordWithValue = typeRecords.find(({ value }) => value !== null);
    return buildUndoableCreate(
      { type: 'recordType', space: context.userId, id },
      { name, hasValue: recordWithValue !== undefined, unit: recordWithValue?.unit ?? null },
    );
  });
}

export const recordList: ListDefinition<'record'> = {
  fields: [
    'date',
    'time',
    'pet',
    'recordType',
    'note',
    'value',
    'diastolic',
    'unit',
    'excretionKind',
    'consistency',
    'color',
    'timeZone',
  ],
  requiredFields: [['date'], ['note', 'recordType', 'value']],
  distinctiveFields: ['value'],
  petCardinality: 'oneOrMore',
  writeRows,
  createReader: (scope) => ({
    readRow: (row) => readRow(row, scope),
    buildRelatedWrites: (newEntries) => buildRecordTypeWrites(newEntries, scope),
  }),
  listIdentifyingValues: ({ typeId, at, value, diastolic, excretion, text }) => [
    typeId,
    toCalendarDate(at),
    toWallTime(at),
    value,
    diastolic,
    [excretion?.kind, excretion?.consistency, excretion?.color],
    text.split(/\s+/),
  ],
};
