import type { ServerContext } from '@pawmanac/server/context';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { startTestServer, type Backend, type TestServer } from './server';

/** Runs a server for the enclosing vitest suite. Its fields are available inside tests and hooks. */
export function registerSuiteServer(backend: Backend, options?: ServerContext['options']): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(backend, options)));
  afterEach(() => server.resetClockAndFaults());
  afterAll(() => server.close());
  return server;
}
