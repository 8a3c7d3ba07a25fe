import { LIMITS, MEGABYTE } from '../limits';

export const MAX_COLUMN_COUNT = 200;

const MESSAGES = {
  tooManyColumns: `The file has more than ${MAX_COLUMN_COUNT} columns.`,
  tooLarge: `The file is larger than ${LIMITS.importBytes / MEGABYTE} MB.`,
  tooManyRows: `The file has more than ${LIMITS.importRows} rows.`,
  notUtf8: 'The file is not UTF-8 text. Save it as "CSV UTF-8".',
  empty: 'The file has no rows.',
  noHeader: 'The file has no row of column names.',
  unbalancedQuote: 'A cell starts with a quotation mark and does not end with one.',
};

type TableErrorCode = keyof typeof MESSAGES;

/** A file that cannot be read as a table. The app translates `code`. */
export class TableError extends Error {
  readonly code: TableErrorCode;
  readonly lineNumber: number | undefined;

  constructor(code: TableErrorCode, lineNumber?: number) {
    super(lineNumber === undefined ? MESSAGES[code] : `Line ${lineNumber}: ${MESSAGES[code]}`);
    this.code = code;
    this.lineNumber = lineNumber;
  }
}
