import { kitchenCatalogSchemas } from '@pawmanac/core/kitchen/catalogs';
import { kitchenCatalogSources } from '@pawmanac/server/catalogs/sources/kitchen';

/** The items that a new database is seeded with. */
export async function readShippedCatalog(name: keyof typeof kitchenCatalogSources) {
  const inputs = await kitchenCatalogSources[name].readSeedItems();
  return inputs.map((input) => kitchenCatalogSchemas[name].parse(input));
}
