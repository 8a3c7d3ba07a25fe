import type { Connection } from '../db/connection';
import { createLogStore, type LogStore } from './stores/logStore';
import { createModerationStore, type ModerationStore } from './stores/moderationStore';
import { createSessionStore, type SessionStore } from './stores/sessionStore';
import { createTableStore, type TableStore } from './stores/tableStore';

export function createAdminStore(
  connection: Connection,
): LogStore & ModerationStore & SessionStore & TableStore {
  return {
    ...createLogStore(connection),
    ...createModerationStore(connection),
    ...createSessionStore(connection),
    ...createTableStore(connection),
  };
}
