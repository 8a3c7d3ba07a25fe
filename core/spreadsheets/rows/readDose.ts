import { labelField } from '../../entities/fields';
import type { RowReader } from './rowReader';

/** A bare number takes the unit of a header such as `Dose (mg)`. */
export function readDose(row: RowReader): string {
  const dose = row.readText('dose');
  const isBareNumber = /^[\d.,/ ]+$/.test(dose);
  return isBareNumber ? row.validateValue('dose', labelField, `${dose} ${row.getHeaderUnit('dose')}`) : dose;
}
