import type { Tables } from './tables';

export function createCommunityStore(_tables: Tables) {
  return {};
}
