import type { Connection } from '../db/connection';

export function createAccountStore(_connection: Connection): object {
  return {};
}
