import type { Connection } from '../db/connection';

export function createDrugStore(_connection: Connection): object {
  return {};
}
