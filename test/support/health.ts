import { randomUUID } from 'node:crypto';
import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';
import { buildEntity, toIsoInstant } from './care';

export function buildMeasurement(date: string, weightKg: number | null, { createdAt = 0, ...fields } = {}) {
  return { ...buildEntity('measurement', { date, weightKg, ...fields }), createdAt };
}

/** `at` is `YYYY-MM-DD HH:mm` in UTC. */
export function buildBuiltInRecord(typeKey: string, at: string, fields = {}) {
  return buildEntity('record', { typeId: BUILT_IN_TYPE_IDS[typeKey], at: toIsoInstant(at), ...fields });
}

export function buildMeasurementWrite(petId: string, date: string, weightKg: number) {
  return { type: 'measurement', space: petId, row: randomUUID(), set: { date, weightKg } };
}
