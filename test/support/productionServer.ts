import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
export const SERVER_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server/dist');

const { scripts } = JSON.parse(readFileSync(path.join(PROJECT_DIRECTORY, 'package.json'), 'utf8'));
const [, ...NODE_ARGUMENTS] = scripts.start.split(' ');

/** Starts the output of `npm run build` as its own process on loopback, with the arguments of `npm start`. */
export async function startProductionServer(settings: Record<string, string>) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: PROJECT_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      PORT: '0',
      MAIL_FROM: 'no-reply@pawmanac.test',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"listening"')) resolve(JSON.parse(line).url);
    });
    void exited.then(() => reject(new Error(`the server exited before listening:\n${logLines.join('\n')}`)));
  });
  return {
    url,
    pid: child.pid,
    logLines,
    /** Returns the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}
