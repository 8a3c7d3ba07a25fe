import { randomUUID } from 'node:crypto';
import { waitForDelay } from '@pawmanac/core/async';
import { SECOND_MS } from '@pawmanac/core/limits';
import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { listenToChannel } from '../db/listenToChannel';
import type { PostgresDatabase } from '../db/postgres';
import { createLocalChangeBus, type ChangeBus } from './changeBus';

const CHANNEL = 'space_changed';
const COALESCING_DELAY_MS = 50;
const RETRY_DELAY_MS = SECOND_MS;
/** A NOTIFY payload holds fewer than 8,000 bytes. */
const MAX_IDS_PER_NOTIFICATION = 200;

export interface PostgresChangeBus extends ChangeBus {
  /** Ends every current and later wait, so that no pull delays a shutdown. */
  endWaits(): void;
  /** Sends the remaining notifications and stops listening. */
  close(): Promise<void>;
}

/** Reaches the subscribers of every process on `database`. NOTIFY inside a write would serialize all commits. */
export async function openPostgresChangeBus(
  database: PostgresDatabase,
  logger: Logger,
): Promise<PostgresChangeBus> {
  const localBus = createLocalChangeBus();
  const processId = randomUUID();
  const unsentIds = new Set<string>();
  let sending: Promise<void> | undefined;
  let isClosing = false;

  const listener = await listenToChannel(database.pool, CHANNEL, logger, {
    onNotification(payload) {
      const [senderId, ...spaceIds] = payload.split(',');
      if (senderId !== processId) localBus.publish(spaceIds);
    },
    // Notifications sent while this process was disconnected are lost.
    onReconnect: localBus.publishAll,
  });

  async function sendNotifications(): Promise<void> {
    do {
      const spaceIds = [...unsentIds].slice(0, MAX_IDS_PER_NOTIFICATION);
      for (const spaceId of spaceIds) unsentIds.delete(spaceId);
      try {
        await database.connection.execute(
          sql`select pg_notify(${CHANNEL}, ${[processId, ...spaceIds].join()})`,
        );
        await waitForDelay(COALESCING_DELAY_MS);
      } catch {
        if (isClosing) break;
        for (const spaceId of spaceIds) unsentIds.add(spaceId);
        await waitForDelay(RETRY_DELAY_MS);
      }
    } while (unsentIds.size > 0);
    sending = undefined;
  }

  return {
    publish(spaceIds) {
      localBus.publish(spaceIds);
      for (const spaceId of spaceIds) unsentIds.add(spaceId);
      if (unsentIds.size > 0) sending ??= sendNotifications();
    },
    subscribe(spaceIds, onChange) {
      if (isClosing) onChange();
      return localBus.subscribe(spaceIds, onChange);
    },
    endWaits() {
      isClosing = true;
      localBus.publishAll();
    },
    async close() {
      isClosing = true;
      listener.close();
      await sending;
    },
  };
}
