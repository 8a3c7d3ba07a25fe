import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { openContext } from '@pawmanac/server/openContext';
import { parseSettings } from '@pawmanac/server/settings';
import { pino } from 'pino';
import { startMailCatcher } from '../../../dev/server/mailCatcher';
import { SERVER_BUILD_DIRECTORY, startProductionServer } from '../../support/productionServer';
import { startPostgresCluster } from './postgresCluster';

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

/** A PostgreSQL cluster and an SMTP server, for which a test starts processes of the production build. */
export async function startDeployment() {
  const [postgres, mail] = await Promise.all([startPostgresCluster(), startMailCatcher()]);
  const logDirectory = await mkdtemp(path.join(tmpdir(), 'pawmanac-log-'));
  const settings = {
    DATABASE_URL: postgres.databaseUrl,
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: 'no-reply@pawmanac.test',
  };
  const processes = [];
  let openingContext;

  return {
    postgres,
    /** `context` reaches the same database from the test process, so that `createAccount` works. */
    async startServer(overrides = {}) {
      const serverProcess = await startProductionServer({ ...settings, ...overrides });
      processes.push(serverProcess);
      openingContext ??= openContext(parseSettings(settings), pino({ enabled: false }));
      return { ...serverProcess, mail, context: await openingContext };
    },
    /** Rejects if the command exits with a status other than 0. */
    runCommand: (name: string, commandArguments: string[] = [], overrides = {}) =>
      promisify(execFile)(
        process.execPath,
        [path.join(SERVER_BUILD_DIRECTORY, `${name}.js`), ...commandArguments],
        {
          env: { ...settings, ...overrides },
        },
      ),
    listLogLines: (): string[] => processes.flatMap(({ logLines }) => logLines),
    async writeLogFile(lines: string[]) {
      const logPath = path.join(logDirectory, 'server.log');
      await writeFile(logPath, lines.join('\n'));
      return logPath;
    },
    /** Follows the restore procedure in docs/operations.md. `server` comes back at the same URL. */
    async restoreBackup(server) {
      await server.stop();
      await postgres.restoreBackup();
      await this.runCommand('afterRestore', [await this.writeLogFile(this.listLogLines())]);
      Object.assign(server, await this.startServer({ PORT: new URL(server.url).port }));
    },
    async close() {
      await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
      await (await openingContext)?.close();
      await Promise.all([mail.close(), postgres.destroy(), rm(logDirectory, { recursive: true })]);
    },
  };
}
