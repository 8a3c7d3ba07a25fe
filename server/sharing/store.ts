import type { Connection } from '../db/connection';

export function createSharingStore(_connection: Connection): object {
  return {};
}
