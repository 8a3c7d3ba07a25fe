import type { Tables } from './tables';

export function createSharingStore(_tables: Tables) {
  return {};
}
