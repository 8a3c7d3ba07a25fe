import type { ColumnField } from '../columns';

export interface RowProblem {
  code:
    | 'totalsRow'
    | 'extraCells'
    | 'emptyCell'
    | 'invalidDate'
    | 'ambiguousDate'
    | 'futureDate'
    | 'invalidNumber'
    | 'ambiguousNumber'
    | 'splitNumber'
    | 'invalidAmount'
    | 'unknownCurrency'
    | 'unknownUnit'
    | 'implausibleWeight'
    | 'missingPet'
    | 'unknownPet'
    | 'tooLong'
    | 'invalidValue';
  field: ColumnField;
  /** The text that caused the problem. */
  cell: string;
}

/** Why one row is not imported. The app translates `problem.code`. */
export class RowError extends Error {
  readonly problem: RowProblem;

  constructor(code: RowProblem['code'], field: ColumnField, cell: string) {
    super(`${field}: ${code}`);
    this.problem = { code, field, cell };
  }
}
