import { once } from 'node:events';
import { createServer, type RequestListener, type ServerOptions, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@pawmanac/core/limits';

export interface HttpListener {
  url: string;
  /** Stops accepting requests, and gives those in progress `gracePeriodMs` to finish. */
  close(gracePeriodMs?: number): Promise<void>;
}

const SERVER_OPTIONS: ServerOptions = {
  headersTimeout: 30 * SECOND_MS,
  // An archive of many gigabytes can take hours to arrive. A stalled request ends by the idle timeout.
  requestTimeout: 12 * HOUR_MS,
  // Longer than a proxy's usual 60 seconds, so that the proxy closes an idle connection first.
  keepAliveTimeout: 75 * SECOND_MS,
};
const SOCKET_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** A `port` of 0 picks a free one. */
export async function startHttpListener(
  app: RequestListener,
  host: string,
  port: number,
  options: ServerOptions = {},
): Promise<HttpListener> {
  const activeResponses = new Set<ServerResponse>();
  const server = createServer({ ...SERVER_OPTIONS, ...options }, (request, response) => {
    if (!server.listening) response.shouldKeepAlive = false;
    activeResponses.add(response);
    response.once('close', () => activeResponses.delete(response));
    app(request, response);
  });
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close(gracePeriodMs = 0) {
      for (const response of activeResponses) response.shouldKeepAlive = false;
      const timer = setTimeout(() => server.closeAllConnections(), gracePeriodMs);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
