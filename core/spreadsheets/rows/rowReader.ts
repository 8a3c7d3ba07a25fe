import { listUnique } from '../../collections';
import { parseNumber } from '../../numbers/parseNumber';
import { cleanText } from '../../text/clean';
import { parseTime, type ParsedTime } from '../cells/parseDate';
import { splitQuantity } from '../cells/splitQuantity';
import { isKnownUnit } from '../cells/units';
import type { ColumnField } from '../columns';
import type { ColumnFormats } from '../formats';
import type { ImportContext, ImportOptions } from '../model';
import type { NameMatchers } from '../names';
import { RowError } from './rowError';

/** What every row of one file is read with. */
export interface ImportScope {
  options: ImportOptions;
  context: ImportContext;
  formats: ColumnFormats;
  matchers: NameMatchers;
  /** For each column, the qualifier in its header, such as `kg`. */
  headerQualifiers: readonly string[];
}

interface Quantity {
  value: number;
  /** The unit or currency sign written in the cell; empty if there is none. */
  unit: string;
}

const MISSING_VALUE = /^(|[-–—]+|n\/?a|null|none|无)$/i;
const TEXT_FIELDS: readonly ColumnField[] = ['note', 'category', 'recordType'];

/** Reads typed values from one row. Each `read` method throws a `RowError` for a cell that it cannot read. */
export class RowReader {
  private readonly cells: readonly string[];
  private readonly scope: ImportScope;

  constructor(cells: readonly string[], scope: ImportScope) {
    this.cells = cells;
    this.scope = scope;
  }

  /** Empty if no column is mapped to `field`. */
  getCell(field: ColumnField): string {
    return this.cells[this.getColumnIndex(field)] ?? '';
  }

  /** The unit or currency sign in the header of `field`'s column. A record's unit can be any text. */
  getHeaderUnit(field: ColumnField): string {
    const qualifier = this.scope.headerQualifiers[this.getColumnIndex(field)] ?? '';
    return field === 'value' || isKnownUnit(qualifier) ? qualifier : '';
  }

  readText(field: ColumnField, maxLength: number): string {
    const text = cleanText(this.getCell(field)).trim();
    if (text.length > maxLength) throw new RowError('tooLong', field, text);
    return text;
  }

  readDate(): string {
    const cell = this.getCell('date');
    if (!cell) throw new RowError('emptyCell', 'date', cell);
    const { options, formats } = this.scope;
    const readings = formats.date.readingsByCell.get(cell);
    const orders =
      options.dateOrder && formats.date.ambiguousDate ? [options.dateOrder] : formats.date.orders;
    const [date, otherDate] = listUnique(orders.flatMap((order) => readings?.[order] ?? []));
    if (!date) throw new RowError('invalidDate', 'date', cell);
    if (otherDate) throw new RowError('ambiguousDate', 'date', cell);
    return date;
  }

  /** From the time column, else from the end of the date cell. Undefined if neither states a time. */
  readTime(): ParsedTime | undefined {
    const field = MISSING_VALUE.test(this.getCell('time')) ? 'date' : 'time';
    const cell = this.getCell(field);
    if (field === 'date' && !cell.includes(':')) return undefined;
    const time = parseTime(cell);
    if (!time) throw new RowError('invalidValue', 'time', cell);
    return time;
  }

  /** Undefined for an empty cell or a placeholder such as `n/a`. */
  readQuantity(field: ColumnField, cell = this.getCell(field)): Quantity | undefined {
    if (MISSING_VALUE.test(cell)) return undefined;
    this.assertNumberNotSplit(field);
    const { prefix, numberText, suffix } = splitQuantity(cell);
    const { options, formats } = this.scope;
    const parsed = parseNumber(numberText, formats.numbers.get(field)?.decimalMark ?? options.decimalMark);
    if (!parsed.ok)
      throw new RowError(parsed.reason === 'ambiguous' ? 'ambiguousNumber' : 'invalidNumber', field, cell);
    if (prefix && field !== 'amount') throw new RowError('invalidNumber', field, cell);
    return { value: parsed.value, unit: suffix || prefix };
  }

  /** An unquoted `12,50` in a comma-separated file becomes `12`, and `50` in the next column. */
  private assertNumberNotSplit(field: ColumnField): void {
    const nextIndex = this.getColumnIndex(field) + 1;
    const joinedCells = `${this.getCell(field)},${this.cells[nextIndex] ?? ''}`;
    const isNextColumnText = TEXT_FIELDS.some((textField) => this.getColumnIndex(textField) === nextIndex);
    if (isNextColumnText && /^\D*\d+,\d{1,3}(\.\d+)?$/.test(joinedCells))
      throw new RowError('splitNumber', field, joinedCells);
  }

  private getColumnIndex(field: ColumnField): number {
    return this.scope.options.columns[field] ?? -1;
  }
}
