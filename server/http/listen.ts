import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface HttpListener {
  url: string;
  close(): Promise<void>;
}

/** A `port` of 0 picks a free one. */
export async function startHttpListener(
  app: RequestListener,
  host: string,
  port: number,
): Promise<HttpListener> {
  const server = createServer(app).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
