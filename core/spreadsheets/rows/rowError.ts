import type { ColumnField } from '../fields';
import type { ChoiceSet } from '../vocabulary';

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
    | 'unknownChoice'
    | 'unknownTimeZone'
    | 'dateOrder'
    | 'roundedNumber'
    | 'untimedDose'
    | 'freePetLimit'
    | 'petLimit'
    | 'lineLimit'
    | 'targetSum'
    | 'incompleteRecipe'
    | 'mixedCurrencies'
    | 'tooLong'
    | 'invalidValue';
  field: ColumnField;
  /** The text that caused the problem. */
  cell: string;
  /** For `unknownChoice`, the choices that the cell may hold. */
  choiceSet?: ChoiceSet;
}

/** Why one row is not imported. The app translates `problem.code`. */
export class RowError extends Error {
  readonly problem: RowProblem;

  constructor(code: RowProblem['code'], field: ColumnField, cell: string, choiceSet?: ChoiceSet) {
    super(`${field}: ${code}`);
    this.problem = { code, field, cell, choiceSet };
  }
}
