import type { Tables } from './tables';

export function createDrugStore(_tables: Tables) {
  return {};
}
