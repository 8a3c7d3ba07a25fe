import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Below the ephemeral range, so that no outgoing connection takes the port while its server is down. */
const PORT_RANGE = [20_000, 32_000] as const;

const reservedPorts = new Set<number>();

export async function reserveFreePort(): Promise<number> {
  const port = randomInt(...PORT_RANGE);
  if (reservedPorts.has(port)) return reserveFreePort();
  reservedPorts.add(port);
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return reserveFreePort();
    throw error;
  }
  await once(server.close(), 'close');
  return port;
}
