import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { idField } from '@pawmanac/core/entities/fields';
import { z } from 'zod';

const sharedShape = { time: z.int(), userId: idField };
const loggedChangeSchema = z.discriminatedUnion('msg', [
  z.object({ msg: z.literal('account deleted'), ...sharedShape }),
  z.object({ msg: z.literal('member removed'), petId: idField, ...sharedShape }),
  z.object({ msg: z.literal('pet handed over'), petId: idField, ...sharedShape }),
]);
const CHANGE_MESSAGES = loggedChangeSchema.options.map(({ shape }) => shape.msg.value);

export type LoggedChange = z.output<typeof loggedChangeSchema>;

async function readLogFile(filePath: string): Promise<LoggedChange[]> {
  const changes: LoggedChange[] = [];
  let hasLogLine = false;
  for await (const line of createInterface({ input: createReadStream(filePath), crlfDelay: Infinity })) {
    hasLogLine ||= line.startsWith('{"level":');
    if (!CHANGE_MESSAGES.some((message) => line.includes(message))) continue;
    try {
      changes.push(loggedChangeSchema.parse(JSON.parse(line)));
    } catch {
      throw new Error(`${filePath}: not a JSON line as the server writes it: ${line}`);
    }
  }
  if (!hasLogLine) throw new Error(`${filePath}: holds no uncompressed JSON log line of the server`);
  return changes;
}

/** The changes of access in the server's log files, oldest first. Throws rather than skip an unreadable one. */
export async function readLoggedChanges(filePaths: readonly string[]): Promise<LoggedChange[]> {
  const changesByFile: LoggedChange[][] = [];
  for (const filePath of filePaths) changesByFile.push(await readLogFile(filePath));
  return changesByFile.flat().sort((left, right) => left.time - right.time);
}
