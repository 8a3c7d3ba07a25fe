import { writeTable, type CellValue } from '../csv/writeTable';
import { escapeNumericText } from './cells/numericText';
import { TEXT_FIELDS, type ColumnField } from './fields';
import { findExportUnit } from './fieldUnits';
import { getList, getListEntities } from './lists/registry';
import type { ExportContext, ListType } from './model';

/** Pads `4.125` to `4.1250`, because three decimals read as thousands where the decimal mark is a comma. */
function toNumberCell(value: number): CellValue {
  return /\.\d{3}$/.test(String(value)) ? `${value}0` : value;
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
