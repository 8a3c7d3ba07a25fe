import { randomUUID } from 'node:crypto';
import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';
import type { RowData, Write } from '@pawmanac/core/sync/protocol';
import { applyWrites } from '@pawmanac/server/sync/push';
import { buildRecord } from './diary';
import { getDateDaysAgo, type DemoHousehold } from './household';

const WEIGHING_INTERVAL_DAYS = 24;
/** Newest first. */
const CAT_WEIGHTS_KG = [4.35, 4.3, 4.2, 4.25, 4.5, 4.7, 4.85, 4.8];
const DOG_WEIGHTS_KG = [32.4, 32.9, 33.6, 33.1, 32.2, 31.8];
const GLUCOSE_BY_TIME = {
  '07:45': 17.2,
  '10:00': 12.6,
  '12:00': 8.1,
  '14:00': 6.4,
  '16:00': 9.3,
  '19:45': 15.8,
};
const BLOOD_PRESSURES = [
  { value: 142, diastolic: 84 },
  { value: 165, diastolic: 94 },
  { value: 138, diastolic: 80 },
];

function buildMeasurement(petId: string, daysAgo: number, fields: RowData): Write {
  return {
    type: 'measurement',
    space: petId,
    row: randomUUID(),
    set: { date: getDateDaysAgo(daysAgo), ...fields },
  };
}

function buildWeighings(petId: string, weightsKg: readonly number[]): Write[] {
  return weightsKg.map((weightKg, index) =>
    buildMeasurement(petId, 3 + index * WEIGHING_INTERVAL_DAYS, { weightKg }),
  );
}

export async function seedHealth({ context, owner, catId, dogId }: DemoHousehold): Promise<void> {
  await applyWrites(context, owner, [
    ...buildWeighings(catId, CAT_WEIGHTS_KG),
    ...buildWeighings(dogId, DOG_WEIGHTS_KG),
    buildMeasurement(dogId, 40, { lengthCm: 72, widthCm: 27, shoulderCm: 58 }),
    ...Object.entries(GLUCOSE_BY_TIME).map(([time, value]) =>
      buildRecord(catId, 'bloodGlucose', 2, time, { value, unit: 'mmol/L' }),
    ),
    ...BLOOD_PRESSURES.map((reading, index) =>
      buildRecord(catId, 'bloodPressure', 6 + index * 30, '10:40', reading),
    ),
    {
      type: 'vitalRange',
      space: catId,
      row: randomUUID(),
      set: { typeId: BUILT_IN_TYPE_IDS.bloodGlucose, unit: 'mmol/L', low: 5, high: 16 },
    },
  ]);
}
