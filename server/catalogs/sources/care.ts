import { careIntervals } from '../../db/schema/care';
import { parseNumberCell, readDataFile, type CatalogSource } from '../source';

export const careCatalogSources = {
  'care-intervals': {
    table: careIntervals,
    isKeptOnDevice: true,
    async readSeedItems() {
      const rows = await readDataFile('care-intervals.csv');
      return rows.map((row) => ({
        ...row,
        startAgeWeeks: parseNumberCell(row.start_age_weeks),
        untilAgeWeeks: parseNumberCell(row.until_age_weeks),
        intervalMin: parseNumberCell(row.interval_min),
        intervalMax: parseNumberCell(row.interval_max),
        intervalUnit: row.interval_unit || undefined,
      }));
    },
  },
} satisfies Record<string, CatalogSource>;
