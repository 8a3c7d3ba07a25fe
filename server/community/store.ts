import type { Connection } from '../db/connection';

export function createCommunityStore(_connection: Connection): object {
  return {};
}
