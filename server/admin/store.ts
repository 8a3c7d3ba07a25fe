import type { Connection } from '../db/connection';

export function createAdminStore(_connection: Connection): object {
  return {};
}
