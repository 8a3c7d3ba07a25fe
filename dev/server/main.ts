import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { seedCatalogs } from '@pawmanac/server/catalogs/seed';
import type { ServerContext } from '@pawmanac/server/context';
import { openPostgres } from '@pawmanac/server/db/postgres';
import { startHttpListener } from '@pawmanac/server/http/listen';
import { createSmtpMailer } from '@pawmanac/server/mail/mailer';
import { createLocalChangeBus } from '@pawmanac/server/sync/changeBus';
import express from 'express';
import { pino } from 'pino';
import { DEV_DATABASE_URL, ensureDatabase } from './database';
import { seedDemo } from './demo';
import { DEMO_EMAILS } from './demo/household';
import { createDevApp } from './devApp';
import { createDirectoryBlobStore } from './directoryBlobStore';
import { createInboxPage } from './inbox';
import { startMailCatcher } from './mailCatcher';

const DEV_DIRECTORY = path.join(import.meta.dirname, '..');
const API_PORT = process.env.PORT ?? '3000';
const APP_PORT = process.env.APP_PORT ?? '8081';
const isLanMode = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan;

async function startApi(): Promise<void> {
  await ensureDatabase(DEV_DATABASE_URL);
  const logger = pino({ level: 'warn' });
  const mailCatcher = await startMailCatcher(({ to, text }) =>
    console.log(`\nMail to ${to}: ${text.split('\n')[0]}\n`),
  );
  const context: ServerContext = {
    database: await openPostgres(DEV_DATABASE_URL, logger),
    blobs: createDirectoryBlobStore(path.join(DEV_DIRECTORY, '.data/media')),
    mailer: createSmtpMailer(mailCatcher.smtpUrl, 'Pawmanac <no-reply@pawmanac.test>'),
    changes: createLocalChangeBus(),
    logger,
    getTime: Date.now,
    options: { operatorEmails: [DEMO_EMAILS.operator] },
  };
  await seedCatalogs(context.database);
  await seedDemo(context);
  const app = express()
    .get('/', (request, response) => response.redirect(`http://${request.hostname}:${APP_PORT}/app/`))
    .get('/dev/inbox', createInboxPage(mailCatcher))
    .use(createDevApp(context));
  await startHttpListener(app, isLanMode ? '0.0.0.0' : '127.0.0.1', Number(API_PORT));
}

function startExpo(): void {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const modeArguments = isLanMode ? ['--lan', '--dev-client'] : ['--localhost'];
  const expo = spawn(process.execPath, [expoCli, 'start', '--port', APP_PORT, ...modeArguments], {
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
    // Headless mode stops Expo from advertising itself on the network.
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_METRO_LAZY: '1',
      EXPO_UNSTABLE_HEADLESS: isLanMode ? '0' : '1',
      ...process.env,
      EXPO_PUBLIC_DEV_API_PORT: API_PORT,
    },
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

try {
  await startApi();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

console.log(`
Pawmanac is running.

  App          http://localhost:${APP_PORT}/app/
  API          http://localhost:${API_PORT}
  Back office  http://localhost:${API_PORT}/admin
  Inbox        http://localhost:${API_PORT}/dev/inbox (codes are also printed here)

Sign in with any address, or with a demo login: ${Object.values(DEMO_EMAILS).join(', ')}
`);
startExpo();
