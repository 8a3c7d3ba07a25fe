import { SECOND_MS } from '@pawmanac/core/limits';
import pg from 'pg';
import type { Logger } from 'pino';

const RECONNECT_DELAY_MS = SECOND_MS;

interface ChannelHandlers {
  onNotification(payload: string): void;
  onReconnect(): void;
}

/** Listens on a connection of its own, with the settings of `pool`, and reconnects until it is closed. */
export async function listenToChannel(
  pool: pg.Pool,
  channel: string,
  logger: Logger,
  handlers: ChannelHandlers,
): Promise<{ close(): void }> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connectClient(): Promise<void> {
    client = new pg.Client(pool.options);
    // A connection error is followed by the `end` event.
    client.on('error', () => undefined);
    client.on('notification', ({ payload = '' }) => handlers.onNotification(payload));
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    client.once('end', () => {
      if (!isClosed) logger.warn({ channel }, 'notification connection lost');
      scheduleReconnect();
    });
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    reconnectTimer = setTimeout(
      () => connectClient().then(handlers.onReconnect, scheduleReconnect),
      RECONNECT_DELAY_MS,
    );
  }

  await connectClient();
  return {
    close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      void client.end();
    },
  };
}
