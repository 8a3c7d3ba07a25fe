import type { Tables } from './tables';

export function createAccountStore(_tables: Tables) {
  return {};
}
