import type { CatalogData } from '@pawmanac/core/catalogs/schemas';
import { vitalRefs } from '../../db/schema/health';
import { parseNumberCell, readDataFile, type CatalogSource } from '../source';

type VitalReference = CatalogData<'vital-refs'>;

/** Cells of vital-ranges.csv that the catalogue spells differently. */
const MEASURE_BY_CELL: Record<string, VitalReference['measure']> = {
  blood_glucose: 'bloodGlucose',
  heart_rate: 'heartRate',
  spo2: 'bloodOxygen',
  systolic_pressure: 'bloodPressure',
  diastolic_pressure: 'diastolicPressure',
  respiratory_rate: 'respiratoryRate',
};
const UNIT_BY_CELL: Record<string, VitalReference['unit']> = {
  C: '°C',
  'beats/min': 'bpm',
  'breaths/min': '/min',
};
const CONDITIONS_BY_CELL: Record<string, Partial<VitalReference>> = {
  adult: { lifeStage: 'adult' },
  'adult under 13.6 kg': { lifeStage: 'adult', maxKg: 13.6 },
  'adult over 13.6 kg': { lifeStage: 'adult', minKg: 13.6 },
  'under 1 year': { lifeStage: 'young' },
};

export const healthCatalogSources = {
  'vital-refs': {
    table: vitalRefs,
    isKeptOnDevice: true,
    async readSeedItems() {
      const rows = await readDataFile('vital-ranges.csv');
      return rows.map(({ measure = '', unit = '', applies_to: appliesTo = '', ...row }) => ({
        ...row,
        ...CONDITIONS_BY_CELL[appliesTo],
        measure: MEASURE_BY_CELL[measure] ?? measure,
        unit: UNIT_BY_CELL[unit] ?? unit,
        low: parseNumberCell(row.low),
        high: parseNumberCell(row.high),
      }));
    },
  },
} satisfies Record<string, CatalogSource>;
