import type { PetDiary, ReportOptions } from '@pawmanac/core/health/report';
import type { ValueRange } from '@pawmanac/core/health/trend';
import type { RangeContext } from '@pawmanac/core/health/vitals';
import type { UnitPreferences } from '@pawmanac/core/units/preferences';
import type { RecordTypeOption } from '../../records/recordTypes';

export interface ReportInput {
  diary: PetDiary;
  options: ReportOptions;
  /** Epoch milliseconds. */
  now: number;
  units: UnitPreferences;
  recordTypes: { options: readonly RecordTypeOption[]; getType: (typeId: string) => RecordTypeOption };
  rangeContext: RangeContext;
  adultRangeKg: ValueRange | undefined;
}
