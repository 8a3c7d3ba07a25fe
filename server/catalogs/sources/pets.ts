import { weightRefs } from '../../db/schema/catalogs';
import { parseNumberCell, readDataFile, type CatalogSource } from '../source';

export const petCatalogSources = {
  'weight-refs': {
    table: weightRefs,
    isKeptOnDevice: true,
    async readSeedItems() {
      const rows = await readDataFile('breed-weights.csv');
      return rows.map((row) => ({
        ...row,
        minKg: parseNumberCell(row.min_kg),
        maxKg: parseNumberCell(row.max_kg),
        typicalKg: parseNumberCell(row.typical_kg),
      }));
    },
  },
} satisfies Record<string, CatalogSource>;
