import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { seedCatalogs } from '@pawmanac/server/catalogs/seed';
import type { ServerContext } from '@pawmanac/server/context';
import { openPostgres } from '@pawmanac/server/db/postgres';
import { startHttpListener } from '@pawmanac/server/http/listen';
import { createSmtpMailer } from '@pawmanac/server/mail/mailer';
import { createPostgresBlobStore } from '@pawmanac/server/media/postgresBlobStore';
import { createLocalChangeBus } from '@pawmanac/server/sync/changeBus';
import express from 'express';
import { pino } from 'pino';
import { DEMO_EMAILS } from '../../dev/server/demo/household';
import { createDevApp } from '../../dev/server/devApp';
import { createDirectoryBlobStore } from '../../dev/server/directoryBlobStore';
import { startMailCatcher } from '../../dev/server/mailCatcher';
import { createMemoryDatabase } from '../memory/database';
import { createTemporaryDatabase, runQueries } from './database';
import { createFaultInjector, type FaultSelector } from './faults';

export const BACKENDS = ['memory', 'postgres'] as const;
export type Backend = (typeof BACKENDS)[number];
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

const logger = pino({ level: 'error' });

async function openBackend(backend: Backend, databaseDump?: string) {
  if (backend === 'memory') {
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'pawmanac-media-'));
    return {
      database: createMemoryDatabase(),
      blobs: createDirectoryBlobStore(mediaDirectory),
      close: () => rm(mediaDirectory, { recursive: true }),
    };
  }
  const { url, drop } = await createTemporaryDatabase();
  if (databaseDump) await runQueries(url, (client) => client.query(databaseDump));
  const database = await openPostgres(url, logger);
  return {
    database,
    databaseUrl: url,
    blobs: createPostgresBlobStore(database),
    close: () => database.close().then(drop),
  };
}

/** The real routes on a loopback port, over PostgreSQL or over in-memory stores. */
export async function startTestServer(
  backend: Backend,
  options: ServerContext['options'] = {},
  databaseDump?: string,
) {
  const { database, databaseUrl, blobs, close: closeBackend } = await openBackend(backend, databaseDump);
  const mail = await startMailCatcher();
  let clockOffsetMs = 0;
  let selectFault: FaultSelector | undefined;
  const context: ServerContext = {
    database,
    blobs,
    mailer: createSmtpMailer(mail.smtpUrl, 'no-reply@pawmanac.test'),
    changes: createLocalChangeBus(),
    logger,
    getTime: () => Date.now() + clockOffsetMs,
    options: { trustProxy: 'loopback', operatorEmails: [DEMO_EMAILS.operator], ...options },
  };
  await seedCatalogs(database);
  const app = express().use(
    createFaultInjector((request) => selectFault?.(request)),
    createDevApp(context),
  );
  const listener = await startHttpListener(app, '127.0.0.1', 0);

  return {
    url: listener.url,
    databaseUrl,
    context,
    mail,
    advanceClock: (durationMs: number) => void (clockOffsetMs += durationMs),
    setFault: (selector: FaultSelector | undefined) => void (selectFault = selector),
    resetClockAndFaults() {
      clockOffsetMs = 0;
      selectFault = undefined;
    },
    async close() {
      await listener.close();
      await Promise.all([mail.close(), closeBackend()]);
    },
  };
}
