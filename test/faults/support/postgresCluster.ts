import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { reserveFreePort } from './ports';

const runProgram = promisify(execFile);
const DATABASE_NAME = 'pawmanac';

async function readOutput(program: string, ...programArguments: string[]) {
  return (await runProgram(program, programArguments)).stdout.trim();
}

/** PostgreSQL refuses to run as root. */
async function findUnprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  return {
    uid: Number(await readOutput('id', '-u', 'nobody')),
    gid: Number(await readOutput('id', '-g', 'nobody')),
  };
}

/** A new PostgreSQL cluster with one empty database, in a temporary directory and on a loopback port. */
export async function startPostgresCluster() {
  const programDirectory = await readOutput('pg_config', '--bindir');
  const directory = await mkdtemp(path.join(tmpdir(), 'pawmanac-postgres-'));
  const user = await findUnprivilegedUser();
  if (user) await chown(directory, user.uid, user.gid);
  const port = await reserveFreePort();
  // Nothing is inherited, so that no program can address another cluster.
  const env = {
    LC_ALL: 'C',
    PGDATA: path.join(directory, 'data'),
    PGHOST: '127.0.0.1',
    PGPORT: String(port),
    PGUSER: 'postgres',
  };
  const runTool = (name: string, ...toolArguments: string[]) =>
    runProgram(path.join(programDirectory, name), toolArguments, { cwd: directory, env, ...user });

  let isRunning = false;
  async function startCluster() {
    if (isRunning) return;
    const options = "-c listen_addresses=127.0.0.1 -c unix_socket_directories=''";
    await runTool('pg_ctl', 'start', '--log', 'postgres.log', '--options', options);
    isRunning = true;
  }

  /** An immediate shutdown skips the checkpoint, so the next start runs crash recovery. */
  async function crashCluster() {
    if (isRunning) await runTool('pg_ctl', 'stop', '--mode', 'immediate');
    isRunning = false;
  }

  await runTool('initdb', '--username', 'postgres', '--auth', 'trust', '--encoding', 'UTF8', '--no-sync');
  await startCluster();
  await runTool('createdb', DATABASE_NAME);

  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/${DATABASE_NAME}`,
    start: startCluster,
    crash: crashCluster,
    createBackup: () => runTool('pg_dump', '--format', 'custom', '--file', 'backup.dump', DATABASE_NAME),
    async restoreBackup() {
      await runTool('dropdb', '--force', DATABASE_NAME);
      await runTool('createdb', DATABASE_NAME);
      await runTool('pg_restore', '--single-transaction', '--dbname', DATABASE_NAME, 'backup.dump');
    },
    async destroy() {
      await crashCluster();
      await rm(directory, { recursive: true });
    },
  };
}
