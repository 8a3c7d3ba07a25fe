import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { vi } from 'vitest';
import which from 'which';
import { reserveFreePort } from './ports';

const STARTUP_TIMEOUT_MS = 100_000;
const LISTENERS = ['master', 'volume', 'filer', 's3'].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);

async function waitUntilWritable({ bucketUrl, ...credentials }) {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });
  await vi.waitFor(
    async () => {
      await client.fetch(bucketUrl, { method: 'PUT' });
      const { ok, status } = await client.fetch(`${bucketUrl}/readiness-check`, {
        method: 'PUT',
        body: 'x'.repeat(4096),
      });
      if (!ok) throw new Error(`SeaweedFS answered PUT with status ${status}`);
    },
    { timeout: STARTUP_TIMEOUT_MS, interval: 250 },
  );
}

/** SeaweedFS with one bucket that requires signed requests. Every listener is on loopback, and telemetry is off. */
export async function startSeaweedFs() {
  const program = which.sync('weed', { nothrow: true });
  if (!program) throw new Error('weed is not on PATH; the fault suite needs SeaweedFS');
  const directory = await mkdtemp(path.join(tmpdir(), 'pawmanac-s3-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'pawmanac', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const flags = {
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 64,
    'volume.max': 16,
    s3: true,
    's3.config': path.join(directory, 's3.json'),
    's3.port.iceberg': 0,
    's3.localSocket': path.join(directory, 's3.sock'),
    'filer.localSocket': path.join(directory, 'filer.sock'),
  };
  for (const listener of LISTENERS) flags[listener] = await reserveFreePort();
  const programArguments = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const child = spawn(program, ['-logtostderr', 'server', ...programArguments], {
    cwd: directory,
    env: {},
    stdio: 'ignore',
  });
  const exited = once(child, 'exit');

  async function stopServer() {
    child.kill('SIGKILL');
    await exited;
    await rm(directory, { recursive: true });
  }

  const settings = {
    bucketUrl: `http://127.0.0.1:${flags['s3.port']}/media`,
    region: 'us-east-1',
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
  };
  try {
    await waitUntilWritable(settings);
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { settings, stop: stopServer };
}
