import type { z } from 'zod';
import { listUnique } from '../../collections';
import { LIMITS } from '../../limits';
import { dropFloatError } from '../../numbers/arithmetic';
import { parseNumber } from '../../numbers/parseNumber';
import { cleanText } from '../../text/clean';
import { convertWeight } from '../../units/convert';
import { unescapeNumericText } from '../cells/numericText';
import { parseTime, parseTimeOfDay, type ParsedTime } from '../cells/parseDate';
import { parseExponential, splitQuantity } from '../cells/splitQuantity';
import { findKilogramsPerUnit } from '../cells/units';
import type { ChoiceMatcher } from '../choices';
import type { ColumnField } from '../fields';
import { acceptsQualifier, isFixedUnit } from '../fieldUnits';
import type { ColumnFormats } from '../formats';
import type { ImportContext, ImportOptions } from '../model';
import type { NameMatchers, PetCardinality } from '../nameMatchers';
import type { Choices, ChoiceSet } from '../vocabulary';
import { RowError } from './rowError';

/** What every row of one file is read with. */
export interface ImportScope {
  options: ImportOptions;
  context: ImportContext;
  formats: ColumnFormats;
  matchers: NameMatchers;
  choices: ChoiceMatcher;
  petCardinality: PetCardinality;
  /** For each column, the qualifier in its header, such as `kg`. */
  headerQualifiers: readonly string[];
}

interface Quantity {
  value: number;
  /** The unit or currency sign written in the cell; empty if there is none. */
  unit: string;
}

const MISSING_VALUE = /^(|[-–—]+|n\/?a|null|none|无)$/i;
/** Fields in which a bare number is not expected. */
const WORD_FIELDS: readonly ColumnField[] = [
  'note',
  'category',
  'recordType',
  'food',
  'unit',
  'itemCategory',
];

/** Reads typed values from one row. Each `read` method throws a `RowError` for a cell that it cannot read. */
export class RowReader {
  private readonly cells: readonly string[];
  private readonly scope: ImportScope;

  constructor(cells: readonly string[], scope: ImportScope) {
    this.cells = cells;
    this.scope = scope;
  }

  hasColumn(field: ColumnField): boolean {
    return this.getColumnIndex(field) >= 0;
  }

  /** False for an empty cell or a placeholder such as `n/a`. */
  hasValue(field: ColumnField): boolean {
    return !MISSING_VALUE.test(this.getCell(field));
  }

  /** Empty if no column is mapped to `field`. */
  getCell(field: ColumnField): string {
    return unescapeNumericText(this.cells[this.getColumnIndex(field)] ?? '');
  }

  /** The unit or currency sign in the header of `field`'s column. */
  getHeaderUnit(field: ColumnField): string {
    const qualifier = this.scope.headerQualifiers[this.getColumnIndex(field)] ?? '';
    return acceptsQualifier(field, qualifier) ? qualifier : '';
  }

  /** Parses `value`, which was read from `field`, with `schema`. */
  validateValue<Output>(field: ColumnField, schema: z.ZodType<Output>, value: unknown): Output {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    throw new RowError(this.hasValue(field) ? 'invalidValue' : 'emptyCell', field, this.getCell(field));
  }

  readText(field: ColumnField, maxLength: number = LIMITS.nameLength): string {
    const text = cleanText(this.getCell(field)).trim();
    if (text.length > maxLength) throw new RowError('tooLong', field, text);
    return text;
  }

  readName(field: ColumnField): string {
    const name = this.readText(field);
    if (!name) throw new RowError('emptyCell', field, name);
    return name;
  }

  readChoice<Set extends ChoiceSet & ColumnField>(field: Set): Choices[Set] | undefined {
    return this.readChoiceOfSet(field, field);
  }

  readBoolean(field: ColumnField): boolean | undefined {
    const choice = this.readChoiceOfSet(field, 'boolean');
    return choice && choice === 'yes';
  }

  readDate(field: ColumnField): string {
    const cell = this.getCell(field);
    if (!cell) throw new RowError('emptyCell', field, cell);
    const { options, formats } = this.scope;
    const readings = formats.date.readingsByCell.get(cell);
    const orders =
      options.dateOrder && formats.date.ambiguousDate ? [options.dateOrder] : formats.date.orders;
    const [date, otherDate] = listUnique(orders.flatMap((order) => readings?.[order] ?? []));
    if (!date) throw new RowError('invalidDate', field, cell);
    if (otherDate) throw new RowError('ambiguousDate', field, cell);
    return date;
  }

  readOptionalDate(field: ColumnField): string | null {
    return this.hasValue(field) ? this.readDate(field) : null;
  }

  /** From `timeField`, else from the end of the cell of `dateField`. Undefined if neither states a time. */
  readTime(dateField: ColumnField, timeField?: ColumnField): ParsedTime | undefined {
    const field = timeField && this.hasValue(timeField) ? timeField : dateField;
    const cell = this.getCell(field);
    if (field === dateField && !cell.includes(':')) return undefined;
    const time = field === dateField ? parseTime(cell) : parseTimeOfDay(cell);
    if (!time) throw new RowError('invalidValue', timeField ?? dateField, cell);
    return time;
  }

  /** Undefined for an empty cell or a placeholder such as `n/a`. */
  readQuantity(field: ColumnField, cell = this.getCell(field)): Quantity | undefined {
    if (MISSING_VALUE.test(cell)) return undefined;
    const exponential = parseExponential(cell);
    if (exponential !== undefined) return { value: exponential, unit: '' };
    this.assertNumberNotSplit(field);
    const { prefix, numberText, suffix } = splitQuantity(cell);
    const { options, formats } = this.scope;
    const parsed = parseNumber(numberText, formats.numbers.get(field)?.decimalMark ?? options.decimalMark);
    if (!parsed.ok)
      throw new RowError(parsed.reason === 'ambiguous' ? 'ambiguousNumber' : 'invalidNumber', field, cell);
    if (field === 'price') return { value: parsed.value, unit: `${prefix} ${suffix}`.trim() };
    if (prefix && field !== 'amount') throw new RowError('invalidNumber', field, cell);
    return { value: parsed.value, unit: suffix || prefix };
  }

  /** A number in the fixed unit of `field`. `schema` receives undefined for an empty cell. */
  readNumber<Output>(field: ColumnField, schema: z.ZodType<Output>): Output {
    const quantity = this.readQuantity(field);
    if (quantity && !isFixedUnit(field, quantity.unit))
      throw new RowError('unknownUnit', field, quantity.unit);
    return this.validateValue(field, schema, quantity?.value);
  }

  /** Converts from the unit in the cell, the unit column or the header. `schema` receives undefined for an empty cell. */
  readGrams<Output>(field: ColumnField, schema: z.ZodType<Output>): Output {
    const quantity = this.readQuantity(field);
    if (!quantity) return this.validateValue(field, schema, undefined);
    const unit = quantity.unit || this.getCell('unit') || this.getHeaderUnit(field) || 'g';
    const kilogramsPerUnit = findKilogramsPerUnit(unit);
    if (!kilogramsPerUnit) throw new RowError('unknownUnit', field, unit);
    const grams = dropFloatError(quantity.value * convertWeight(kilogramsPerUnit, 'kg', 'g'));
    return this.validateValue(field, schema, grams);
  }

  private readChoiceOfSet<Set extends ChoiceSet>(
    field: ColumnField,
    choiceSet: Set,
  ): Choices[Set] | undefined {
    const cell = this.getCell(field);
    const choice = this.scope.choices.findChoice(choiceSet, cell);
    if (!choice && this.hasValue(field)) throw new RowError('unknownChoice', field, cell, choiceSet);
    return choice;
  }

  /** An unquoted `12,50` in a comma-separated file becomes `12`, and `50` in the next column. */
  private assertNumberNotSplit(field: ColumnField): void {
    const nextIndex = this.getColumnIndex(field) + 1;
    const joinedCells = `${this.getCell(field)},${this.cells[nextIndex] ?? ''}`;
    const isNextColumnText = WORD_FIELDS.some((wordField) => this.getColumnIndex(wordField) === nextIndex);
    if (isNextColumnText && /^\D*\d+,\d{1,3}(\.\d+)?$/.test(joinedCells))
      throw new RowError('splitNumber', field, joinedCells);
  }

  private getColumnIndex(field: ColumnField): number {
    return this.scope.options.columns[field] ?? -1;
  }
}
