import { toInstant } from '../../dates/calendarDate';
import type { EntityData } from '../../entities/schemas';
import { LIMITS } from '../../limits';
import { BUILT_IN_TYPE_IDS, findBuiltInType } from '../../records/builtInTypes';
import { EXCRETION_COLORS, EXCRETION_CONSISTENCIES, EXCRETION_KINDS } from '../../records/excretion';
import { recordDefinitions } from '../../records/schemas';
import { findUnit } from '../cells/units';
import type { ColumnField } from '../columns';
import type { ImportEntry } from '../model';
import { readPets } from './readPets';
import { RowError } from './rowError';
import type { ImportScope, RowReader } from './rowReader';

type RecordData = EntityData<'record'>;

const { at: instantField, value: valueField } = recordDefinitions.record.schema.shape;
/** Noon keeps a record without a time on its date in nearly every time zone. */
const DEFAULT_TIME = { wallTime: '12:00', utcOffset: undefined };

function readInstant(row: RowReader): string {
  const date = row.readDate();
  const { wallTime, utcOffset } = row.readTime() ?? DEFAULT_TIME;
  const instant = instantField.safeParse(
    utcOffset ? `${date}T${wallTime}:00${utcOffset}` : toInstant(date, wallTime),
  ).data;
  if (!instant) throw new RowError('invalidDate', 'date', row.getCell('date'));
  return instant;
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
  const unitText =
    quantity.unit || diastolic?.unit || row.readText('unit', LIMITS.nameLength) || row.getHeaderUnit('value');
  return {
    value: quantity.value,
    unit: resolveUnit(unitText, typeId, scope),
    diastolic: diastolic?.value ?? null,
  };
}

function readChoice<Choice extends string>(
  row: RowReader,
  field: ColumnField,
  choices: readonly Choice[],
): Choice | null {
  const cell = row.getCell(field);
  const choice = choices.find((candidate) => candidate === cell.toLowerCase());
  if (cell && !choice) throw new RowError('invalidValue', field, cell);
  return choice ?? null;
}

function readExcretion(row: RowReader): RecordData['excretion'] {
  return {
    kind: readChoice(row, 'excretionKind', EXCRETION_KINDS),
    consistency: readChoice(row, 'consistency', EXCRETION_CONSISTENCIES),
    color: readChoice(row, 'color', EXCRETION_COLORS),
  };
}

/** One record for each pet that the row names. */
export function readRecords(row: RowReader, scope: ImportScope): ImportEntry[] {
  const typeId =
    scope.matchers.recordType.matchName(row.readText('recordType', LIMITS.nameLength)) ??
    BUILT_IN_TYPE_IDS.note;
  const pets = readPets(row, scope);
  const data = {
    typeId,
    at: readInstant(row),
    text: row.readText('note', LIMITS.textLength),
    ...readValueFields(row, typeId, scope),
    excretion: typeId === BUILT_IN_TYPE_IDS.excretion ? readExcretion(row) : null,
    mediaKeys: [],
  };
  return pets.map(({ id }) => ({ type: 'record', space: id, data }));
}
