import { writeTable, type CellValue } from '../csv/writeTable';
import { parseNumber } from '../numbers/parseNumber';
import { escapeNumericText } from './cells/numericText';
import { TEXT_FIELDS, type ColumnField } from './fields';
import { findExportUnit } from './fieldUnits';
import { getList, getListEntities } from './lists/registry';
import type { ExportContext, ListType } from './model';

/** Pads a number such as `4.125`, which an import could also read as 4125, to `4.1250`. */
function toNumberCell(value: number): CellValue {
  const parsed = parseNumber(String(value));
  return !parsed.ok && parsed.reason === 'ambiguous' ? `${value}0` : value;
}

function toCell(field: ColumnField, value: CellValue, { vocabulary }: ExportContext): CellValue {
  if (typeof value === 'number') return toNumberCell(value);
  if (typeof value === 'boolean') return vocabulary.choiceNames.boolean[value ? 'yes' : 'no'];
  return value && TEXT_FIELDS.includes(field) ? escapeNumericText(value) : value;
}

function getColumnName(field: ColumnField, { vocabulary, units }: ExportContext): string {
  const unit = findExportUnit(field, units);
  return unit ? `${vocabulary.columnNames[field]} (${unit})` : vocabulary.columnNames[field];
}

/** The CSV text of one list. */
export function exportList(listType: ListType, context: ExportContext): string {
  const list = getList(listType);
  const fields = list.exportFields ?? list.fields;
  const rows = list.writeRows(getListEntities(listType, context), context);
  return writeTable(
    fields.map((field) => getColumnName(field, context)),
    rows.map((row) => fields.map((field) => toCell(field, row[field], context))),
  );
}
