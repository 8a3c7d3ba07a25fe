import { CATALOG_NAMES, CATALOG_SCHEMAS } from '@pawmanac/core/catalogs/schemas';
import type { Database } from '../db/stores';
import { CATALOG_SOURCES } from './sources';

/** The same on every server, and ascending in the order of the shipped file. */
function createSeedId(index: number): string {
  return `00000000-0000-4000-9000-${String(index + 1).padStart(12, '0')}`;
}

/** Loads each shipped table once per database. */
export async function seedCatalogs(database: Database): Promise<void> {
  for (const name of CATALOG_NAMES) {
    await database.transaction(async ({ catalogs }) => {
      if (!(await catalogs.markSeeded(name))) return;
      const inputs = (await CATALOG_SOURCES[name].readSeedItems?.()) ?? [];
      await catalogs.insertItems(
        name,
        inputs.map((input, index) => ({ ...CATALOG_SCHEMAS[name].parse(input), id: createSeedId(index) })),
      );
    });
  }
}
